import { useStore } from 'zustand';
import { useSubmissionService } from '../context';

/** Returns the member's pending or rejected `wrongInfo` outbox entry for `placeId`. */
export function useQueuedWrongInfo(placeId: string) {
  return useStore(useSubmissionService().store, ({ entries }) =>
    entries.findLast(
      ({ payload: { content } }) => content.type === 'wrongInfo' && content.placeId === placeId,
    ),
  );
}
