import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { SECOND_MS } from '@guide/core/time';
import type { SpeedLimit } from './drive-state';
import type { Detection } from './event-detector';
import type { VehicleState } from './vehicle-tracker';

export const KMH_PER_MPS = 3.6;

const LEAD_SECONDS = 30;
const MIN_LEAD_METERS = 150;
const BUILT_UP_LEAD_METERS = 100;
/** After a tunnel, the time to get a fix and to play an announcement. */
const TUNNEL_RECOVERY_SECONDS = 5;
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

export function getNormalLeadMeters(vehicle: VehicleState): number {
  const travelMeters = (vehicle.leadSpeedKmh / KMH_PER_MPS) * LEAD_SECONDS;
  return extendLeadOverGap(vehicle, Math.max(MIN_LEAD_METERS, travelMeters));
}

/** A driver above the limit keeps the normal lead in built-up mode, to have room to slow down. */
export function getLeadMeters(
  vehicle: VehicleState,
  limitAtEvent: SpeedLimit | null,
  isBuiltUpMode: boolean,
): number {
  const isSpeeding =
    limitAtEvent !== null && Math.round(vehicle.speedKmh ?? 0) > limitAtEvent.speedKmh;
  return isBuiltUpMode && !isSpeeding
    ? extendLeadOverGap(vehicle, BUILT_UP_LEAD_METERS)
    : getNormalLeadMeters(vehicle);
}

/** Only a fix can alert, so the lead grows before a tunnel and when fixes are over a second apart. */
function extendLeadOverGap(
  { leadSpeedKmh, fixIntervalSeconds, tunnelExitMeters }: VehicleState,
  leadMeters: number,
): number {
  const speedMps = leadSpeedKmh / KMH_PER_MPS;
  return Math.max(
    leadMeters + (speedMps * Math.max(0, fixIntervalSeconds - 1)) / 2,
    tunnelExitMeters > 0 ? tunnelExitMeters + speedMps * TUNNEL_RECOVERY_SECONDS : 0,
  );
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

/** Returns the limit to show while `nextDetection`, if any, is ahead. */
export function getCurrentLimit(
  { lastEdge, isOffRoad }: VehicleState,
  nextDetection: Detection | undefined,
  isBuiltUpMode: boolean,
): SpeedLimit | null {
  // The previous street stays on screen off the mapped roads, but its limit does not apply there.
  const edge = isOffRoad ? undefined : lastEdge;
  const roadLimit = getRoadLimit(edge?.limitKmh, isBuiltUpMode);
  const eventLimit = nextDetection && getEventLimit(nextDetection.event, roadLimit);
  if (!eventLimit) return roadLimit;

  // The 90 of a camera past the end of a village must not show inside the village.
  const isSameZone =
    edge?.limitKmh === nextDetection.edge?.limitKmh &&
    edge?.road.isBuiltUp === nextDetection.edge?.road.isBuiltUp;
  const zoneLimit = getRoadLimit(edge?.limitKmh, edge?.road.isBuiltUp ?? false);
  const isRaised = zoneLimit !== null && eventLimit.speedKmh > zoneLimit.speedKmh;
  return isRaised && !isSameZone ? roadLimit : eventLimit;
}
