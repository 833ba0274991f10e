import type { User } from '@guide/core/accounts';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import {
  assertLockOrder,
  createReadOnlyView,
  getSingleRow,
  isAnyOf,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { createNotFoundError, ProblemError, type Caller } from '../../infrastructure/http';
import { getMailboxKey } from './mailbox';
import { sessions, users } from './tables';

export const userView = createReadOnlyView(users);

export type UserRow = typeof users.$inferSelect;

export function convertToUser({
  mailboxKey,
  suspendedAt,
  suspensionReason,
  ...profile
}: UserRow): User {
  return suspensionReason === null ? profile : { ...profile, suspensionReason };
}

/** The properties of `profile` other than `email` apply only to a new account. */
export async function findOrCreateUser(
  executor: SqlExecutor,
  profile: Omit<typeof users.$inferInsert, 'id' | 'mailboxKey' | 'createdAt'>,
  clock: Clock,
): Promise<User> {
  const rows = await executor
    .insert(users)
    .values({
      ...profile,
      mailboxKey: getMailboxKey(profile.email),
      createdAt: formatTimestamp(clock.getTimeMs()),
    })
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

function matchMailboxesOf(userIds: readonly string[]): SQL {
  return sql`mailbox_key = ANY(ARRAY(SELECT mailbox_key FROM ${users} WHERE ${isAnyOf(sql`id`, userIds)}))`;
}

/** Matches the rows whose `userColumn` is `userId` or another account of the same mailbox. */
export function matchSameMailbox(userColumn: Column, userId: string): SQL {
  return sql`${userColumn} = ANY(ARRAY(SELECT id FROM ${users} WHERE ${matchMailboxesOf([userId])}))`;
}

function selectUsersForUpdate(transaction: Transaction, condition: SQL | undefined) {
  return transaction.select().from(users).where(condition).orderBy(users.id).for('no key update');
}

/** Locks and returns all accounts of `mailboxKeys` and of the mailboxes of `userIds`. */
export function lockMailboxes(
  transaction: Transaction,
  { userIds, mailboxKeys }: { userIds: readonly string[]; mailboxKeys: readonly string[] },
): Promise<UserRow[]> {
  assertLockOrder(transaction, 'member');
  const condition = or(matchMailboxesOf(userIds), isAnyOf(users.mailboxKey, mailboxKeys));
  return selectUsersForUpdate(transaction, condition);
}

function lockMailboxOf(transaction: Transaction, userId: string): Promise<UserRow[]> {
  assertLockOrder(transaction, 'member', userId);
  return selectUsersForUpdate(transaction, matchMailboxesOf([userId]));
}

/**
 * Serializes the writers of one member's data until the transaction ends, and resolves to their row.
 * It locks every account of their mailbox, which makes the limits of that mailbox exact.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const rows = await lockMailboxOf(transaction, userId);
  const row = rows.find(({ id }) => id === userId.toLowerCase());
  if (!row) throw createNotFoundError('Member', userId);
  return row;
}

/** Like `lockUser`, but also blocks a sign-out, and rejects with a 401 problem after one. */
export async function lockSession(transaction: Transaction, { id, sessionId }: Caller) {
  await lockMailboxOf(transaction, id);
  const isSession = eq(sessions.id, sessionId);
  const [session] = await transaction.select().from(sessions).where(isSession).for('key share');
  if (!session) throw new ProblemError(401, 'unauthorized', `Session ${sessionId} has ended`);
}
