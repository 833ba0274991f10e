import type { Decision, QueueItem } from '@guide/core/contracts/moderation-queue';
import type { SubmissionType } from '@guide/core/submissions';
import { eq } from 'drizzle-orm';
import type { ModeratorRequest } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser } from '../accounts';
import { publishContent } from '../listings';
import { placeFeed } from '../places';
import { applyRoadReview, roadEventFeed } from '../road-events';
import { notifyAuthor, recordDecision, submissionView } from '../submissions';
import { listQueueItems } from './queue-items';

const BUSINESS_TYPES: SubmissionType[] = ['listing', 'revision', 'claim', 'promotion'];

/** Takes the locks in the order that the other writers use: author, feed, submission. */
async function lockPendingItem(transaction: Transaction, id: string): Promise<QueueItem> {
  const isItem = eq(submissionView.id, id);
  const [submission] = await transaction.select().from(submissionView).where(isItem);
  if (submission) {
    if (submission.authorId) await lockUser(transaction, submission.authorId);
    await lockFeed(transaction, 'roadEventId' in submission.content ? roadEventFeed : placeFeed);
  }
  await transaction.select().from(submissionView).where(isItem).for('update');

  const [item] = (await listQueueItems(transaction, isItem)).items;
  if (!item) throw new ProblemError(409, 'already-decided', `Submission ${id} is not pending`);
  return item;
}

/** Of several concurrent decisions on one submission, all but the first reject with a 409 problem. */
export async function decideSubmission(
  transaction: Transaction,
  { params: { id }, body: decision }: ModeratorRequest<{ body: Decision }>,
  { clock }: ServerContext,
) {
  const item = await lockPendingItem(transaction, id);
  const { content, title, author, version } = item;
  const { status } = decision;
  const isApproved = status === 'approved';
  if (isApproved && (decision.expectedVersion ?? version) !== version)
    throw new ProblemError(409, 'item-changed', `expectedVersion of submission ${id} is outdated`);
  const reason = isApproved ? undefined : decision.reason;

  await recordDecision(transaction, { id, status, reason });
  if ('roadEventId' in content)
    await applyRoadReview(transaction, { ...content, isApproved }, clock);
  else if (isApproved && author)
    await publishContent(transaction, { id, authorId: author.id, content }, clock);
  if (author) {
    const path = BUSINESS_TYPES.includes(content.type) ? '/business' : undefined;
    await notifyAuthor(transaction, { userId: author.id, status, title, reason, path }, clock);
  }
  const action = isApproved ? 'submission.approve' : 'submission.reject';
  return { action, reason, details: { type: content.type, name: title } };
}
