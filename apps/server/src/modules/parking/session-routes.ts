import { parkingRoutes, type ParkingRecord } from '@guide/core/parking';
import { HOUR_MS } from '@guide/core/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../database';
import type { Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { updateEndPush } from './end-push';
import { parkingSessions } from './tables';

const PAGE_SIZE = 500;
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

export function registerSessionRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(parkingRoutes.listSessions, async ({ query: { afterId }, caller }) => {
    const records = await listRecords(database, caller.id, { afterId, limit: PAGE_SIZE + 1 });
    return { records: records.slice(0, PAGE_SIZE), hasMore: records.length > PAGE_SIZE };
  });

  router.registerRoute(
    parkingRoutes.saveSession,
    ({ body: { record, deviceId }, caller }) =>
      database.transaction(async (transaction) => {
        const [changedRow] = await transaction
          .insert(parkingSessions)
          .values({ userId: caller.id, id: record.id, deviceId, record })
          .onConflictDoUpdate({
            target: [parkingSessions.userId, parkingSessions.id],
            set: { record },
            setWhere: sql`(${parkingSessions.record} ->> 'version')::integer < ${record.version}`,
          })
          .returning();
        if (changedRow) await updateEndPush(transaction, changedRow, clock);
      }),
    { allowsSuspendedCaller: true, rateLimit: UPLOAD_RATE_LIMIT },
  );
}
