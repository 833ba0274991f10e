import type { BoundingBox, Coordinates } from '@guide/core/geo';
import type { Place, PlaceCategory } from '@guide/core/places';
import type { MapMarker, MapRegion } from '../../../platform/map/map-component';
import { getLonDegreesPerDp } from '../../../platform/map/map-geometry';
import type { PlacesService } from '../../places/runtime';
import { clusterPoints, type WeightedPoint } from './cluster-points';

/** From this zoom on, only pins that would overlap merge. */
export const STREET_ZOOM = 15;
/** From this zoom on, road events stay out of clusters. */
const UNCLUSTERED_EVENT_ZOOM = 12;
const CLUSTER_RADIUS_DP = { street: 34, overview: 72 };
/** Pins just outside the view are ready when a pan reveals them. */
const VIEW_MARGIN_DP = 48;

export interface MapPins {
  places: Place[];
  roadEventMarkers: MapMarker[];
  clusters: (Coordinates & { count: number })[];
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

export function createPoint<TItem extends Coordinates>(item: TItem): WeightedPoint<TItem> {
  return { lat: item.lat, lon: item.lon, count: 1, item };
}

export async function readPlacePoints(
  places: Pick<PlacesService, 'listCells'>,
  region: MapRegion,
  categories: readonly PlaceCategory[],
): Promise<WeightedPoint<Place>[]> {
  // The next zoom level has cells of half the size, which matches the smaller radius.
  const zoom = region.zoom >= STREET_ZOOM ? region.zoom + 1 : region.zoom;
  const cells = await places.listCells({ bounds: getPaddedBounds(region), zoom, categories });
  return cells.map(({ lat, lon, placeCount, place }) => ({
    lat,
    lon,
    count: placeCount,
    item: place,
  }));
}

/** Decides which places and road events in and around `region` get a pin of their own. */
export function arrangePins(
  region: MapRegion,
  placePoints: readonly WeightedPoint<Place>[],
  roadEventMarkers: readonly MapMarker[],
): MapPins {
  const { minLat, minLon, maxLat, maxLon } = getPaddedBounds(region);
  const isNearView = ({ lat, lon }: Coordinates) =>
    lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
  const zoom = Math.floor(region.zoom);
  const areEventsClustered = zoom < UNCLUSTERED_EVENT_ZOOM;
  const nearEventMarkers = roadEventMarkers.filter(isNearView);

  const points = clusterPoints<Place | MapMarker>(
    [
      ...placePoints.filter(isNearView),
      ...(areEventsClustered ? nearEventMarkers.map(createPoint) : []),
    ],
    zoom,
    zoom >= STREET_ZOOM ? CLUSTER_RADIUS_DP.street : CLUSTER_RADIUS_DP.overview,
  );

  const pins: MapPins = {
    places: [],
    roadEventMarkers: areEventsClustered ? [] : nearEventMarkers,
    clusters: [],
  };
  for (const { item, ...cluster } of points) {
    if (!item) pins.clusters.push(cluster);
    else if ('kind' in item) pins.roadEventMarkers.push(item);
    else pins.places.push(item);
  }
  return pins;
}
