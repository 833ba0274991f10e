import { migrateDatabase, type Database, type SqlExecutor } from '@guide/replica/sqlite';

// Photos stay out of the outbox payloads, which are all held in memory.
const MIGRATIONS = [
  'CREATE TABLE submission_photos (id TEXT PRIMARY KEY, user_id TEXT NOT NULL, base64 TEXT NOT NULL)',
];

export function migratePhotoTable(database: Database): Promise<void> {
  return migrateDatabase(database, 'submission_photos', MIGRATIONS);
}

export function writePhoto(
  executor: SqlExecutor,
  { id, userId, base64 }: { id: string; userId: string; base64: string },
): Promise<void> {
  return executor.runStatement(
    'REPLACE INTO submission_photos (id, user_id, base64) VALUES (?, ?, ?)',
    [id, userId, base64],
  );
}

export async function readPhoto(executor: SqlExecutor, id: string): Promise<string | null> {
  const [row] = await executor.selectRows<{ base64: string }>(
    'SELECT base64 FROM submission_photos WHERE id = ?',
    [id],
  );
  return row?.base64 ?? null;
}

export function deletePhotos(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  return executor.runStatement(
    'DELETE FROM submission_photos WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}
