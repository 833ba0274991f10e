// jest-expo simulates the native side of most Expo packages. This adds the parts that it lacks,
// so that the packages' own JavaScript and the production adapters run unchanged.
import { AppState, NativeModules, Platform } from 'react-native';

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

class AudioPlayer {
  replace() {}
}

class AudioRecorder {
  prepareToRecordAsync() {}
}

/** The display. Android's flag belongs to a window, while the module's tags outlive it. */
export const nativeScreen = { brightness: 0.5, isWindowKeptAwake: false };
/** What the user has chosen in the system settings. */
export const nativeSettings = {
  notificationDetails: {},
  notificationChannel: null as object | null,
  voices: [{ language: 'en-US' }],
};
export const playedHapticPatterns: string[] = [];
const playHapticPattern = async (pattern = 'selection') => void playedHapticPatterns.push(pattern);
const keepAwakeTags = new Set<string>();
const requestsById = new Map<string, object>();
const categoriesById = new Map<string, object>();

Object.assign(globalThis.expo.modules, {
  ExpoAudio: { AudioPlayer, AudioRecorder },
  ExpoBrightness: {
    getBrightnessAsync: async () => nativeScreen.brightness,
    async setBrightnessAsync(brightness: number) {
      if (Platform.OS === 'android' || AppState.currentState !== 'background')
        nativeScreen.brightness = brightness;
    },
    restoreSystemBrightnessAsync: async () => void (nativeScreen.brightness = 0.5),
  },
  ExpoCamera: {
    requestCameraPermissionsAsync: async () => GRANTED_PERMISSION,
    // The results of each system for an image with a QR code and an EAN-13 symbol.
    scanFromURLAsync: async () =>
      Platform.OS === 'ios'
        ? [{ type: 'qr', data: 'tel:123' }]
        : [
            { type: 256, data: '123', raw: 'tel:123' },
            { type: 32, data: '5991234567894', raw: '5991234567894' },
          ],
  },
  ExpoHaptics: {
    selectionAsync: playHapticPattern,
    notificationAsync: playHapticPattern,
    performHapticsAsync: playHapticPattern,
  },
  ExpoKeepAwake: {
    async activate(tag: string) {
      if (keepAwakeTags.size === 0) nativeScreen.isWindowKeptAwake = true;
      keepAwakeTags.add(tag);
    },
    async deactivate(tag: string) {
      if (keepAwakeTags.delete(tag) && keepAwakeTags.size === 0)
        nativeScreen.isWindowKeptAwake = false;
    },
  },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ type: 'CELLULAR', isConnected: true }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => nativeSettings.notificationChannel,
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationCategoriesModule: {
    getNotificationCategoriesAsync: async () => [...categoriesById.values()],
    setNotificationCategoryAsync: async (identifier: string, actions: object[]) =>
      void categoriesById.set(identifier, { identifier, actions }),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({
      ...GRANTED_PERMISSION,
      [Platform.OS]: nativeSettings.notificationDetails,
    }),
    requestPermissionsAsync: async () => GRANTED_PERMISSION,
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    scheduleNotificationAsync: async (
      identifier: string,
      content: object,
      trigger: object | null,
    ) => void requestsById.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier: string) =>
      void requestsById.delete(identifier),
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners() {} },
  // The phone is offline, where iOS never answers.
  ExpoPushTokenManager: { getDevicePushTokenAsync: () => new Promise(() => undefined) },
  ExpoSpeech: { getVoices: async () => nativeSettings.voices, stop: async () => undefined },
  ExpoSQLite: { defaultDatabaseDirectory: '/mock/document/SQLite' },
  // The app runs in its own build, never in Expo Go.
  ExpoGo: false,
});

NativeModules.RNMapsAirModule = {};
