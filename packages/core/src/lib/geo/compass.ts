/** Clockwise from north, `COMPASS_STEP_DEGREES` apart. */
export const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export const COMPASS_STEP_DEGREES = 360 / COMPASS_POINTS.length;

export function getCompassPoint(headingDegrees: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(headingDegrees / COMPASS_STEP_DEGREES)] ?? 'north';
}
