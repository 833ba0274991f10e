import { formatTimestamp, SECOND_MS } from '@guide/core/time';
import { lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { ProblemError } from '../http/problems';
import { defineCronJob } from '../jobs';
import { createKeyedHash } from '../keyed-hash';
import type { ServerContext } from '../server-module';
import { rateLimitWindows } from './tables';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Identifies a client by its IPv4 address or its IPv6 /64, which one subscriber holds whole. */
export function getClientKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

export function createRateLimitError(retryAfterMs: number): ProblemError {
  const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND_MS);
  return new ProblemError(
    429,
    'rate-limited',
    `Too many requests. Retry in ${retryAfterSeconds} s`,
    { retryAfterSeconds },
  );
}

/** Counts one request in the fixed window of `key`, and rejects with a 429 problem past the limit. */
export async function consumeRateLimit(
  key: string,
  { maxCount, windowMs }: RateLimit,
  { database, clock, settings }: ServerContext,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const { keyHash, requestCount, endsAt } = rateLimitWindows;
  const hasEnded = lte(endsAt, formatTimestamp(nowMs));
  const [window] = await database
    .insert(rateLimitWindows)
    .values({
      keyHash: createKeyedHash(settings.tokenSecret, 'rate-limit', key),
      requestCount: 1,
      endsAt: formatTimestamp(nowMs + windowMs),
    })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        requestCount: sql`CASE WHEN ${hasEnded} THEN 1 ELSE ${requestCount} + 1 END`,
        endsAt: sql`CASE WHEN ${hasEnded} THEN excluded.ends_at ELSE ${endsAt} END`,
      },
    })
    .returning();
  if (window && window.requestCount > maxCount) {
    throw createRateLimitError(Date.parse(window.endsAt) - nowMs);
  }
}

export const pruneRateLimitsJob = defineCronJob(
  'prune-rate-limits',
  '7 * * * *',
  async ({ database, clock }) => {
    await database
      .delete(rateLimitWindows)
      .where(lte(rateLimitWindows.endsAt, formatTimestamp(clock.getTimeMs())));
  },
);
