import { redactMessage } from '@guide/core/client-errors';
import type { ClientError } from '@guide/core/contracts/client-errors';
import { DAY_MS, formatTimestamp, HOUR_MS } from '@guide/core/time';
import { eq, lte, sql } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import { defineCronJob } from '../../infrastructure/jobs';
import { consumeRateLimit } from '../../infrastructure/rate-limits';
import type { ServerContext } from '../../server-module';
import { clientErrors } from './tables';

/** For all clients together. It bounds the table, to which anyone can add. */
export const NEW_ERROR_RATE_LIMIT = { maxCount: 200, windowMs: HOUR_MS };
const RETENTION_MS = 30 * DAY_MS;

export async function storeClientError(report: ClientError, context: ServerContext): Promise<void> {
  const { database, clock } = context;
  // The app has redacted the messages, but with the rules of its own version.
  const chain = report.chain.map((error) => ({ ...error, message: redactMessage(error.message) }));
  const id = computeVersion({ ...report, chain });
  if ((await database.$count(clientErrors, eq(clientErrors.id, id))) === 0)
    await consumeRateLimit('new-client-errors', NEW_ERROR_RATE_LIMIT, context);

  const now = formatTimestamp(clock.getTimeMs());
  await database
    .insert(clientErrors)
    .values({ ...report, id, chain, firstReportedAt: now, lastReportedAt: now })
    .onConflictDoUpdate({
      target: clientErrors.id,
      set: { reportCount: sql`${clientErrors.reportCount} + 1`, lastReportedAt: now },
    });
}

export const pruneClientErrorsJob = defineCronJob(
  'prune-client-errors',
  '37 2 * * *',
  async ({ database, clock }) => {
    const cutoff = formatTimestamp(clock.getTimeMs() - RETENTION_MS);
    await database.delete(clientErrors).where(lte(clientErrors.lastReportedAt, cutoff));
  },
);
