import { getDistanceMeters } from '@guide/core/geo';
import type { PlaceCategory } from '@guide/core/places';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapComponentProps, MapMarker, MapRegion } from '../../platform/map/map-component';
import { useParkedCarMarker } from '../parking';
import { getPlaceName, useEvents, usePlaceQuery, type PlaceSearch } from '../places';
import { useRoadEventMarkers } from '../road-events';
import { arrangePins, createPoint, getPaddedBounds, readPlacePoints } from './clustering/map-pins';

const MAX_SEARCH_RESULT_COUNT = 300;

export interface MapContent {
  categories: readonly PlaceCategory[];
  /** When it is narrowed, the map shows only its results nearest to the centre. */
  search?: PlaceSearch;
  showsRoadEvents?: boolean;
}

function usePlacePoints(region: MapRegion | null, { categories, search }: MapContent) {
  const { data: events } = useEvents();
  const { data: points } = usePlaceQuery(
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
    const eventPoints = (events ?? [])
      .filter(({ category, event }) => categories.includes(category) && event.kind !== 'org_notice')
      .map(createPoint);
    return [...(points ?? []), ...eventPoints];
  }, [points, events, categories]);
}

export function useMapPins(
  region: MapRegion | null,
  content: MapContent,
): Pick<MapComponentProps, 'markers' | 'clusters'> {
  const { t } = useTranslation('places');
  const placePoints = usePlacePoints(region, content);
  const bounds = useMemo(() => region && getPaddedBounds(region), [region]);
  const roadEventMarkers = useRoadEventMarkers(content.showsRoadEvents ? bounds : null);
  const carMarker = useParkedCarMarker();

  return useMemo(() => {
    if (!region) return {};
    const pins = arrangePins(region, placePoints, roadEventMarkers);
    const placeMarkers = pins.places.map((place): MapMarker => ({
      id: place.id,
      lat: place.lat,
      lon: place.lon,
      kind: `place:${place.category}`,
      label: getPlaceName(place, t),
    }));
    return {
      markers: [...placeMarkers, ...pins.roadEventMarkers, ...(carMarker ? [carMarker] : [])],
      clusters: pins.clusters.map((cluster) => ({
        ...cluster,
        id: `${cluster.lat},${cluster.lon}`,
        label: t('cluster', { count: cluster.count }),
      })),
    };
  }, [region, placePoints, roadEventMarkers, carMarker, t]);
}
