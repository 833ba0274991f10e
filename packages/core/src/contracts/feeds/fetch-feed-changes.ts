import type { FeedChanges, FeedCursor, FeedPage, FeedQuery } from './feed-page';

/**
 * Reads every page after `cursor` and merges them, so that the caller applies a reset only after
 * its last page. A `null` cursor requests a snapshot.
 */
export async function fetchFeedChanges<TRecord extends { id: string }>(
  cursor: FeedCursor | null,
  fetchPage: (query: FeedQuery) => Promise<FeedPage<TRecord>>,
): Promise<FeedChanges<TRecord>> {
  const upsertsById = new Map<string, TRecord>();
  const deletedIds = new Set<string>();
  let isReset = cursor === null;
  let query: FeedQuery = { sinceRevision: cursor?.revision ?? 0, epoch: cursor?.epoch };
  let page: FeedPage<TRecord>;
  do {
    page = await fetchPage(query);
    if (page.isReset) {
      isReset = true;
      upsertsById.clear();
      deletedIds.clear();
    }
    for (const record of page.upserts) {
      upsertsById.set(record.id, record);
      deletedIds.delete(record.id);
    }
    for (const id of page.deletedIds) {
      upsertsById.delete(id);
      deletedIds.add(id);
    }
    query = { sinceRevision: page.revision, epoch: page.epoch };
  } while (page.hasMore);

  return {
    epoch: page.epoch,
    revision: page.revision,
    isReset,
    upserts: [...upsertsById.values()],
    deletedIds: [...deletedIds],
  };
}
