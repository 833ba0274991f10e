import { BUDAPEST_CENTER } from '@guide/core/geo';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLocationPermission } from '../../../hooks/use-location';
import type { MapRegion } from '../../../platform/map/map-component';
import { MapView, SPACING, useIsMapAvailable } from '../../../ui';
import { useZoneOverlay } from '../map/use-zone-overlay';
import { useZoneIndex } from '../use-parking-state';
import type { ZoneSelection } from './use-zone-selection';

const ZONE_ZOOM = 14.1;
/** Of the window's height. It leaves the zone code above the footer on a small phone. */
const MAP_HEIGHT_RATIO = 0.18;

export function ZoneMap({ selection: { fix, zone } }: { selection: ZoneSelection }) {
  const { t } = useTranslation('parking');
  const isMapAvailable = useIsMapAvailable();
  const permission = useLocationPermission();
  const { height } = useWindowDimensions();
  const index = useZoneIndex();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const selectedCode = zone?.code;
  const excludedPositions = useMemo(() => (fix ? [fix] : []), [fix]);
  const center = useMemo(() => {
    if (fix) return { lat: fix.lat, lon: fix.lon };
    const vertex = index.findZoneByCode(selectedCode ?? '', null)?.polygon.coordinates[0]?.[0]?.[0];
    return vertex ? { lon: vertex[0], lat: vertex[1] } : BUDAPEST_CENTER;
  }, [index, fix, selectedCode]);
  // The prices around the default centre would read as those at the user's position.
  const overlay = useZoneOverlay(center === BUDAPEST_CENTER ? null : region, {
    selectedCode,
    excludedPositions,
  });

  if (!isMapAvailable || permission !== 'granted') return null;
  return (
    <MapView
      {...overlay}
      label={t('start.map')}
      camera={{ center, zoom: ZONE_ZOOM }}
      isInteractive={false}
      userPosition={fix && center}
      onRegionChange={setRegion}
      style={{ height: Math.round(height * MAP_HEIGHT_RATIO), marginBottom: SPACING.sm }}
    />
  );
}
