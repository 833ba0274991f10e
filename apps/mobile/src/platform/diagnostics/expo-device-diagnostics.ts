import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { getCameraPermissionsAsync } from 'expo-image-picker';
import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
} from 'expo-notifications';
import { isAvailableAsync } from 'expo-sms';
import { getAvailableVoicesAsync } from 'expo-speech';
import { Linking, Platform } from 'react-native';
import { hasNotificationSound } from '../notifications/notification-scheduler';
import type { DeviceDiagnostics, SettingsPage } from './device-diagnostics';

/** Android's `INTERRUPTION_FILTER_ALL`. 0 is unknown, and each higher value suppresses something. */
const INTERRUPTION_FILTER_ALL = 1;

const SETTINGS_INTENTS: Record<SettingsPage, string> = {
  // The direct prompt needs a permission that Google Play restricts.
  batteryOptimization: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  date: 'android.settings.DATE_SETTINGS',
  powerSaver: 'android.settings.BATTERY_SAVER_SETTINGS',
  sound: 'android.settings.SOUND_SETTINGS',
  speech: 'com.android.settings.TTS_SETTINGS',
  storage: 'android.settings.INTERNAL_STORAGE_SETTINGS',
};

/** A manufacturer can omit any of these activities. */
function openAndroidSettings(page: SettingsPage): Promise<void> {
  return Linking.sendIntent(SETTINGS_INTENTS[page]).catch(() =>
    Linking.sendIntent('android.settings.SETTINGS'),
  );
}

export function createExpoDeviceDiagnostics(): DeviceDiagnostics {
  return {
    getSystemName() {
      if (Platform.OS !== 'android') return `iOS ${Platform.Version}`;
      const { Release, Manufacturer, Model } = Platform.constants;
      return `Android ${Release}, ${Manufacturer} ${Model}`;
    },
    isPowerSaverEnabled: () => isLowPowerModeEnabledAsync(),
    isBatteryOptimized: () => isBatteryOptimizationEnabledAsync(),
    async isDoNotDisturbEnabled() {
      const filter = (await getPermissionsAsync()).android?.interruptionFilter;
      return filter ? filter > INTERRUPTION_FILTER_ALL : null;
    },
    async isChannelMuted(channel) {
      const needsSound = hasNotificationSound(channel);
      if (Platform.OS !== 'android') {
        const { ios } = await getPermissionsAsync();
        return ios?.allowsAlert === false || (needsSound && ios?.allowsSound === false);
      }
      const settings = await getNotificationChannelAsync(channel);
      return (
        settings !== null &&
        (settings.importance < AndroidImportance.DEFAULT || (needsSound && !settings.sound))
      );
    },
    // Without one, both systems read the text with the voice of another language, and report no error.
    hasVoice: async (language) =>
      (await getAvailableVoicesAsync()).some((voice) => voice.language.split('-')[0] === language),
    canSendSms: () => isAvailableAsync(),
    async isCameraBlocked() {
      const { granted, canAskAgain } = await getCameraPermissionsAsync();
      return !granted && !canAskAgain;
    },
    openSettingsPage: Platform.OS === 'android' ? openAndroidSettings : undefined,
  };
}
