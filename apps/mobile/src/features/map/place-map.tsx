import { BUDAPEST_CENTER, type Coordinates } from '@guide/core/geo';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import type {
  MapCamera,
  MapCluster,
  MapHandle,
  MapMarker,
  MapRegion,
} from '../../platform/map/map-component';
import { IconButton, MapView, SPACING } from '../../ui';
import { openPlace } from '../places';
import { ClusterSheet } from './cluster-sheet';
import { STREET_ZOOM } from './clustering/map-pins';
import { useMapPins, type MapContent } from './use-map-pins';

// Clusters change at integer zoom levels, so each camera lies safely above one.
const CAPITAL_CAMERA: MapCamera = { center: BUDAPEST_CENTER, zoom: 12.1 };
const POSITION_ZOOM = STREET_ZOOM + 0.1;
const MAX_EXPANSION_ZOOM = 17.1;

interface PlaceMapProps extends MapContent {
  /** Floats beside the button that centres the map. */
  status?: ReactNode;
  /** Floats at the bottom. */
  renderFooter?: (showPosition: (position: Coordinates) => void) => ReactNode;
}

/** Starts at the capital and moves to the first fix. Later fixes leave the camera to the user. */
function useStartCamera(fix: Coordinates | null): MapCamera {
  const [firstFix, setFirstFix] = useState(fix);
  if (fix && !firstFix) setFirstFix(fix);
  return firstFix ? createStreetCamera(firstFix) : CAPITAL_CAMERA;
}

function createStreetCamera({ lat, lon }: Coordinates): MapCamera {
  return { center: { lat, lon }, zoom: POSITION_ZOOM };
}

function openMarker({ id, kind }: MapMarker): void {
  if (kind === 'car') router.navigate('/parking');
  else if (kind.startsWith('place:')) openPlace(id);
  else router.push({ pathname: '/road-events/[id]', params: { id } });
}

/** A map of the user's position and the clustered places around it. */
export function PlaceMap({ status, renderFooter, ...content }: PlaceMapProps) {
  const { t } = useTranslation('map');
  const fix = useStore(useRuntime().location.store, (state) => state.fix);
  const camera = useStartCamera(fix);
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [openCluster, setOpenCluster] = useState<MapCluster | null>(null);
  const pins = useMapPins(region, content);

  function showPosition(position: Coordinates): void {
    mapRef.current?.moveCamera(createStreetCamera(position));
  }

  function handleClusterPress(cluster: MapCluster): void {
    if (!region) return;
    if (region.zoom >= Math.floor(MAX_EXPANSION_ZOOM)) {
      setOpenCluster(cluster);
      return;
    }
    mapRef.current?.moveCamera({
      center: { lat: cluster.lat, lon: cluster.lon },
      zoom: Math.min(region.zoom + 2, MAX_EXPANSION_ZOOM),
    });
  }

  return (
    <View style={styles.frame}>
      <MapView
        {...pins}
        ref={mapRef}
        label={t('label')}
        camera={camera}
        userPosition={fix}
        onRegionChange={setRegion}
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
              onPress={() => showPosition(fix)}
            />
          )}
        </View>
        {renderFooter?.(showPosition)}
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
