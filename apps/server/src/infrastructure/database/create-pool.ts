import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import pg from 'pg';
import type { Logger } from 'pino';

const COMMAND_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_IDLE_TRANSACTION_TIMEOUT_MS = MINUTE_MS;
/** Above 1, so that a reachable PostgreSQL cancels a statement before its connection is dropped. */
const RESPONSE_TIMEOUT_FACTOR = 4 / 3;

export interface PoolOptions {
  poolSize?: number;
  /** Bounds a statement with its lock waits, the wait for a connection, and an idle transaction. */
  timeoutMs?: number;
  /** Shown in `pg_stat_activity`. */
  applicationName?: string;
  logger?: Logger;
}

/**
 * Drops a connection that leaves a query unanswered. pg's `query_timeout` only rejects the query, so
 * the stalled connection would return to the pool.
 */
function enforceResponseTimeout(client: pg.PoolClient, timeoutMs: number): void {
  const sendQuery = client.query.bind(client) as (...parameters: unknown[]) => never;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const clearTimer = () => clearTimeout(timer);
  const dropConnection = () =>
    client.connection.stream.destroy(
      new Error(`Connection terminated after ${timeoutMs} ms without a response`),
    );
  client.query = (...parameters: unknown[]) => {
    clearTimer();
    if (!client.connection.stream.destroyed) timer = setTimeout(dropConnection, timeoutMs);
    return sendQuery(...parameters);
  };
  client.on('drain', clearTimer).on('end', clearTimer);
}

/** Connections open on demand. A dropped or stalled one fails its current query and is then replaced. */
export function createPool(
  databaseUrl: string,
  { poolSize = 2, timeoutMs = COMMAND_TIMEOUT_MS, applicationName, logger }: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    application_name: applicationName,
    keepAlive: true,
    // Concurrent statements of one transaction share a round trip, and run in the order of sending.
    pipeline: true,
    // PostgreSQL overestimates spatial and paged queries, and would compile them for 150 ms or more.
    options: '-c jit=off',
    connectionTimeoutMillis: Math.min(timeoutMs, MAX_CONNECTION_TIMEOUT_MS),
    statement_timeout: timeoutMs,
    // Releases the locks of an instance that hangs or disconnects during a transaction.
    idle_in_transaction_session_timeout: Math.min(timeoutMs, MAX_IDLE_TRANSACTION_TIMEOUT_MS),
  });
  // An unhandled `error` event terminates the process. The pool's listener covers idle clients only.
  const logError = (err: Error) => logger?.warn({ err }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => {
    client.on('error', logError);
    enforceResponseTimeout(client, Math.round(timeoutMs * RESPONSE_TIMEOUT_FACTOR));
  });
  return pool;
}
