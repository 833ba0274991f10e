import { auditRoutes } from '@guide/core/contracts/audit';
import { and, desc, eq, sql } from 'drizzle-orm';
import { AUDIT_TARGET_TYPE, auditEntryView } from '../../infrastructure/audit';
import { getViewColumns, matchSearchWords, selectPage } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { cardRequestView } from '../club';
import { parkingZoneView } from '../parking';
import { roadEventView } from '../road-events';

const { id, action, details, reason, targetId } = auditEntryView;

/** An entry stores no member's name or address, so these are read from the target's own row. */
const TARGET_NAME = sql<string | null>`CASE
  WHEN ${targetId} = '' THEN NULL
  WHEN ${AUDIT_TARGET_TYPE} = 'member' THEN
    (SELECT email FROM ${userView} AS target WHERE target.id = ${targetId}::uuid)
  WHEN ${action} IN ('card-request.send', 'card-request.reject') THEN
    (SELECT name FROM ${cardRequestView} AS target WHERE target.id = ${targetId}::uuid)
  WHEN ${AUDIT_TARGET_TYPE} IN ('road-event', 'fixed-camera') THEN
    (SELECT concat_ws(', ', nullif(street, ''), settlement) FROM ${roadEventView} AS target WHERE target.id = ${targetId})
  WHEN ${AUDIT_TARGET_TYPE} = 'parking-zone' THEN
    (SELECT concat_ws(', ', code, city) FROM ${parkingZoneView} AS target WHERE target.id = ${targetId}::uuid)
  WHEN ${AUDIT_TARGET_TYPE} IN ('import', 'swapped-day', 'calendar-year') THEN ${targetId}
  ELSE ${details} ->> 'name'
END`;

export function registerAuditRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(auditRoutes.listEntries, async ({ query }) => {
    const matches = database
      .select({
        ...getViewColumns(auditEntryView),
        actorEmail: userView.email,
        targetName: TARGET_NAME,
      })
      .from(auditEntryView)
      .leftJoin(userView, eq(userView.id, auditEntryView.actorId))
      .where(
        and(
          query.targetType && eq(AUDIT_TARGET_TYPE, query.targetType),
          matchSearchWords(query.search, [userView.email, TARGET_NAME, reason]),
        ),
      );
    const { rows, ...page } = await selectPage(database, matches, [desc(id)], query.offset);
    return { ...page, entries: rows };
  });
}
