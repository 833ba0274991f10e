import type { User } from '@guide/core/accounts';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import {
  assertLockOrder,
  createReadOnlyView,
  getSingleRow,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { createNotFoundError, ProblemError, type Caller } from '../../infrastructure/http';
import { sessions, users } from './tables';

export const userView = createReadOnlyView(users);

export function convertToUser({
  suspendedAt,
  suspensionReason,
  ...profile
}: typeof users.$inferSelect): User {
  return suspensionReason === null ? profile : { ...profile, suspensionReason };
}

/** The properties of `profile` other than `email` apply only to a new account. */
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

export async function grantBusinessRole(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .update(users)
    .set({ role: 'business' })
    .where(and(eq(users.id, userId), eq(users.role, 'member')));
}

function selectUserForUpdate(transaction: Transaction, userId: string) {
  assertLockOrder(transaction, 'member', userId);
  return transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
}

/** Serializes the writers of one member's data until the transaction ends. Resolves to their row. */
export async function lockUser(transaction: Transaction, userId: string) {
  const [row] = await selectUserForUpdate(transaction, userId);
  if (!row) throw createNotFoundError('Member', userId);
  return row;
}

/** Like `lockUser`, but also blocks a sign-out, and rejects with a 401 problem after one. */
export async function lockSession(transaction: Transaction, { id, sessionId }: Caller) {
  await selectUserForUpdate(transaction, id);
  const isSession = eq(sessions.id, sessionId);
  const [session] = await transaction.select().from(sessions).where(isSession).for('key share');
  if (!session) throw new ProblemError(401, 'unauthorized', `Session ${sessionId} has ended`);
}
