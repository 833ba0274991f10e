import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { SECOND_MS } from '@guide/core/time';
import type { SpeedLimit } from './drive-state';
import type { VehicleState } from './vehicle-tracker';

export const KMH_PER_MPS = 3.6;

const LEAD_SECONDS = 30;
const MIN_LEAD_METERS = 150;
const BUILT_UP_LEAD_METERS = 100;
/** After a tunnel, the time to get a fix and to play an announcement. */
const TUNNEL_RECOVERY_SECONDS = 5;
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
