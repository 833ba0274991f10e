import type { Transaction } from './database';

/** Every transaction takes its locks by ascending rank, which rules out deadlocks between them. */
export const LOCK_RANKS = {
  /** The `users` rows of one mailbox, and the rows that belong to those members alone. */
  member: 1,
  'card-programs': 2,
  places: 3,
  promotions: 4,
  'parking-zones': 5,
  'parking-rules': 6,
  'swapped-days': 7,
  /** The last feed, so that its lock is held briefly: every report waits for it. */
  'road-events': 8,
  /** Rows that the writers of several feeds update. */
  submissions: 9,
};

export type LockName = keyof typeof LOCK_RANKS;

const locksByTransaction = new WeakMap<Transaction, { name: LockName; rowId: string }[]>();

/**
 * Call it before taking a lock. It throws if the lock is out of order, so that a possible deadlock
 * fails in every test instead of under load. Locks of one rank are taken by ascending `rowId`.
 */
export function assertLockOrder(transaction: Transaction, name: LockName, rowId = ''): void {
  const locks = locksByTransaction.get(transaction) ?? [];
  if (locks.some((lock) => lock.name === name && lock.rowId === rowId)) return;
  const last = locks.at(-1);
  if (last && (last.name === name ? last.rowId > rowId : LOCK_RANKS[last.name] > LOCK_RANKS[name]))
    throw new Error(`Lock "${name}" is out of order: the transaction holds lock "${last.name}"`);
  locksByTransaction.set(transaction, [...locks, { name, rowId }]);
}
