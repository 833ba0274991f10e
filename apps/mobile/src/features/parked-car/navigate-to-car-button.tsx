import type { Coordinates } from '@guide/core/geo';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { selectWalkingNavigator } from '../../platform/links/navigators';
import { Button, useAsyncAction, useToast } from '../../ui';
import { useParkedCar } from './use-parked-car';

/** Opens a walking route to the car. It does not start drive mode. */
export function NavigateToCarButton(
  props: Pick<ComponentProps<typeof Button>, 'style' | 'variant'>,
) {
  const { t } = useTranslation('trip');
  const { location, platform, settings } = useRuntime();
  const position = useParkedCar()?.position;
  const showToast = useToast();
  const { run: openRoute } = useAsyncAction(async (destination: Coordinates) => {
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
  });

  if (!position) return null;
  return (
    <Button
      {...props}
      label={t('car.navigate')}
      icon={Navigation}
      onPress={() => openRoute(position)}
    />
  );
}
