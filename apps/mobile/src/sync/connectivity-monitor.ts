import { PROBLEM_MEDIA_TYPE, UPDATE_REQUIRED_STATUS, type ApiClientOptions } from '@guide/core/api';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface ConnectivityState {
  /** The latest request did not reach the server. */
  isOffline: boolean;
  /** The server's latest response rejected this app version. */
  isUpdateRequired: boolean;
  /** The server has sent records that this app version cannot parse. */
  hasSkippedRecords: boolean;
}

export interface ConnectivityMonitor {
  store: StoreApi<ConnectivityState>;
  fetch: ApiClientOptions['fetch'];
  markRecordsSkipped: () => void;
}

/** Observes requests, because a connected network does not imply a reachable server. */
export function createConnectivityMonitor(fetch: ApiClientOptions['fetch']): ConnectivityMonitor {
  const store = createStore<ConnectivityState>(() => ({
    isOffline: false,
    isUpdateRequired: false,
    hasSkippedRecords: false,
  }));

  function recordResponse({ status, headers }: Response): void {
    const contentType = headers.get('content-type') ?? '';
    // The API never responds with HTML, so that comes from a proxy or a captive portal.
    if (contentType.includes('html')) return store.setState({ isOffline: true });
    store.setState({
      isOffline: false,
      isUpdateRequired:
        status === UPDATE_REQUIRED_STATUS && contentType.startsWith(PROBLEM_MEDIA_TYPE),
    });
  }

  return {
    store,
    async fetch(url, init) {
      try {
        const response = await fetch(url, init);
        recordResponse(response);
        return response;
      } catch (error) {
        store.setState({ isOffline: true });
        throw error;
      }
    },
    markRecordsSkipped: () => store.setState({ hasSkippedRecords: true }),
  };
}
