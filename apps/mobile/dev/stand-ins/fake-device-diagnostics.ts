import { LANGUAGES, type Language } from '@guide/core/text';
import { createStore } from 'zustand/vanilla';
import type {
  DeviceDiagnostics,
  SettingsPage,
} from '../../src/platform/diagnostics/device-diagnostics';
import type { NotificationChannel } from '../../src/platform/notifications/notification-scheduler';

const DEFAULT_SETTINGS = {
  isPowerSaverEnabled: false,
  isBatteryOptimized: false,
  isDoNotDisturbEnabled: false as boolean | null,
  mutedChannels: [] as NotificationChannel[],
  voiceLanguages: LANGUAGES as readonly Language[],
  canSendSms: true,
  isCameraBlocked: false,
};

/** What the simulated user changes on each page. */
const CHANGES_BY_PAGE: Partial<Record<SettingsPage, Partial<typeof DEFAULT_SETTINGS>>> = {
  batteryOptimization: { isBatteryOptimized: false },
  powerSaver: { isPowerSaverEnabled: false },
  sound: { isDoNotDisturbEnabled: false },
  speech: { voiceLanguages: LANGUAGES },
};

export function createFakeDeviceDiagnostics() {
  const store = createStore(() => DEFAULT_SETTINGS);
  const diagnostics: DeviceDiagnostics = {
    getSystemName: () => 'Simulator',
    isPowerSaverEnabled: async () => store.getState().isPowerSaverEnabled,
    isBatteryOptimized: async () => store.getState().isBatteryOptimized,
    isDoNotDisturbEnabled: async () => store.getState().isDoNotDisturbEnabled,
    isChannelMuted: async (channel) => store.getState().mutedChannels.includes(channel),
    hasVoice: async (language) => store.getState().voiceLanguages.includes(language),
    canSendSms: async () => store.getState().canSendSms,
    isCameraBlocked: async () => store.getState().isCameraBlocked,
    openSettingsPage: async (page) => store.setState(CHANGES_BY_PAGE[page] ?? {}),
  };
  return { ...diagnostics, store };
}
