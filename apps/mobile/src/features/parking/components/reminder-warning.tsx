import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { Banner, useAsyncAction } from '../../../ui';
import { useParkingService } from '../context';

/** Warns when the system would drop or delay the reminders. */
export function ReminderWarning({ hasPrompted = false }: { hasPrompted?: boolean }) {
  const { t } = useTranslation(['parking', 'common']);
  const { platform } = useRuntime();
  const parking = useParkingService();
  const { notifications, exactAlarms } = useStore(parking.permissionStore);
  const { hasOpenedAlarmSettings } = useStore(parking.preferences.store);
  // After one rejection Android can prompt again, so the permission is still undetermined.
  const isBlocked = hasPrompted ? notifications !== 'granted' : notifications === 'denied';
  const openSettingsAction = useAsyncAction(() =>
    isBlocked ? platform.links.openAppSettings() : parking.openAlarmSettings(),
  );

  const canBeLate =
    exactAlarms === 'denied' || (exactAlarms === 'unknown' && !hasOpenedAlarmSettings);
  if (!isBlocked && !canBeLate) return null;

  const alarmMessageKey = exactAlarms === 'denied' ? 'alarmsDenied' : 'alarmsUnknown';
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t(`permissions.${isBlocked ? 'notificationsTitle' : 'alarmsTitle'}`)}
      message={t(`permissions.${isBlocked ? 'notificationsMessage' : alarmMessageKey}`)}
      action={{ label: t('common:actions.openSettings'), onPress: openSettingsAction.run }}
    />
  );
}
