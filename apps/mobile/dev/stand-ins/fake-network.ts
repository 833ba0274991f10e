import type { ApiClientOptions } from '@guide/core/api';
import { createStore } from 'zustand/vanilla';

/** With `lost-responses`, the server handles each request but its response never arrives. */
export const NETWORK_MODES = ['online', 'offline', 'lost-responses'] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

export function createFakeNetwork(baseFetch: ApiClientOptions['fetch']) {
  const store = createStore<{ mode: NetworkMode; isOnWifi: boolean; wifiAddress: string }>(() => ({
    mode: 'online',
    isOnWifi: false,
    wifiAddress: '192.168.1.20',
  }));

  const fetch: ApiClientOptions['fetch'] = async (url, init) => {
    const { mode } = store.getState();
    if (mode !== 'offline') {
      const response = await baseFetch(url, init);
      if (mode === 'online' && store.getState().mode === 'online') return response;
      await response.body?.cancel();
    }
    throw new TypeError('Network request failed');
  };

  return { store, fetch, setMode: (mode: NetworkMode) => store.setState({ mode }) };
}
