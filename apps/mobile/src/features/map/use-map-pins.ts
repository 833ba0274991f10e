import { getDistanceMeters } from '@guide/core/geo';
import type { Place, PlaceCategory } from '@guide/core/places';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapComponentProps, MapRegion } from '../../platform/map/map-component';
import { useParkedCarMarker } from '../parked-car';
import { createPlaceMarker, useEvents, usePlaceQuery, type PlaceSearch } from '../places';
import { useRoadEventMarkers } from '../road-events';
import {
  arrangePlacePins,
  arrangeRoadEventPins,
  createPlacePoint,
  getPaddedBounds,
  omitCoveredCounts,
  readPlacePoints,
} from './clustering/map-pins';

const MAX_SEARCH_RESULT_COUNT = 300;

export interface MapContent {
  categories: readonly PlaceCategory[];
  /** If `isNarrowed`, the map shows only the results nearest to its centre. */
  search?: PlaceSearch;
  showsRoadEvents?: boolean;
}

/** A notice gets no pin: it has coordinates only because `Place` requires them. */
export function hasPin({ category, event }: Place, categories: readonly PlaceCategory[]): boolean {
  return categories.includes(category) && event?.kind !== 'org_notice';
}

function usePlacePoints(region: MapRegion | null, { categories, search }: MapContent) {
  const { data: events } = useEvents();
  const { data: points } = usePlaceQuery(
    ['map', region, categories, search?.queryKey],
    async (places, signal) => {
      if (!region) return [];
      if (!search?.isNarrowed) return readPlacePoints(places, region, categories);
      const { center, bounds } = region;
      const { results } = await places.searchPlaces({
        ...search.criteria,
        order: 'distance',
        origin: center,
        radiusMeters: getDistanceMeters(center, { lat: bounds.minLat, lon: bounds.minLon }),
        limit: MAX_SEARCH_RESULT_COUNT,
        signal,
      });
      return results.map(({ place }) => createPlacePoint(place));
    },
  );

  return useMemo(() => {
    const eventPoints = (events ?? [])
      .filter((place) => hasPin(place, categories))
      .map(createPlacePoint);
    return [...(points ?? []), ...eventPoints];
  }, [points, events, categories]);
}

export function useMapPins(
  region: MapRegion | null,
  content: MapContent,
): Pick<MapComponentProps, 'markers' | 'clusters'> {
  const { t } = useTranslation('places');
  const { categories } = content;
  const placePoints = usePlacePoints(region, content);
  const bounds = useMemo(() => region && getPaddedBounds(region), [region]);
  const roadEventMarkers = useRoadEventMarkers(content.showsRoadEvents ? bounds : null);
  const carMarker = useParkedCarMarker();

  return useMemo(() => {
    if (!region) return {};
    const placePins = arrangePlacePins(region, placePoints, categories);
    const eventPins = arrangeRoadEventPins(region, roadEventMarkers);
    const placeMarkers = placePins.items.map((place) => createPlaceMarker(place, t));
    const layers = [
      ['places', omitCoveredCounts(region, placePins.clusters, eventPins)],
      ['roadEvents', eventPins.clusters],
    ] as const;
    return {
      markers: [...placeMarkers, ...eventPins.items, ...(carMarker ? [carMarker] : [])],
      clusters: layers.flatMap(([layer, clusters]) =>
        clusters.map((cluster) => ({
          ...cluster,
          id: `${layer}:${cluster.lat},${cluster.lon}`,
          label: t(`clusters.${layer}`, { count: cluster.count }),
        })),
      ),
    };
  }, [region, placePoints, categories, roadEventMarkers, carMarker, t]);
}
