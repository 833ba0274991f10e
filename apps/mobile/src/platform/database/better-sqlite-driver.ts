import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type { DatabaseDriver, SqlValue } from './database-driver';

/** Opens SQLite databases as files in `directory` under Node, for `data:bundle` and tests. */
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
