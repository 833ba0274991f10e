import type { ApiClientOptions } from '@guide/core/api';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectivityMonitor {
  /** `isOffline` is true while the latest request did not reach the server. */
  store: StoreApi<{ isOffline: boolean }>;
  fetch: ApiClientOptions['fetch'];
}

/** Observes requests, because a connected network does not imply a reachable server. */
export function createConnectivityMonitor(fetch: ApiClientOptions['fetch']): ConnectivityMonitor {
  const store = createStore(() => ({ isOffline: false }));
  return {
    store,
    async fetch(url, init) {
      try {
        const response = await fetch(url, init);
        store.setState({ isOffline: false });
        return response;
      } catch (error) {
        store.setState({ isOffline: true });
        throw error;
      }
    },
  };
}
