import type { Decision, Submission } from '@guide/core/moderation';
import type { Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import { recordAuditEntry } from '../../audit';
import type { Transaction } from '../../database';
import { lockFeed } from '../../feeds';
import { ProblemError } from '../../http';
import { checkContent, notifyAuthor } from '../moderation';
import { IS_PENDING, submissions } from '../moderation/tables';
import { applyPlaceSubmission, placeFeed } from '../places';
import { createPromotion } from '../promotions';
import { applyRoadReview, roadEventFeed } from '../road-events';

const BUSINESS_TYPES = ['listing', 'revision', 'claim', 'promotion'];

async function applyDecision(
  transaction: Transaction,
  { id, authorId, content }: Pick<Submission, 'id' | 'content'> & { authorId: string | null },
  isApproved: boolean,
  clock: Clock,
): Promise<void> {
  if ('roadEventId' in content)
    return applyRoadReview(transaction, { ...content, isApproved }, clock);
  if (!isApproved || authorId === null) return;

  await checkContent(transaction, { authorId, content }, clock);
  if (content.type !== 'promotion')
    return applyPlaceSubmission(transaction, { id, authorId, content }, clock);
  return createPromotion(
    transaction,
    { ...content.promotion, id, authorId, placeId: content.placeId },
    clock,
  );
}

/** Of several concurrent decisions on one submission, all but the first reject with a 409 problem. */
export async function decideSubmission(
  transaction: Transaction,
  { id, actorId, decision }: { id: string; actorId: string; decision: Decision },
  clock: Clock,
): Promise<void> {
  const [submission] = await transaction.select().from(submissions).where(eq(submissions.id, id));
  if (!submission) throw new ProblemError(404, 'not-found', `Submission ${id} does not exist`);
  const { type, content, title, authorId } = submission;
  const { status } = decision;
  const isApproved = status === 'approved';
  const reason = decision.status === 'rejected' ? decision.reason : undefined;

  // Other writers lock the feed before the submission too.
  await lockFeed(transaction, 'roadEventId' in content ? roadEventFeed : placeFeed);
  const { rowCount } = await transaction
    .update(submissions)
    .set({ status, reason })
    .where(and(eq(submissions.id, id), IS_PENDING));
  if (rowCount === 0)
    throw new ProblemError(409, 'already-decided', `Submission ${id} is no longer pending`);

  await applyDecision(transaction, submission, isApproved, clock);
  if (authorId !== null) {
    const path = BUSINESS_TYPES.includes(type) ? '/business' : undefined;
    await notifyAuthor(transaction, { userId: authorId, status, title, reason, path }, clock);
  }
  const action = isApproved ? 'submission.approve' : 'submission.reject';
  await recordAuditEntry(
    transaction,
    { actorId, action, targetId: submission.id, reason, details: { type, name: title } },
    clock,
  );
}
