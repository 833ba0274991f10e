import { FEED_PAGE_JSON_LENGTH, type FeedQuery } from '@guide/core/feeds';
import { SECOND_MS } from '@guide/core/time';
import { LRUCache } from 'lru-cache';
import type { Transaction } from '../database';
import { encodePublicJson, type ContentEncoding, type EncodedJson } from '../http/public-json';
import { createWorkQueue } from '../work-queue';
import {
  isResetRequired,
  readFeedHead,
  selectFeedEntries,
  type FeedEntry,
  type FeedHead,
} from './feed-log';
import { advanceFeedState, createFeedState, serializeFeedPage } from './feed-state';

const MAX_CACHED_JSON_LENGTH = 64 * 1024 * 1024;
const MAX_CACHED_PAGE_COUNT = 2000;
const CDN_SECONDS = 2;
/** Keeps each statement far below its timeout, whatever the size of the feed. */
const ENTRY_BATCH_SIZE = 20_000;
/** Two poll intervals. */
const RECENT_CURSOR_AGE_MS = 30 * SECOND_MS;
/** About four times the event loop time of a full page. */
const CATCH_UP_PAUSE_MS = 5;

/** One instance's copy of a public feed, with the encoded pages of its current revision. */
export interface FeedCache {
  feedName: string;
  getHead(): FeedHead;
  /** `snapshot` must come from `withSnapshot`, and calls must not overlap. */
  loadChanges(snapshot: Transaction): Promise<void>;
  setStaleSince(timestamp: string | undefined): void;
  getPage(query: FeedQuery, encoding: ContentEncoding): Promise<EncodedJson>;
}

async function readEntries(snapshot: Transaction, feedName: string, sinceRevision: number) {
  const entries: FeedEntry[] = [];
  for (;;) {
    const lastRevision = entries.at(-1)?.revision ?? sinceRevision;
    const batch = await selectFeedEntries(snapshot, feedName, lastRevision).limit(ENTRY_BATCH_SIZE);
    entries.push(...batch);
    if (batch.length < ENTRY_BATCH_SIZE) return entries;
  }
}

export function createFeedCache(feedName: string): FeedCache {
  const pagesByKey = new LRUCache<string, Promise<EncodedJson>>({
    max: MAX_CACHED_PAGE_COUNT,
    maxSize: MAX_CACHED_JSON_LENGTH,
  });
  const queuedPagesByKey = new Map<string, Promise<EncodedJson>>();
  const enqueueTask = createWorkQueue({ concurrency: 1, getPauseMs: () => CATCH_UP_PAUSE_MS });
  let state = createFeedState();
  let previousHeads: { revision: number; replacedAtMs: number }[] = [];

  const getStartRevision = (query: FeedQuery) =>
    isResetRequired(query, state.head) ? 0 : query.sinceRevision;
  const getPageKey = (query: FeedQuery, encoding: ContentEncoding) =>
    `${encoding}:${getStartRevision(query)}`;
  const isRecent = ({ replacedAtMs }: { replacedAtMs: number }) =>
    performance.now() - replacedAtMs < RECENT_CURSOR_AGE_MS;

  function buildPage(query: FeedQuery, encoding: ContentEncoding): Promise<EncodedJson> {
    const json = serializeFeedPage(state, getStartRevision(query), FEED_PAGE_JSON_LENGTH);
    const page = encodePublicJson(json, encoding, CDN_SECONDS);
    pagesByKey.set(getPageKey(query, encoding), page, { size: json.length });
    return page;
  }

  /** Old cursors are too many to cache, so their pages are built at a bounded rate. */
  function enqueuePage(query: FeedQuery, encoding: ContentEncoding): Promise<EncodedJson> {
    const pageKey = getPageKey(query, encoding);
    // Every client that needs a reset shares this page, so it must stay one if the head advances.
    const sharedQuery = { ...query, sinceRevision: getStartRevision(query) };
    const page =
      queuedPagesByKey.get(pageKey) ??
      enqueueTask(() => buildPage(sharedQuery, encoding)).finally(() =>
        queuedPagesByKey.delete(pageKey),
      );
    queuedPagesByKey.set(pageKey, page);
    return page;
  }

  function clearPages(): void {
    pagesByKey.clear();
    queuedPagesByKey.clear();
  }

  return {
    feedName,
    getHead: () => state.head,
    async loadChanges(snapshot) {
      const { epoch, revision } = state.head;
      // Every write waits for a refresh, so the usual case takes one round trip.
      const [head, newEntries] = await Promise.all([
        readFeedHead(snapshot, feedName),
        readEntries(snapshot, feedName, revision),
      ]);
      const isReset = isResetRequired({ epoch, sinceRevision: revision }, head);
      const entries =
        isReset && revision > 0 ? await readEntries(snapshot, feedName, 0) : newEntries;
      if (isReset) state = createFeedState();
      advanceFeedState(state, head, entries);
      previousHeads = isReset
        ? []
        : [...previousHeads.filter(isRecent), { revision, replacedAtMs: performance.now() }];
      clearPages();
    },
    setStaleSince(timestamp) {
      if (timestamp !== state.staleSince) clearPages();
      state.staleSince = timestamp;
    },
    getPage(query, encoding) {
      const cachedPage = pagesByKey.get(getPageKey(query, encoding));
      if (cachedPage) return cachedPage;
      const oldestRecentHead = previousHeads.find(isRecent) ?? state.head;
      return getStartRevision(query) >= oldestRecentHead.revision
        ? buildPage(query, encoding)
        : enqueuePage(query, encoding);
    },
  };
}
