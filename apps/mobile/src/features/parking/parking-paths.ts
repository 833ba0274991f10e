export const PARKING_PATH = '/parking';

/** Returns the route that opens the STOP of the session `sessionId`. */
export function getStopPath(sessionId: string): string {
  return `${PARKING_PATH}?stop=${sessionId}`;
}

/** Names the car's zone, since the driver may have walked into another one. */
export function getZonePath(zoneCode: string): string {
  return `${PARKING_PATH}?zone=${encodeURIComponent(zoneCode)}`;
}
