import { useStore } from 'zustand';
import { useRoadEventService } from './context';

/** Whether the user has reported the event, so that a confirmation of theirs would add nothing. */
export function useHasOwnReport(eventId: string | undefined): boolean {
  return useStore(useRoadEventService().store, ({ ownReports }) =>
    ownReports.some((report) => report.eventId === eventId && report.status !== 'removed'),
  );
}
