import type { LocationFix } from '@guide/core/geo';
import type { LocationObject } from 'expo-location';

const MIN_SPEED_FOR_HEADING_MPS = 2;

/**
 * Replaces each system's marker for a missing measurement with `null`. iOS reports a negative
 * value. Android reports 0, which would otherwise read as standing still or heading north.
 */
export function normalizeLocation(
  { coords, timestamp }: LocationObject,
  isAndroid: boolean,
): LocationFix {
  const readMeasurement = (value: number | null) =>
    value === null || value < 0 || (isAndroid && value === 0) ? null : value;
  const speedMps = readMeasurement(coords.speed);
  const isMoving = speedMps !== null && speedMps >= MIN_SPEED_FOR_HEADING_MPS;
  const headingDegrees = isMoving ? readMeasurement(coords.heading) : null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyMeters: readMeasurement(coords.accuracy),
    headingDegrees: headingDegrees === null ? null : headingDegrees % 360,
    speedMps,
  };
}
