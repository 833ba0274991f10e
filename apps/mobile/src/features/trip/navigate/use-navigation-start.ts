import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import type { NavigationDestination, NavigatorId } from '../../../platform/links/navigators';
import { useConfirm } from '../../../ui';
import { useDriveStartFlow } from '../../drive';
import { useTripService } from '../context';

/**
 * Returns a function that starts drive mode and then opens a navigator. The order matters: location
 * updates can start only in the foreground.
 */
export function useNavigationStart({ lat, lon, searchText }: NavigationDestination) {
  const { t } = useTranslation(['trip', 'drive']);
  const { location, platform } = useRuntime();
  const trip = useTripService();
  const runStartFlow = useDriveStartFlow();
  const requestConfirmation = useConfirm();

  /** Resolves to the reason for a failure, or to `null`. */
  async function startAlerts(): Promise<string | null> {
    try {
      if ((await location.requestPermission()) !== 'granted') return t('navigate.noLocation');
      await runStartFlow();
      trip.expectDeparture();
      return null;
    } catch (error) {
      platform.reportError(error);
      return t('drive:startFailed');
    }
  }

  return async (navigatorId: NavigatorId): Promise<void> => {
    const failureMessage = await startAlerts();
    const shouldOpen =
      failureMessage === null ||
      (await requestConfirmation({
        title: t('navigate.alertsOff'),
        message: failureMessage,
        confirmLabel: t('navigate.withoutAlerts'),
      }));
    if (!shouldOpen) return;
    if (failureMessage === null) router.navigate('/drive');
    await platform.links.openNavigation(navigatorId, {
      destination: { lat, lon, searchText },
      origin: location.store.getState().fix,
      travelMode: 'driving',
    });
  };
}
