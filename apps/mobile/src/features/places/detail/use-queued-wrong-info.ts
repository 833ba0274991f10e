import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';

/** Returns the member's report about a place that waits for a connection or was refused. */
export function useQueuedWrongInfo(placeId: string) {
  return useStore(useRuntime().places.wrongInfoStore, ({ entries }) =>
    entries.find(({ id }) => id === placeId),
  );
}
