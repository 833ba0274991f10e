import { useStore } from 'zustand';
import { useSubmissionService } from '../context';

/** Returns the member's report about a place that waits for a connection or was rejected. */
export function useQueuedWrongInfo(placeId: string) {
  return useStore(useSubmissionService().store, ({ entries }) =>
    entries.findLast(
      ({ payload: { content } }) => content.type === 'wrongInfo' && content.placeId === placeId,
    ),
  );
}
