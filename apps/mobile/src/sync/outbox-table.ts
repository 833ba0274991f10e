import { migrateDatabase, type Database, type SqlExecutor } from '@guide/replica/sqlite';
import type { OwnerScope } from '../storage/owner-scope';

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
  FROM outbox WHERE type = ?`;

export function migrateOutboxTable(database: Database): Promise<void> {
  return migrateDatabase(database, 'outbox', MIGRATIONS);
}

export function listRows({ sql, ownerId }: OwnerScope, type: string): Promise<OutboxRow[]> {
  return sql.selectRows(`${SELECT_QUEUE_SQL} AND user_id = ? ORDER BY sequence`, [type, ownerId]);
}

export async function findOldestPendingRow(
  { sql, ownerId }: OwnerScope,
  { type, isSentAfterSignOut = false }: { type: string; isSentAfterSignOut?: boolean },
  skippedSequences: readonly number[],
): Promise<OutboxRow | undefined> {
  const [row] = await sql.selectRows<OutboxRow>(
    `${SELECT_QUEUE_SQL} AND (user_id = ? OR ?) AND rejection_code IS NULL
     AND sequence NOT IN (SELECT value FROM json_each(?)) ORDER BY sequence LIMIT 1`,
    [type, ownerId, Number(isSentAfterSignOut), JSON.stringify(skippedSequences)],
  );
  return row;
}

/** A card and its photo share an id, and count once. */
export async function countPendingIds({ sql, ownerId }: OwnerScope): Promise<number> {
  const [row] = await sql.selectRows<{ idCount: number }>(
    'SELECT count(DISTINCT id) AS idCount FROM outbox WHERE user_id = ? AND rejection_code IS NULL',
    [ownerId],
  );
  return row?.idCount ?? 0;
}

export function insertRow(
  { sql, ownerId }: OwnerScope,
  { type, id, payloadJson }: { type: string; id: string; payloadJson: string },
  conflictAction: 'REPLACE' | 'IGNORE',
): Promise<void> {
  return sql.runStatement(
    `INSERT OR ${conflictAction} INTO outbox (user_id, type, id, payload) VALUES (?, ?, ?, ?)`,
    [ownerId, type, id, payloadJson],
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
  { sql, ownerId }: OwnerScope,
  type: string,
  id: string,
): Promise<void> {
  return sql.runStatement('DELETE FROM outbox WHERE user_id = ? AND type = ? AND id = ?', [
    ownerId,
    type,
    id,
  ]);
}
