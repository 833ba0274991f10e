import { getDistanceMeters, type Coordinates } from '@guide/core/geo';

/** About an hour's drive. */
const EVENT_RADIUS_METERS = 60_000;

export function isEventNearby(position: Coordinates, origin: Coordinates): boolean {
  return getDistanceMeters(origin, position) <= EVENT_RADIUS_METERS;
}
