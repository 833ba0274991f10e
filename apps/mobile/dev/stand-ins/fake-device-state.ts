import { createStore } from 'zustand/vanilla';
import type { DeviceState } from '../../src/platform/device/device-state';
import type { FakeNetwork } from './fake-network';

export function createFakeDeviceState(network: FakeNetwork, localeTags: readonly string[]) {
  const store = createStore(() => ({ isInForeground: true, localeTags: [...localeTags] }));
  const isWifiConnected = ({ mode, isOnWifi } = network.store.getState()) =>
    isOnWifi && mode !== 'offline';

  const deviceState: DeviceState = {
    getLocaleTags: () => store.getState().localeTags,
    isInForeground: () => store.getState().isInForeground,
    addForegroundListener: (listener) =>
      store.subscribe(({ isInForeground }, previousState) => {
        if (isInForeground !== previousState.isInForeground) listener(isInForeground);
      }),
    getWifiAddress: async () => (isWifiConnected() ? network.store.getState().wifiAddress : null),
    addWifiListener: (listener) =>
      network.store.subscribe((state, previousState) => {
        const isOnWifi = isWifiConnected(state);
        if (isOnWifi !== isWifiConnected(previousState)) listener(isOnWifi);
      }),
    addConnectivityListener: (listener) =>
      network.store.subscribe(({ mode }, previousState) => {
        const isConnected = mode !== 'offline';
        if (isConnected !== (previousState.mode !== 'offline')) listener(isConnected);
      }),
  };

  return {
    ...deviceState,
    store,
    setForeground: (isInForeground: boolean) => store.setState({ isInForeground }),
  };
}
