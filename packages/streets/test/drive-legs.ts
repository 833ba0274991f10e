import type { Coordinates, LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';

/** Returns one fix per second of a phone that lies still. */
export function simulateStandstill({ lat, lon }: Coordinates, seconds: number): LocationFix[] {
  const fix = { lat, lon, accuracyMeters: 6, headingDegrees: null, speedMps: 0 };
  return Array.from({ length: seconds }, (_, index) => ({
    ...fix,
    timestampMs: index * SECOND_MS,
  }));
}

/** Starts each leg one second after the previous one. */
export function joinLegs(...legs: LocationFix[][]): LocationFix[] {
  let endMs = 0;
  return legs.flatMap((leg) => {
    const offsetMs = endMs + SECOND_MS - (leg[0]?.timestampMs ?? 0);
    endMs = (leg.at(-1)?.timestampMs ?? 0) + offsetMs;
    return leg.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + offsetMs }));
  });
}
