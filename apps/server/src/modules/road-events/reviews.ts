import {
  coversPart,
  getExpiryTimeMs,
  hasGoneMajority,
  isApprovalRequired,
} from '@guide/core/road-events';
import {
  isGoneReview,
  ROAD_REVIEW_TYPES,
  type RoadReviewContent,
  type SubmissionType,
} from '@guide/core/submissions';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, inArray, lte, or } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import type { Transaction } from '../../infrastructure/database';
import { closeRoadReviews, IS_PENDING, submissionView, type RoadReview } from '../submissions';
import {
  convertToReport,
  formatEventTitle,
  getEventId,
  listEventRows,
  matchEventIds,
  matchEventsWithRow,
  selectPinRow,
  type EventRows,
} from './event-rows';
import { getEvent, recountEvents, saveEvent } from './event-store';
import { roadEvents, roadEventVotes, type RoadEventRow } from './tables';

const GONE_REVIEW_TYPES = ROAD_REVIEW_TYPES.filter(isGoneReview);

/** Whether one of `rows` is approved for all that an approval of `row` would add. */
function isCoveredByApproval(row: RoadEventRow, rows: readonly RoadEventRow[]): boolean {
  const claim = { ...convertToReport(row), validTo: row.requestedValidTo ?? undefined };
  // Approval changes only the end, so an earlier start needs none.
  return rows.some(
    (other) =>
      other.isReviewed &&
      coversPart(convertToReport(other), { ...claim, validFrom: other.validFrom }),
  );
}

/** Returns the review that `row` needs beside the other `rows` of its event, if any. */
export function findApprovalReview(
  row: RoadEventRow,
  rows: readonly RoadEventRow[],
): RoadReview | undefined {
  if (!isApprovalRequired(row) || isCoveredByApproval(row, rows)) return undefined;
  const type = row.isFixed ? 'fixedCamera' : 'longClosure';
  return { type, roadEventId: row.id, authorId: row.reporterId, title: formatEventTitle(row) };
}

/** Returns the review of a "gone" majority that could not end its event, if there is one. */
export function findGoneReview(rows: EventRows): RoadReview | undefined {
  const row = selectPinRow(rows);
  if (row.status !== 'active' || !hasGoneMajority(row)) return undefined;
  const type = row.isFixed ? 'goneCamera' : 'goneEvent';
  return { type, roadEventId: row.id, authorId: null, title: formatEventTitle(row) };
}

/** Closes each "gone" review whose event has ended or lost that majority. The caller holds the lock. */
export async function closeObsoleteReviews(transaction: Transaction): Promise<void> {
  const reviewedIds = transaction
    .select({ id: submissionView.subjectId })
    .from(submissionView)
    .where(and(IS_PENDING, inArray(submissionView.type, GONE_REVIEW_TYPES)));
  const events = await listEventRows(
    transaction,
    matchEventsWithRow(inArray(roadEvents.id, reviewedIds)),
  );
  const obsoleteIds = events
    .filter((rows) => !rows.some(hasGoneMajority) || selectPinRow(rows).status !== 'active')
    .flatMap((rows) => rows.map(({ id }) => id));
  await closeRoadReviews(transaction, obsoleteIds, GONE_REVIEW_TYPES);
}

export async function deleteGoneVotes(transaction: Transaction, eventId: string): Promise<void> {
  await transaction
    .delete(roadEventVotes)
    .where(and(eq(roadEventVotes.eventId, eventId), eq(roadEventVotes.voteType, 'gone')));
}

/** Votes arrive during a review, so only the `confirmations` of a "gone" review change its version. */
export function getReviewVersion(event: RoadEventRow, reviewType: SubmissionType): string {
  const { type, lat, lon, heading, speedLimit, note, requestedValidTo } = event;
  const content = [type, lat, lon, heading, speedLimit, note, requestedValidTo];
  return computeVersion([...content, isGoneReview(reviewType) ? event.confirmations : null]);
}

async function approveReport(
  transaction: Transaction,
  row: RoadEventRow,
  clock: Clock,
): Promise<void> {
  await saveEvent(transaction, { ...row, isReviewed: true, validTo: null, endedAt: null }, clock);
  const rows = (await listEventRows(transaction, matchEventIds([getEventId(row)]))).flat();
  const coveredRows = rows.filter(
    (other) => isApprovalRequired(other) && isCoveredByApproval(other, rows),
  );
  await closeRoadReviews(
    transaction,
    coveredRows.map(({ id }) => id),
  );
}

/** Gives a camera or closure its short lifetime, with no later end that would still await approval. */
function rejectReport(transaction: Transaction, row: RoadEventRow, clock: Clock): Promise<void> {
  const rejectedRow = { ...row, isReviewed: false, validTo: null };
  const endTimeMs = row.requestedValidTo === null ? null : getExpiryTimeMs(rejectedRow);
  const requestedValidTo = endTimeMs === null ? null : formatTimestamp(endTimeMs);
  return saveEvent(transaction, { ...rejectedRow, requestedValidTo }, clock);
}

/** Applies a moderator's decision on one row of an event. The caller holds the feed's lock. */
export async function applyRoadReview(
  transaction: Transaction,
  { type, roadEventId, isApproved }: RoadReviewContent & { isApproved: boolean },
  clock: Clock,
): Promise<void> {
  const row = await getEvent(transaction, roadEventId);
  if (!isGoneReview(type))
    return (isApproved ? approveReport : rejectReport)(transaction, row, clock);

  const eventId = getEventId(row);
  if (isApproved) {
    const endedAt = formatTimestamp(clock.getTimeMs());
    const isActive = eq(roadEvents.status, 'active');
    const isCamera = type === 'goneCamera';
    const isEnded = isCamera
      ? and(eq(roadEvents.isFixed, true), or(eq(roadEvents.id, row.id), isActive))
      : and(or(eq(roadEvents.isReviewed, true), lte(roadEvents.validFrom, endedAt)), isActive);
    await transaction
      .update(roadEvents)
      .set({ endedAt, validTo: endedAt, ...(isCamera && { isReviewed: true, isEdited: true }) })
      .where(and(matchEventIds([eventId]), isEnded));
  } else {
    // Otherwise the next single vote would reopen the review.
    await deleteGoneVotes(transaction, eventId);
  }
  await recountEvents(transaction, [eventId], clock);
}
