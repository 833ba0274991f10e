import { coversPart, getExpiryTimeMs, isApprovalRequired } from '@guide/core/road-events';
import { isGoneReview, type RoadReviewContent, type SubmissionType } from '@guide/core/submissions';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, or } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import type { Transaction } from '../../infrastructure/database';
import { closeRoadReviews, openRoadReview } from '../submissions';
import { convertToReport, getEventId, listEventRows, matchEventIds } from './event-rows';
import { formatEventTitle, getEvent, recountEvents, saveEvent } from './event-store';
import { roadEvents, roadEventVotes, type RoadEventRow } from './tables';

/** Whether one of `rows` is approved for all that an approval of `row` would add. */
export function isCoveredByApproval(row: RoadEventRow, rows: readonly RoadEventRow[]): boolean {
  const claim = { ...convertToReport(row), validTo: row.requestedValidTo ?? undefined };
  // Approval changes only the end, so an earlier start needs none.
  return rows.some(
    (other) =>
      other.isReviewed &&
      coversPart(convertToReport(other), { ...claim, validFrom: other.validFrom }),
  );
}

export async function requestApprovalIfRequired(
  transaction: Transaction,
  event: RoadEventRow,
  clock: Clock,
): Promise<void> {
  if (!isApprovalRequired(event)) return;
  const type = event.isFixed ? 'fixedCamera' : 'longClosure';
  await openRoadReview(
    transaction,
    { type, roadEventId: event.id, authorId: event.reporterId, title: formatEventTitle(event) },
    clock,
  );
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
  await saveEvent(transaction, { ...row, isReviewed: true, validTo: null }, clock);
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
    const isActive = eq(roadEvents.status, 'active');
    const isReviewedRow =
      type === 'goneCamera'
        ? and(eq(roadEvents.isFixed, true), or(eq(roadEvents.id, row.id), isActive))
        : and(eq(roadEvents.isReviewed, true), isActive);
    await transaction
      .update(roadEvents)
      .set({ isReviewed: true, isEdited: true, validTo: formatTimestamp(clock.getTimeMs()) })
      .where(and(matchEventIds([eventId]), isReviewedRow));
  } else {
    // Otherwise the next single vote would reopen the review.
    await transaction
      .delete(roadEventVotes)
      .where(and(eq(roadEventVotes.eventId, eventId), eq(roadEventVotes.voteType, 'gone')));
  }
  await recountEvents(transaction, [eventId], clock);
}
