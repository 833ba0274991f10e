import type { BoundingBox, Coordinates } from './coordinates';

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns the great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the heading from `from` to `to` on the tangent plane, as `offsetCoordinates` takes it. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const eastDegrees = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(eastDegrees, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function reverseHeading(headingDegrees: number): number {
  return (headingDegrees + 180) % 360;
}

/** Returns the smaller angle between two headings, from 0 to 180. */
export function getHeadingDifferenceDegrees(firstDegrees: number, secondDegrees: number): number {
  const differenceDegrees = Math.abs(firstDegrees - secondDegrees) % 360;
  return differenceDegrees > 180 ? 360 - differenceDegrees : differenceDegrees;
}

/** Moves `origin` on its tangent plane. The error is below 0.1% up to 10 km at Hungary's latitude. */
export function offsetCoordinates(
  origin: Coordinates,
  headingDegrees: number,
  distanceMeters: number,
): Coordinates {
  const headingRadians = headingDegrees * RADIANS_PER_DEGREE;
  const arcDegrees = distanceMeters / METERS_PER_DEGREE;
  return {
    lat: origin.lat + arcDegrees * Math.cos(headingRadians),
    lon:
      origin.lon +
      (arcDegrees * Math.sin(headingRadians)) / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

/** Returns a box that contains the circle. Longitudes are not wrapped at the antimeridian. */
export function getBoundingBox(center: Coordinates, radiusMeters: number): BoundingBox {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(center.lat) + latDelta);
  const lonDelta = Math.min(360, latDelta / Math.cos(polewardLat * RADIANS_PER_DEGREE));
  return {
    minLat: center.lat - latDelta,
    minLon: center.lon - lonDelta,
    maxLat: center.lat + latDelta,
    maxLon: center.lon + lonDelta,
  };
}

export function containsCoordinates(box: BoundingBox, { lat, lon }: Coordinates): boolean {
  return lat >= box.minLat && lat <= box.maxLat && lon >= box.minLon && lon <= box.maxLon;
}
