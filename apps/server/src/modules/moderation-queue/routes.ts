import { moderationRoutes, type QueueItem, type SubmissionType } from '@guide/core/moderation';
import { and, count, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { auditEntries } from '../../audit/tables';
import type { Database } from '../../database';
import type { Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { users } from '../accounts/tables';
import { convertToSubmission } from '../moderation';
import { IS_PENDING, submissions } from '../moderation/tables';
import { convertToPlace } from '../places';
import { places } from '../places/tables';
import { convertToPrivateRoadEvent } from '../road-events';
import { roadEvents } from '../road-events/tables';
import { decideSubmission } from './decide-submission';

const PAGE_SIZE = 50;

async function listQueueItems(database: Database, type?: SubmissionType): Promise<QueueItem[]> {
  const rows = await database
    .select({ submission: submissions, author: users, place: places, roadEvent: roadEvents })
    .from(submissions)
    .leftJoin(users, eq(users.id, submissions.authorId))
    .leftJoin(places, eq(places.id, submissions.subjectId))
    .leftJoin(roadEvents, eq(roadEvents.id, submissions.subjectId))
    .where(and(IS_PENDING, type && eq(submissions.type, type)))
    .orderBy(submissions.sequence)
    .limit(PAGE_SIZE);
  return rows.map(({ submission, author, place, roadEvent }) => ({
    ...convertToSubmission(submission),
    author: author ?? undefined,
    place: place ? convertToPlace(place) : undefined,
    roadEvent: roadEvent ? convertToPrivateRoadEvent(roadEvent) : undefined,
  }));
}

export function registerQueueRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(moderationRoutes.listQueue, async ({ query }) => {
    const countRows = await database
      .select({ type: submissions.type, itemCount: count() })
      .from(submissions)
      .where(IS_PENDING)
      .groupBy(submissions.type);
    return {
      items: await listQueueItems(database, query.type),
      counts: Object.fromEntries(countRows.map(({ type, itemCount }) => [type, itemCount])),
    };
  });

  router.registerRoute(moderationRoutes.decideItem, ({ params, body, caller }) =>
    database.transaction((transaction) =>
      decideSubmission(transaction, { id: params.id, actorId: caller.id, decision: body }, clock),
    ),
  );

  router.registerRoute(moderationRoutes.listAuditEntries, async ({ query: { beforeId } }) => {
    const entries = await database
      .select({ ...getTableColumns(auditEntries), actorEmail: users.email })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.actorId))
      .where(beforeId ? lt(auditEntries.id, beforeId) : undefined)
      .orderBy(desc(auditEntries.id))
      .limit(PAGE_SIZE + 1);
    return { entries: entries.slice(0, PAGE_SIZE), hasMore: entries.length > PAGE_SIZE };
  });
}
