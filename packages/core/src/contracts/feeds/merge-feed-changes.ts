import type { FeedChanges } from './feed-page';

/**
 * Returns the ids to remove from a copy of a public feed. They include the skipped records, whose
 * stored version is outdated: a zone would keep its previous tariff.
 */
export function listRemovedIds({ deletedIds, skippedIds = [] }: FeedChanges<unknown>): string[] {
  return [...deletedIds, ...skippedIds];
}

/** Returns `records` itself when `changes` is empty, so that subscribers can compare by identity. */
export function mergeFeedChanges<TRecord extends { id: string }>(
  records: readonly TRecord[],
  changes: FeedChanges<TRecord>,
): readonly TRecord[] {
  const { isReset, upserts } = changes;
  if (isReset) return upserts;
  const changedIds = new Set([...listRemovedIds(changes), ...upserts.map((record) => record.id)]);
  if (changedIds.size === 0) return records;
  return [...records.filter((record) => !changedIds.has(record.id)), ...upserts];
}
