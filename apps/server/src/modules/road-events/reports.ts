import { randomUUID } from 'node:crypto';
import {
  getReportedValidity,
  listReportPeriodIssues,
  MAX_REPORTS_PER_HOUR,
  tallyVotes,
  type RoadEvent,
  type RoadEventReport,
} from '@guide/core/road-events';
import { formatTimestamp, HOUR_MS, SECOND_MS, type Clock } from '@guide/core/time';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { findDuplicateRows, isRedundantRepeat, listRepeatedRows } from './duplicates';
import {
  convertToRoadEvent,
  getEventId,
  listEventRows,
  matchEventIds,
  type EventRows,
} from './event-rows';
import {
  createEventRow,
  findEvent,
  getEvent,
  locateEvent,
  recountEvents,
  withMemberEventLock,
} from './event-store';
import { findOwnReport, markWithdrawn } from './own-reports';
import { isCoveredByApproval, requestApprovalIfRequired } from './reviews';
import { roadEventReports, roadEvents, type RoadEventRow } from './tables';
import { writeVote } from './votes';

interface ReportResult {
  event: RoadEvent;
  isNew: boolean;
  /** The member had already reported the event. */
  isRepeat: boolean;
}

function createDraftRow(
  report: RoadEventReport,
  location: Pick<RoadEventRow, 'lat' | 'lon' | 'street' | 'settlement'>,
  reporterId: string,
  nowMs: number,
): RoadEventRow {
  const [issue] = listReportPeriodIssues(report, nowMs);
  if (issue) throw new ProblemError(422, 'invalid-period', issue.message);
  const { subtype = null, ...validity } = getReportedValidity(report, nowMs);
  const row = createEventRow({
    id: report.id,
    subtype,
    heading: report.heading ?? null,
    speedLimit: report.speedLimit ?? null,
    note: report.note || null,
    reporterId,
    createdAt: formatTimestamp(nowMs),
    ...validity,
    ...location,
  });
  return { ...row, ...tallyVotes(row, []) };
}

async function assertBelowHourlyLimit(
  transaction: Transaction,
  userId: string,
  nowMs: number,
): Promise<void> {
  const [oldestCountedReport] = await transaction
    .select()
    .from(roadEventReports)
    .where(
      and(
        eq(roadEventReports.userId, userId),
        gt(roadEventReports.createdAt, formatTimestamp(nowMs - HOUR_MS)),
      ),
    )
    .orderBy(desc(roadEventReports.createdAt))
    .offset(MAX_REPORTS_PER_HOUR - 1)
    .limit(1);
  if (!oldestCountedReport) return;
  throw new ProblemError(
    429,
    'report-limit-reached',
    `A member can send at most ${MAX_REPORTS_PER_HOUR} reports per hour`,
    {
      retryAfterSeconds: Math.ceil(
        (Date.parse(oldestCountedReport.createdAt) + HOUR_MS - nowMs) / SECOND_MS,
      ),
    },
  );
}

/** Stores `draft` as a row of the event of `rows`, and as its reporter's confirmation. */
async function mergeReport(
  transaction: Transaction,
  draft: RoadEventRow,
  { rows, userId }: { rows: EventRows; userId: string },
  clock: Clock,
): Promise<void> {
  // The id of a duplicate has to be unique only among its reporter's.
  const id = (await findEvent(transaction, draft.id)) ? randomUUID() : draft.id;
  const row = { ...draft, id, mergedIntoId: getEventId(rows[0]) };
  await transaction.insert(roadEvents).values(row);
  const observedAt = formatTimestamp(Math.min(clock.getTimeMs(), Date.parse(row.validFrom)));
  await writeVote(transaction, rows, { userId, voteType: 'confirm', observedAt });
  if (!isCoveredByApproval(row, rows)) await requestApprovalIfRequired(transaction, row, clock);
}

async function insertEvent(
  transaction: Transaction,
  draft: RoadEventRow,
  clock: Clock,
): Promise<void> {
  const { rowCount } = await transaction.insert(roadEvents).values(draft).onConflictDoNothing();
  if (rowCount === 0)
    throw new ProblemError(409, 'id-in-use', `id ${draft.id} belongs to another event`);
  await requestApprovalIfRequired(transaction, draft, clock);
}

/** A retry gets its event even if that has been removed since. */
async function readEvent(transaction: Transaction, eventId: string): Promise<RoadEvent> {
  const [rows] = await listEventRows(transaction, matchEventIds([eventId]));
  return convertToRoadEvent(rows ?? [await getEvent(transaction, eventId)]);
}

/** Creates an event, merges `report` into the one that it duplicates, or repeats the result of a retry. */
export async function submitReport(
  report: RoadEventReport,
  userId: string,
  { database, clock }: ServerContext,
): Promise<ReportResult> {
  const receivedAtMs = clock.getTimeMs();
  const location = await locateEvent(database, report);

  return withMemberEventLock(database, userId, async (transaction) => {
    const [earlierReport] = await transaction
      .select()
      .from(roadEventReports)
      .where(and(eq(roadEventReports.userId, userId), eq(roadEventReports.id, report.id)));
    if (earlierReport)
      return {
        event: await readEvent(transaction, earlierReport.eventId),
        isNew: false,
        isRepeat: false,
      };

    const { replacesId } = report;
    const replacedRow = replacesId
      ? await findOwnReport(transaction, replacesId, userId)
      : undefined;
    const validFrom = report.validFrom ?? replacedRow?.validFrom;
    const draft = createDraftRow({ ...report, validFrom }, location, userId, receivedAtMs);
    await assertBelowHourlyLimit(transaction, userId, clock.getTimeMs());

    // The search precedes the withdrawal, so that a small correction keeps the event and its votes.
    const rows = await findDuplicateRows(transaction, draft);
    const eventId = rows ? getEventId(rows[0]) : draft.id;
    const replacedEventId = replacedRow && getEventId(replacedRow);
    if (replacedRow) await markWithdrawn(transaction, replacedRow);
    const repeatedRows = listRepeatedRows(draft, rows ?? []).filter(({ id }) => id !== replacesId);

    if (!rows) await insertEvent(transaction, draft, clock);
    else if (!repeatedRows.some((row) => isRedundantRepeat(draft, row))) {
      // Without a previous `validTo`, the tally applies the confirmations that `replacedRow` earned.
      const inherited = replacedRow &&
        replacedEventId === eventId && { createdAt: replacedRow.createdAt, validTo: null };
      await mergeReport(transaction, { ...draft, ...inherited }, { rows, userId }, clock);
    }
    await recountEvents(transaction, [eventId, replacedEventId ?? eventId], clock);
    await transaction
      .insert(roadEventReports)
      .values({ userId, id: report.id, eventId, createdAt: draft.createdAt });
    return {
      event: await readEvent(transaction, eventId),
      isNew: !rows,
      isRepeat: repeatedRows.length > 0,
    };
  });
}
