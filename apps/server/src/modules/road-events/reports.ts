import { randomUUID } from 'node:crypto';
import {
  getReportedValidity,
  isChainedReport,
  listReportPeriodIssues,
  ROAD_EVENT_TRAITS,
  tallyVotes,
  type HoldReason,
  type ReportResponse,
  type RoadEvent,
  type RoadEventReport,
} from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import { inArray, sql } from 'drizzle-orm';
import { createNotFoundError, ProblemError } from '../../infrastructure/http';
import {
  findDuplicateRows,
  isRedundantRepeat,
  listRepeatedRows,
  matchNearbyRows,
} from './duplicates';
import { convertToRoadEvent, getEventId, type EventRows } from './event-rows';
import type { EventSet } from './event-set';
import { createEventRow } from './event-store';
import type { Author, MemberWrite, WriteScope } from './member-write';
import { findOwnReport, markWithdrawn } from './own-reports';
import { findApprovalReview } from './reviews';
import { roadEventReports, roadEvents, type RoadEventRow } from './tables';
import { addConfirmation } from './votes';

interface ReportResult extends ReportResponse {
  isNew: boolean;
}

interface ReportRequest {
  report: RoadEventReport;
  author: Author;
  receivedAtMs: number;
}

/** Its `validTo` is that of a confirmed report, so a provisional one finds the same duplicates. */
function createDraftRow(
  { report, author, receivedAtMs }: ReportRequest,
  replacedRow: RoadEventRow | undefined,
  { mailbox, getLocation }: WriteScope,
): RoadEventRow {
  const location = getLocation(report);
  const fields = { ...report, validFrom: report.validFrom ?? replacedRow?.validFrom };
  const [issue] = listReportPeriodIssues(fields, receivedAtMs);
  if (issue) throw new ProblemError(422, 'invalid-period', issue.message);
  const { subtype = null, ...validity } = getReportedValidity(fields, receivedAtMs);
  const row = createEventRow({
    id: report.id,
    subtype,
    heading: report.heading ?? null,
    speedLimit: report.speedLimit ?? null,
    note: report.note || null,
    reporterId: author.id,
    reporterKey: author.mailboxKey,
    createdAt: formatTimestamp(receivedAtMs),
    ...validity,
    ...location,
  });
  const isProvisional = row.requestedValidTo !== null && !mailbox.hasConfirmedReport;
  const { validTo } = tallyVotes(row, []);
  const hasEnded = validTo !== null && Date.parse(validTo) <= receivedAtMs;
  return { ...row, validTo, isProvisional, status: hasEnded ? 'expired' : 'active' };
}

function createMergedRow(
  draft: RoadEventRow,
  [firstRow]: EventRows,
  replacedRow: RoadEventRow | undefined,
): RoadEventRow {
  const mergedIntoId = getEventId(firstRow);
  // Without a previous `validTo`, the tally applies the confirmations that `replacedRow` earned.
  if (replacedRow && getEventId(replacedRow) === mergedIntoId)
    return { ...draft, mergedIntoId, createdAt: replacedRow.createdAt, validTo: null };
  // A report that another instance received later, but committed first, stays the first.
  const createdAtMs = Math.max(Date.parse(draft.createdAt), Date.parse(firstRow.createdAt));
  return { ...draft, mergedIntoId, createdAt: formatTimestamp(createdAtMs) };
}

/** A correction adds one too, unless the report that it replaces is a live closure. */
function isAdditionalClosure(row: RoadEventRow, replacedRow: RoadEventRow | undefined): boolean {
  const isReplacement = replacedRow?.type === row.type && replacedRow.status === 'active';
  return ROAD_EVENT_TRAITS[row.type].reportedEnd === 'required' && !isReplacement;
}

function findHoldReason(
  draft: RoadEventRow,
  replacedRow: RoadEventRow | undefined,
  { events, mailbox, nowMs }: WriteScope,
): HoldReason | undefined {
  if (mailbox.hasLostReach) return 'lostReach';
  if (isAdditionalClosure(draft, replacedRow) && mailbox.isNextClosureUnusual())
    return 'manyClosures';
  const isChainedTo = (row: RoadEventRow) =>
    row.reporterKey === draft.reporterKey &&
    row.isProvisional &&
    row.earnedConfirmations === 0 &&
    // Withdrawing or correcting a planned report frees its period.
    !(row.isWithdrawn && Date.parse(row.validFrom) > nowMs) &&
    isChainedReport(draft, row);
  return draft.isProvisional && events.listRows().some(isChainedTo) ? 'chainedReport' : undefined;
}

/** Adds `row` with the confirmation that it gives and the review that it needs, unless it is held. */
function addRow(
  row: RoadEventRow,
  replacedRow: RoadEventRow | undefined,
  scope: WriteScope,
): HoldReason | undefined {
  const { events, mailbox, reviews, nowMs } = scope;
  const holdReason = findHoldReason(row, replacedRow, scope);
  if (holdReason) {
    // A moderator who publishes it takes the place of a confirmation.
    events.setRow({ ...row, status: 'removed', holdReason, isProvisional: false });
    mailbox.raiseSignal('heldReport');
    return holdReason;
  }
  events.setRow(row);
  if (row.mergedIntoId) addConfirmation(events, row, nowMs);
  const review = findApprovalReview(row, events.findEventRows(getEventId(row)) ?? []);
  if (review) reviews.push(review);
  return undefined;
}

/** A held report, and a retry after a removal, get their event with the status `removed`. */
function readEvent(events: EventSet, eventId: string): RoadEvent {
  const firstRow = events.findRow(eventId);
  if (!firstRow) throw createNotFoundError('Road event', eventId);
  return convertToRoadEvent(events.findEventRows(eventId) ?? [firstRow]);
}

function applyReport(request: ReportRequest, scope: WriteScope): ReportResult {
  const { report, author } = request;
  const { events, mailbox, receipts, nowMs } = scope;
  const storedRow = events.findRow(report.id);
  const receipt = receipts.find(({ id, userId }) => id === report.id && userId === author.id);
  if (receipt) {
    const holdReason = (storedRow?.reporterId === author.id && storedRow.holdReason) || undefined;
    return { event: readEvent(events, receipt.eventId), isNew: false, holdReason };
  }

  const { replacesId } = report;
  const replacedRow = replacesId ? findOwnReport(events, replacesId, author.id) : undefined;
  const draft = createDraftRow(request, replacedRow, scope);
  mailbox.assertBelowHourlyLimit('report');
  // The search precedes the withdrawal, so that a small correction keeps the event and its votes.
  const rows = findDuplicateRows(events, draft);
  if (storedRow && !rows)
    throw new ProblemError(409, 'id-in-use', `id ${draft.id} belongs to another event`);

  // The id of a duplicate has to be unique only among its reporter's.
  const id = storedRow ? randomUUID() : draft.id;
  const row = rows ? createMergedRow({ ...draft, id }, rows, replacedRow) : draft;
  const eventId = getEventId(row);
  if (replacedRow) markWithdrawn(events, replacedRow);
  const repeatedRows = listRepeatedRows(draft, rows ?? []).filter(({ id }) => id !== replacesId);
  const isRedundant = repeatedRows.some((repeatedRow) => isRedundantRepeat(draft, repeatedRow));
  const holdReason = isRedundant ? undefined : addRow(row, replacedRow, scope);

  for (const changedId of new Set([eventId, getEventId(replacedRow ?? row)]))
    events.recountEvent(changedId, nowMs);
  receipts.push({ userId: author.id, id: report.id, eventId, createdAt: draft.createdAt });
  mailbox.recordAction('report');
  if (isAdditionalClosure(row, replacedRow) && !isRedundant) mailbox.recordAction('closure');
  const isRepeat = repeatedRows.length > 0 || undefined;
  return { event: readEvent(events, eventId), isNew: !rows, isRepeat, holdReason };
}

/** Creates an event, merges `report` into the one that it duplicates, or repeats the result of a retry. */
export function createReportWrite(
  report: RoadEventReport,
  author: Author,
  receivedAtMs: number,
): MemberWrite<ReportResult> {
  return {
    author,
    report,
    rowConditions: [
      inArray(roadEvents.id, [report.id, report.replacesId ?? report.id]),
      sql`id = (SELECT event_id FROM ${roadEventReports} WHERE user_id = ${author.id} AND id = ${report.id})`,
      ...matchNearbyRows(report, author.mailboxKey, receivedAtMs),
    ],
    applyWrite: (scope) => applyReport({ report, author, receivedAtMs }, scope),
  };
}
