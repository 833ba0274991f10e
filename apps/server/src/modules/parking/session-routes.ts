import { parkingRoutes } from '@guide/core/contracts/parking';
import type { ParkingRecord } from '@guide/core/parking';
import { HOUR_MS } from '@guide/core/time';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser } from '../accounts';
import { updateEndPush } from './end-push';
import { parkingSessions } from './tables';

export const MAX_STORED_SESSION_COUNT = 10_000;
const SESSION_PAGE_SIZE = 500;
const UPLOAD_RATE_LIMIT = { maxCount: 300, windowMs: HOUR_MS };

export async function listRecords(
  database: Database,
  userId: string,
  { afterId, limit }: { afterId?: string; limit?: number } = {},
): Promise<ParkingRecord[]> {
  const query = database
    .select({ record: parkingSessions.record })
    .from(parkingSessions)
    .where(
      and(
        eq(parkingSessions.userId, userId),
        afterId ? gt(parkingSessions.id, afterId) : undefined,
      ),
    )
    .orderBy(parkingSessions.id);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ record }) => record);
}

/** Deletes the oldest sessions. Rejecting new ones instead would stop the member's parking-end pushes. */
async function deleteExcessSessions(transaction: Transaction, userId: string): Promise<void> {
  const isOwn = eq(parkingSessions.userId, userId);
  const excessIds = transaction
    .select({ id: parkingSessions.id })
    .from(parkingSessions)
    .where(isOwn)
    .orderBy(sql`${parkingSessions.record} ->> 'startAt' DESC`)
    .offset(MAX_STORED_SESSION_COUNT);
  await transaction
    .delete(parkingSessions)
    .where(and(isOwn, inArray(parkingSessions.id, excessIds)));
}

export function registerSessionRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(parkingRoutes.listSessions, async ({ query: { afterId }, caller }) => {
    const records = await listRecords(database, caller.id, {
      afterId,
      limit: SESSION_PAGE_SIZE + 1,
    });
    return {
      records: records.slice(0, SESSION_PAGE_SIZE),
      hasMore: records.length > SESSION_PAGE_SIZE,
    };
  });

  router.registerRoute(
    parkingRoutes.saveSession,
    ({ body: { record, deviceId }, caller }) =>
      database.transaction(async (transaction) => {
        await lockUser(transaction, caller.id);
        const [changedRow] = await transaction
          .insert(parkingSessions)
          .values({ userId: caller.id, id: record.id, deviceId, record })
          .onConflictDoUpdate({
            target: [parkingSessions.userId, parkingSessions.id],
            set: { record },
            setWhere: sql`(${parkingSessions.record} ->> 'version')::integer < ${record.version}`,
          })
          .returning();
        if (!changedRow) return;
        await updateEndPush(transaction, changedRow, clock);
        await deleteExcessSessions(transaction, caller.id);
      }),
    { allowsSuspendedCaller: true, rateLimit: UPLOAD_RATE_LIMIT },
  );
}
