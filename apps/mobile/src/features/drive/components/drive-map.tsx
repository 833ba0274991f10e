import { BUDAPEST_CENTER, getBoundingBox } from '@guide/core/geo';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { MapView } from '../../../ui';
import { useRoadEventMarkers } from '../../road-events';
import { useDriveService } from '../context';
import { getFollowZoom } from '../follow-zoom';
import { useLiveDriveState } from '../use-live-drive-state';

const MARKER_RADIUS_METERS = 4000;

interface DriveMapProps {
  alertInsetDp: number;
  bottomInsetDp: number;
}

export function DriveMap({ alertInsetDp, bottomInsetDp }: DriveMapProps) {
  const { t } = useTranslation('drive');
  const { location } = useRuntime();
  const drive = useDriveService();
  const driveState = useStore(drive.store, (state) => state.driveState);
  const position = useStore(location.store, ({ fix }) => driveState?.position ?? fix);
  // Nothing is watched while alerts are paused.
  const watchedRoad = useLiveDriveState().driveState?.roadAhead;
  const [heightDp, setHeightDp] = useState(0);
  const center = position ?? BUDAPEST_CENTER;
  const headingDegrees = driveState?.headingDegrees ?? undefined;

  // Rounding to about a kilometre keeps the markers unchanged between most fixes.
  const lat = Number(center.lat.toFixed(2));
  const lon = Number(center.lon.toFixed(2));
  const markers = useRoadEventMarkers(
    useMemo(() => getBoundingBox({ lat, lon }, MARKER_RADIUS_METERS), [lat, lon]),
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)}
    >
      <MapView
        label={t('map')}
        camera={{
          center,
          zoom: getFollowZoom(driveState, { heightDp: heightDp - bottomInsetDp, alertInsetDp }),
          headingDegrees,
        }}
        isFollowing
        isInteractive={false}
        bottomInsetDp={bottomInsetDp}
        markers={markers}
        watchedRoad={watchedRoad}
        userPosition={position && { lat: position.lat, lon: position.lon, headingDegrees }}
      />
    </View>
  );
}
