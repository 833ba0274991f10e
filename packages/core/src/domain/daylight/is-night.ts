import { getTimes } from 'suncalc';
import type { Coordinates } from '../../lib/geo';

/** Returns whether `timeMs` lies between the local sunset and sunrise. */
export function isNight({ lat, lon }: Coordinates, timeMs: number): boolean {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(timeMs), lat, lon);
  if (!sunrise || !sunset) return alwaysDown === true;
  return timeMs < sunrise.getTime() || timeMs >= sunset.getTime();
}
