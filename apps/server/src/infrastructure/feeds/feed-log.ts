import type { FeedCursor, FeedQuery } from '@guide/core/feeds';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getSingleRow, type SqlExecutor, type Transaction } from '../database';
import { feedEntries, feedHeads, feedResets } from './tables';

export interface FeedHead extends FeedCursor {
  prunedRevision: number;
}

export type FeedEntry = Omit<typeof feedEntries.$inferSelect, 'feedKey'>;

/**
 * A stored epoch would be restored with the backup, so it is derived from what a restore changes:
 * the cluster and object ids after `pg_restore`, and the WAL timeline after a point-in-time recovery
 * or a failover.
 */
const EPOCH_SQL = sql`left(md5(concat_ws(':',
  (SELECT system_identifier FROM pg_control_system()),
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (SELECT oid FROM pg_database WHERE datname = current_database()),
  'feed_heads'::regclass::oid,
  (SELECT string_agg(id::text, ',' ORDER BY id) FROM ${feedResets})
)), 12)`;

/** Returns one head for each of `feedKeys`, in the same order. */
export async function readFeedHeads(
  executor: SqlExecutor,
  feedKeys: string[],
): Promise<FeedHead[]> {
  const { rows } = await executor.execute<Pick<FeedHead, keyof FeedHead>>(sql`
    SELECT (SELECT ${EPOCH_SQL}) AS epoch,
      coalesce(revision, 0)::float8 AS revision,
      coalesce(pruned_revision, 0)::float8 AS "prunedRevision"
    FROM unnest(${sql.param(feedKeys)}::text[]) WITH ORDINALITY AS feed (feed_key)
    LEFT JOIN ${feedHeads} USING (feed_key) ORDER BY ordinality`);
  return rows;
}

export async function readFeedHead(executor: SqlExecutor, feedKey: string): Promise<FeedHead> {
  return getSingleRow(await readFeedHeads(executor, [feedKey]));
}

/** Selects the entries after `sinceRevision`, in revision order. */
export function selectFeedEntries(executor: SqlExecutor, feedKey: string, sinceRevision: number) {
  const { recordId, revision, recordJson } = feedEntries;
  return executor
    .select({ recordId, revision, recordJson })
    .from(feedEntries)
    .where(and(eq(feedEntries.feedKey, feedKey), gt(revision, sinceRevision)))
    .orderBy(revision);
}

/**
 * Locks the feed until the transaction ends, and returns its revision. Writers therefore commit in
 * revision order, and a reader's cursor never passes a change that commits later.
 */
export async function lockFeedHead(
  transaction: Transaction,
  feedKey: string,
  userId?: string,
): Promise<number> {
  const rows = await transaction
    .insert(feedHeads)
    .values({ feedKey, userId })
    .onConflictDoUpdate({
      target: feedHeads.feedKey,
      set: { revision: sql`${feedHeads.revision}` },
    })
    .returning({ revision: feedHeads.revision });
  return getSingleRow(rows).revision;
}

/** `headRevision` is the result of `lockFeedHead`. Record ids must be distinct. */
export async function appendFeedEntries(
  transaction: Transaction,
  feedKey: string,
  headRevision: number,
  entries: readonly Omit<FeedEntry, 'revision'>[],
): Promise<void> {
  if (entries.length === 0) return;
  const insertion = transaction.execute(sql`
    INSERT INTO ${feedEntries} (feed_key, record_id, record_json, revision)
    SELECT ${feedKey}, record_id, record_json, ${headRevision} + ordinality
    FROM unnest(
      ${sql.param(entries.map((entry) => entry.recordId))}::text[],
      ${sql.param(entries.map((entry) => entry.recordJson))}::text[]
    ) WITH ORDINALITY AS entry (record_id, record_json)
    ON CONFLICT (feed_key, record_id)
    DO UPDATE SET record_json = excluded.record_json, revision = excluded.revision`);
  const headUpdate = transaction
    .update(feedHeads)
    .set({ revision: headRevision + entries.length })
    .where(eq(feedHeads.feedKey, feedKey));
  await Promise.all([insertion, headUpdate]);
}

/**
 * Returns the epoch of a snapshot page that ends below `prunedRevision`. Clients send it back, which
 * distinguishes them from those that missed a pruned tombstone. The next pruning invalidates it.
 */
export function getSnapshotEpoch({ epoch, prunedRevision }: FeedHead): string {
  return `${epoch}.${prunedRevision}`;
}

/** Whether the cursor comes from another epoch, or from a revision that `head` has not reached. */
export function isCursorUnknown({ epoch, sinceRevision }: FeedQuery, head: FeedHead): boolean {
  const isEpochKnown =
    epoch === undefined || epoch === head.epoch || epoch === getSnapshotEpoch(head);
  return !isEpochKnown || sinceRevision > head.revision;
}

export function isResetRequired(query: FeedQuery, head: FeedHead): boolean {
  return (
    query.sinceRevision === 0 ||
    (query.sinceRevision < head.prunedRevision && query.epoch !== getSnapshotEpoch(head)) ||
    isCursorUnknown(query, head)
  );
}
