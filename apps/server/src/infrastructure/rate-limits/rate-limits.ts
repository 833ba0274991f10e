import { formatTimestamp, SECOND_MS } from '@guide/core/time';
import { eq, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../server-module';
import { getSingleRow } from '../database';
import { ProblemError } from '../http/problems';
import { defineCronJob } from '../jobs';
import { createKeyedHash } from '../keyed-hash';
import { rateLimitWindows } from './tables';

const MAX_CACHED_REJECTION_COUNT = 10_000;
/** Short, since another instance can decrement the count. */
const REJECTION_CACHE_TTL_MS = 5 * SECOND_MS;

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Holds the end of each exceeded window, by its key, so that a flood does not reach the database. */
export type RejectionCache = LRUCache<string, number>;

export function createRejectionCache(): RejectionCache {
  return new LRUCache({ max: MAX_CACHED_REJECTION_COUNT, ttl: REJECTION_CACHE_TTL_MS });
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

function hashKey(key: string, { tokenSecret }: ServerContext['settings']): string {
  return createKeyedHash(tokenSecret, 'rate-limit', key);
}

/** Counts one request in the fixed window of `key`, and returns the state of that window. */
export async function countRequest(
  key: string,
  windowMs: number,
  { database, clock, settings }: ServerContext,
): Promise<{ requestCount: number; remainingMs: number }> {
  const nowMs = clock.getTimeMs();
  const { keyHash, requestCount, endsAt } = rateLimitWindows;
  const hasEnded = lte(endsAt, formatTimestamp(nowMs));
  const rows = await database
    .insert(rateLimitWindows)
    .values({
      keyHash: hashKey(key, settings),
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
  const window = getSingleRow(rows);
  return { requestCount: window.requestCount, remainingMs: Date.parse(window.endsAt) - nowMs };
}

/** Counts one request, and rejects with a 429 problem past the limit. */
export async function consumeRateLimit(
  key: string,
  { maxCount, windowMs }: RateLimit,
  context: ServerContext,
): Promise<void> {
  const { clock, rejectionCache } = context;
  const nowMs = clock.getTimeMs();
  const cachedEndMs = rejectionCache.get(key) ?? nowMs;
  if (cachedEndMs > nowMs) throw createRateLimitError(cachedEndMs - nowMs);

  const { requestCount, remainingMs } = await countRequest(key, windowMs, context);
  if (requestCount <= maxCount) return;
  rejectionCache.set(key, nowMs + remainingMs);
  throw createRateLimitError(remainingMs);
}

/** Decrements the count of `key` after a request failed on the server side. */
export async function decrementRequestCount(
  key: string,
  { database, rejectionCache, settings }: ServerContext,
): Promise<void> {
  await database
    .update(rateLimitWindows)
    .set({ requestCount: sql`greatest(${rateLimitWindows.requestCount} - 1, 0)` })
    .where(eq(rateLimitWindows.keyHash, hashKey(key, settings)));
  rejectionCache.delete(key);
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
