import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getBoundingBox,
  getDistanceMeters,
  getHeadingDifferenceDegrees,
  offsetCoordinates,
} from './geodesy';

const originArbitrary = fc.record({
  lat: fc.double({ min: 45, max: 49, noNaN: true }),
  lon: fc.double({ min: 16, max: 23, noNaN: true }),
});
const headingArbitrary = fc.integer({ min: 0, max: 359 });
const distanceArbitrary = fc.integer({ min: 1, max: 10_000 });

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceMeters({ lat: 47, lon: 19 }, { lat: 48, lon: 19 })).toBeCloseTo(111_195, 0);
});

test('the heading difference wraps at north', () => {
  expect(getHeadingDifferenceDegrees(350, 10)).toBe(20);
  expect(getHeadingDifferenceDegrees(0, 180)).toBe(180);
});

test('an offset point lies at the requested distance and inside the bounding box', () => {
  fc.assert(
    fc.property(
      originArbitrary,
      headingArbitrary,
      distanceArbitrary,
      (origin, headingDegrees, distanceMeters) => {
        const point = offsetCoordinates(origin, headingDegrees, distanceMeters);
        const box = getBoundingBox(origin, distanceMeters);
        expect(Math.abs(getDistanceMeters(origin, point) / distanceMeters - 1)).toBeLessThan(0.001);
        expect(point.lat >= box.minLat && point.lat <= box.maxLat).toBe(true);
        expect(point.lon >= box.minLon && point.lon <= box.maxLon).toBe(true);
      },
    ),
  );
});
