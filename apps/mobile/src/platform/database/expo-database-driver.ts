import type { DatabaseDriver } from '@guide/replica/sqlite';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export function createExpoDatabaseDriver(): DatabaseDriver {
  return {
    async openConnection(databaseName) {
      // A cached connection could still refer to a file that has since been replaced.
      const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
      return {
        executeScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
          await database.runAsync(sql, [...parameters]);
        },
        selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
        closeConnection: () => database.closeAsync(),
      };
    },
    deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
  };
}
