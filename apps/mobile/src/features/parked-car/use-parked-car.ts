import { getDistanceMeters } from '@guide/core/geo';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/use-formatter';
import { useLocationFix } from '../../hooks/use-location';
import { useRuntime } from '../../hooks/use-runtime';
import type { MapMarker } from '../../platform/map/map-component';
import { useParkedCarService } from './context';
import type { ParkedCar } from './parked-car-service';

export function useParkedCar(): ParkedCar | null {
  return useStore(useParkedCarService().store, (state) => state.car);
}

export function useParkedCarMarker(): MapMarker | null {
  const { t } = useTranslation('trip');
  const position = useParkedCar()?.position;
  return useMemo(
    () => (position ? { ...position, id: 'parked-car', kind: 'car', label: t('car.title') } : null),
    [position, t],
  );
}

/** Returns the straight-line distance to the car as text, if both positions are known. */
export function useCarDistance(): string | undefined {
  const { formatDistance } = useFormatter();
  const position = useParkedCar()?.position;
  const fix = useLocationFix();
  return position && fix ? formatDistance(getDistanceMeters(fix, position)) : undefined;
}

/** Returns the photo in base64, `null` without one, and `undefined` until it has been read. */
export function useCarPhoto(): string | null | undefined {
  const { platform } = useRuntime();
  const parkedCar = useParkedCarService();
  const car = useParkedCar();
  const [photo, setPhoto] = useState<{ car: ParkedCar; base64: string | null }>();

  useEffect(() => {
    if (!car?.hasPhoto) return;
    parkedCar.readPhoto().then((base64) => setPhoto({ car, base64 }), platform.reportError);
  }, [car, parkedCar, platform]);

  if (!car?.hasPhoto) return null;
  return photo?.car === car ? photo.base64 : undefined;
}
