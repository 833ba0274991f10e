import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../hooks/use-location';
import { useRuntime } from '../../hooks/use-runtime';
import type { Action } from '../controls/button';
import { useAsyncAction } from './use-async-action';

/** Opens the app's page in the system settings, where the user can grant a denied permission. */
export function useOpenSettingsAction(): Action {
  const { t } = useTranslation();
  const { links } = useRuntime().platform;
  const { run: openSettings } = useAsyncAction(() => links.openAppSettings());
  return { label: t('actions.openSettings'), onPress: openSettings };
}

/** Shows the system's prompt where it has one, and else opens the settings. */
export function useEnableLocationAction(): Action {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const permission = useLocationPermission();
  const openSettingsAction = useOpenSettingsAction();
  const { run: requestPermission } = useAsyncAction(() => location.requestPermission());
  if (permission === 'disabled')
    return { label: t('actions.turnOnLocation'), onPress: requestPermission };
  return permission === 'undetermined'
    ? { label: t('actions.allowLocation'), onPress: requestPermission }
    : openSettingsAction;
}
