import type { Database } from './database';

/**
 * Applies the pending `migrations` of one group of tables, all or none. A released migration is
 * never edited: append a new one.
 */
export function migrateDatabase(
  database: Database,
  schemaName: string,
  migrations: readonly string[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.executeScript(
      'CREATE TABLE IF NOT EXISTS schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL)',
    );
    const [row] = await transaction.selectRows<{ version: number }>(
      'SELECT version FROM schema_versions WHERE name = ?',
      [schemaName],
    );
    const version = row?.version ?? 0;
    if (version > migrations.length) {
      throw new RangeError(
        `Schema "${schemaName}" has version ${version}, but this app supports up to ${migrations.length}`,
      );
    }
    if (version === migrations.length) return;

    for (const migration of migrations.slice(version)) await transaction.executeScript(migration);
    await transaction.runStatement('REPLACE INTO schema_versions (name, version) VALUES (?, ?)', [
      schemaName,
      migrations.length,
    ]);
  });
}
