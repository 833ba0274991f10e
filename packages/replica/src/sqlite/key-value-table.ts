import type { Database, SqlExecutor } from './database';
import { migrateDatabase } from './migrate-database';

const MIGRATIONS = ['CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)'];

export function migrateKeyValueTable(database: Database): Promise<void> {
  return migrateDatabase(database, 'key_values', MIGRATIONS);
}

export async function readValue(executor: SqlExecutor, key: string): Promise<string | null> {
  const [row] = await executor.selectRows<{ value: string }>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export function writeValue(executor: SqlExecutor, key: string, value: string): Promise<void> {
  return executor.runStatement('REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, value]);
}

export function deleteValue(executor: SqlExecutor, key: string): Promise<void> {
  return executor.runStatement('DELETE FROM key_values WHERE key = ?', [key]);
}
