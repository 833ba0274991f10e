import type { FeedChanges, PublicFeedRoute } from '@guide/core/feeds';
import { and, desc, eq, isNull, lte, type Column, type SQL } from 'drizzle-orm';
import {
  assertLockOrder,
  isAnyOf,
  splitIntoBatches,
  withSnapshot,
  type Database,
  type LockName,
  type Transaction,
} from '../database';
import { defineCronJob } from '../jobs';
import { appendFeedEntries, lockFeedHead, readFeedHead, selectFeedEntries } from './feed-log';
import { feedEntries, feedHeads } from './tables';

/** A change feed that is the same for every client. */
export interface PublicFeed<TRecord extends { id: string } = { id: string }> {
  /** Stored with each entry, so it never changes. */
  name: LockName;
  route: PublicFeedRoute<TRecord>;
  /** Returns the records of those `ids` that are public. Receives at most 1,000 ids. */
  loadRecords(transaction: Transaction, ids: string[]): Promise<TRecord[]>;
  /** Older tombstones are pruned, and a client that missed one is reset. The default keeps all. */
  maxTombstoneCount?: number;
  /** Returns a condition on the stored JSON that selects the records of an earlier release. */
  matchOutdatedRecords?(recordJson: Column): SQL;
}

/**
 * Serializes the writers of `feed` until the transaction ends, and resolves to its revision. Call it
 * before the first write to the feed's tables.
 */
export async function lockFeed(transaction: Transaction, feed: PublicFeed): Promise<number> {
  assertLockOrder(transaction, feed.name);
  return lockFeedHead(transaction, feed.name);
}

/** Returns an entry for each of `ids`, which is a tombstone unless `records` has that id. */
function createEntries(feed: PublicFeed, ids: readonly string[], records: { id: string }[]) {
  // Clients would skip an invalid record, so it fails the write instead.
  const validRecords = feed.route.response.shape.upserts.parse(records);
  const jsonById = new Map(validRecords.map((record) => [record.id, JSON.stringify(record)]));
  return ids.map((recordId) => ({ recordId, recordJson: jsonById.get(recordId) ?? null }));
}

/**
 * Like `publishFeedChanges`, in one round trip, for a caller that has the `records` of the distinct
 * `changedIds`. `headRevision` is the result of `lockFeed`.
 */
export async function publishFeedRecords<TRecord extends { id: string }>(
  transaction: Transaction,
  feed: PublicFeed<TRecord>,
  headRevision: number,
  { changedIds, records }: { changedIds: readonly string[]; records: TRecord[] },
): Promise<void> {
  const entries = createEntries(feed, changedIds, records);
  await appendFeedEntries(transaction, feed.name, headRevision, entries);
}

/**
 * Publishes the current state of `ids`, after they were written in `transaction`. An id for which
 * `loadRecords` returns nothing gets a tombstone. An unchanged record keeps its revision.
 */
export async function publishFeedChanges(
  transaction: Transaction,
  feed: PublicFeed,
  ids: readonly string[],
): Promise<void> {
  for (const batchIds of splitIntoBatches([...new Set(ids)])) {
    const headRevision = await lockFeed(transaction, feed);
    const entries = createEntries(feed, batchIds, await feed.loadRecords(transaction, batchIds));
    const publishedEntries = await transaction
      .select()
      .from(feedEntries)
      .where(and(eq(feedEntries.feedKey, feed.name), isAnyOf(feedEntries.recordId, batchIds)));
    const publishedJsonById = new Map(
      publishedEntries.map((entry) => [entry.recordId, entry.recordJson]),
    );
    const changedEntries = entries.filter(
      ({ recordId, recordJson }) => recordJson !== (publishedJsonById.get(recordId) ?? null),
    );
    await appendFeedEntries(transaction, feed.name, headRevision, changedEntries);
  }
}

/** Locks `feed`, runs `query`, and publishes the rows that it returns. */
export async function writeFeedRows<TRow extends { id: string }>(
  transaction: Transaction,
  feed: PublicFeed,
  query: { execute(): Promise<TRow[]> },
): Promise<TRow[]> {
  await lockFeed(transaction, feed);
  const rows = await query.execute();
  const ids = rows.map(({ id }) => id);
  await publishFeedChanges(transaction, feed, ids);
  return rows;
}

/** Gives the records that an earlier release published their current form. */
export async function republishOutdatedRecords(
  database: Database,
  feed: PublicFeed,
): Promise<void> {
  const isOutdated = feed.matchOutdatedRecords?.(feedEntries.recordJson);
  if (!isOutdated) return;
  const entries = await database
    .select({ id: feedEntries.recordId })
    .from(feedEntries)
    .where(and(eq(feedEntries.feedKey, feed.name), isOutdated));
  for (const ids of splitIntoBatches(entries.map(({ id }) => id))) {
    await database.transaction((transaction) => publishFeedChanges(transaction, feed, ids));
  }
}

/** Returns every record of `feed`, with the cursor from which a client continues. */
export function readFeedSnapshot<TRecord extends { id: string }>(
  database: Database,
  feed: PublicFeed<TRecord>,
): Promise<FeedChanges<TRecord>> {
  return withSnapshot(database, async (transaction) => {
    const { epoch, revision } = await readFeedHead(transaction, feed.name);
    const entries = await selectFeedEntries(transaction, feed.name, 0);
    const upserts = entries.flatMap(({ recordJson }) =>
      recordJson === null ? [] : [JSON.parse(recordJson) as TRecord],
    );
    return { epoch, revision, isReset: true, upserts, deletedIds: [] };
  });
}

export async function pruneTombstones(
  database: Database,
  { name, maxTombstoneCount }: PublicFeed,
): Promise<void> {
  if (maxTombstoneCount === undefined) return;
  const isTombstone = and(eq(feedEntries.feedKey, name), isNull(feedEntries.recordJson));
  await database.transaction(async (transaction) => {
    await lockFeedHead(transaction, name);
    const [newestExcessEntry] = await transaction
      .select({ revision: feedEntries.revision })
      .from(feedEntries)
      .where(isTombstone)
      .orderBy(desc(feedEntries.revision))
      .offset(maxTombstoneCount)
      .limit(1);
    if (!newestExcessEntry) return;
    const prunedRevision = newestExcessEntry.revision;
    await transaction
      .delete(feedEntries)
      .where(and(isTombstone, lte(feedEntries.revision, prunedRevision)));
    await transaction.update(feedHeads).set({ prunedRevision }).where(eq(feedHeads.feedKey, name));
  });
}

export const pruneFeedsJob = defineCronJob(
  'prune-feeds',
  '*/15 * * * *',
  async ({ database, modules }) => {
    for (const feed of modules.flatMap((module) => module.publicFeeds ?? [])) {
      await pruneTombstones(database, feed);
    }
  },
);
