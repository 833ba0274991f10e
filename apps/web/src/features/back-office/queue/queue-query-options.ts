import type { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { SECOND_MS } from '@guide/core/time';
import type { RouteQueryOptions } from '../shared';

const EMPTY_QUEUE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Polls only while empty: the item under the approval key must change only by the moderator's action. */
export const QUEUE_QUERY_OPTIONS: RouteQueryOptions<typeof moderationRoutes.listQueue> = {
  refetchInterval: ({ state }) => state.data?.items.length === 0 && EMPTY_QUEUE_POLL_INTERVAL_MS,
};
