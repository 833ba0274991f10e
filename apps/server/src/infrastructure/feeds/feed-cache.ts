import { isDeepStrictEqual } from 'node:util';
import { FEED_PAGE_JSON_LENGTH, type FeedQuery } from '@guide/core/feeds';
import { LRUCache } from 'lru-cache';
import { withSnapshot, type Database } from '../database';
import { isCursorUnknown, isResetRequired, readFeedHead, selectFeedEntries } from './feed-log';
import { advanceFeedState, createFeedState, serializeFeedPage } from './feed-state';
import { encodePage, type ContentEncoding, type EncodedPage } from './page-encoding';

const MAX_CACHED_JSON_LENGTH = 64 * 1024 * 1024;

/** One instance's copy of a public feed, with the encoded pages of its current revision. */
export interface FeedCache {
  /** Resolves once the copy includes everything that was committed before the call. */
  refreshState(): Promise<void>;
  /** Returns a page that needs neither a query nor compression, if there is one. */
  findPage(query: FeedQuery, encoding: ContentEncoding): Promise<EncodedPage> | undefined;
  loadPage(query: FeedQuery, encoding: ContentEncoding): Promise<EncodedPage>;
}

export function createFeedCache(database: Database, feedName: string): FeedCache {
  const pagesByKey = new LRUCache<string, Promise<EncodedPage>>({
    maxSize: MAX_CACHED_JSON_LENGTH,
  });
  let state = createFeedState();
  let lastRefresh: Promise<unknown> = Promise.resolve();
  let queuedRefresh: Promise<void> | undefined;

  const getStartRevision = (query: FeedQuery) =>
    isResetRequired(query, state.head) ? 0 : query.sinceRevision;
  const getPageKey = (query: FeedQuery, encoding: ContentEncoding) =>
    `${encoding}:${getStartRevision(query)}`;

  /** Runs one query when the feed has not changed. */
  async function loadChanges(): Promise<void> {
    if (isDeepStrictEqual(await readFeedHead(database, feedName), state.head)) return;
    await withSnapshot(database, async (transaction) => {
      const { epoch, revision } = state.head;
      const head = await readFeedHead(transaction, feedName);
      const isReset = isResetRequired({ epoch, sinceRevision: revision }, head);
      const entries = await selectFeedEntries(transaction, feedName, isReset ? 0 : revision);
      if (isReset) state = createFeedState();
      advanceFeedState(state, head, entries);
      pagesByKey.clear();
    });
  }

  // A running refresh may have read the head before the caller's commit, so callers share the next one.
  function refreshState(): Promise<void> {
    queuedRefresh ??= lastRefresh.then(async () => {
      queuedRefresh = undefined;
      await loadChanges();
    });
    lastRefresh = Promise.allSettled([queuedRefresh]);
    return queuedRefresh;
  }

  return {
    refreshState,
    findPage: (query, encoding) =>
      isCursorUnknown(query, state.head) ? undefined : pagesByKey.get(getPageKey(query, encoding)),
    async loadPage(query, encoding) {
      // `query` may have a later revision from another instance, which must not cause a reset.
      if (isCursorUnknown(query, state.head)) await refreshState();
      const pageKey = getPageKey(query, encoding);
      let page = pagesByKey.get(pageKey);
      if (!page) {
        const json = serializeFeedPage(state, getStartRevision(query), FEED_PAGE_JSON_LENGTH);
        page = encodePage(json, encoding);
        pagesByKey.set(pageKey, page, { size: json.length });
      }
      return page;
    },
  };
}
