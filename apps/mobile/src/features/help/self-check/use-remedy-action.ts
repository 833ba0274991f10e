import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { useEnableLocationAction, useErrorToast, useOpenSettingsAction } from '../../../ui';
import { useDriveService } from '../../drive/context';
import { useParkingService } from '../../parking/context';
import type { Remedy } from './findings';

/** Returns the button of `remedy`, or `undefined` where the user can only follow its text. */
export function useRemedyAction(remedy: Remedy | undefined, onApplied: () => void) {
  const { t } = useTranslation('help');
  const { application, diagnostics, links, notifications } = useRuntime().platform;
  const drive = useDriveService();
  const parking = useParkingService();
  const showError = useErrorToast();
  const enableLocationAction = useEnableLocationAction();
  const openSettingsAction = useOpenSettingsAction();
  const { openSettingsPage } = diagnostics;
  const { storeUrl } = application;

  function createAction(label: string, applyRemedy: () => Promise<unknown>) {
    return { label, onPress: () => void applyRemedy().then(onApplied, showError) };
  }

  switch (remedy?.type) {
    case 'locationAccess':
      return enableLocationAction;
    case 'appSettings':
      return openSettingsAction;
    case 'systemSettings':
      return (
        openSettingsPage &&
        createAction(openSettingsAction.label, () => openSettingsPage(remedy.page))
      );
    case 'alarmSettings':
      return createAction(openSettingsAction.label, parking.openAlarmSettings);
    case 'notificationPrompt':
      return createAction(t('remedies.allow'), () => notifications.requestPermission());
    case 'voiceSwitch':
      return createAction(t('remedies.enable'), () =>
        drive.settings.updateState({ isVoiceEnabled: true }),
      );
    case 'store':
      return storeUrl
        ? createAction(t('remedies.update'), () => links.openUrl(storeUrl))
        : undefined;
    case 'route':
      return { label: openSettingsAction.label, onPress: () => router.push(remedy.path) };
    case undefined:
      return undefined;
  }
}
