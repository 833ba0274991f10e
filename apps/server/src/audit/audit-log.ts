import { formatTimestamp, type Clock } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database';
import { auditEntries } from './tables';

/** Call it in the transaction of the action, so that neither exists without the other. */
export async function recordAuditEntry(
  transaction: Transaction,
  entry: Omit<typeof auditEntries.$inferInsert, 'createdAt'>,
  clock: Clock,
): Promise<void> {
  await transaction
    .insert(auditEntries)
    .values({ ...entry, createdAt: formatTimestamp(clock.getTimeMs()) });
}

/** Keeps that the actions took place, and erases whom they concerned and why. */
export async function anonymizeAuditTarget(
  transaction: Transaction,
  targetId: string,
): Promise<void> {
  await transaction
    .update(auditEntries)
    .set({ targetId: '', reason: null, details: null })
    .where(eq(auditEntries.targetId, targetId));
}
