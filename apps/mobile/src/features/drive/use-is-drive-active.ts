import { useStore } from 'zustand';
import { useDriveService } from './context';

/** Drive mode keeps running when its screen is closed. */
export function useIsDriveActive(): boolean {
  return useStore(useDriveService().store, (state) => state.startedAtMs !== null);
}
