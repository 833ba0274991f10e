import type { User } from '@guide/core/accounts';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { getSingleRow, type SqlExecutor, type Transaction } from '../../infrastructure/database';
import { createNotFoundError } from '../../infrastructure/http';
import { users } from './tables';

export function convertToUser({
  suspendedAt,
  suspensionReason,
  ...profile
}: typeof users.$inferSelect): User {
  return suspensionReason === null ? profile : { ...profile, suspensionReason };
}

/** The members of `profile` other than `email` apply only to a new account. */
export async function findOrCreateUser(
  executor: SqlExecutor,
  profile: Omit<typeof users.$inferInsert, 'id' | 'createdAt'>,
  clock: Clock,
): Promise<User> {
  const rows = await executor
    .insert(users)
    .values({ ...profile, createdAt: formatTimestamp(clock.getTimeMs()) })
    // Unlike DO NOTHING, an update that changes nothing returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email: profile.email } })
    .returning();
  return convertToUser(getSingleRow(rows));
}

/**
 * Serializes the writers of one member's data until the transaction ends, and resolves to the
 * member's row. Call it before taking any other lock, as account deletion does.
 */
export async function lockUser(transaction: Transaction, userId: string) {
  const [row] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!row) throw createNotFoundError('Member', userId);
  return row;
}
