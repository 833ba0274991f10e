import type { DriveState } from '@guide/streets';
import { FOLLOW_TOP_PADDING_RATIO, getMetersPerDp } from '../../platform/map/map-geometry';

const TOWN_ZOOM = 15.5;
const TOWN_SPEED_KMH = 50;
/** Half the height of a pin, plus a gap. */
const PIN_MARGIN_DP = 28;
const MIN_VIEW_AHEAD_DP = 60;

interface MapFrame {
  heightDp: number;
  /** The height at the top that the alert card covers. */
  alertInsetDp: number;
}

/** Zooms out with speed, and further while that is needed to show the announced event. */
export function getFollowZoom(
  driveState: DriveState | null,
  { heightDp, alertInsetDp }: MapFrame,
): number {
  const zoom = TOWN_ZOOM - Math.log2(Math.max(1, (driveState?.speedKmh ?? 0) / TOWN_SPEED_KMH));
  if (!driveState?.nextEvent) return zoom;
  const carTop = (heightDp * (1 + FOLLOW_TOP_PADDING_RATIO)) / 2;
  const visibleMeters =
    Math.max(MIN_VIEW_AHEAD_DP, carTop - alertInsetDp - PIN_MARGIN_DP) *
    getMetersPerDp({ center: driveState.position, zoom });
  return zoom - Math.log2(Math.max(1, driveState.nextEvent.distanceMeters / visibleMeters));
}
