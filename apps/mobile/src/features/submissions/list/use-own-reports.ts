import { useStore } from 'zustand';
import { usePolledQuery } from '../../../hooks/use-polled-query';
import { useRoadEventService } from '../../road-events/context';

/** Lists the member's road reports, newest first, including those in the outbox. */
export function useOwnReports() {
  const { store, synchronizeOwnReports } = useRoadEventService();
  const query = usePolledQuery(['own-reports'], () => synchronizeOwnReports().then(() => null));
  return { query, reports: useStore(store, (state) => state.ownReports) };
}
