import { containsCoordinates, type BoundingBox } from '@guide/core/geo';
import type { Place, PlaceCategory } from '@guide/core/places';
import { spreadCoincidentPins } from '@guide/design/map-style';
import type { MapCluster, MapMarker, MapRegion } from '../../../platform/map/map-component';
import { getLonDegreesPerDp } from '../../../platform/map/map-geometry';
import { MARKER_TOUCH_SIZE_DP } from '../../../platform/map/marker-appearance';
import type { PlaceRepository } from '../../../runtime/place-repository';
import { clusterPoints, type WeightedPoint } from './cluster-points';

/** From this zoom on, only pins that would overlap merge. */
export const STREET_ZOOM = 15;
/** From this zoom on, every road event has a pin of its own. */
const UNCLUSTERED_EVENT_ZOOM = 12;
const CLUSTER_RADIUS_DP = { street: MARKER_TOUCH_SIZE_DP, overview: 84 };
/** Extends the bounds, so that pins are already rendered when a pan reveals them. */
const VIEW_MARGIN_DP = 48;

interface MapPins<TItem> {
  items: TItem[];
  clusters: Omit<MapCluster, 'id' | 'label'>[];
}

export function getPaddedBounds({ bounds, zoom }: MapRegion): BoundingBox {
  const marginDegrees = getLonDegreesPerDp(zoom) * VIEW_MARGIN_DP;
  return {
    minLat: bounds.minLat - marginDegrees,
    minLon: bounds.minLon - marginDegrees,
    maxLat: bounds.maxLat + marginDegrees,
    maxLon: bounds.maxLon + marginDegrees,
  };
}

export function createPlacePoint(place: Place): WeightedPoint<Place> {
  return { lat: place.lat, lon: place.lon, count: 1, kind: `place:${place.category}`, item: place };
}

export async function readPlacePoints(
  places: Pick<PlaceRepository, 'listCells'>,
  region: MapRegion,
  categories: readonly PlaceCategory[],
): Promise<WeightedPoint<Place>[]> {
  // The next zoom level has cells of half the size, which matches the smaller radius.
  const zoom = region.zoom >= STREET_ZOOM ? region.zoom + 1 : region.zoom;
  const cells = await places.listCells({ bounds: getPaddedBounds(region), zoom, categories });
  return cells.map(({ lat, lon, placeCount, category, place }) => ({
    lat,
    lon,
    count: placeCount,
    kind: `place:${category}`,
    item: place,
  }));
}

function selectPointsNearView<TItem>(points: readonly WeightedPoint<TItem>[], region: MapRegion) {
  const bounds = getPaddedBounds(region);
  return points.filter((point) => containsCoordinates(bounds, point));
}

function createPins<TItem>(points: WeightedPoint<TItem>[]): MapPins<TItem> {
  const pins: MapPins<TItem> = { items: [], clusters: [] };
  for (const { item, lat, lon, count, kind } of points) {
    if (item) pins.items.push(item);
    else pins.clusters.push({ lat, lon, count, kind });
  }
  return pins;
}

/** Splits the `placePoints` in and around `region` into single pins and clusters. */
export function arrangePlacePins(
  region: MapRegion,
  placePoints: readonly WeightedPoint<Place>[],
): MapPins<Place> {
  const zoom = Math.floor(region.zoom);
  const isStreetLevel = zoom >= STREET_ZOOM;
  const points = clusterPoints(
    selectPointsNearView(placePoints, region),
    zoom,
    isStreetLevel ? CLUSTER_RADIUS_DP.street : CLUSTER_RADIUS_DP.overview,
  );
  return createPins(points);
}

/** Road events merge only with each other, so that a cluster of places never hides a camera. */
export function arrangeRoadEventPins(
  region: MapRegion,
  markers: readonly MapMarker[],
): MapPins<MapMarker> {
  const zoom = Math.floor(region.zoom);
  const points = selectPointsNearView(
    markers.map((item) => ({ lat: item.lat, lon: item.lon, count: 1, kind: item.kind, item })),
    region,
  );
  if (zoom < UNCLUSTERED_EVENT_ZOOM)
    return createPins(clusterPoints(points, zoom, CLUSTER_RADIUS_DP.overview));
  const spacingDegrees = getLonDegreesPerDp(region.zoom) * MARKER_TOUCH_SIZE_DP;
  return { items: spreadCoincidentPins(createPins(points).items, spacingDegrees), clusters: [] };
}
