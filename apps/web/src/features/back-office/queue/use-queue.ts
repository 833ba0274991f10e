import { moderationRoutes, type SubmissionType } from '@guide/core/moderation';
import { SECOND_MS } from '@guide/core/time';
import { useRouteQuery } from '../shared';

const EMPTY_QUEUE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Polls only while empty: the item under the approval key must change only by the moderator's action. */
export function useQueue(type?: SubmissionType) {
  return useRouteQuery(
    moderationRoutes.listQueue,
    { query: { type } },
    {
      refetchInterval: ({ state }) =>
        state.data?.items.length === 0 && EMPTY_QUEUE_POLL_INTERVAL_MS,
    },
  );
}

export function countItems(counts: Partial<Record<SubmissionType, number>>): number {
  return Object.values(counts).reduce((totalCount, count) => totalCount + count, 0);
}
