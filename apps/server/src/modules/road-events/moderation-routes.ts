import {
  roadEventModerationRoutes as routes,
  type RoadEventFilter,
} from '@guide/core/contracts/road-event-moderation';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, desc, eq, gt, lte, type SQL } from 'drizzle-orm';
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
import { EVENT_SEARCH_COLUMNS, roadEvents } from './tables';

/** A planned row is stored as `active`. */
function matchStatus(status: NonNullable<RoadEventFilter['status']>, clock: Clock) {
  if (status !== 'active' && status !== 'planned') return eq(roadEvents.status, status);
  const compareStart = status === 'planned' ? gt : lte;
  return and(
    eq(roadEvents.status, 'active'),
    compareStart(roadEvents.validFrom, formatTimestamp(clock.getTimeMs())),
  );
}

function matchFilter(
  { status, type, kind, reporterId, search }: RoadEventFilter,
  clock: Clock,
): SQL | undefined {
  return and(
    status && matchStatus(status, clock),
    type && eq(roadEvents.type, type),
    kind && eq(roadEvents.isFixed, kind === 'fixed'),
    reporterId ? eq(roadEvents.reporterId, reporterId) : undefined,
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
