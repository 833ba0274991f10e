import { listChangedFields, type Listing } from '@guide/core/places';
import type { Submission, SubmissionContent } from '@guide/core/submissions';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, desc, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import {
  createReadOnlyView,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import { lockUser, matchSameMailbox } from '../accounts';
import { submissions, type SubmissionRow } from './tables';

const MAX_PENDING_SUBMISSION_COUNT = 30;
const MAX_LISTED_SUBMISSION_COUNT = 300;
export const MAX_WITHDRAWN_SUBMISSION_COUNT = 100;

export const submissionView = createReadOnlyView(submissions);

export const IS_PENDING = sql`(${submissions.status} = 'pending' AND NOT ${submissions.isWithdrawn})`;

/** The author can still withdraw or correct it. */
export const IS_UNPUBLISHED = sql`(${submissions.status} IN ('pending', 'rejected') AND NOT ${submissions.isWithdrawn})`;

export interface NewSubmission {
  id: string;
  authorId: string;
  content: SubmissionContent;
  replacesId?: string;
}

export function convertToSubmission(row: SubmissionRow): Submission {
  const { id, content, title, status, reason, createdAt } = row;
  return { id, content, title, status, reason: reason ?? undefined, createdAt };
}

export async function listOwnSubmissions(
  executor: SqlExecutor,
  authorId: string,
): Promise<Submission[]> {
  const rows = await executor
    .select()
    .from(submissions)
    .where(and(eq(submissions.authorId, authorId), not(submissions.isWithdrawn)))
    .orderBy(desc(submissions.sequence))
    .limit(MAX_LISTED_SUBMISSION_COUNT);
  return rows.map(convertToSubmission);
}

/** Withdraws those of the author's pending and rejected submissions that match `condition`. */
export async function withdrawSubmissions(
  executor: SqlExecutor,
  authorId: string,
  condition: SQL | undefined,
): Promise<void> {
  await executor
    .update(submissions)
    .set({ isWithdrawn: true })
    .where(and(eq(submissions.authorId, authorId), IS_UNPUBLISHED, condition));
}

/** Bounds the rows that a member can add without a moderator. No audit entry refers to them. */
async function deleteExcessWithdrawals(transaction: Transaction, authorId: string): Promise<void> {
  const { id, isWithdrawn, sequence, status } = submissions;
  const excessIds = transaction
    .select({ id })
    .from(submissions)
    .where(and(eq(submissions.authorId, authorId), eq(status, 'pending'), isWithdrawn))
    .orderBy(desc(sequence))
    .offset(MAX_WITHDRAWN_SUBMISSION_COUNT);
  await transaction.delete(submissions).where(inArray(id, excessIds));
}

async function withdrawPredecessors(
  transaction: Transaction,
  { authorId, content, replacesId }: NewSubmission,
): Promise<void> {
  if (replacesId) await withdrawSubmissions(transaction, authorId, eq(submissions.id, replacesId));
  if (content.type !== 'revision' && content.type !== 'claim' && content.type !== 'tariff') return;
  const isPredecessor = and(
    eq(submissions.type, content.type),
    eq(submissions.subjectId, content.placeId),
  );
  await withdrawSubmissions(transaction, authorId, isPredecessor);
}

async function assertBelowPendingLimit(transaction: Transaction, authorId: string): Promise<void> {
  const isCounted = and(matchSameMailbox(submissions.authorId, authorId), IS_PENDING);
  if ((await transaction.$count(submissions, isCounted)) < MAX_PENDING_SUBMISSION_COUNT) return;
  const detail = `A mailbox can have at most ${MAX_PENDING_SUBMISSION_COUNT} pending submissions`;
  throw new ProblemError(409, 'submission-limit-reached', detail);
}

/**
 * Without `changedFields`, a correction starts from the listing of `original`. A value that it merely
 * repeats from there is no edit, even if the live listing differs by now.
 */
function inheritChangedFields(
  content: SubmissionContent,
  original: Submission['content'],
): SubmissionContent {
  if (content.type !== 'revision' || content.changedFields || !('listing' in original))
    return content;
  const changedFields = listChangedFields(original.listing, content.listing);
  if (original.type === 'revision') changedFields.push(...(original.changedFields ?? []));
  return { ...content, changedFields };
}

/** A correction that arrives after the approval of its original must not publish a second copy. */
async function resolveCorrection(
  transaction: Transaction,
  { authorId, content, replacesId }: NewSubmission,
): Promise<SubmissionContent> {
  if (!replacesId) return content;
  const [original] = await transaction
    .select()
    .from(submissions)
    .where(and(eq(submissions.id, replacesId), eq(submissions.authorId, authorId)));
  if (!original) return content;
  const hasCreatedRecord =
    original.status === 'approved' &&
    ['listing', 'place', 'event', 'promotion'].includes(original.type);
  if (!hasCreatedRecord) return inheritChangedFields(content, original.content);
  if (content.type !== 'listing')
    throw new ProblemError(409, 'already-decided', `replacesId ${replacesId} is already published`);
  return inheritChangedFields(
    { ...content, type: 'revision', placeId: original.id },
    original.content,
  );
}

type ContentCheck = (
  content: SubmissionContent,
) => Promise<{ title: string; changedFields?: (keyof Listing)[] }>;

/** A repeated `id` resolves to the stored submission, without a change or a call of `checkContent`. */
export async function createSubmission(
  transaction: Transaction,
  submission: NewSubmission,
  checkContent: ContentCheck,
  clock: Clock,
): Promise<Submission> {
  const { id, authorId } = submission;
  // The lock makes retries and the limit exact.
  await lockUser(transaction, authorId);
  const [storedRow] = await transaction.select().from(submissions).where(eq(submissions.id, id));
  if (storedRow?.authorId === authorId) return convertToSubmission(storedRow);

  const content = await resolveCorrection(transaction, submission);
  const { title, changedFields } = await checkContent(content);
  await withdrawPredecessors(transaction, { ...submission, content });
  await assertBelowPendingLimit(transaction, authorId);
  await deleteExcessWithdrawals(transaction, authorId);

  const [row] = await transaction
    .insert(submissions)
    .values({
      id,
      authorId,
      type: content.type,
      subjectId: 'placeId' in content ? content.placeId : null,
      content: content.type === 'revision' ? { ...content, changedFields } : content,
      title,
      createdAt: formatTimestamp(clock.getTimeMs()),
    })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ProblemError(409, 'id-in-use', `Submission id ${id} is in use`);
  return convertToSubmission(row);
}

export async function recordDecision(
  transaction: Transaction,
  { id, status, reason }: Pick<Submission, 'id' | 'status' | 'reason'>,
): Promise<void> {
  await transaction.update(submissions).set({ status, reason }).where(eq(submissions.id, id));
}
