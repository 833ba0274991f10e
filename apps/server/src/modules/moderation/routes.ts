import { moderationRoutes as routes } from '@guide/core/contracts/moderation-queue';
import { and, count, eq } from 'drizzle-orm';
import { createAuditedHandler } from '../../infrastructure/audit';
import { matchSearchWords } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { IS_PENDING, submissionView } from '../submissions';
import { decideSubmission } from './decide-submission';
import { listQueueItems } from './queue-items';

export function registerQueueRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(routes.listQueue, async ({ query: { type, search, offset } }) => {
    const isMatch = and(
      type && eq(submissionView.type, type),
      matchSearchWords(search, [submissionView.title, userView.email]),
    );
    const countRows = await database
      .select({ type: submissionView.type, itemCount: count() })
      .from(submissionView)
      .where(IS_PENDING)
      .groupBy(submissionView.type);
    return {
      ...(await listQueueItems(database, isMatch, offset)),
      counts: Object.fromEntries(countRows.map((row) => [row.type, row.itemCount])),
    };
  });

  router.registerRoute(routes.decideItem, createAuditedHandler(decideSubmission, context));
}
