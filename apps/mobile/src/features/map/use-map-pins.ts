import type { Place } from '@guide/core/places';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapCluster, MapMarker, MapRegion } from '../../platform/map/map-component';
import { useParkedCarMarker } from '../parked-car';
import { createPlaceMarker } from '../places';
import { useRoadEventMarkers } from '../road-events';
import { omitCrowdedCaptions, selectUncrowdedMarkers } from './clustering/captions';
import { arrangePlacePins, arrangeRoadEventPins, getPaddedBounds } from './clustering/map-pins';
import { useMapPlaces, type MapContent } from './use-map-places';

/** Farther out, the default view shows only current events, which the many fixed cameras would hide. */
const FIXED_CAMERA_MIN_ZOOM = 10;

/** `places` holds the place of every pin, so that a pin's sheet opens without a query. */
export function useMapPins(
  region: MapRegion | null,
  content: MapContent,
  selectedMarker: MapMarker | null,
): { markers: MapMarker[]; clusters: MapCluster[]; places: Place[] } {
  const { t } = useTranslation('places');
  const { points, defaultPlaces } = useMapPlaces(region, content);
  const bounds = useMemo(() => region && getPaddedBounds(region), [region]);
  const roadEventMarkers = useRoadEventMarkers(content.showsRoadEvents ? bounds : null, {
    omitsFixedCameras: content.showsDefaultPlaces && (region?.zoom ?? 0) < FIXED_CAMERA_MIN_ZOOM,
  });
  const carMarker = useParkedCarMarker();
  // A selected place keeps its pin at every zoom.
  const selectedPlaceMarker = selectedMarker?.kind.startsWith('place:') ? selectedMarker : null;

  return useMemo(() => {
    if (!region) return { markers: [], clusters: [], places: [] };
    const placePins = arrangePlacePins(region, points);
    const eventPins = arrangeRoadEventPins(region, roadEventMarkers);
    const layers = [
      ['places', placePins.clusters],
      ['roadEvents', eventPins.clusters],
    ] as const;
    const clusters = layers.flatMap(([layer, layerClusters]) =>
      layerClusters.map((cluster) => ({
        ...cluster,
        id: `${layer}:${cluster.lat},${cluster.lon}`,
        label: t(`clusters.${layer}`, { count: cluster.count }),
      })),
    );

    const fixedMarkers = [
      ...eventPins.items,
      carMarker && { ...carMarker, caption: carMarker.label },
      selectedPlaceMarker,
    ].filter((marker) => marker !== null);
    const fixedPins = [...fixedMarkers, ...clusters];
    const createMarkers = (places: Place[]) =>
      places
        .filter(({ id }) => id !== selectedPlaceMarker?.id)
        .map((place) => createPlaceMarker(place, t))
        .map((marker) => ({ ...marker, caption: marker.label }));
    return {
      markers: [
        ...omitCrowdedCaptions(region, createMarkers(placePins.items), fixedPins),
        ...selectUncrowdedMarkers(region, createMarkers(defaultPlaces), fixedPins),
        ...fixedMarkers,
      ],
      clusters,
      places: [...placePins.items, ...defaultPlaces],
    };
  }, [region, points, defaultPlaces, roadEventMarkers, carMarker, selectedPlaceMarker, t]);
}
