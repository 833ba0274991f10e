import type { FeedQuery } from '@guide/core/feeds';
import { SECOND_MS } from '@guide/core/time';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-module';
import { createRouteOptions } from '../http/route-table';
import { createRateLimitError } from '../rate-limits';
import { createFeedCache, type FeedCache } from './feed-cache';
import { selectContentEncoding } from './page-encoding';
import type { PublicFeed } from './public-feed';

const REFRESH_INTERVAL_MS = SECOND_MS;

function registerFeedRoute(app: FastifyInstance, feed: PublicFeed, cache: FeedCache): void {
  const checkRateLimit = app.createRateLimit();
  app.route({
    ...createRouteOptions(feed.route),
    // Polls are not logged, so they need no logger of their own.
    childLoggerFactory: (logger) => logger,
    async handler(request, reply) {
      const query = request.query as FeedQuery;
      const encoding = selectContentEncoding(request.headers['accept-encoding']);
      let page = cache.findPage(query, encoding);
      if (!page) {
        // Only cache misses count, since thousands of clients share one IP address behind carrier NAT.
        const limit = await checkRateLimit(request);
        if (!limit.isAllowed && limit.isExceeded) throw createRateLimitError(limit.ttl);
        page = cache.loadPage(query, encoding);
      }
      const { body, headers } = await page;
      reply.headers(headers);
      return request.headers['if-none-match']?.includes(headers.etag)
        ? reply.status(304).send()
        : body;
    },
  });
}

/** Serves `feeds` from memory. While the database is unreachable, the last known state is served. */
export function createPublicFeedServer(
  feeds: readonly PublicFeed[],
  { database, logger }: ServerContext,
) {
  const cachedFeeds = feeds.map((feed) => ({ feed, cache: createFeedCache(database, feed.name) }));

  async function refreshCaches(): Promise<void> {
    for (const { cache } of cachedFeeds) await cache.refreshState();
  }

  function refreshFeeds(): Promise<void> {
    return refreshCaches().catch((err: unknown) => logger.warn({ err }, 'Feed refresh failed'));
  }

  function registerFeedRoutes(app: FastifyInstance): void {
    for (const { feed, cache } of cachedFeeds) registerFeedRoute(app, feed, cache);
    let refreshTimer: ReturnType<typeof setInterval> | undefined;
    app.addHook('onReady', async () => {
      await refreshCaches();
      refreshTimer = setInterval(() => void refreshFeeds(), REFRESH_INTERVAL_MS);
    });
    app.addHook('onClose', async () => clearInterval(refreshTimer));
  }

  return { registerFeedRoutes, refreshFeeds };
}
