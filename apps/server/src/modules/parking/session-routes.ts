import type { RouteInput } from '@guide/core/api';
import { parkingRoutes } from '@guide/core/contracts/parking';
import type { ParkingRecord } from '@guide/core/parking';
import { DAY_MS, HOUR_MS, type Clock } from '@guide/core/time';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isAnyOf, type SqlExecutor, type Transaction } from '../../infrastructure/database';
import {
  deleteUserFeedEntries,
  publishUserFeedChanges,
  readUserFeedPage,
  type UserFeed,
} from '../../infrastructure/feeds';
import { createNotFoundError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser } from '../accounts';
import { updateEndPush } from './end-push';
import { parkingSessions } from './tables';

export const MAX_STORED_SESSION_COUNT = 10_000;
const UPLOAD_RATE_LIMIT = { maxCount: 300, windowMs: HOUR_MS };
/** An ended session still changes when the operator's reply to STOP is confirmed or missing. */
const UPDATE_PERIOD_AFTER_END_MS = DAY_MS;

type SessionUpload = RouteInput<typeof parkingRoutes.saveSession>['body'] & { userId: string };

function getSessionFeed(userId: string): UserFeed {
  return { name: 'parking-sessions', userId };
}

/** Without `ids`, it lists all of the member's records. */
export async function listRecords(
  executor: SqlExecutor,
  userId: string,
  ids?: string[],
): Promise<ParkingRecord[]> {
  const rows = await executor
    .select({ record: parkingSessions.record })
    .from(parkingSessions)
    .where(and(eq(parkingSessions.userId, userId), ids && isAnyOf(parkingSessions.id, ids)));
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
  const rows = await transaction
    .delete(parkingSessions)
    .where(and(isOwn, inArray(parkingSessions.id, excessIds)))
    .returning();
  await deleteUserFeedEntries(
    transaction,
    getSessionFeed(userId),
    rows.map(({ record }) => record.id),
  );
}

async function storeSession(
  transaction: Transaction,
  { userId, deviceId, record }: SessionUpload,
  clock: Clock,
): Promise<void> {
  await lockUser(transaction, userId);
  const [changedRow] = await transaction
    .insert(parkingSessions)
    .values({ userId, id: record.id, deviceId, record })
    .onConflictDoUpdate({
      target: [parkingSessions.userId, parkingSessions.id],
      set: { record, deviceId },
      setWhere: sql`(${parkingSessions.record} ->> 'version')::integer < ${record.version}`,
    })
    .returning();
  if (!changedRow) return;
  await publishUserFeedChanges(transaction, getSessionFeed(userId), [record.id]);
  await updateEndPush(transaction, changedRow, clock);
  await deleteExcessSessions(transaction, userId);
}

/** Without a token, a device can finish its session, and cannot rewrite the member's history. */
function isUpdateAllowed(stored: ParkingRecord, update: ParkingRecord, clock: Clock): boolean {
  const elapsedMs = stored.endAt === null ? 0 : clock.getTimeMs() - Date.parse(stored.endAt);
  return (
    elapsedMs < UPDATE_PERIOD_AFTER_END_MS &&
    (['plate', 'zoneCode', 'city', 'smsNumber'] as const).every(
      (key) => stored[key] === update[key],
    )
  );
}

export function registerSessionRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(parkingRoutes.listSessionChanges, ({ caller, query }) =>
    readUserFeedPage(database, getSessionFeed(caller.id), query, (transaction, ids) =>
      listRecords(transaction, caller.id, ids),
    ),
  );

  router.registerRoute(
    parkingRoutes.saveSession,
    ({ body, caller }) =>
      database.transaction((transaction) =>
        storeSession(transaction, { ...body, userId: caller.id }, clock),
      ),
    { allowsSuspendedCaller: true, rateLimit: UPLOAD_RATE_LIMIT },
  );

  router.registerRoute(
    parkingRoutes.updateSessionAfterSignOut,
    async ({ body }) => {
      const isMatch = and(
        eq(parkingSessions.userId, body.userId),
        eq(parkingSessions.id, body.record.id),
        eq(parkingSessions.deviceId, body.deviceId),
      );
      const [row] = await database.select().from(parkingSessions).where(isMatch);
      if (!row || !isUpdateAllowed(row.record, body.record, clock)) {
        throw createNotFoundError('Parking session', body.record.id);
      }
      await database.transaction((transaction) => storeSession(transaction, body, clock));
    },
    { rateLimit: UPLOAD_RATE_LIMIT },
  );
}
