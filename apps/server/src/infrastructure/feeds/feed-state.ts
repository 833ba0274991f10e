import type { FeedEntry, FeedHead } from './feed-log';

/** A copy of a public feed. Applying a change or serving a poll does not scan it. */
export interface FeedState {
  head: FeedHead;
  /** In revision order. A replaced entry stays until the next compaction. */
  entries: FeedEntry[];
  /** Also in revision order. */
  latestEntriesById: Map<string, FeedEntry>;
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

/** Returns the JSON of the `FeedPage` after `sinceRevision`, where 0 starts a reset. */
export function serializeFeedPage(
  { head, entries, latestEntriesById }: FeedState,
  sinceRevision: number,
  pageJsonLength: number,
): string {
  const isReset = sinceRevision === 0;
  const upsertJsons: string[] = [];
  const deletedIds: string[] = [];
  let revision = head.revision;
  let jsonLength = 0;

  // Polls start near the head, so the search runs backwards.
  const startIndex = entries.findLastIndex((entry) => entry.revision <= sinceRevision) + 1;
  for (const entry of entries.slice(startIndex)) {
    if (latestEntriesById.get(entry.recordId) !== entry) continue;
    // A page never ends below `prunedRevision`: its cursor would cause another reset.
    if (jsonLength >= pageJsonLength && entry.revision > head.prunedRevision) {
      revision = entry.revision - 1;
      break;
    }
    if (entry.recordJson === null && isReset) continue;
    if (entry.recordJson === null) deletedIds.push(entry.recordId);
    else upsertJsons.push(entry.recordJson);
    jsonLength += (entry.recordJson ?? entry.recordId).length;
  }

  const envelopeJson = JSON.stringify({
    epoch: head.epoch,
    revision,
    isReset,
    hasMore: revision < head.revision,
    deletedIds,
  });
  return `${envelopeJson.slice(0, -1)},"upserts":[${upsertJsons.join(',')}]}`;
}
