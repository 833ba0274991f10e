import { formatTimestamp } from '@guide/core/time';
import { isAnyOf, type Transaction } from '../../infrastructure/database';
import { sortModulesByLock, type ServerContext, type Withdrawal } from '../../server-module';
import { setMailboxSuspension } from './suspended-mailboxes';
import { users } from './tables';
import type { UserRow } from './users';

/**
 * Suspends the `accounts` that `lockMailboxes` returned, except those of moderators. A `null` reason
 * ends the suspension.
 */
export async function setSuspension(
  transaction: Transaction,
  { accounts, reason }: { accounts: readonly UserRow[]; reason: string | null },
  context: ServerContext,
): Promise<void> {
  const isSuspended = reason !== null;
  const emails = accounts
    .filter(({ role }) => !isSuspended || role !== 'moderator')
    .map(({ email }) => email);
  const suspendedAt = isSuspended ? formatTimestamp(context.clock.getTimeMs()) : null;
  await transaction
    .update(users)
    .set({ suspendedAt, suspensionReason: reason })
    .where(isAnyOf(users.email, emails));
  await setMailboxSuspension(transaction, { emails, isSuspended }, context);
}

export async function withdrawContributions(
  transaction: Transaction,
  withdrawal: Withdrawal,
  context: ServerContext,
): Promise<void> {
  for (const module of sortModulesByLock(context.modules))
    await module.withdrawContributions?.(transaction, withdrawal, context);
}
