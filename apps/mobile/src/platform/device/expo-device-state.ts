import { getLocales } from 'expo-localization';
import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
} from 'expo-network';
import { AppState } from 'react-native';
import type { DeviceState } from './device-state';

/** iOS reports `inactive` while a system prompt covers the app, which is still running visibly. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Both systems also report events that leave the value unchanged. */
function skipDuplicates(listener: (value: boolean) => void, initialValue?: boolean) {
  let previousValue = initialValue;
  return (value: boolean) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}

export function createExpoDeviceState(): DeviceState {
  return {
    getLocaleTags: () => getLocales().map(({ languageTag }) => languageTag),
    isInForeground,
    addForegroundListener(listener) {
      const emitChange = skipDuplicates(listener, isInForeground());
      const subscription = AppState.addEventListener('change', (state) =>
        emitChange(state !== 'background'),
      );
      return () => subscription.remove();
    },
    getWifiAddress: async () =>
      (await getNetworkStateAsync()).type === NetworkStateType.WIFI ? getIpAddressAsync() : null,
    addWifiListener(listener) {
      const emitChange = skipDuplicates(listener);
      const subscription = addNetworkStateListener(({ type }) =>
        emitChange(type === NetworkStateType.WIFI),
      );
      return () => subscription.remove();
    },
    addConnectivityListener(listener) {
      const emitChange = skipDuplicates(listener);
      const subscription = addNetworkStateListener(({ isConnected }) =>
        emitChange(isConnected !== false),
      );
      return () => subscription.remove();
    },
  };
}
