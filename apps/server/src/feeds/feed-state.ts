import { withSnapshot, type Database } from '../database';
import {
  isResetRequired,
  readFeedHead,
  selectFeedEntries,
  type FeedEntry,
  type FeedHead,
} from './feed-log';

/** An immutable copy of a public feed. */
export interface FeedState {
  head: FeedHead;
  /** In revision order. */
  entries: readonly FeedEntry[];
}

export const EMPTY_FEED_STATE: FeedState = {
  head: { epoch: '', revision: 0, prunedRevision: 0 },
  entries: [],
};

/** Returns `state` itself, after one query, when the feed has not changed. */
export async function loadFeedState(
  database: Database,
  feedName: string,
  state: FeedState,
): Promise<FeedState> {
  const { epoch, revision, prunedRevision } = state.head;
  const latestHead = await readFeedHead(database, feedName);
  if (
    latestHead.epoch === epoch &&
    latestHead.revision === revision &&
    latestHead.prunedRevision === prunedRevision
  ) {
    return state;
  }

  return withSnapshot(database, async (transaction) => {
    const head = await readFeedHead(transaction, feedName);
    if (isResetRequired({ epoch, sinceRevision: revision }, head)) {
      return { head, entries: await selectFeedEntries(transaction, feedName, 0) };
    }
    const newEntries = await selectFeedEntries(transaction, feedName, revision);
    const changedIds = new Set(newEntries.map((entry) => entry.recordId));
    const isPruned = (entry: FeedEntry) =>
      entry.recordJson === null && entry.revision <= head.prunedRevision;
    const keptEntries = state.entries.filter(
      (entry) => !changedIds.has(entry.recordId) && !isPruned(entry),
    );
    return { head, entries: keptEntries.concat(newEntries) };
  });
}

/** Returns the JSON of the `FeedPage` after `sinceRevision`, where 0 starts a reset. */
export function serializeFeedPage(
  { head, entries }: FeedState,
  sinceRevision: number,
  pageSize: number,
): string {
  const isReset = sinceRevision === 0;
  const upsertJsons: string[] = [];
  const deletedIds: string[] = [];
  let revision = head.revision;

  // Polls start near the head, so the search runs backwards.
  const startIndex = entries.findLastIndex((entry) => entry.revision <= sinceRevision) + 1;
  for (const entry of entries.slice(startIndex)) {
    // A page never ends below `prunedRevision`: its cursor would cause another reset.
    if (
      upsertJsons.length + deletedIds.length >= pageSize &&
      entry.revision > head.prunedRevision
    ) {
      revision = entry.revision - 1;
      break;
    }
    if (entry.recordJson !== null) upsertJsons.push(entry.recordJson);
    else if (!isReset) deletedIds.push(entry.recordId);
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
