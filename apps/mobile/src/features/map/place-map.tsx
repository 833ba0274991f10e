import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { PlaceCategory } from '@guide/core/places';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useRef, useState, type ReactNode } from 'react';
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
import {
  BUDAPEST_CENTER,
  getPlaceName,
  openPlace,
  useEvents,
  usePlaceQuery,
  type PlaceSearch,
} from '../places';
import { arrangePins, createPoint, readPlacePoints, STREET_ZOOM } from './clustering/map-pins';
import { ClusterSheet } from './cluster-sheet';

// Clusters change at integer zoom levels, so each camera lies safely above one.
const CAPITAL_CAMERA: MapCamera = { center: BUDAPEST_CENTER, zoom: 12.1 };
const USER_ZOOM = STREET_ZOOM + 0.1;
const MAX_EXPANSION_ZOOM = 17.1;
const MAX_SEARCH_RESULT_COUNT = 300;
const NO_MARKERS: readonly MapMarker[] = [];

interface PlaceMapProps {
  categories: readonly PlaceCategory[];
  /** When it is narrowed, the map shows only its results nearest to the centre. */
  search?: PlaceSearch;
  roadEventMarkers?: readonly MapMarker[];
  /** Floats beside the button that centres the map. */
  status?: ReactNode;
  /** Floats at the bottom. */
  children?: ReactNode;
}

function useMapPins(
  region: MapRegion | null,
  { categories, search, roadEventMarkers = NO_MARKERS }: PlaceMapProps,
) {
  const { t } = useTranslation('places');
  const { data: events } = useEvents();
  const { data: placePoints } = usePlaceQuery(
    ['map', region, categories, search?.queryKey],
    async (places, signal) => {
      if (!region) return [];
      if (!search?.isNarrowed) return readPlacePoints(places, region, categories);
      const { center, bounds } = region;
      const results = await places.findPlaces({
        ...search.criteria,
        order: 'distance',
        origin: center,
        radiusMeters: getDistanceMeters(center, { lat: bounds.minLat, lon: bounds.minLon }),
        limit: MAX_SEARCH_RESULT_COUNT,
        signal,
      });
      return results.map(({ place }) => createPoint(place));
    },
  );

  return useMemo(() => {
    if (!region) return {};
    const eventPoints = (events ?? [])
      .filter(({ category, event }) => categories.includes(category) && event.kind !== 'org_notice')
      .map(createPoint);
    const pins = arrangePins(region, [...(placePoints ?? []), ...eventPoints], roadEventMarkers);
    const placeMarkers = pins.places.map((place): MapMarker => ({
      id: place.id,
      lat: place.lat,
      lon: place.lon,
      kind: `place:${place.category}`,
      label: getPlaceName(place, t),
    }));
    return {
      markers: [...placeMarkers, ...pins.roadEventMarkers],
      clusters: pins.clusters.map((cluster) => ({
        ...cluster,
        id: `${cluster.lat},${cluster.lon}`,
        label: t('cluster', { count: cluster.count }),
      })),
    };
  }, [region, placePoints, events, categories, roadEventMarkers, t]);
}

/** Starts at the capital and moves to the first fix. Later fixes leave the camera to the user. */
function useStartCamera(fix: Coordinates | null): MapCamera {
  const [firstFix, setFirstFix] = useState(fix);
  if (fix && !firstFix) setFirstFix(fix);
  return firstFix ? createUserCamera(firstFix) : CAPITAL_CAMERA;
}

function createUserCamera({ lat, lon }: Coordinates): MapCamera {
  return { center: { lat, lon }, zoom: USER_ZOOM };
}

function openMarker({ id, kind }: MapMarker): void {
  if (kind.startsWith('place:')) openPlace(id);
  else router.push({ pathname: '/road-events/[id]', params: { id } });
}

/** A map of the user's position and the clustered places around it. */
export function PlaceMap(props: PlaceMapProps) {
  const { t } = useTranslation('map');
  const fix = useStore(useRuntime().location.store, (state) => state.fix);
  const camera = useStartCamera(fix);
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [openCluster, setOpenCluster] = useState<MapCluster | null>(null);
  const pins = useMapPins(region, props);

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
          <View style={styles.status}>{props.status}</View>
          {fix && (
            <IconButton
              icon={LocateFixed}
              label={t('centerOnUser')}
              isFloating
              onPress={() => mapRef.current?.moveCamera(createUserCamera(fix))}
            />
          )}
        </View>
        {props.children}
      </View>
      {openCluster && (
        <ClusterSheet
          cluster={openCluster}
          categories={props.categories}
          onClose={() => setOpenCluster(null)}
        />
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
