import Flatbush from 'flatbush';
import type { Coordinates } from './coordinates';
import { getDistanceMeters, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './geodesy';

/** Returns a search for the nearest of `points` within a radius, nearest first. */
export function createPointIndex<TPoint extends Coordinates>(points: readonly TPoint[]) {
  // The scale of the most poleward point underestimates every distance, so that none is missed.
  const maxLat = points.reduce((max, { lat }) => Math.max(max, Math.abs(lat)), 0);
  const lonScale = Math.cos(maxLat * RADIANS_PER_DEGREE);
  // Flatbush rejects an empty index.
  const tree = points.length > 0 ? new Flatbush(points.length) : undefined;
  for (const { lat, lon } of points) tree?.add(lon * lonScale, lat);
  tree?.finish();

  return (center: Coordinates, radiusMeters: number, maxCount: number) =>
    (
      tree?.neighbors(
        center.lon * lonScale,
        center.lat,
        maxCount,
        radiusMeters / METERS_PER_DEGREE,
      ) ?? []
    )
      .flatMap((index) => {
        const point = points[index];
        return point ? { point, distanceMeters: getDistanceMeters(center, point) } : [];
      })
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
}
