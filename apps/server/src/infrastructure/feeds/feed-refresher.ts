import { isDeepStrictEqual } from 'node:util';
import { formatTimestamp, SECOND_MS } from '@guide/core/time';
import type { ServerContext } from '../../server-module';
import { closeDatabase, openDatabase, withSnapshot } from '../database';
import { getInstanceName } from '../instance-name';
import type { FeedCache } from './feed-cache';
import { readFeedHeads } from './feed-log';

const REFRESH_INTERVAL_MS = SECOND_MS;
const MIN_STALE_AGE_MS = 2 * REFRESH_INTERVAL_MS;

export type FeedRefresher = ReturnType<typeof createFeedRefresher>;

/** Keeps `caches` current, over a connection of its own, which requests and jobs cannot occupy. */
export function createFeedRefresher(
  caches: readonly FeedCache[],
  { settings, clock, logger }: Pick<ServerContext, 'settings' | 'clock' | 'logger'>,
) {
  const database = openDatabase(settings.databaseUrl, {
    poolSize: 1,
    timeoutMs: settings.databaseTimeoutMs,
    applicationName: getInstanceName(settings),
    logger,
  });
  const feedNames = caches.map(({ feedName }) => feedName);
  const staleAgeMs = Math.max(settings.databaseTimeoutMs / 5, MIN_STALE_AGE_MS);
  const readClocks = () => ({ monotonicMs: performance.now(), timeMs: clock.getTimeMs() });
  let lastSuccess = readClocks();
  let lastRefresh: Promise<void> = Promise.resolve();
  let queuedRefresh: Promise<void> | undefined;
  let refreshTimer: ReturnType<typeof setInterval> | undefined;

  const getAgeMs = () => performance.now() - lastSuccess.monotonicMs;
  const isStale = () => getAgeMs() > staleAgeMs;

  function updateStaleness(): void {
    const staleSince = isStale() ? formatTimestamp(lastSuccess.timeMs) : undefined;
    for (const cache of caches) cache.setStaleSince(staleSince);
  }

  /** Runs one query when no feed has changed. */
  async function loadChanges(): Promise<void> {
    const start = readClocks();
    const heads = await readFeedHeads(database, feedNames);
    for (const [index, cache] of caches.entries()) {
      if (!isDeepStrictEqual(heads[index], cache.getHead()))
        await withSnapshot(database, (snapshot) => cache.loadChanges(snapshot));
    }
    lastSuccess = start;
    updateStaleness();
  }

  /** Resolves once the caches include everything that was committed before the call. */
  function refreshCaches(): Promise<void> {
    // A running refresh may have read the heads before the caller's commit, so callers share the next.
    if (queuedRefresh) return queuedRefresh;
    queuedRefresh = lastRefresh.then(() => {
      queuedRefresh = undefined;
      return loadChanges();
    });
    lastRefresh = queuedRefresh.catch((err: unknown) =>
      logger.warn({ err }, 'Feed refresh failed'),
    );
    return queuedRefresh;
  }

  /** Like `refreshCaches`, but also resolves when the refresh fails or stalls. */
  function attemptRefresh(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, staleAgeMs);
      void Promise.allSettled([refreshCaches()]).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  async function startRefreshing(): Promise<void> {
    await refreshCaches();
    refreshTimer = setInterval(() => {
      updateStaleness();
      void refreshCaches();
    }, REFRESH_INTERVAL_MS);
  }

  async function stopRefreshing(): Promise<void> {
    clearInterval(refreshTimer);
    await lastRefresh;
    await closeDatabase(database);
  }

  return { getAgeMs, isStale, refreshCaches, attemptRefresh, startRefreshing, stopRefreshing };
}
