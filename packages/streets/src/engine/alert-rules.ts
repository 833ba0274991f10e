import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { SECOND_MS } from '@guide/core/time';
import type { SpeedLimit } from './drive-state';
import type { VehicleState } from './vehicle-tracker';

export const KMH_PER_MPS = 3.6;

const LEAD_SECONDS = 30;
const MIN_LEAD_METERS = 150;
const BUILT_UP_LEAD_METERS = 100;
const BUILT_UP_LIMIT_KMH = 50;
const MAX_HEADING_DIFFERENCE_DEGREES = 45;
export const FIX_TIMEOUT_MS = 30 * SECOND_MS;

export function areAlertsPaused(lastFixTimeMs: number, timeMs: number): boolean {
  return timeMs - lastFixTimeMs >= FIX_TIMEOUT_MS;
}

/** An event without a heading affects every direction. */
export function affectsDirection({ heading }: RoadEvent, bearingDegrees: number): boolean {
  return (
    heading === undefined ||
    getHeadingDifferenceDegrees(heading, bearingDegrees) <= MAX_HEADING_DIFFERENCE_DEGREES
  );
}

export function getNormalLeadMeters(speedKmh: number): number {
  return Math.max(MIN_LEAD_METERS, (speedKmh / KMH_PER_MPS) * LEAD_SECONDS);
}

/** A driver above the limit keeps the normal lead in built-up mode, to have room to slow down. */
export function getLeadMeters(
  { speedKmh, leadSpeedKmh }: VehicleState,
  limitAtEvent: SpeedLimit | null,
  isBuiltUpMode: boolean,
): number {
  const isSpeeding = limitAtEvent !== null && Math.round(speedKmh ?? 0) > limitAtEvent.speedKmh;
  return isBuiltUpMode && !isSpeeding ? BUILT_UP_LEAD_METERS : getNormalLeadMeters(leadSpeedKmh);
}

export function getRoadLimit(
  limitKmh: number | undefined,
  isBuiltUpMode: boolean,
): SpeedLimit | null {
  if (limitKmh !== undefined) return { speedKmh: limitKmh, isAssumed: false };
  return isBuiltUpMode ? { speedKmh: BUILT_UP_LIMIT_KMH, isAssumed: true } : null;
}

/**
 * Returns the limit that `event` sets in place of `roadLimit`, if any. An unreviewed report never
 * raises a limit: a false one would cost the driver a fine.
 */
export function getEventLimit(event: RoadEvent, roadLimit: SpeedLimit | null): SpeedLimit | null {
  const { speedLimit, isReviewed } = event;
  if (speedLimit === undefined) return null;
  if (!isReviewed && roadLimit !== null && speedLimit > roadLimit.speedKmh) return null;
  return { speedKmh: speedLimit, isAssumed: false };
}
