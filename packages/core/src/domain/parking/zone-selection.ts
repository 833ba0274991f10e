import { getDistanceMeters, type Coordinates, type LocationFix } from '../../lib/geo';
import { MINUTE_MS } from '../../lib/time';
import { NEIGHBOR_MARGIN_METERS } from './zone-index';

const UNKNOWN_ACCURACY_METERS = 30;
/** A coarser fix comes from cell towers, and spans several zones. */
const MAX_ACCURACY_METERS = 150;
/** An older fix is cached, or precedes a signal loss. */
const MAX_FIX_AGE_MS = MINUTE_MS;
const MAX_MANUAL_CODE_AGE_MS = 15 * MINUTE_MS;
const MAX_MANUAL_CODE_DISTANCE_METERS = 300;

/** A zone code that the user entered or selected, with the position and time of entry. */
export interface ManualZoneEntry {
  code: string;
  position: Coordinates | null;
  enteredAtMs: number;
}

export function getAccuracyMeters(fix: LocationFix): number {
  return fix.accuracyMeters ?? UNKNOWN_ACCURACY_METERS;
}

/** The margin bounds the displacement, so the zone at `next` is always listed as a neighbor. */
function isJitter(previous: LocationFix, next: LocationFix): boolean {
  const accuracyMeters = getAccuracyMeters(next);
  const accuracyRatio = accuracyMeters / getAccuracyMeters(previous);
  return (
    accuracyRatio >= 1 / 2 &&
    accuracyRatio <= 2 &&
    getDistanceMeters(previous, next) < Math.min(accuracyMeters, NEIGHBOR_MARGIN_METERS)
  );
}

/**
 * Returns the fix from which to detect the zone, or `null` if `latest` is too old or too coarse.
 * Jitter keeps `previous`, so that the zone does not change between the user's check and Start.
 */
export function selectZoneFix(
  previous: LocationFix | null,
  latest: LocationFix | null,
  timeMs: number,
): LocationFix | null {
  if (!latest || timeMs - latest.timestampMs > MAX_FIX_AGE_MS) return null;
  if (getAccuracyMeters(latest) > MAX_ACCURACY_METERS) return null;
  return previous && isJitter(previous, latest) ? previous : latest;
}

/** Returns whether `entry` is within its age limit and its distance limit. */
export function isManualEntryCurrent(
  entry: ManualZoneEntry,
  position: Coordinates | null,
  timeMs: number,
): boolean {
  const distanceMeters =
    entry.position && position ? getDistanceMeters(entry.position, position) : 0;
  return (
    timeMs - entry.enteredAtMs <= MAX_MANUAL_CODE_AGE_MS &&
    distanceMeters <= MAX_MANUAL_CODE_DISTANCE_METERS
  );
}
