import { getDistanceMeters, offsetCoordinates, type LocationFix } from '@guide/core/geo';
import {
  addPositionNoise,
  joinLegs,
  removeVelocity,
  simulateRoute,
  simulateStandstill,
} from '@guide/streets/test';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectTripEvents } from '../../../../test/detect-trip-events';

const CAR = { lat: 47.5, lon: 19.05 };

/** The road runs north, and the car stops at 0. */
const getPosition = (northMeters: number) => offsetCoordinates(CAR, 0, northMeters);
const simulateMove = (startMeters: number, endMeters: number, speedKmh: number) =>
  simulateRoute([getPosition(startMeters), getPosition(endMeters)], { speedKmh });
const simulateStop = (northMeters: number, seconds: number) =>
  simulateStandstill(getPosition(northMeters), seconds);
const APPROACH = simulateMove(-500, 0, 40);

const RECEIVERS: Record<string, (fixes: LocationFix[]) => LocationFix[]> = {
  'an exact receiver': (fixes) => fixes,
  'a position error of 4 m': (fixes) => addPositionNoise(fixes, { sigmaMeters: 4, seed: 1 }),
  'no speed at a standstill, as on Android': (fixes) =>
    fixes.map((fix) => ({ ...fix, speedMps: fix.speedMps || null })),
  'no speed at all': removeVelocity,
};

describe.each(Object.entries(RECEIVERS))('with %s', (_, receiveFixes) => {
  const detectEvents = (legs: LocationFix[][], roadClass?: 'motorway' | 'primary') =>
    detectTripEvents(receiveFixes(joinLegs(APPROACH, ...legs)), roadClass);
  const detectTypes = (...parameters: Parameters<typeof detectEvents>) =>
    detectEvents(...parameters).map(({ type }) => type);

  it.each([
    ['stays in the car', [simulateStop(0, 205)]],
    ['walks back along the street', [simulateStop(0, 15), simulateMove(0, -75, 5)]],
    ['walks on', [simulateStop(0, 15), simulateMove(0, 160, 5)]],
    ['enters the next house', [simulateStop(0, 15), simulateMove(0, 30, 5), simulateStop(30, 205)]],
  ])('marks the car, not the phone, when the driver %s', (_, legs) => {
    const events = detectEvents(legs);
    expect(events.map(({ type }) => type)).toEqual(['departed', 'parked']);
    expect(getDistanceMeters(events[1].position, CAR)).toBeLessThan(15);
  });

  it('marks the spot after a red light, and not the light', () => {
    const [, event] = detectEvents([
      simulateStop(0, 65),
      simulateMove(0, 50, 18),
      simulateStop(50, 205),
    ]);
    expect(getDistanceMeters(event.position, getPosition(50))).toBeLessThan(15);
  });

  it.each([
    ['a long red light', [simulateStop(0, 170)], undefined],
    ['a blocked main road', [simulateStop(0, 260)], 'primary'],
    ['a crawling queue', [simulateStop(0, 30), simulateMove(0, 100, 5)], undefined],
    ['a motorway jam', [simulateStop(0, 3600), simulateMove(0, 900, 5)], 'motorway'],
  ] as const)('does not park in %s', (_, legs, roadClass) => {
    expect(detectTypes([...legs], roadClass)).toEqual(['departed']);
  });

  it('does not park in stop-and-go traffic', () => {
    const hopArbitrary = fc.record({
      stopSeconds: fc.integer({ min: 5, max: 150 }),
      distanceMeters: fc.integer({ min: 15, max: 80 }),
      speedKmh: fc.integer({ min: 10, max: 25 }),
    });
    fc.assert(
      fc.property(fc.array(hopArbitrary, { maxLength: 8 }), (hops) => {
        let northMeters = 0;
        const legs = hops.flatMap(({ stopSeconds, distanceMeters, speedKmh }) => [
          simulateStop(northMeters, stopSeconds),
          simulateMove(northMeters, (northMeters += distanceMeters), speedKmh),
        ]);
        expect(detectTypes(legs)).toEqual(['departed']);
      }),
    );
  });

  it.each([
    ['gathers speed', [], ['departed', 'parked']],
    ['stops once more, as for a tram', [simulateStop(150, 30)], ['boarded', 'alighted']],
  ])('finds the arrival after a level crossing whose queue crawls and %s', (_, legs, types) => {
    const events = detectEvents([
      simulateStop(0, 400),
      simulateMove(0, 150, 5),
      ...legs,
      simulateMove(150, 2000, 40),
      simulateStop(2000, 205),
    ]);
    expect(events.map(({ type }) => type)).toEqual(['departed', 'parked', ...types]);
    expect(getDistanceMeters(events[3].position, getPosition(2000))).toBeLessThan(15);
  });

  it('keeps the car when the driver walks on, and then runs for a tram', () => {
    const types = detectTypes([
      simulateStop(0, 15),
      simulateMove(0, 300, 5),
      simulateMove(300, 380, 12),
      simulateStop(380, 25),
      simulateMove(380, 2000, 35),
    ]);
    expect(types).toEqual(['departed', 'parked', 'boarded']);
  });

  it('departs when the driver returns to the car, and only boards on a tram', () => {
    const tramTrip = [
      simulateStop(0, 15),
      simulateMove(0, -200, 5),
      simulateMove(-200, -2000, 35),
      simulateStop(-2000, 300),
      simulateMove(-2000, -200, 35),
      simulateMove(-200, 0, 5),
    ];
    expect(detectTypes(tramTrip)).toEqual(['departed', 'parked', 'boarded']);
    expect(detectTypes([...tramTrip, simulateStop(0, 20), simulateMove(0, 500, 40)])).toEqual([
      'departed',
      'parked',
      'boarded',
      'departed',
    ]);
  });
});

it('takes neither a walk nor the position jumps of a phone indoors for a departure', () => {
  const indoorFixes = [0, 250, -100, 200, 0].map((northMeters) =>
    simulateStop(northMeters, 10).map((fix) => ({ ...fix, speedMps: null, accuracyMeters: 40 })),
  );
  expect(detectTripEvents(joinLegs(simulateMove(-600, 0, 6), ...indoorFixes))).toEqual([]);
});

it('does not count a signal loss as a standstill', () => {
  const tunnelFixes = simulateStop(0, 600).filter((_, index) => index < 30 || index > 570);
  expect(detectTripEvents(joinLegs(APPROACH, tunnelFixes))).toMatchObject([{ type: 'departed' }]);
});

it('keeps the car when a walk leads through a signal loss into the metro', () => {
  const walkFixes = joinLegs(APPROACH, simulateStop(0, 15), simulateMove(0, 300, 5));
  const fixes = joinLegs(walkFixes, simulateStop(300, 60), simulateMove(300, 4000, 40)).filter(
    (_, index) => index < walkFixes.length || index > walkFixes.length + 180,
  );
  expect(detectTripEvents(removeVelocity(fixes)).at(-1)).toMatchObject({ type: 'boarded' });
});
