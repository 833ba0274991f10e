import type { RouteInput } from '@guide/core/api';
import { moderationRoutes } from '@guide/core/moderation';
import { SECOND_MS } from '@guide/core/time';
import { useRouteQuery } from '../shared';

const EMPTY_QUEUE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Polls only while empty: the item under the approval key must change only by the moderator's action. */
export function useQueue(query: RouteInput<typeof moderationRoutes.listQueue>['query']) {
  return useRouteQuery(
    moderationRoutes.listQueue,
    { query },
    {
      refetchInterval: ({ state }) =>
        state.data?.items.length === 0 && EMPTY_QUEUE_POLL_INTERVAL_MS,
    },
  );
}
