import type { FeedQuery } from '@guide/core/feeds';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-module';
import { preparePublicReply, selectContentEncoding } from '../http/public-json';
import { createRouteOptions } from '../http/route-table';
import { createFeedCache } from './feed-cache';
import { isCursorUnknown } from './feed-log';
import { createFeedRefresher } from './feed-refresher';
import type { PublicFeed } from './public-feed';

/**
 * Serves `feeds` from memory. While the database is unreachable, it serves the last known state with
 * `staleSince`. Polls have no rate limit, since thousands of clients share one address behind carrier NAT.
 */
export function createPublicFeedServer(
  feeds: readonly PublicFeed[],
  context: Pick<ServerContext, 'settings' | 'clock' | 'logger' | 'metrics'>,
) {
  const cachedFeeds = feeds.map((feed) => ({ feed, cache: createFeedCache(feed.name) }));
  const caches = cachedFeeds.map(({ cache }) => cache);
  const refresher = createFeedRefresher(caches, context);

  function registerFeedRoutes(app: FastifyInstance): void {
    for (const { feed, cache } of cachedFeeds) {
      const pollCounter = context.metrics.feedPolls.labels(feed.name);
      app.route({
        ...createRouteOptions(feed.route),
        // Polls are not logged, so they need no logger of their own.
        childLoggerFactory: (logger) => logger,
        async handler(request, reply) {
          pollCounter.inc();
          const query = request.query as FeedQuery;
          // `query` may have a later revision from another instance, which must not cause a reset.
          if (isCursorUnknown(query, cache.getHead())) await refresher.refreshCaches();
          const page = await cache.getPage(query, selectContentEncoding(request));
          return preparePublicReply(reply, page);
        },
      });
    }
    app.addHook('onReady', refresher.startRefreshing);
    app.addHook('onClose', refresher.stopRefreshing);
  }

  return { registerFeedRoutes, refresher };
}
