import { rm } from 'node:fs/promises';
import path from 'node:path';
import Libsql from 'libsql';
import type { DatabaseDriver, SqlValue } from '../src/sqlite';

/** libsql returns a BLOB as an `ArrayBuffer`, and expo-sqlite as a `Uint8Array`. */
function convertBlobColumns(row: Record<string, unknown>): void {
  for (const column in row) {
    const value = row[column];
    if (typeof value === 'object' && value !== null)
      row[column] = new Uint8Array(value as ArrayBuffer);
  }
}

/** Opens SQLite databases as files in `directory` under Node, for `data:bundle` and tests. */
export function createLibsqlDriver(directory: string): DatabaseDriver {
  return {
    async openConnection(databaseName) {
      const database = new Libsql(path.join(directory, databaseName));
      return {
        executeScript: async (sql) => void database.exec(sql),
        runStatement: async (sql, parameters = []) => void database.prepare(sql).run(parameters),
        async selectRows<TRow>(sql: string, parameters: readonly SqlValue[] = []) {
          const rows = database.prepare(sql).all(parameters) as Record<string, unknown>[];
          rows.forEach(convertBlobColumns);
          return rows as TRow[];
        },
        async closeConnection() {
          if (!database.open) return;
          // The native connection keeps its locks until its statements are garbage collected.
          if (database.inTransaction) database.exec('ROLLBACK');
          database.close();
        },
      };
    },
    deleteDatabase: (databaseName) => rm(path.join(directory, databaseName)),
  };
}
