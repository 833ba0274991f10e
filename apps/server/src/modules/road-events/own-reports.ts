import { and, desc, eq, not } from 'drizzle-orm';
import type { SqlExecutor } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import { convertToPrivateRoadEvent, getEventId } from './event-rows';
import type { EventSet } from './event-set';
import type { Author, MemberWrite } from './member-write';
import { roadEvents, type RoadEventRow } from './tables';
import { deleteConfirmation } from './votes';

const MAX_OWN_REPORT_COUNT = 100;

export async function listOwnReports(executor: SqlExecutor, userId: string) {
  const rows = await executor
    .select()
    .from(roadEvents)
    .where(and(eq(roadEvents.reporterId, userId), not(roadEvents.isWithdrawn)))
    .orderBy(desc(roadEvents.createdAt))
    .limit(MAX_OWN_REPORT_COUNT);
  return rows.map((row) => ({
    ...convertToPrivateRoadEvent(row),
    confirmations: row.earnedConfirmations,
  }));
}

/** Returns `undefined` for another member's report, and for one that is already withdrawn. */
export function findOwnReport(
  events: EventSet,
  id: string,
  userId: string,
): RoadEventRow | undefined {
  const row = events.findRow(id);
  if (row?.reporterId !== userId || row.isWithdrawn) return undefined;
  if (row.isReviewed || (row.status === 'removed' && row.holdReason === null))
    throw new ProblemError(409, 'already-decided', `Report ${id} was approved or removed`);
  return row;
}

/** Removes `row` and the confirmation that it gave. The caller recounts the event. */
export function markWithdrawn(events: EventSet, row: RoadEventRow): void {
  events.setRow({ ...row, status: 'removed', isWithdrawn: true, holdReason: null });
  deleteConfirmation(events, row);
}

export function createWithdrawalWrite(id: string, author: Author): MemberWrite<void> {
  return {
    author,
    rowConditions: [eq(roadEvents.id, id)],
    applyWrite({ events, nowMs }) {
      const row = findOwnReport(events, id, author.id);
      if (!row) return;
      markWithdrawn(events, row);
      events.recountEvent(getEventId(row), nowMs);
    },
  };
}
