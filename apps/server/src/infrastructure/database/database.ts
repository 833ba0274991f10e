import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { createPool, type PoolOptions } from './create-pool';

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The parameter type of a function that works both inside and outside a transaction. */
export type SqlExecutor = Database | Transaction;

/**
 * Rejects a statement that follows COMMIT or ROLLBACK. When one branch of a `Promise.all` fails, the
 * others continue, and would autocommit or join the next transaction of the pooled connection.
 */
function restrictToTransaction(client: pg.PoolClient): pg.PoolClient {
  let hasEnded = false;
  function sendQuery(config: pg.QueryConfig, values: unknown[]) {
    const isEnd = config.text === 'commit' || config.text === 'rollback';
    if (hasEnded && !isEnd) return Promise.reject(new Error('The transaction has already ended'));
    hasEnded = isEnd;
    return client.query(config, values);
  }
  return { query: sendQuery } as pg.PoolClient;
}

export function openDatabase(databaseUrl: string, options: PoolOptions = {}): Database {
  const pool = createPool(databaseUrl, options);
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle does not release its client when BEGIN fails, so dropped connections would exhaust the pool.
  database.transaction = async (task, config) => {
    const client = await pool.connect();
    try {
      const session = drizzle({ client: restrictToTransaction(client), ...DRIZZLE_OPTIONS });
      return await session.transaction(task, config);
    } finally {
      client.release();
    }
  };
  return database;
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Opens a database for the duration of `task`. */
export async function withDatabase<TResult>(
  databaseUrl: string,
  task: (database: Database) => Promise<TResult>,
): Promise<TResult> {
  const database = openDatabase(databaseUrl);
  try {
    return await task(database);
  } finally {
    await closeDatabase(database);
  }
}

/** Runs `task` in one process at a time. The lock occupies one connection of the pool. */
export async function withAdvisoryLock<TResult>(
  database: Database,
  lockName: string,
  task: () => Promise<TResult>,
): Promise<TResult> {
  const client = await database.$client.connect();
  try {
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
    return await task();
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

/** Like `withAdvisoryLock`, but resolves to `false` at once if another process holds the lock. */
export async function runUnlessLocked(
  database: Database,
  lockName: string,
  task: () => Promise<void>,
): Promise<boolean> {
  const client = await database.$client.connect();
  try {
    const query = 'SELECT WHERE pg_try_advisory_lock(hashtextextended($1, 0))';
    const isLocked = (await client.query(query, [lockName])).rowCount === 1;
    if (isLocked) await task();
    return isLocked;
  } finally {
    client.release(true);
  }
}

/** Runs read-only queries that all see the same committed state. */
export function withSnapshot<TResult>(
  database: Database,
  task: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return database.transaction(task, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
