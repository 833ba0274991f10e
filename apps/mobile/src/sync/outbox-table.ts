import { migrateDatabase, type Database, type SqlExecutor } from '@guide/replica/sqlite';

const MIGRATIONS = [
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    payload TEXT NOT NULL,
    rejection_code TEXT,
    UNIQUE (user_id, type, id)
  )`,
];

/** Selects one member's entries of one operation. A guest, whose `userId` is `null`, has none. */
interface QueueKey {
  userId: string | null;
  type: string;
}

interface OutboxRow {
  /** A replacement gets a new one, so a statement for an older version does not affect it. */
  sequence: number;
  userId: string;
  id: string;
  payloadJson: string;
  rejectionCode: string | null;
}

const SELECT_QUEUE_SQL = `
  SELECT sequence, user_id AS userId, id, payload AS payloadJson, rejection_code AS rejectionCode
  FROM outbox WHERE user_id = ? AND type = ?`;

export function migrateOutboxTable(database: Database): Promise<void> {
  return migrateDatabase(database, 'outbox', MIGRATIONS);
}

export function listRows(executor: SqlExecutor, { userId, type }: QueueKey): Promise<OutboxRow[]> {
  return executor.selectRows(`${SELECT_QUEUE_SQL} ORDER BY sequence`, [userId, type]);
}

export async function findOldestPendingRow(
  executor: SqlExecutor,
  { userId, type }: QueueKey,
): Promise<OutboxRow | null> {
  const [row] = await executor.selectRows<OutboxRow>(
    `${SELECT_QUEUE_SQL} AND rejection_code IS NULL ORDER BY sequence LIMIT 1`,
    [userId, type],
  );
  return row ?? null;
}

export function replaceRow(
  executor: SqlExecutor,
  { userId, type, id, payloadJson }: QueueKey & Pick<OutboxRow, 'userId' | 'id' | 'payloadJson'>,
): Promise<void> {
  return executor.runStatement(
    'REPLACE INTO outbox (user_id, type, id, payload) VALUES (?, ?, ?, ?)',
    [userId, type, id, payloadJson],
  );
}

export function markRowRejected(
  executor: SqlExecutor,
  sequence: number,
  rejectionCode: string,
): Promise<void> {
  return executor.runStatement('UPDATE outbox SET rejection_code = ? WHERE sequence = ?', [
    rejectionCode,
    sequence,
  ]);
}

export function deleteRowBySequence(executor: SqlExecutor, sequence: number): Promise<void> {
  return executor.runStatement('DELETE FROM outbox WHERE sequence = ?', [sequence]);
}

export function deleteRowById(
  executor: SqlExecutor,
  { userId, type }: QueueKey,
  id: string,
): Promise<void> {
  return executor.runStatement('DELETE FROM outbox WHERE user_id = ? AND type = ? AND id = ?', [
    userId,
    type,
    id,
  ]);
}

export function deleteUserRows(executor: SqlExecutor, userId: string): Promise<void> {
  return executor.runStatement('DELETE FROM outbox WHERE user_id = ?', [userId]);
}
