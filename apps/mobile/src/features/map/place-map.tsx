import { useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocationFix, useLocationPermission } from '../../hooks/use-location';
import type { MapCluster, MapMarker } from '../../platform/map/map-component';
import {
  IconButton,
  MAP_PANEL_OVERLAP_DP,
  MapPanel,
  MapView,
  SPACING,
  useEnableLocationAction,
  useHaptics,
} from '../../ui';
import { useZoneOverlay } from '../parking';
import { useSearchOrigin } from '../places';
import { ClusterSheet } from './cluster-sheet';
import { listOccupiedPositions } from './clustering/captions';
import { PinSheet, type PinSelection } from './pin-sheet/pin-sheet';
import { useMapCamera } from './use-map-camera';
import { useMapPins } from './use-map-pins';
import type { MapContent } from './use-map-places';

const MAX_EXPANSION_ZOOM = 17.1;

interface PlaceMapProps extends MapContent {
  /** Floats beside the button that centres the map. */
  status?: ReactNode;
  /** Float at the bottom while no pin is selected. */
  actions?: ReactNode;
  /** Is docked below the map while no pin is selected. */
  panel?: ReactNode;
}

/** A map of the user's position and the places around it. A pin opens a sheet. */
export function PlaceMap({ status, actions, panel, ...content }: PlaceMapProps) {
  const { t } = useTranslation('map');
  const { playFeedback } = useHaptics();
  const fix = useLocationFix();
  const hasPermission = useLocationPermission() === 'granted';
  const enableLocationAction = useEnableLocationAction();
  const { origin } = useSearchOrigin();
  const { mapRef, initialCamera, region, handleRegionChange, followPosition, showPosition } =
    useMapCamera(fix);
  const [openCluster, setOpenCluster] = useState<MapCluster | null>(null);
  const [selection, setSelection] = useState<PinSelection | null>(null);
  const { markers, clusters, places } = useMapPins(region, content, selection?.marker ?? null);
  const zoneRegion =
    content.showsDefaultPlaces || content.categories.includes('carpark') ? region : null;
  const excludedPositions = useMemo(
    () => (zoneRegion ? listOccupiedPositions(zoneRegion, [origin, ...markers, ...clusters]) : []),
    [zoneRegion, origin, markers, clusters],
  );
  const zoneOverlay = useZoneOverlay(zoneRegion, { excludedPositions });
  const clearSelection = useCallback(() => setSelection(null), []);
  // On the user's return, an old sheet must not hide a running session in `panel`.
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  function selectMarker(marker: MapMarker): void {
    playFeedback('selection');
    if (marker.id !== selection?.marker.id)
      setSelection({ marker, place: places.find(({ id }) => id === marker.id) });
    showPosition(marker, region?.zoom);
  }

  function handleClusterPress(cluster: MapCluster): void {
    if (!region) return;
    if (region.zoom >= Math.floor(MAX_EXPANSION_ZOOM)) {
      setOpenCluster(cluster);
      return;
    }
    showPosition(cluster, Math.min(region.zoom + 2, MAX_EXPANSION_ZOOM));
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapView
          {...zoneOverlay}
          markers={markers}
          clusters={clusters}
          ref={mapRef}
          label={t('label')}
          camera={initialCamera}
          // Also without a panel, since on Android a new inset cancels the move to a selected pin.
          bottomInsetDp={MAP_PANEL_OVERLAP_DP}
          userPosition={fix}
          selectedPosition={markers.find(({ id }) => id === selection?.marker.id)}
          onRegionChange={handleRegionChange}
          onPress={clearSelection}
          onMarkerPress={selectMarker}
          onClusterPress={handleClusterPress}
        />
        <View style={styles.overlay}>
          <View style={styles.statusRow}>
            <View style={styles.status}>{status}</View>
            <IconButton
              icon={hasPermission ? LocateFixed : LocateOff}
              label={t('centerOnUser')}
              isFloating
              isDisabled={hasPermission && !fix}
              onPress={fix ? () => followPosition(fix) : enableLocationAction.onPress}
            />
          </View>
          {!selection && actions}
        </View>
      </View>
      {selection || panel ? (
        <MapPanel style={styles.panel}>
          <ScrollView alwaysBounceVertical={false}>
            {selection && (
              <PinSheet key={selection.marker.id} {...selection} onClose={clearSelection} />
            )}
            {/* It stays mounted, so that its rows do not load again when the sheet closes. */}
            <View style={selection && styles.hidden}>{panel}</View>
          </ScrollView>
        </MapPanel>
      ) : null}
      {openCluster && (
        <ClusterSheet
          {...content}
          cluster={openCluster}
          markers={markers}
          onClose={() => setOpenCluster(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { maxHeight: '50%' },
  hidden: { display: 'none' },
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    // The map provider's logo and the attribution stay visible below.
    bottom: MAP_PANEL_OVERLAP_DP + 28,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
