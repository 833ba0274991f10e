import type { LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import { getBearingDegrees, getDisplacement, getLengthMeters } from '../geometry';
import { createStandstillFilter } from './standstill';

const DEFAULT_ACCURACY_METERS = 6;
/** Lanes and map errors keep even a perfect fix this far from the mapped centre line. */
const MIN_ACCURACY_METERS = 5;
/** Accuracy is the radius that holds 68% of the fixes, which is 1.5 standard deviations per axis. */
const SIGMAS_PER_ACCURACY = 1.5;
const ACCURACY_SMOOTHING = 0.2;
const INITIAL_JITTER_VARIANCE = 9;
const MIN_JITTER_VARIANCE = 1;
const JITTER_SMOOTHING = 0.03;
/** Caps the effect of one outlier on the jitter estimate, as a multiple of that estimate. */
const MAX_JITTER_SAMPLE_RATIO = 5;
/** Over a longer span, a deviation from uniform motion is driving rather than jitter. */
const MAX_JITTER_SPAN_MS = 3000;
/** Speed and heading are derived over this period when the receiver reports none. */
const VELOCITY_WINDOW_MS = 4000;
export const MIN_MOVING_SPEED_MPS = 1;
export const MAX_SPEED_MPS = 90;
const MIN_HEADING_BASELINE_METERS = 12;
const COARSE_BASELINE_ACCURACY_RATIO = 4;
/** Some receivers pause while the car stands. Such a gap hides only a few seconds of driving. */
const MAX_PAUSE_DISTANCE_METERS = 30;
const MAX_PAUSE_SECONDS = 4;

/** A fix, with what the recent fixes reveal about its error and the car's motion. */
export interface Observation {
  fix: LocationFix;
  /** Since the previous fix, less a pause without movement. Infinite for the first fix. */
  elapsedSeconds: number;
  /** The variance per axis of the error that consecutive fixes share, in square meters. */
  biasVariance: number;
  /** The variance per axis of the error that is independent between fixes. */
  jitterVariance: number;
  /** As measured, else derived from the recent positions. */
  speedMps: number | null;
  /** As measured, else derived. `null` while the car stands. */
  headingDegrees: number | null;
  /** The direction of the latest displacement that was too long to be an error. */
  coarseHeadingDegrees: number | null;
  /** Since that displacement ended. It grows while the car stands. */
  coarseHeadingAgeMs: number;
}

/** The returned function takes fixes in strictly ascending order of time. */
export function createFixObserver(): (fix: LocationFix) => Observation {
  const markStandstill = createStandstillFilter();
  const recentFixes: LocationFix[] = [];
  let smoothedAccuracyMeters: number | undefined;
  let jitterVariance = INITIAL_JITTER_VARIANCE;
  let coarseOriginFix: LocationFix | undefined;
  let coarseHeadingDegrees: number | null = null;

  function updateCoarseHeading(fix: LocationFix, accuracyMeters: number): void {
    coarseOriginFix ??= fix;
    const displacement = getDisplacement(coarseOriginFix, fix);
    if (getLengthMeters(displacement) < COARSE_BASELINE_ACCURACY_RATIO * accuracyMeters) return;
    coarseHeadingDegrees = getBearingDegrees(displacement);
    coarseOriginFix = fix;
  }

  function updateJitter(fix: LocationFix): void {
    const first = recentFixes.at(-2);
    const middle = recentFixes.at(-1);
    if (!first || !middle || fix.timestampMs - first.timestampMs > MAX_JITTER_SPAN_MS) return;
    const sample = Math.min(
      sampleJitterVariance(first, middle, fix),
      MAX_JITTER_SAMPLE_RATIO * jitterVariance,
    );
    jitterVariance = Math.max(
      MIN_JITTER_VARIANCE,
      jitterVariance + JITTER_SMOOTHING * (sample - jitterVariance),
    );
  }

  return (rawFix) => {
    updateJitter(rawFix);
    const accuracyMeters = Math.max(
      MIN_ACCURACY_METERS,
      rawFix.accuracyMeters ?? DEFAULT_ACCURACY_METERS,
    );
    smoothedAccuracyMeters ??= accuracyMeters;
    // A fix that is far less accurate than the last ones does not share their error.
    const excessVariance = Math.max(0, accuracyMeters ** 2 - (2 * smoothedAccuracyMeters) ** 2);
    smoothedAccuracyMeters += ACCURACY_SMOOTHING * (accuracyMeters - smoothedAccuracyMeters);
    const fix = markStandstill(rawFix, smoothedAccuracyMeters);
    updateCoarseHeading(fix, smoothedAccuracyMeters);

    const elapsedSeconds = getElapsedSeconds(recentFixes.at(-1), fix);
    const windowStartMs = fix.timestampMs - VELOCITY_WINDOW_MS;
    while (recentFixes[1] && recentFixes[1].timestampMs <= windowStartMs) recentFixes.shift();
    const { speedMps, headingDegrees } = resolveVelocity(recentFixes[0], fix);
    recentFixes.push(fix);
    return {
      fix,
      elapsedSeconds,
      biasVariance: (smoothedAccuracyMeters / SIGMAS_PER_ACCURACY) ** 2,
      jitterVariance: jitterVariance + excessVariance,
      speedMps,
      headingDegrees,
      coarseHeadingDegrees,
      coarseHeadingAgeMs: fix.timestampMs - (coarseOriginFix ?? fix).timestampMs,
    };
  };
}

function getElapsedSeconds(previousFix: LocationFix | undefined, fix: LocationFix): number {
  if (!previousFix) return Infinity;
  const seconds = (fix.timestampMs - previousFix.timestampMs) / SECOND_MS;
  const isPause = getLengthMeters(getDisplacement(previousFix, fix)) < MAX_PAUSE_DISTANCE_METERS;
  return isPause ? Math.min(seconds, MAX_PAUSE_SECONDS) : seconds;
}

/** Estimates the variance per axis from how far `middle` is from uniform motion between the others. */
function sampleJitterVariance(first: LocationFix, middle: LocationFix, last: LocationFix): number {
  const fraction =
    (middle.timestampMs - first.timestampMs) / (last.timestampMs - first.timestampMs);
  const expected = {
    lat: first.lat + fraction * (last.lat - first.lat),
    lon: first.lon + fraction * (last.lon - first.lon),
  };
  const varianceGain = 1 + fraction ** 2 + (1 - fraction) ** 2;
  return getLengthMeters(getDisplacement(expected, middle)) ** 2 / (2 * varianceGain);
}

function resolveVelocity(earlierFix: LocationFix | undefined, fix: LocationFix) {
  const derived = earlierFix && deriveVelocity(earlierFix, fix);
  const speedMps = fix.speedMps ?? derived?.speedMps ?? null;
  const headingDegrees = fix.headingDegrees ?? derived?.headingDegrees ?? null;
  const isStanding = speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS;
  return { speedMps, headingDegrees: isStanding ? null : headingDegrees };
}

/** Returns `undefined` for a jump that no car can make. */
function deriveVelocity(earlierFix: LocationFix, fix: LocationFix) {
  const displacement = getDisplacement(earlierFix, fix);
  const distanceMeters = getLengthMeters(displacement);
  const speedMps = (SECOND_MS * distanceMeters) / (fix.timestampMs - earlierFix.timestampMs);
  if (speedMps > MAX_SPEED_MPS) return undefined;
  const hasHeading = distanceMeters >= MIN_HEADING_BASELINE_METERS;
  return { speedMps, headingDegrees: hasHeading ? getBearingDegrees(displacement) : null };
}
