import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const CREDENTIALS_HINT =
  'Correct the credentials in DATABASE_URL, or create the role: sudo -u postgres createuser --superuser "$USER"';

const HINTS_BY_SQL_STATE: Record<string, string> = {
  '28000': CREDENTIALS_HINT,
  '28P01': CREDENTIALS_HINT,
  '3D000': 'Create it with createdb, or correct DATABASE_URL.',
  '42501':
    'Use a superuser role, or have one create the database for this role and run CREATE EXTENSION postgis in it.',
};

/** Connection failure, deadlock, exhausted resources, timeout and shutdown. */
const TRANSIENT_SQL_STATE_PATTERN = /^(08|25P03|40|53|57)/;
/** `pg` gives these errors no code. */
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

function unwrapError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) return unwrapError(error.cause);
  // Node reports one error for each address of a host name.
  return error instanceof AggregateError ? error.errors[0] : error;
}

function isConnectError(error: Error): boolean {
  return 'syscall' in error && (error.syscall === 'connect' || error.syscall === 'getaddrinfo');
}

/** Returns the error that PostgreSQL reported, if that is the cause of `error`. */
export function findPostgresError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** Whether a retry of the statement that caused `error` may succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapError(error);
  if (cause instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE_PATTERN.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  const isSocketClosed = 'code' in cause && (cause.code === 'ECONNRESET' || cause.code === 'EPIPE');
  return isSocketClosed || isConnectError(cause) || LOST_CONNECTION_PATTERN.test(cause.message);
}

/** Returns the cause and the hint of a setup error, on one line each. */
export function getDatabaseErrorHint(error: unknown): string | undefined {
  const cause = unwrapError(error);
  if (!(cause instanceof Error)) return undefined;
  if (isConnectError(cause)) {
    return `PostgreSQL is not reachable: ${cause.message}.\nStart it (Debian: sudo service postgresql start), or correct DATABASE_URL.`;
  }
  const hint = cause.message.startsWith('SASL:')
    ? CREDENTIALS_HINT
    : HINTS_BY_SQL_STATE[findPostgresError(cause)?.code ?? ''];
  return hint && `PostgreSQL: ${cause.message}.\n${hint}`;
}
