import { selectLanguage } from '@guide/core/text';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import { createI18n } from '../i18n/create-i18n';
import type { PlatformServices } from '../platform/platform-services';
import type { RuntimeContext } from './runtime-context';
import type { Settings } from './settings';

/** Returns an i18next instance that follows the language setting, or else the device. */
export async function startLocalization(
  { device, notifications, reportError }: PlatformServices,
  settingsStore: StoreApi<Settings>,
  addDisposer: RuntimeContext['addDisposer'],
): Promise<I18n> {
  const getLanguage = () =>
    settingsStore.getState().language ?? selectLanguage(device.getLocaleTags());
  const i18n = await createI18n(getLanguage());

  function configureChannels(): Promise<void> {
    return notifications.configureChannels(i18n.t('system:channels', { returnObjects: true }));
  }

  function updateLanguage(): void {
    if (getLanguage() === i18n.language) return;
    i18n.changeLanguage(getLanguage()).then(configureChannels).catch(reportError);
  }

  await configureChannels().catch(reportError);
  addDisposer(settingsStore.subscribe(updateLanguage));
  addDisposer(device.addForegroundListener(updateLanguage));
  return i18n;
}
