import type { AuditTargetType } from '@guide/core/contracts/audit';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import { createReadOnlyView, isAnyOf, type Transaction } from '../database';
import { auditEntries, INDEXED_EXPRESSIONS } from './tables';

export type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'createdAt'>;

export const auditEntryView = createReadOnlyView(auditEntries);
export const AUDIT_TARGET_TYPE = INDEXED_EXPRESSIONS.targetType;
export const AUDIT_SEARCH_COLUMNS = INDEXED_EXPRESSIONS.searchColumns;

/** Call it in the transaction of the action, so that neither exists without the other. */
export async function recordAuditEntry(
  transaction: Transaction,
  entry: NewAuditEntry,
  clock: Clock,
): Promise<void> {
  await transaction
    .insert(auditEntries)
    .values({ ...entry, createdAt: formatTimestamp(clock.getTimeMs()) });
}

/** Members choose the ids of their records, so an id identifies a target only within its type. */
function matchAuditTargets(targetType: AuditTargetType, targets: readonly { id: string }[]) {
  const targetIds = targets.map(({ id }) => id);
  return and(eq(AUDIT_TARGET_TYPE, targetType), isAnyOf(auditEntries.targetId, targetIds));
}

/** Erases the target, reason and details of the entries about `targets`. Actor, action and time stay. */
export async function anonymizeAuditTargets(
  transaction: Transaction,
  targetType: AuditTargetType,
  targets: readonly { id: string }[],
): Promise<void> {
  await transaction
    .update(auditEntries)
    .set({ targetId: '', reason: null, details: null })
    .where(matchAuditTargets(targetType, targets));
}

/** Erases the reasons of the entries about `targets`, or only those that equal `reason`. */
export async function eraseAuditReasons(
  transaction: Transaction,
  targetType: AuditTargetType,
  targets: readonly { id: string }[],
  reason?: string,
): Promise<void> {
  const hasReason = reason === undefined ? undefined : eq(auditEntries.reason, reason);
  await transaction
    .update(auditEntries)
    .set({ reason: null })
    .where(and(matchAuditTargets(targetType, targets), hasReason));
}
