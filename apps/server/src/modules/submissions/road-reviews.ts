import { ROAD_REVIEW_TYPES, type RoadReviewContent } from '@guide/core/submissions';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import { isAnyOf, type Transaction } from '../../infrastructure/database';
import { IS_PENDING } from './submissions';
import { submissions } from './tables';

export const IS_ROAD_REVIEW = isAnyOf(submissions.type, ROAD_REVIEW_TYPES);

/** Does nothing while the same review is pending. The caller holds the road event feed's lock. */
export async function openRoadReview(
  transaction: Transaction,
  {
    type,
    roadEventId,
    authorId,
    title,
  }: RoadReviewContent & { authorId: string | null; title: string },
  clock: Clock,
): Promise<void> {
  const isSameReview = and(
    eq(submissions.type, type),
    eq(submissions.subjectId, roadEventId),
    IS_PENDING,
  );
  if ((await transaction.$count(submissions, isSameReview)) > 0) return;
  await transaction.insert(submissions).values({
    authorId,
    type,
    subjectId: roadEventId,
    content: { type, roadEventId },
    title,
    createdAt: formatTimestamp(clock.getTimeMs()),
  });
}

/** Withdraws the pending reviews of `roadEventIds` without a decision. */
export async function closeRoadReviews(
  transaction: Transaction,
  roadEventIds: readonly string[],
): Promise<void> {
  await transaction
    .update(submissions)
    .set({ isWithdrawn: true })
    .where(and(isAnyOf(submissions.subjectId, roadEventIds), IS_ROAD_REVIEW, IS_PENDING));
}
