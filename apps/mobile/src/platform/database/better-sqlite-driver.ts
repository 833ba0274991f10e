import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type { DatabaseDriver, SqlValue } from '../src/platform/database/database-driver';

/** Opens SQLite databases under Node, as files in `directory`. */
export function createBetterSqliteDriver(directory: string): DatabaseDriver {
  return {
    async openConnection(databaseName) {
      const database = new BetterSqlite(path.join(directory, databaseName));
      return {
        executeScript: async (sql) => void database.exec(sql),
        runStatement: async (sql, parameters = []) => void database.prepare(sql).run(...parameters),
        selectRows: async <TRow>(sql: string, parameters: readonly SqlValue[] = []) =>
          database.prepare<SqlValue[], TRow>(sql).all(...parameters),
        close: async () => void database.close(),
      };
    },
  };
}
