import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../../platform/map/map-component';
import { useUnresolvedSession } from '../use-parking-state';

export function useParkedCarMarker(): MapMarker | null {
  const { t } = useTranslation('parking');
  const position = useUnresolvedSession()?.carPosition;
  return useMemo(
    () => (position ? { ...position, id: 'parked-car', kind: 'car', label: t('car.title') } : null),
    [position, t],
  );
}
