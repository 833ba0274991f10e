import { SECOND_MS } from '@guide/core/time';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { useRuntime } from '../../hooks/use-runtime';

/** Returns the present and the last synchronization of road events, by the reference clock. */
export function useRoadEventTime(): { timeMs: number; syncedAtMs: number } {
  const { publicData, referenceClock } = useRuntime();
  const offsetMs = useStore(referenceClock.store, (state) => state.offsetMs);
  return {
    timeMs: useCurrentTimeMs(10 * SECOND_MS) + offsetMs,
    syncedAtMs: useStore(publicData.roadEvents.store, (state) => state.syncedAtMs) + offsetMs,
  };
}
