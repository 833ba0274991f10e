import type { Clock } from '@guide/core/time';
import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import { anonymizeAuditTargets } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { notifyAuthor } from './notify-author';
import { IS_ROAD_REVIEW } from './road-reviews';
import { submissions } from './tables';

type Removal = Record<'id' | 'title' | 'reason', string>;

/** Updates the submission that created the record `id`, if any. A `null` reason restores it. */
async function setRemovalReason(transaction: Transaction, id: string, reason: string | null) {
  if (!z.uuid().safeParse(id).success) return undefined;
  const isRemoval = reason !== null;
  const [submission] = await transaction
    .update(submissions)
    .set({ status: isRemoval ? 'removed' : 'approved', reason })
    .where(and(eq(submissions.id, id), eq(submissions.status, isRemoval ? 'approved' : 'removed')))
    .returning({ authorId: submissions.authorId });
  return submission;
}

/** Sends `reason` to `ownerId`, or else to the author of the submission that created the record. */
export async function recordRemoval(
  transaction: Transaction,
  { id, title, reason, ownerId }: Removal & { ownerId: string | null },
  clock: Clock,
): Promise<void> {
  const submission = await setRemovalReason(transaction, id, reason);
  const userId = ownerId ?? submission?.authorId;
  const path = ownerId ? '/business' : undefined;
  if (userId)
    await notifyAuthor(transaction, { userId, status: 'removed', title, reason, path }, clock);
}

export async function recordRestoration(transaction: Transaction, id: string): Promise<void> {
  await setRemovalReason(transaction, id, null);
}

/** Marks the approved claims of `ownerId` on the place `id` as rejected, and sends them `reason`. */
export async function recordRevocation(
  transaction: Transaction,
  { id, title, reason, ownerId }: Removal & { ownerId: string },
  clock: Clock,
): Promise<void> {
  await transaction
    .update(submissions)
    .set({ status: 'rejected', reason })
    .where(
      and(
        eq(submissions.type, 'claim'),
        eq(submissions.subjectId, id),
        eq(submissions.authorId, ownerId),
        eq(submissions.status, 'approved'),
      ),
    );
  await notifyAuthor(
    transaction,
    { userId: ownerId, status: 'rejected', title, reason, path: '/business' },
    clock,
  );
}

/** Withdraws every member's submissions about a deleted place, and erases its name from them. */
export async function recordErasure(transaction: Transaction, placeId: string): Promise<void> {
  const rows = await transaction
    .update(submissions)
    .set({ title: '', isWithdrawn: true })
    .where(and(eq(submissions.subjectId, placeId), not(IS_ROAD_REVIEW)))
    .returning({ id: submissions.id });
  await anonymizeAuditTargets(transaction, 'submission', rows);
}
