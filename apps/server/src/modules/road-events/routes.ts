import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { HOUR_MS } from '@guide/core/time';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { getPublicEvent } from './event-store';
import { submitReport } from './reports';
import { convertToPrivateRoadEvent, convertToRoadEvent } from './road-event-feed';
import { roadEvents, VALIDITY_RANGE } from './tables';
import { findVote, submitVote } from './votes';

const MAX_HISTORY_EVENT_COUNT = 10_000;
const MAX_OWN_EVENT_COUNT = 100;
const VOTE_RATE_LIMIT = { maxCount: 120, windowMs: HOUR_MS };

export function registerRoadEventRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(roadEventRoutes.listEvents, async ({ query }) => {
    const rows = await database
      .select()
      .from(roadEvents)
      .where(
        and(
          sql`${VALIDITY_RANGE} @> ${query.activeAt}::timestamptz`,
          ne(roadEvents.status, 'removed'),
        ),
      )
      .orderBy(desc(roadEvents.validFrom))
      .limit(MAX_HISTORY_EVENT_COUNT + 1);
    return {
      events: rows.slice(0, MAX_HISTORY_EVENT_COUNT).map(convertToRoadEvent),
      isTruncated: rows.length > MAX_HISTORY_EVENT_COUNT,
    };
  });

  router.registerRoute(roadEventRoutes.getEvent, async ({ params }) => ({
    event: convertToRoadEvent(await getPublicEvent(database, params.id)),
  }));

  router.registerRoute(roadEventRoutes.createReport, async ({ body, caller, reply }) => {
    const { event, isNew } = await submitReport(body, caller.id, context);
    if (!isNew) reply.status(200);
    return { event: convertToRoadEvent(event) };
  });

  router.registerRoute(
    roadEventRoutes.setVote,
    async ({ params, body, caller }) => ({
      event: convertToRoadEvent(
        await submitVote({ eventId: params.id, userId: caller.id }, body, context),
      ),
    }),
    { rateLimit: VOTE_RATE_LIMIT },
  );

  router.registerRoute(roadEventRoutes.getVote, async ({ params, caller }) => {
    const event = await getPublicEvent(database, params.id);
    const vote = await findVote(database, { eventId: event.id, userId: caller.id });
    return { voteType: vote?.voteType ?? null, isReporter: event.reporterId === caller.id };
  });

  router.registerRoute(roadEventRoutes.listOwnEvents, async ({ caller }) => {
    const rows = await database
      .select()
      .from(roadEvents)
      .where(eq(roadEvents.reporterId, caller.id))
      .orderBy(desc(roadEvents.createdAt))
      .limit(MAX_OWN_EVENT_COUNT);
    return { events: rows.map(convertToPrivateRoadEvent) };
  });
}
