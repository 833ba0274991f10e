import { auditRoutes } from '@guide/core/contracts/audit';
import { desc, eq, sql } from 'drizzle-orm';
import { auditEntryView } from '../../infrastructure/audit';
import { getViewColumns, isAnyOf, selectPage } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { selectEntryIds } from './search-entries';
import { TARGET_NAME } from './targets';

export function registerAuditRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(auditRoutes.listEntries, async ({ query }) => {
    const matches = database.select({ id: sql<string>`id` }).from(selectEntryIds(query));
    const { rows, ...page } = await selectPage(database, matches, [sql`id DESC`], query.offset);
    const ids = rows.map(({ id }) => id);
    const entries = await database
      .select({
        ...getViewColumns(auditEntryView),
        actorEmail: userView.email,
        targetName: TARGET_NAME,
      })
      .from(auditEntryView)
      .leftJoin(userView, eq(userView.id, auditEntryView.actorId))
      .where(isAnyOf(auditEntryView.id, ids))
      .orderBy(desc(auditEntryView.id));
    return { ...page, entries };
  });
}
