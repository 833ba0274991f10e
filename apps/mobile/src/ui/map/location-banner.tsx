import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../hooks/use-location';
import { Banner } from '../feedback/banner';
import { useEnableLocationAction } from '../feedback/use-permission-actions';

/** Explains what is unavailable without precise location, and how to allow it. */
export function LocationBanner(props: Pick<ComponentProps<typeof Banner>, 'dismissAction'>) {
  const { t } = useTranslation('map');
  const permission = useLocationPermission();
  const enableAction = useEnableLocationAction();
  const canRequest = permission === 'undetermined';
  if (permission === 'granted') return null;
  return (
    <Banner
      tone={canRequest ? 'success' : 'warning'}
      icon={canRequest ? LocateFixed : LocateOff}
      message={t(`location.${permission}`)}
      action={enableAction}
      {...props}
    />
  );
}
