import { getProblemCode } from '@guide/core/api';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { fetchFeedChanges, mergeFeedChanges, type FeedCursor } from '@guide/core/feeds';
import type { RoadEvent } from '@guide/core/road-events';
import { formatTimestamp, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { api } from '../../api';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const EVENT_LISTS_KEY = ['public', 'road-event-lists'];

export interface EventList {
  events: readonly RoadEvent[];
  cursor?: FeedCursor;
  isTruncated?: boolean;
  staleSince?: string;
}

async function fetchLiveEvents(previousList: EventList | undefined): Promise<EventList> {
  const changes = await fetchFeedChanges(previousList?.cursor ?? null, (query) =>
    api.request(roadEventRoutes.listChanges, { query }),
  );
  const { epoch, revision, staleSince } = changes;
  return {
    events: mergeFeedChanges(previousList?.events ?? [], changes),
    cursor: { epoch, revision },
    staleSince,
  };
}

/** The events of the minute from `activeAtMs`, or for `null` the live feed, with its planned events. */
export function createEventListQuery(activeAtMs: number | null) {
  return queryOptions<EventList>({
    queryKey: [...EVENT_LISTS_KEY, activeAtMs],
    queryFn: ({ client, queryKey }) =>
      activeAtMs === null
        ? fetchLiveEvents(client.getQueryData(queryKey))
        : api.request(roadEventRoutes.listEvents, {
            query: { activeAt: formatTimestamp(activeAtMs), windowSeconds: MINUTE_MS / SECOND_MS },
          }),
    refetchInterval: activeAtMs === null && POLL_INTERVAL_MS,
    // Merging preserves the identity of unchanged events, so structural sharing is redundant.
    structuralSharing: false,
  });
}

/** `data` is `null` for an unknown or removed event. */
export function createEventQuery(id: string) {
  return queryOptions({
    queryKey: ['public', 'road-event', id],
    async queryFn() {
      try {
        return (await api.request(roadEventRoutes.getEvent, { params: { id } })).event;
      } catch (error) {
        if (getProblemCode(error) === 'not-found') return null;
        throw error;
      }
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function createVoteQuery(id: string) {
  return queryOptions({
    queryKey: ['road-event-vote', id],
    queryFn: () => api.request(roadEventRoutes.getVote, { params: { id } }),
  });
}

/** Updates the query cache with the result of a report or a vote. */
export async function applyEventChange(queryClient: QueryClient, event: RoadEvent): Promise<void> {
  queryClient.setQueryData(createEventQuery(event.id).queryKey, event);
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: EVENT_LISTS_KEY }),
    queryClient.invalidateQueries(createVoteQuery(event.id)),
  ]);
}
