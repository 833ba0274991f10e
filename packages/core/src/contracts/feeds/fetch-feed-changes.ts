import type { FeedChanges, FeedCursor, FeedPage, FeedQuery } from './feed-page';

function hasRecordId(item: unknown): item is { id: string } {
  return typeof (item as { id?: unknown } | null)?.id === 'string';
}

/**
 * Reads every page after `cursor` and merges them, so that the caller applies a reset only after
 * its last page. A `null` cursor requests a snapshot. A caller that stores the resulting cursor
 * passes `appVersion`, so that the next version receives the records which this one skipped.
 */
export async function fetchFeedChanges<TRecord extends { id: string }>(
  storedCursor: FeedCursor | null,
  fetchPage: (query: FeedQuery) => Promise<FeedPage<TRecord>>,
  appVersion = '',
): Promise<FeedChanges<TRecord>> {
  const cursor =
    (storedCursor?.skippedByVersion ?? appVersion) === appVersion ? storedCursor : null;
  const upsertsById = new Map<string, TRecord>();
  const deletedIds = new Set<string>();
  const skippedIds = new Set<string>();

  function discardChange(id: string): void {
    upsertsById.delete(id);
    deletedIds.delete(id);
    skippedIds.delete(id);
  }

  let isReset = cursor === null;
  let query: FeedQuery = { sinceRevision: cursor?.revision ?? 0, epoch: cursor?.epoch };
  let page: FeedPage<TRecord>;
  do {
    page = await fetchPage(query);
    if (page.isReset) {
      isReset = true;
      upsertsById.clear();
      deletedIds.clear();
      skippedIds.clear();
    }
    for (const record of page.upserts) {
      discardChange(record.id);
      upsertsById.set(record.id, record);
    }
    for (const id of page.deletedIds) {
      discardChange(id);
      deletedIds.add(id);
    }
    for (const { id } of (page.skippedItems ?? []).filter(hasRecordId)) {
      discardChange(id);
      skippedIds.add(id);
    }
    query = { sinceRevision: page.revision, epoch: page.epoch };
  } while (page.hasMore);

  const isIncomplete = skippedIds.size > 0 || (!isReset && cursor?.skippedByVersion !== undefined);
  return {
    epoch: page.epoch,
    revision: page.revision,
    isReset,
    upserts: [...upsertsById.values()],
    deletedIds: [...deletedIds],
    ...(skippedIds.size > 0 && { skippedIds: [...skippedIds] }),
    ...(page.staleSince !== undefined && { staleSince: page.staleSince }),
    ...(isIncomplete && { skippedByVersion: appVersion }),
  };
}
