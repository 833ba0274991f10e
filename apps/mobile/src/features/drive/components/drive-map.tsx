import { BUDAPEST_CENTER, getBoundingBox } from '@guide/core/geo';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { MapView } from '../../../ui';
import { useRoadEventMarkers } from '../../road-events';

const MARKER_RADIUS_METERS = 4000;

/** Zooms out with speed, so that the view reaches about as far as the alert lead. */
function getZoom(speedKmh: number): number {
  return 15.5 - Math.log2(Math.max(speedKmh, 50) / 50);
}

export function DriveMap() {
  const { t } = useTranslation('drive');
  const { drive, location } = useRuntime();
  const driveState = useStore(drive.store, (state) => state.driveState);
  const position = useStore(location.store, ({ fix }) => driveState?.position ?? fix);
  const center = position ?? BUDAPEST_CENTER;
  const headingDegrees = driveState?.headingDegrees ?? undefined;

  // Rounding to about a kilometre keeps the markers unchanged between most fixes.
  const lat = Number(center.lat.toFixed(2));
  const lon = Number(center.lon.toFixed(2));
  const markers = useRoadEventMarkers(
    useMemo(() => getBoundingBox({ lat, lon }, MARKER_RADIUS_METERS), [lat, lon]),
  );

  return (
    <MapView
      label={t('map')}
      camera={{ center, zoom: getZoom(driveState?.speedKmh ?? 0), headingDegrees }}
      isFollowing
      isInteractive={false}
      markers={markers}
      userPosition={position && { lat: position.lat, lon: position.lon, headingDegrees }}
    />
  );
}
