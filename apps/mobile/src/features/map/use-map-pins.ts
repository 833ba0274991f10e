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

export function useMapPins(
  region: MapRegion | null,
  content: MapContent,
  selectedMarker: MapMarker | null,
): { markers: MapMarker[]; clusters: MapCluster[] } {
  const { t } = useTranslation('places');
  const { points, defaultPlaces } = useMapPlaces(region, content);
  const bounds = useMemo(() => region && getPaddedBounds(region), [region]);
  const roadEventMarkers = useRoadEventMarkers(content.showsRoadEvents ? bounds : null);
  const carMarker = useParkedCarMarker();
  // A selected place keeps its pin at every zoom.
  const selectedPlaceMarker = selectedMarker?.kind.startsWith('place:') ? selectedMarker : null;

  return useMemo(() => {
    if (!region) return { markers: [], clusters: [] };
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

    const fixedMarkers = [...eventPins.items, carMarker, selectedPlaceMarker].filter(
      (marker) => marker !== null,
    );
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
    };
  }, [region, points, defaultPlaces, roadEventMarkers, carMarker, selectedPlaceMarker, t]);
}
