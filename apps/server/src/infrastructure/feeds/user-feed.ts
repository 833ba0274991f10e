import type { FeedPage, FeedQuery } from '@guide/core/feeds';
import { and, eq } from 'drizzle-orm';
import { isAnyOf, withSnapshot, type Database, type Transaction } from '../database';
import {
  appendFeedEntries,
  isResetRequired,
  lockFeedHead,
  readFeedHead,
  selectFeedEntries,
} from './feed-log';
import { feedEntries } from './tables';

const FEED_PAGE_SIZE = 200;

/** One member's private change feed. It stores ids only, so its records can stay encrypted. */
export interface UserFeed {
  name: string;
  userId: string;
}

function getFeedKey({ name, userId }: UserFeed): string {
  return `${name}/${userId}`;
}

/** Gives each of `ids` a new revision, after it was written or deleted in `transaction`. */
export async function publishUserFeedChanges(
  transaction: Transaction,
  feed: UserFeed,
  ids: readonly string[],
): Promise<void> {
  const headRevision = await lockFeedHead(transaction, getFeedKey(feed), feed.userId);
  const entries = [...new Set(ids)].map((recordId) => ({ recordId, recordJson: null }));
  await appendFeedEntries(transaction, getFeedKey(feed), headRevision, entries);
}

/** Removes `ids` from the feed without tombstones, so devices keep their copies. */
export async function deleteUserFeedEntries(
  transaction: Transaction,
  feed: UserFeed,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction
    .delete(feedEntries)
    .where(and(eq(feedEntries.feedKey, getFeedKey(feed)), isAnyOf(feedEntries.recordId, ids)));
}

/**
 * Lists `upserts` in revision order. A changed id for which `loadRecords` returns nothing is listed
 * as deleted, in a reset too.
 */
export function readUserFeedPage<TRecord extends { id: string }>(
  database: Database,
  feed: UserFeed,
  query: FeedQuery,
  loadRecords: (transaction: Transaction, ids: string[]) => Promise<TRecord[]>,
): Promise<FeedPage<TRecord>> {
  return withSnapshot(database, async (transaction) => {
    const head = await readFeedHead(transaction, getFeedKey(feed));
    const isReset = isResetRequired(query, head);
    const sinceRevision = isReset ? 0 : query.sinceRevision;
    const entries = await selectFeedEntries(transaction, getFeedKey(feed), sinceRevision).limit(
      FEED_PAGE_SIZE,
    );
    const ids = entries.map((entry) => entry.recordId);
    const records = ids.length === 0 ? [] : await loadRecords(transaction, ids);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    const revision = entries.at(-1)?.revision ?? head.revision;
    return {
      epoch: head.epoch,
      revision,
      isReset,
      upserts: ids.flatMap((id) => recordsById.get(id) ?? []),
      deletedIds: ids.filter((id) => !recordsById.has(id)),
      hasMore: revision < head.revision,
    };
  });
}
