import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { and, count, eq } from 'drizzle-orm';
import { getSingleRow, matchSearchWords } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { users } from '../accounts/tables';
import { IS_PENDING, submissions } from '../submissions/tables';
import { decideSubmission } from './decide-submission';
import { listQueueItems } from './queue-items';

export function registerQueueRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(moderationRoutes.listQueue, async ({ query: { type, search, offset } }) => {
    const isMatch = and(
      type && eq(submissions.type, type),
      matchSearchWords(search, [submissions.title, users.email]),
    );
    const totalRows = await database
      .select({ totalCount: count() })
      .from(submissions)
      .leftJoin(users, eq(users.id, submissions.authorId))
      .where(and(IS_PENDING, isMatch));
    const countRows = await database
      .select({ type: submissions.type, itemCount: count() })
      .from(submissions)
      .where(IS_PENDING)
      .groupBy(submissions.type);
    return {
      items: await listQueueItems(database, isMatch, offset),
      totalCount: getSingleRow(totalRows).totalCount,
      counts: Object.fromEntries(countRows.map((row) => [row.type, row.itemCount])),
    };
  });

  router.registerRoute(moderationRoutes.decideItem, ({ params, body, caller }) =>
    database.transaction((transaction) =>
      decideSubmission(transaction, { id: params.id, actorId: caller.id, decision: body }, clock),
    ),
  );
}
