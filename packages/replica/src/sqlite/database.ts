import { createSerialQueue } from '@guide/core/async';
import type { DatabaseConnection } from './database-driver';

export type SqlExecutor = Omit<DatabaseConnection, 'closeConnection'>;

export interface Database extends DatabaseConnection {
  /** `task` must use only `transaction`: a call on the database would deadlock. */
  runTransaction<TResult>(task: (transaction: SqlExecutor) => Promise<TResult>): Promise<TResult>;
}

/**
 * Runs all statements and transactions through one queue. On a shared connection, a rollback would
 * otherwise also undo unrelated statements that ran during the transaction.
 */
export function createDatabase(connection: DatabaseConnection): Database {
  const enqueueTask = createSerialQueue();
  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueueTask(() => connection.selectRows(sql, parameters)),
    closeConnection: () => enqueueTask(() => connection.closeConnection()),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, a full disk among them.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
