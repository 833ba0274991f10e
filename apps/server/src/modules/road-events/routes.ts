import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { HOUR_MS } from '@guide/core/time';
import { and, desc, eq, sql } from 'drizzle-orm';
import { createBulkReadHandler, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { convertToRoadEvent, getEventId, groupByEvent, IS_NOT_REMOVED } from './event-rows';
import { getEventRows } from './event-store';
import { createMemberWriter } from './group-commit';
import { createWithdrawalWrite, listOwnReports } from './own-reports';
import { createReportWrite } from './reports';
import { roadEvents, roadEventVotes, VALIDITY_RANGE } from './tables';
import { createVoteWrite } from './votes';

const MAX_HISTORY_EVENT_COUNT = 10_000;
const WRITE_RATE_LIMIT = { maxCount: 120, windowMs: HOUR_MS };

function matchActiveRows({
  activeAt,
  windowSeconds,
}: {
  activeAt: string;
  windowSeconds?: number;
}) {
  const start = sql`${activeAt}::timestamptz`;
  return windowSeconds
    ? sql`${VALIDITY_RANGE} && tstzrange(${start}, ${start} + make_interval(secs => ${windowSeconds}))`
    : sql`${VALIDITY_RANGE} @> ${start}`;
}

export function registerRoadEventRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;
  const commitWrite = createMemberWriter(context);

  router.registerRoute(
    roadEventRoutes.listEvents,
    createBulkReadHandler(roadEventRoutes.listEvents, async ({ query }) => {
      const rows = await database
        .select()
        .from(roadEvents)
        .where(and(matchActiveRows(query), IS_NOT_REMOVED))
        .orderBy(desc(roadEvents.validFrom))
        .limit(MAX_HISTORY_EVENT_COUNT + 1);
      return {
        events: groupByEvent(rows.slice(0, MAX_HISTORY_EVENT_COUNT)).map(convertToRoadEvent),
        isTruncated: rows.length > MAX_HISTORY_EVENT_COUNT,
      };
    }),
  );

  router.registerRoute(roadEventRoutes.getEvent, async ({ params }) => ({
    event: convertToRoadEvent(await getEventRows(database, params.id)),
  }));

  router.registerRoute(roadEventRoutes.createReport, async ({ body, caller, reply }) => {
    const write = createReportWrite(body, caller, clock.getTimeMs());
    const { isNew, ...response } = await commitWrite(write);
    if (!isNew) reply.status(200);
    return response;
  });

  router.registerRoute(
    roadEventRoutes.setVote,
    async ({ params, body, caller }) => ({
      event: await commitWrite(createVoteWrite({ ...body, ...params }, caller, clock.getTimeMs())),
    }),
    { rateLimit: WRITE_RATE_LIMIT },
  );

  router.registerRoute(roadEventRoutes.getVote, async ({ params, caller }) => {
    const [firstRow] = await getEventRows(database, params.id);
    const { eventId, voterKey, voteType } = roadEventVotes;
    const [vote] = await database
      .select({ voteType })
      .from(roadEventVotes)
      .where(and(eq(eventId, getEventId(firstRow)), eq(voterKey, caller.mailboxKey)));
    const isReporter = firstRow.reporterKey === caller.mailboxKey;
    return { voteType: vote?.voteType ?? null, isReporter };
  });

  router.registerRoute(roadEventRoutes.listOwnEvents, async ({ caller }) => ({
    events: await listOwnReports(database, caller.id),
  }));

  router.registerRoute(
    roadEventRoutes.withdrawReport,
    ({ params, caller }) => commitWrite(createWithdrawalWrite(params.id, caller)),
    { rateLimit: WRITE_RATE_LIMIT },
  );
}
