import { RADIANS_PER_DEGREE } from '@guide/core/geo';
import type { DriveState } from '@guide/streets';
import {
  FOLLOW_TOP_PADDING_RATIO,
  getCameraDistanceDp,
  getMetersPerDp,
} from '../../platform/map/map-geometry';

const TOWN_ZOOM = 16.2;
const TOWN_SPEED_KMH = 50;
/** Half the height of a pin, plus a gap. */
const PIN_MARGIN_DP = 28;
const MIN_VIEW_AHEAD_DP = 60;
/** The phones' maps reduce the requested pitch in a wide view, which moves a pin up the screen. */
const MIN_PITCH_RADIANS = 30 * RADIANS_PER_DEGREE;

interface MapFrame {
  heightDp: number;
  /** The height at the top that the alert card covers. */
  alertInsetDp: number;
}

/** Returns the length of road that `screenDp` above the car show, at the scale of the car's position. */
function getGroundDistanceDp(screenDp: number, heightDp: number): number {
  const cameraDp = getCameraDistanceDp(Math.max(screenDp, heightDp));
  return (
    screenDp / (Math.cos(MIN_PITCH_RADIANS) - (screenDp / cameraDp) * Math.sin(MIN_PITCH_RADIANS))
  );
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
    getGroundDistanceDp(
      Math.max(MIN_VIEW_AHEAD_DP, carTop - alertInsetDp - PIN_MARGIN_DP),
      heightDp,
    ) * getMetersPerDp({ center: driveState.position, zoom });
  return zoom - Math.log2(Math.max(1, driveState.nextEvent.distanceMeters / visibleMeters));
}
