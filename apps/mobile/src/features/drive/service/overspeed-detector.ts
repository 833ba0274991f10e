import { SECOND_MS } from '@guide/core/time';
import type { DriveState } from '@guide/streets';

/** Covers the error of a GPS speed. It is not a legal tolerance, and is never shown. */
const SPEED_ERROR_KMH = 3;
const MIN_OVERSPEED_DURATION_MS = 3 * SECOND_MS;

type SpeedSample = Pick<DriveState, 'timestampMs' | 'speedKmh' | 'speedLimit'>;

function getExcessKmh({ speedKmh, speedLimit }: SpeedSample): number {
  return speedKmh === null || speedLimit === null ? 0 : speedKmh - speedLimit.speedKmh;
}

export function isOverSpeedLimit(sample: SpeedSample): boolean {
  return getExcessKmh(sample) > SPEED_ERROR_KMH;
}

/** Returns a function that is true once per period above the limit. */
export function createOverspeedDetector(): (sample: SpeedSample) => boolean {
  let overspeedStartMs: number | null = null;
  let hasWarned = false;
  return (sample) => {
    if (getExcessKmh(sample) <= 0) hasWarned = false;
    overspeedStartMs = isOverSpeedLimit(sample) ? (overspeedStartMs ?? sample.timestampMs) : null;
    if (hasWarned || overspeedStartMs === null) return false;
    hasWarned = sample.timestampMs - overspeedStartMs >= MIN_OVERSPEED_DURATION_MS;
    return hasWarned;
  };
}
