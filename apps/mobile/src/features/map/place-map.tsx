import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationFix } from '../../hooks/use-location';
import type { MapCluster, MapMarker } from '../../platform/map/map-component';
import { IconButton, MapView, SPACING } from '../../ui';
import { useZoneOverlay } from '../parking';
import { openPlace } from '../places';
import { getRoadEventHref } from '../road-events';
import { ClusterSheet } from './cluster-sheet';
import { useMapCamera } from './use-map-camera';
import { useMapPins, type MapContent } from './use-map-pins';

const MAX_EXPANSION_ZOOM = 17.1;

interface PlaceMapProps extends MapContent {
  /** Floats beside the button that centres the map. */
  status?: ReactNode;
  /** Floats at the bottom. */
  footer?: ReactNode;
}

function openMarker({ id, kind }: MapMarker): void {
  if (kind === 'car') router.push('/car');
  else if (kind.startsWith('place:')) openPlace(id);
  else router.push(getRoadEventHref(id));
}

/** A map of the user's position and the clustered places around it. */
export function PlaceMap({ status, footer, ...content }: PlaceMapProps) {
  const { t } = useTranslation('map');
  const fix = useLocationFix();
  const { mapRef, initialCamera, region, handleRegionChange, followPosition, showPosition } =
    useMapCamera(fix);
  const [openCluster, setOpenCluster] = useState<MapCluster | null>(null);
  const pins = useMapPins(region, content);
  const zoneOverlay = useZoneOverlay(content.categories.includes('carpark') ? region : null);

  function handleClusterPress(cluster: MapCluster): void {
    if (!region) return;
    if (region.zoom >= Math.floor(MAX_EXPANSION_ZOOM)) {
      setOpenCluster(cluster);
      return;
    }
    showPosition(cluster, Math.min(region.zoom + 2, MAX_EXPANSION_ZOOM));
  }

  return (
    <View style={styles.frame}>
      <MapView
        {...pins}
        {...zoneOverlay}
        ref={mapRef}
        label={t('label')}
        camera={initialCamera}
        userPosition={fix}
        onRegionChange={handleRegionChange}
        onMarkerPress={openMarker}
        onClusterPress={handleClusterPress}
      />
      <View style={styles.overlay}>
        <View style={styles.statusRow}>
          <View style={styles.status}>{status}</View>
          {fix && (
            <IconButton
              icon={LocateFixed}
              label={t('centerOnUser')}
              isFloating
              onPress={() => followPosition(fix)}
            />
          )}
        </View>
        {footer}
      </View>
      {openCluster && (
        <ClusterSheet {...content} cluster={openCluster} onClose={() => setOpenCluster(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    // The map provider's logo and the attribution stay visible below.
    bottom: SPACING.xxl,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  status: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm, pointerEvents: 'box-none' },
});
