import type { ApiClient } from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import {
  fetchFeedChanges,
  mergeFeedChanges,
  type FeedChanges,
  type PublicFeedRoute,
} from '@guide/core/feeds';
import { SECOND_MS, type Clock } from '@guide/core/time';
import {
  applyFeedChanges,
  readFeedState,
  type FeedState,
  type FeedTable,
  type JsonFeedTable,
} from '@guide/replica/feeds';
import type { Database } from '@guide/replica/sqlite';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/platform-services';

/** Android suspends timers in the background, so a stalled request does not time out by itself. */
const STALLED_REQUEST_AGE_MS = 40 * SECOND_MS;
const EMPTY_FEED_STATE: FeedState = { epoch: 'none', revision: 0, syncedAtMs: 0 };

export interface FeedReplica<TState extends FeedState = FeedState> {
  store: StoreApi<TState>;
  /** Concurrent calls share one request. Rejects with `NetworkError` when offline. */
  synchronizeData: () => Promise<void>;
}

export type InMemoryFeedReplica<TRecord> = FeedReplica<FeedState & { records: readonly TRecord[] }>;

export interface FeedReplicaContext {
  api: ApiClient;
  database: Database;
  platform: Pick<PlatformServices, 'application' | 'clock' | 'reportError'>;
  referenceClock: Clock;
}

interface FeedDefinition<TRecord extends { id: string }, TTable = FeedTable<TRecord>> {
  route: PublicFeedRoute<TRecord>;
  table: TTable;
  /** Advances `syncedAtMs` even without a change. That costs a commit, for which reads wait. */
  tracksSyncTime?: boolean;
}

function createSynchronizer<TRecord extends { id: string }>(
  { api, platform: { application, clock }, referenceClock }: FeedReplicaContext,
  { route, tracksSyncTime = false }: FeedDefinition<TRecord>,
  getState: () => FeedState,
  applyChanges: (changes: FeedChanges<TRecord>, nextState: FeedState) => Promise<void>,
): () => Promise<void> {
  const enqueueTask = createSerialQueue();
  let activeRequest: { startedAtMs: number; result: Promise<void> } | null = null;

  async function fetchAndApplyChanges(): Promise<void> {
    const baseState = getState();
    const changes = await fetchFeedChanges(
      baseState,
      (query) => api.request(route, { query }),
      application.version,
    );
    const { epoch, revision, skippedByVersion, staleSince } = changes;
    const ageMs = staleSince ? Math.max(0, referenceClock.getTimeMs() - Date.parse(staleSince)) : 0;
    const isCursorUnchanged =
      epoch === baseState.epoch &&
      revision === baseState.revision &&
      skippedByVersion === baseState.skippedByVersion;
    if (isCursorUnchanged && !tracksSyncTime) return;
    await enqueueTask(async () => {
      // A later request has superseded this one.
      if (getState() !== baseState) return;
      await applyChanges(changes, {
        epoch,
        revision,
        skippedByVersion,
        syncedAtMs: clock.getTimeMs() - ageMs,
      });
    });
  }

  return () => {
    const timeMs = clock.getTimeMs();
    if (!activeRequest || Math.abs(timeMs - activeRequest.startedAtMs) > STALLED_REQUEST_AGE_MS) {
      const result = fetchAndApplyChanges().finally(() => {
        if (activeRequest?.result === result) activeRequest = null;
      });
      activeRequest = { startedAtMs: timeMs, result };
    }
    return activeRequest.result;
  };
}

/** Opens a feed that is read with SQL. Its `store` changes after each committed synchronization. */
export async function openFeedReplica<TRecord extends { id: string }>(
  context: FeedReplicaContext,
  feed: FeedDefinition<TRecord>,
): Promise<FeedReplica> {
  const { table } = feed;
  const initialState = await readFeedState(context.database, table.name);
  const store = createStore(() => initialState);
  const synchronizeData = createSynchronizer(
    context,
    feed,
    store.getState,
    async (changes, state) => {
      await context.database.runTransaction((transaction) =>
        applyFeedChanges(transaction, table, changes, state.syncedAtMs),
      );
      store.setState(state);
    },
  );
  return { store, synchronizeData };
}

/** Opens a feed whose records are in its `store`. `records` keeps its identity until one changes. */
export async function openInMemoryFeedReplica<TRecord extends { id: string }>(
  context: FeedReplicaContext,
  feed: FeedDefinition<TRecord, JsonFeedTable<TRecord>>,
): Promise<InMemoryFeedReplica<TRecord>> {
  const { database, platform } = context;
  const { table } = feed;
  // On a full disk the previous release's database stays in use, and it lacks the newer feeds.
  const tableRows = await database.selectRows('SELECT 1 FROM sqlite_master WHERE name = ?', [
    table.name,
  ]);
  const hasTable = tableRows.length > 0;
  const feedState = hasTable ? await readFeedState(database, table.name) : EMPTY_FEED_STATE;
  const records: readonly TRecord[] = hasTable ? await table.readRecords(database) : [];
  const store = createStore(() => ({ ...feedState, records }));

  // A full disk must not stop alerts. After a failed write only memory advances; the table keeps
  // its older, consistent cursor and is updated from there after the next launch.
  let isTableCurrent = hasTable;
  const synchronizeData = createSynchronizer(
    context,
    feed,
    store.getState,
    async (changes, state) => {
      store.setState({ ...state, records: mergeFeedChanges(store.getState().records, changes) });
      if (!isTableCurrent) return;
      try {
        await database.runTransaction((transaction) =>
          applyFeedChanges(transaction, table, changes, state.syncedAtMs),
        );
      } catch (error) {
        isTableCurrent = false;
        platform.reportError(error);
      }
    },
  );
  return { store, synchronizeData };
}
