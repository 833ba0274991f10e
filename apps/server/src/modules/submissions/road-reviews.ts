import { ROAD_REVIEW_TYPES, type RoadReviewContent } from '@guide/core/submissions';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf, type Transaction } from '../../infrastructure/database';
import { IS_PENDING } from './submissions';
import { submissions } from './tables';

export const IS_ROAD_REVIEW = isAnyOf(submissions.type, ROAD_REVIEW_TYPES);

export type RoadReview = RoadReviewContent & { authorId: string | null; title: string };

/** Does nothing while the same review is pending. The caller holds the road event feed's lock. */
export async function openRoadReview(
  transaction: Transaction,
  { type, roadEventId, authorId, title }: RoadReview,
  clock: Clock,
): Promise<void> {
  const isSameReview = and(
    eq(submissions.type, type),
    eq(submissions.subjectId, roadEventId),
    IS_PENDING,
  );
  await transaction.execute(sql`
    INSERT INTO ${submissions} (author_id, type, subject_id, content, title, created_at)
    SELECT ${authorId}, ${type}, ${roadEventId}, ${JSON.stringify({ type, roadEventId })}, ${title},
      ${formatTimestamp(clock.getTimeMs())}
    WHERE NOT EXISTS (SELECT FROM ${submissions} WHERE ${isSameReview})`);
}

/** Withdraws the pending reviews of `roadEventIds` that have one of `types`, without a decision. */
export async function closeRoadReviews(
  transaction: Transaction,
  roadEventIds: readonly string[],
  types: readonly RoadReview['type'][] = ROAD_REVIEW_TYPES,
): Promise<void> {
  if (roadEventIds.length === 0) return;
  const { subjectId, type } = submissions;
  await transaction
    .update(submissions)
    .set({ isWithdrawn: true })
    .where(and(isAnyOf(subjectId, roadEventIds), isAnyOf(type, types), IS_PENDING));
}
