export const PARKING_PATH = '/parking';

/** Returns the route that opens the STOP of the session `sessionId`. */
export function getStopPath(sessionId: string): string {
  return `${PARKING_PATH}?stop=${sessionId}`;
}
