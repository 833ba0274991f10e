import {
  roadEventModerationRoutes as routes,
  type RoadEventFilter,
} from '@guide/core/contracts/road-event-moderation';
import { GONE_MAJORITY } from '@guide/core/road-events';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, desc, eq, gt, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import {
  createAuditedHandler,
  type ModeratorAction,
  type ModeratorRequest,
} from '../../infrastructure/audit';
import { matchSearchWords, selectPage, type Database } from '../../infrastructure/database';
import { createNotFoundError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { convertToModeratedRoadEvent } from './event-rows';
import { removeEvent, restoreEvent, saveFixedCamera } from './moderator-actions';
import { EVENT_SEARCH_COLUMNS, roadEvents, roadEventVotes } from './tables';

/** Each stored status covers two of those that a moderator sees. */
function matchStatus(filterStatus: NonNullable<RoadEventFilter['status']>, clock: Clock) {
  const { status, validFrom, holdReason, source, endedAt, goneVotes, confirmations } = roadEvents;
  const now = formatTimestamp(clock.getTimeMs());
  const isVotedGone = sql`(${source} IS NULL
    AND (${endedAt} IS NOT NULL OR ${goneVotes} - ${confirmations} >= ${GONE_MAJORITY}))`;
  return {
    active: and(eq(status, 'active'), lte(validFrom, now)),
    planned: and(eq(status, 'active'), gt(validFrom, now)),
    expired: and(eq(status, 'expired'), sql`NOT ${isVotedGone}`),
    votedGone: and(eq(status, 'expired'), isVotedGone),
    removed: and(eq(status, 'removed'), isNull(holdReason)),
    held: isNotNull(holdReason),
  }[filterStatus];
}

function matchContributions(contributorKey: string): SQL | undefined {
  const votedIds = sql`ARRAY(SELECT event_id FROM ${roadEventVotes} WHERE voter_key = ${contributorKey})`;
  return or(eq(roadEvents.reporterKey, contributorKey), sql`${roadEvents.id} = ANY(${votedIds})`);
}

function matchFilter(
  { status, type, kind, reporterId, contributorKey, search }: RoadEventFilter,
  clock: Clock,
): SQL | undefined {
  return and(
    status && matchStatus(status, clock),
    type && eq(roadEvents.type, type),
    kind && eq(roadEvents.isFixed, kind === 'fixed'),
    reporterId ? eq(roadEvents.reporterId, reporterId) : undefined,
    contributorKey ? matchContributions(contributorKey) : undefined,
    matchSearchWords(search, EVENT_SEARCH_COLUMNS),
  );
}

async function listEvents(database: Database, condition: SQL | undefined, offset?: number) {
  const { id, email, displayName } = userView;
  const matches = database
    .select({ event: roadEvents, reporter: { id, email, displayName } })
    .from(roadEvents)
    .leftJoin(userView, eq(userView.id, roadEvents.reporterId))
    .where(condition);
  const order = [desc(roadEvents.createdAt), roadEvents.id];
  const { rows, ...page } = await selectPage(database, matches, order, offset);
  const events = rows.map(({ event, ...row }) => ({
    ...convertToModeratedRoadEvent(event),
    ...row,
  }));
  return { ...page, events };
}

export function registerRoadEventModerationRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  async function getEventResponse(eventId: string) {
    const [event] = (await listEvents(database, eq(roadEvents.id, eventId))).events;
    if (!event) throw createNotFoundError('Road event', eventId);
    return { event };
  }

  function createEventHandler<TRequest extends ModeratorRequest>(
    action: ModeratorAction<TRequest>,
  ) {
    return async (request: TRequest) => {
      await createAuditedHandler(action, context)(request);
      return getEventResponse(request.params.id);
    };
  }

  router.registerRoute(routes.listEvents, ({ query }) =>
    listEvents(database, matchFilter(query, context.clock), query.offset),
  );

  router.registerRoute(routes.getEvent, ({ params }) => getEventResponse(params.id));
  router.registerRoute(routes.removeEvent, createEventHandler(removeEvent));
  router.registerRoute(routes.restoreEvent, createEventHandler(restoreEvent));
  router.registerRoute(routes.saveFixedCamera, createEventHandler(saveFixedCamera));
}
