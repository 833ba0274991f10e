import type { Unsubscribe } from '../subscription';

export interface DeviceState {
  /** BCP 47 tags, in the user's order of preference. */
  getLocaleTags(): string[];
  isInForeground(): boolean;
  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe;
  addConnectivityListener(listener: (isConnected: boolean) => void): Unsubscribe;
  /** The phone's IPv4 address, or `0.0.0.0` if unknown. `null` unless requests use Wi-Fi. */
  getWifiAddress(): Promise<string | null>;
  addWifiListener(listener: (isOnWifi: boolean) => void): Unsubscribe;
}
