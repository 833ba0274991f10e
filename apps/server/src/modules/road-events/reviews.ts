import { isApprovalRequired } from '@guide/core/road-events';
import type { RoadReviewContent, SubmissionType } from '@guide/core/submissions';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import type { Transaction } from '../../infrastructure/database';
import { openRoadReview } from '../submissions';
import { formatEventTitle, getEvent, saveEvent } from './event-store';
import { roadEventVotes, type RoadEventRow } from './tables';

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

/** Votes arrive during a review, so only the `confirmations` of a `goneCamera` change its version. */
export function getReviewVersion(event: RoadEventRow, reviewType: SubmissionType): string {
  const { type, lat, lon, heading, speedLimit, note, requestedValidTo } = event;
  const content = [type, lat, lon, heading, speedLimit, note, requestedValidTo];
  return computeVersion([...content, reviewType === 'goneCamera' ? event.confirmations : null]);
}

/**
 * Applies a moderator's decision. A rejection clears `isReviewed`, which gives a camera or closure
 * its short lifetime. The caller holds the feed's lock.
 */
export async function applyRoadReview(
  transaction: Transaction,
  { type, roadEventId, isApproved }: RoadReviewContent & { isApproved: boolean },
  clock: Clock,
): Promise<void> {
  const event = await getEvent(transaction, roadEventId);
  if (type !== 'goneCamera') {
    await saveEvent(transaction, { ...event, isReviewed: isApproved, validTo: null }, clock);
  } else if (isApproved) {
    const validTo = formatTimestamp(clock.getTimeMs());
    await saveEvent(transaction, { ...event, isReviewed: true, isEdited: true, validTo }, clock);
  } else {
    // Otherwise the next single vote would reopen the review.
    await transaction
      .delete(roadEventVotes)
      .where(and(eq(roadEventVotes.eventId, event.id), eq(roadEventVotes.voteType, 'gone')));
    await saveEvent(transaction, event, clock);
  }
}
