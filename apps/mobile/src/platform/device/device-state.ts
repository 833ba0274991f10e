import type { Unsubscribe } from '../subscription';

export interface DeviceState {
  /** BCP 47 tags, in the user's order of preference. */
  getLocaleTags(): string[];
  isInForeground(): boolean;
  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe;
  addConnectivityListener(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Whether requests currently use Wi-Fi. */
  isOnWifi(): Promise<boolean>;
  addWifiListener(listener: (isOnWifi: boolean) => void): Unsubscribe;
}
