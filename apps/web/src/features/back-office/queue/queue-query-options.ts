import type { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { SECOND_MS } from '@guide/core/time';
import type { RouteQueryOptions } from '../shared';

const EMPTY_QUEUE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Polls only while `items` is empty, so that a refetch cannot change the approval shortcut's target. */
export const QUEUE_QUERY_OPTIONS: RouteQueryOptions<typeof moderationRoutes.listQueue> = {
  refetchInterval: ({ state }) => state.data?.items.length === 0 && EMPTY_QUEUE_POLL_INTERVAL_MS,
};
