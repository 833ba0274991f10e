import type { LocationFix } from '@guide/core/geo';
import { MAX_SPEED_MPS } from '../matching/observation';

/** A coarser fix comes from cell towers or an approximate permission, and selects no street. */
const MAX_ACCURACY_METERS = 100;
/** Tiles get too narrow to search near the poles, where there are no roads. */
const MAX_LATITUDE_DEGREES = 85;

/** Returns the usable fixes in order of time, with each invalid measurement replaced by `null`. */
export function normalizeFixes(fixes: readonly LocationFix[]): LocationFix[] {
  return fixes
    .filter(isUsableFix)
    .map((fix) => ({
      lat: fix.lat,
      lon: fix.lon,
      timestampMs: fix.timestampMs,
      accuracyMeters: validateMeasurement(fix.accuracyMeters, MAX_ACCURACY_METERS),
      headingDegrees: validateMeasurement(fix.headingDegrees, 360),
      speedMps: validateMeasurement(fix.speedMps, MAX_SPEED_MPS),
    }))
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

function isUsableFix({ lat, lon, timestampMs, accuracyMeters }: LocationFix): boolean {
  const isCoarse = accuracyMeters !== null && accuracyMeters > MAX_ACCURACY_METERS;
  return (
    Math.abs(lat) <= MAX_LATITUDE_DEGREES &&
    Math.abs(lon) <= 180 &&
    Number.isFinite(timestampMs) &&
    !isCoarse
  );
}

function validateMeasurement(value: number | null, max: number): number | null {
  return value !== null && value >= 0 && value <= max ? value : null;
}
