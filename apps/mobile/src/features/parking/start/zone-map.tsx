import { BUDAPEST_CENTER, getBoundingBox, type Coordinates } from '@guide/core/geo';
import type { ParkingZone } from '@guide/core/parking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationPermission } from '../../../hooks/use-location';
import { MapView, SPACING, useIsMapAvailable } from '../../../ui';
import type { ZoneSelection } from './use-zone-selection';

const ZONE_ZOOM = 14;
const VISIBLE_RADIUS_METERS = 1500;

function getFirstVertex(zone: ParkingZone | null): Coordinates | null {
  const position = zone?.polygon.coordinates[0]?.[0]?.[0];
  return position ? { lon: position[0], lat: position[1] } : null;
}

export function ZoneMap({ selection: { index, fix, zone } }: { selection: ZoneSelection }) {
  const { t } = useTranslation('parking');
  const isMapAvailable = useIsMapAvailable();
  const permission = useLocationPermission();
  const { lat, lon } = fix ?? getFirstVertex(zone) ?? BUDAPEST_CENTER;
  const polygons = useMemo(
    () =>
      index
        .listZonesInBox(getBoundingBox({ lat, lon }, VISIBLE_RADIUS_METERS))
        .map(({ id, code, polygon }) => ({
          id,
          geometry: polygon,
          isSelected: code === zone?.code,
        })),
    [index, lat, lon, zone],
  );

  if (!isMapAvailable || permission !== 'granted') return null;
  return (
    <MapView
      label={t('start.map')}
      camera={{ center: { lat, lon }, zoom: ZONE_ZOOM }}
      isInteractive={false}
      polygons={polygons}
      userPosition={fix && { lat, lon }}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 128, marginBottom: SPACING.sm } });
