// jest-expo simulates the native side of most Expo packages. This adds the parts that it lacks,
// so that the packages' own JavaScript and the production adapters run unchanged.
import { NativeModules } from 'react-native';

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

class AudioPlayer {
  replace() {}
}

class AudioRecorder {
  prepareToRecordAsync() {}
}

const requestsById = new Map<string, object>();
const categoriesById = new Map<string, object>();

Object.assign(globalThis.expo.modules, {
  ExpoAudio: { AudioPlayer, AudioRecorder },
  ExpoBrightness: {
    getBrightnessAsync: async () => 0.5,
    setBrightnessAsync: async () => undefined,
    restoreSystemBrightnessAsync: async () => undefined,
  },
  ExpoCamera: { requestCameraPermissionsAsync: async () => GRANTED_PERMISSION },
  ExpoNetwork: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationCategoriesModule: {
    getNotificationCategoriesAsync: async () => [...categoriesById.values()],
    setNotificationCategoryAsync: async (identifier: string, actions: object[]) =>
      void categoriesById.set(identifier, { identifier, actions }),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => GRANTED_PERMISSION,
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
  ExpoSQLite: { defaultDatabaseDirectory: '/mock/document/SQLite' },
  // The app runs in its own build, never in Expo Go.
  ExpoGo: false,
});

NativeModules.RNMapsAirModule = {};
