import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';

/** A displacement on the local tangent plane, in meters. */
export interface Vector {
  east: number;
  north: number;
}

export function getDisplacement(from: Coordinates, to: Coordinates): Vector {
  return {
    east: (to.lon - from.lon) * METERS_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE),
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

export function getLengthMeters({ east, north }: Vector): number {
  return Math.sqrt(east * east + north * north);
}

/** Returns degrees clockwise from north, from 0 up to 360. */
export function getBearingDegrees({ east, north }: Vector): number {
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
