import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';

/** Drive mode keeps running when its screen is closed. */
export function useIsDriveActive(): boolean {
  return useStore(useRuntime().drive.store, (state) => state.startedAtMs !== null);
}
