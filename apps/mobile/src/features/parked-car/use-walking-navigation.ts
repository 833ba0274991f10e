import type { Coordinates } from '@guide/core/geo';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { selectWalkingNavigator } from '../../platform/links/navigators';
import { useAsyncAction, useToast } from '../../ui';

/** Returns a function that opens a walking route. It does not start drive mode. */
export function useWalkingNavigation(): (destination: Coordinates) => void {
  const { t } = useTranslation('trip');
  const { location, platform, settings } = useRuntime();
  const showToast = useToast();
  return useAsyncAction(async (destination: Coordinates) => {
    const navigatorId = selectWalkingNavigator(
      await platform.links.listNavigators(),
      settings.store.getState().navigatorId,
    );
    if (!navigatorId) return showToast({ message: t('navigate.noApp'), isError: true });
    await platform.links.openNavigation(navigatorId, {
      destination,
      origin: location.store.getState().fix,
      travelMode: 'walking',
    });
  }).run;
}
