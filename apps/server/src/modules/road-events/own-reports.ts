import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { closeRoadReviews } from '../submissions';
import { convertToPrivateRoadEvent, getEventId } from './event-rows';
import { findEvent, recountEvents, withEventLock } from './event-store';
import { roadEvents, roadEventVotes, type RoadEventRow } from './tables';
import { deleteConfirmation } from './votes';

const MAX_OWN_REPORT_COUNT = 100;

/** A merged report has not earned the confirmations that its event already had. */
const EARNED_CONFIRMATION_COUNT = sql<number>`CASE WHEN merged_into_id IS NULL THEN confirmations ELSE (
  SELECT count(*)::integer FROM ${roadEventVotes} AS vote
  WHERE vote.event_id = merged_into_id AND vote.vote_type = 'confirm'
    AND vote.user_id IS DISTINCT FROM reporter_id
    AND vote.confirmed_at BETWEEN created_at AND coalesce(valid_to, 'infinity')) END`;

export async function listOwnReports(executor: SqlExecutor, userId: string) {
  const results = await executor
    .select({ row: roadEvents, confirmations: EARNED_CONFIRMATION_COUNT })
    .from(roadEvents)
    .where(and(eq(roadEvents.reporterId, userId), not(roadEvents.isWithdrawn)))
    .orderBy(desc(roadEvents.createdAt))
    .limit(MAX_OWN_REPORT_COUNT);
  return results.map(({ row, confirmations }) => ({
    ...convertToPrivateRoadEvent(row),
    confirmations,
  }));
}

/** Resolves to `undefined` for another member's report, and for one that is already withdrawn. */
export async function findOwnReport(
  transaction: Transaction,
  id: string,
  userId: string,
): Promise<RoadEventRow | undefined> {
  const row = await findEvent(transaction, id);
  if (row?.reporterId !== userId || row.isWithdrawn) return undefined;
  if (row.isReviewed || row.status === 'removed')
    throw new ProblemError(409, 'already-decided', `Report ${id} was approved or removed`);
  return row;
}

/** Removes `row`, its review and the confirmation that it gave. The caller recounts the event. */
export async function markWithdrawn(transaction: Transaction, row: RoadEventRow): Promise<void> {
  await transaction
    .update(roadEvents)
    .set({ status: 'removed', isWithdrawn: true })
    .where(eq(roadEvents.id, row.id));
  await closeRoadReviews(transaction, [row.id]);
  await deleteConfirmation(transaction, row);
}

export function withdrawReport(
  id: string,
  userId: string,
  { database, clock }: ServerContext,
): Promise<void> {
  return withEventLock(database, async (transaction) => {
    const row = await findOwnReport(transaction, id, userId);
    if (!row) return;
    await markWithdrawn(transaction, row);
    await recountEvents(transaction, [getEventId(row)], clock);
  });
}
