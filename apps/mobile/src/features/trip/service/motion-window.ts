import { getDistanceMeters, type LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';

export const WINDOW_DURATION_MS = 10 * SECOND_MS;
/** A longer window spans a signal loss, during which nothing was observed. */
export const MAX_WINDOW_DURATION_MS = 45 * SECOND_MS;
const MIN_WALKING_SPEED_MPS = 0.6;
/** 9 km/h on average, or 14 km/h in two fixes, which covers a short move in a queue. */
const MIN_DRIVING_SPEED_MPS = { mean: 2.5, peak: 4 };
const MIN_DRIVING_DISPLACEMENT_METERS = 10;
const MAX_STANDING_SPEED_MPS = 0.3;
/** The errors of satellite fixes drift, so they cancel out over a window. Coarser fixes jump. */
const MAX_SATELLITE_ERROR_METERS = 20;

export interface MotionWindow {
  /** `slow` is a walk or a crawling car. */
  motion: 'standing' | 'slow' | 'driving' | 'unknown';
  startFix: LocationFix;
  endFix: LocationFix;
  /** The speed is the receiver's, and not derived from positions. */
  isSpeedMeasured: boolean;
  /** The first fix at a standstill that no fix at driving speed follows. */
  stopFix: LocationFix | null;
}

function getJumpMeters({ accuracyMeters }: LocationFix): number {
  return accuracyMeters !== null && accuracyMeters > MAX_SATELLITE_ERROR_METERS
    ? accuracyMeters
    : 0;
}

function getDisplacementMeters(from: LocationFix, to: LocationFix): number {
  return Math.max(0, getDistanceMeters(from, to) - getJumpMeters(from) - getJumpMeters(to));
}

function deriveSpeedMps(from: LocationFix, to: LocationFix): number {
  const durationMs = Math.max(SECOND_MS, to.timestampMs - from.timestampMs);
  return (getDisplacementMeters(from, to) * SECOND_MS) / durationMs;
}

/** Android reports no speed at a standstill, so a missing speed is derived. */
function findStopFix(startFix: LocationFix, fixes: readonly LocationFix[]): LocationFix | null {
  let stopFix: LocationFix | null = null;
  for (const [index, fix] of fixes.entries()) {
    const speedMps = fix.speedMps ?? deriveSpeedMps(fixes[index - 1] ?? startFix, fix);
    if (speedMps >= MIN_DRIVING_SPEED_MPS.mean) stopFix = null;
    else if (speedMps < MIN_WALKING_SPEED_MPS) stopFix ??= fix;
  }
  return stopFix;
}

/** Classifies the phone's motion from `startFix` through the `fixes` that follow it. */
export function classifyWindow(startFix: LocationFix, fixes: readonly LocationFix[]): MotionWindow {
  const endFix = fixes.at(-1) ?? startFix;
  const speedsMps = fixes.flatMap(({ speedMps }) => speedMps ?? []);
  const isSpeedMeasured = speedsMps.length > fixes.length / 2;
  const meanSpeedMps = isSpeedMeasured
    ? speedsMps.reduce((sum, speedMps) => sum + speedMps, 0) / speedsMps.length
    : deriveSpeedMps(startFix, endFix);
  const isFast =
    meanSpeedMps >= MIN_DRIVING_SPEED_MPS.mean ||
    speedsMps.filter((speedMps) => speedMps >= MIN_DRIVING_SPEED_MPS.peak).length >= 2;

  function getMotion(): MotionWindow['motion'] {
    if (isFast && getDisplacementMeters(startFix, endFix) >= MIN_DRIVING_DISPLACEMENT_METERS)
      return 'driving';
    if (isFast || Math.abs(endFix.timestampMs - startFix.timestampMs) > MAX_WINDOW_DURATION_MS)
      return 'unknown';
    if (meanSpeedMps >= MIN_WALKING_SPEED_MPS) return 'slow';
    return isSpeedMeasured && meanSpeedMps > MAX_STANDING_SPEED_MPS ? 'unknown' : 'standing';
  }

  const motion = getMotion();
  const stopFix = findStopFix(startFix, fixes) ?? (motion === 'standing' ? endFix : null);
  return { motion, startFix, endFix, isSpeedMeasured, stopFix };
}
