import { DAY_MS } from '@guide/core/time';
import { deleteValue, readValue, writeValue } from '@guide/replica/sqlite';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient, type QueryMeta } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { RuntimeContext } from '../runtime/runtime-context';
import { QUERY_CACHE_KEY } from '../storage/public-database';
import { isTransientError } from '../sync/request-errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query belongs to the signed-in member unless it is marked as public. */
    queryMeta: { isPublic?: boolean };
  }
}

const MAX_AGE_MS = 30 * DAY_MS;

type StoredCache = PersistedClient & { userId: string | null };

function isPublicQuery({ meta }: { meta?: QueryMeta }): boolean {
  return meta?.isPublic === true;
}

/** Stores the cache in the public database, which an app update replaces along with its schemas. */
function createPersister({ publicData: { database }, session }: RuntimeContext) {
  return createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    storage: {
      getItem: (key) => readValue(database, key),
      setItem: (key, value) => writeValue(database, key, value),
      removeItem: (key) => deleteValue(database, key),
    },
    serialize: (client) =>
      JSON.stringify({ ...client, userId: session.getUserId() } satisfies StoredCache),
    deserialize(json) {
      const { userId, ...client } = JSON.parse(json) as StoredCache;
      // The session can end in the background, or just before the process does.
      const isSameUser = userId === session.getUserId();
      client.clientState.queries = client.clientState.queries
        .filter((query) => isSameUser || isPublicQuery(query))
        // An error loses its class in JSON, and the query is fetched again anyway.
        .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
      return client;
    },
  });
}

/** Restores the cache of server data that can be fetched again, and keeps it persisted. */
export async function openQueryCache(context: RuntimeContext): Promise<QueryClient> {
  const { platform, session, addDisposer } = context;
  const queryClient = new QueryClient({
    defaultOptions: {
      // With `always`, an offline request fails, which screens can show, instead of pausing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: DAY_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createPersister(context);
  await persistQueryClientRestore({ queryClient, persister, maxAge: MAX_AGE_MS }).catch(
    platform.reportError,
  );

  addDisposer(() => queryClient.clear());
  addDisposer(
    persistQueryClientSubscribe({
      queryClient,
      persister,
      dehydrateOptions: {
        // By default, one failed refetch would remove a query's data from the stored cache.
        shouldDehydrateQuery: ({ state, gcTime }) =>
          gcTime > 0 && state.data !== undefined && Date.now() - state.dataUpdatedAt < MAX_AGE_MS,
      },
    }),
  );
  addDisposer(
    session.store.subscribe(({ user }, previousState) => {
      if (user?.id === previousState.user?.id) return;
      void queryClient.resetQueries({ predicate: (query) => !isPublicQuery(query) });
    }),
  );
  addDisposer(
    platform.device.addForegroundListener((isActive) => focusManager.setFocused(isActive)),
  );
  addDisposer(
    platform.device.addConnectivityListener((isOnline) => onlineManager.setOnline(isOnline)),
  );
  return queryClient;
}
