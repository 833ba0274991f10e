import type { FeedChanges } from './feed-page';

/** Returns `records` itself when `changes` is empty, so that subscribers can compare by identity. */
export function mergeFeedChanges<TRecord extends { id: string }>(
  records: readonly TRecord[],
  { isReset, upserts, deletedIds }: FeedChanges<TRecord>,
): readonly TRecord[] {
  if (isReset) return upserts;
  const changedIds = new Set([...deletedIds, ...upserts.map((record) => record.id)]);
  if (changedIds.size === 0) return records;
  return [...records.filter((record) => !changedIds.has(record.id)), ...upserts];
}
