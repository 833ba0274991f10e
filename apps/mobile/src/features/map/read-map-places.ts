import { containsCoordinates, getDistanceMeters } from '@guide/core/geo';
import { isCarParkWithoutDetails, PLACE_CATEGORIES, type Place } from '@guide/core/places';
import type { MapRegion } from '../../platform/map/map-component';
import type { PlaceRepository } from '../../runtime/place-repository';
import { getPaddedBounds } from './clustering/map-pins';

/** What the map shows while no category is chosen. */
const DEFAULT_LAYERS = [
  { minZoom: 14, category: 'carpark', limit: 10 },
  { minZoom: 16, category: undefined, limit: 150 },
] as const;

/** Returns the circle that contains `region`. */
export function getSearchCircle({ center, bounds }: MapRegion) {
  const radiusMeters = getDistanceMeters(center, { lat: bounds.minLat, lon: bounds.minLon });
  return { origin: center, radiusMeters };
}

/** Of overlapping pins, the lower rank is kept: well-known sights, then the categories in their order. */
function getRank(place: Place): number {
  if (isCarParkWithoutDetails(place)) return PLACE_CATEGORIES.length;
  return PLACE_CATEGORIES.indexOf(place.category) - 2 * (place.sight?.significance ?? 0);
}

/** Returns the candidates for default pins by priority. Ties sort by id, so a pan keeps the choice. */
export async function readDefaultPlaces(
  places: Pick<PlaceRepository, 'findPlaces'>,
  region: MapRegion,
): Promise<Place[]> {
  const layer = DEFAULT_LAYERS.findLast(({ minZoom }) => region.zoom >= minZoom);
  if (!layer) return [];
  const { category, limit } = layer;
  const results = await places.findPlaces({ ...getSearchCircle(region), category, limit });
  const bounds = getPaddedBounds(region);
  return results
    .filter(({ place }) => containsCoordinates(bounds, place))
    .map(({ place }) => ({ place, rank: getRank(place) }))
    .sort(
      (first, second) => first.rank - second.rank || (first.place.id < second.place.id ? -1 : 1),
    )
    .map(({ place }) => place);
}
