import { useStore } from 'zustand';
import { useRoadEventService } from './context';

/** Follows `requestedId` when the server merges that pending report into another event. */
export function useLocalRoadEvent(requestedId: string) {
  const { store } = useRoadEventService();
  const eventId = useStore(
    store,
    ({ eventIdsByReportId }) => eventIdsByReportId.get(requestedId) ?? requestedId,
  );
  const event = useStore(store, ({ events }) => events.find(({ id }) => id === eventId));
  return { eventId, event };
}
