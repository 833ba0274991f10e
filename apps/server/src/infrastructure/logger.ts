import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from '../settings';

const ADDRESS_OR_PUSH_TOKEN_PATTERN =
  /[^\s<>"']{1,64}@[^\s<>"']+|Expo(?:nent)?PushToken\[[^\]]*\]/g;

/** Database and parser errors quote the offending values, so only their structure is logged. */
function describeError(error: Error): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) return { query: error.query.slice(0, 500) };
  if (error instanceof pg.DatabaseError) {
    const { table, column, constraint, routine } = error;
    return { table, column, constraint, routine };
  }
  if (error instanceof SyntaxError) return {};
  return { message: error.message.replace(ADDRESS_OR_PUSH_TOKEN_PATTERN, '[redacted]') };
}

function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    ...describeError(error),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/**
 * Log an error as `logger.error({ err }, 'Constant message')`. The serializer removes personal data
 * from `err`, whereas pino would copy `err.message` unfiltered into a missing message.
 */
export function createLogger(level: Settings['logLevel'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: serializeError,
        // Fastify's default includes the URL and the client's address.
        req: ({ method }: { method: string }) => ({ method }),
      },
    },
    destination,
  );
}
