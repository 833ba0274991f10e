import type { Coordinates, MultiPolygon } from '@guide/core/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { getAreaBounds } from './geometry';

/** Returns a function that finds the index of an area that contains a position. */
export function createAreaIndex(
  areas: readonly MultiPolygon[],
): (position: Coordinates) => number | undefined {
  if (areas.length === 0) return () => undefined;
  const index = new Flatbush(areas.length);
  for (const { minLat, minLon, maxLat, maxLon } of areas.map(getAreaBounds)) {
    index.add(minLon, minLat, maxLon, maxLat);
  }
  index.finish();
  return ({ lat, lon }) =>
    index.search(lon, lat, lon, lat).find((areaIndex) => {
      const area = areas[areaIndex];
      return area && booleanPointInPolygon([lon, lat], area);
    });
}
