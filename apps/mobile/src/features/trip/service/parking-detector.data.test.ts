import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getDistanceMeters, offsetCoordinates, type LocationFix } from '@guide/core/geo';
import { getTestDataPath } from '@guide/core/test/test-data';
import { MINUTE_MS } from '@guide/core/time';
import { parseGpx } from '@guide/streets/gpx';
import {
  addPositionNoise,
  joinLegs,
  removeVelocity,
  simulateRoute,
  simulateStandstill,
} from '@guide/streets/test';
import { describe, expect, it } from 'vitest';
import { detectTripEvents } from '../../../../test/detect-trip-events';

/** The driver stops at the last fix, gets out and walks 200 m. */
function appendArrival(fixes: LocationFix[], seed: number): LocationFix[] {
  const car = fixes.at(-1)!;
  const walk = simulateRoute([car, offsetCoordinates(car, seed * 47, 200)], { speedKmh: 5 });
  const arrival = joinLegs(simulateStandstill(car, 20), walk);
  return joinLegs(fixes, addPositionNoise(arrival, { sigmaMeters: 4, seed }));
}

// The detector gets no road class and no zones, as if every road were a paid side street.
describe.each([
  ['city', 80],
  ['country', 24],
  ['recorded', 28],
  ['commute', 192],
])('the %s suite', (suiteName, expectedDriveCount) => {
  const directory = getTestDataPath(`drives/${suiteName}`);
  const drives = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.gpx'))
    .map((fileName) => ({
      fileName,
      fixes: joinLegs(parseGpx(readFileSync(path.join(directory, fileName), 'utf8'))),
    }));

  it.each<[string, (fixes: LocationFix[]) => LocationFix[]]>([
    ['as recorded', (fixes) => fixes],
    ['without speeds', removeVelocity],
    ['with every fifth fix', (fixes) => fixes.filter((_, index) => index % 5 === 0)],
  ])('%s, departs once per drive, and parks at no red light and in no queue', (_, receiveFixes) => {
    expect(drives).toHaveLength(expectedDriveCount);
    const failures = drives
      .map(({ fileName, fixes }) => ({ fileName, events: detectTripEvents(receiveFixes(fixes)) }))
      .filter(({ events }) => events.length !== 1);
    expect(failures).toEqual([]);
  });

  it('marks the car within 25 m and 3 minutes when a simulated walk follows the drive', () => {
    const failures = drives.flatMap(({ fileName, fixes }, index) => {
      const car = fixes.at(-1)!;
      const event = detectTripEvents(appendArrival(fixes, index + 1)).at(-1);
      const isMarked =
        event?.type === 'parked' &&
        getDistanceMeters(event.position, car) <= 25 &&
        event.timestampMs - car.timestampMs <= 3 * MINUTE_MS;
      return isMarked ? [] : { fileName, car, event };
    });
    expect(failures).toEqual([]);
  });
});
