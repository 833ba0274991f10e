import { getSnapshotEpoch, type FeedEntry, type FeedHead } from './feed-log';

/** A copy of a public feed. Applying a change or serving a poll does not scan it. */
export interface FeedState {
  head: FeedHead;
  /** In revision order. A replaced entry stays until the next compaction. */
  entries: FeedEntry[];
  /** Also in revision order. */
  latestEntriesById: Map<string, FeedEntry>;
  /** The time of the last successful refresh, while a later one is overdue. */
  staleSince?: string;
}

export function createFeedState(): FeedState {
  return {
    head: { epoch: '', revision: 0, prunedRevision: 0 },
    entries: [],
    latestEntriesById: new Map(),
  };
}

/** Advances `state` to `head`. `newEntries` are the entries between the two, in revision order. */
export function advanceFeedState(
  state: FeedState,
  head: FeedHead,
  newEntries: readonly FeedEntry[],
): void {
  const { entries, latestEntriesById } = state;
  for (const entry of newEntries) {
    entries.push(entry);
    latestEntriesById.delete(entry.recordId);
    latestEntriesById.set(entry.recordId, entry);
  }
  if (head.prunedRevision !== state.head.prunedRevision) {
    for (const { recordId, recordJson, revision } of latestEntriesById.values()) {
      if (recordJson === null && revision <= head.prunedRevision)
        latestEntriesById.delete(recordId);
    }
  }
  if (entries.length > 2 * latestEntriesById.size) state.entries = [...latestEntriesById.values()];
  state.head = head;
}

/** Finds the first entry after `sinceRevision` by binary search, and continues from there. */
function* iterateEntries(entries: readonly FeedEntry[], sinceRevision: number) {
  let [startIndex, endIndex] = [0, entries.length];
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >>> 1;
    if (entries[middleIndex]!.revision <= sinceRevision) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  for (let index = startIndex; index < entries.length; index += 1) yield entries[index]!;
}

/** Returns the JSON of the `FeedPage` after `sinceRevision`, where 0 starts a reset. */
export function serializeFeedPage(
  { head, entries, latestEntriesById, staleSince }: FeedState,
  sinceRevision: number,
  pageJsonLength: number,
): string {
  const isReset = sinceRevision === 0;
  const upsertJsons: string[] = [];
  const deletedIds: string[] = [];
  let revision = head.revision;
  let jsonLength = 0;

  for (const entry of iterateEntries(entries, sinceRevision)) {
    if (latestEntriesById.get(entry.recordId) !== entry) continue;
    if (jsonLength >= pageJsonLength) {
      revision = entry.revision - 1;
      break;
    }
    if (entry.recordJson === null && isReset) continue;
    if (entry.recordJson === null) deletedIds.push(entry.recordId);
    else upsertJsons.push(entry.recordJson);
    jsonLength += (entry.recordJson ?? entry.recordId).length;
  }

  const envelopeJson = JSON.stringify({
    epoch: revision < head.prunedRevision ? getSnapshotEpoch(head) : head.epoch,
    revision,
    isReset,
    hasMore: revision < head.revision,
    staleSince,
    deletedIds,
  });
  return `${envelopeJson.slice(0, -1)},"upserts":[${upsertJsons.join(',')}]}`;
}
