// Simulates the native side of the keychain and the SMS composer.
import { Platform } from 'react-native';

const secureValuesByKey = new Map<string, string>();

Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => secureValuesByKey.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) =>
      void secureValuesByKey.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void secureValuesByKey.delete(key),
  },
  ExpoSMS: { sendSMSAsync: async () => ({ result: Platform.OS === 'ios' ? 'sent' : 'unknown' }) },
});
