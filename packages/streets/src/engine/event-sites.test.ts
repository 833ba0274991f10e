import type { RoadEvent } from '@guide/core/road-events';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addPositionNoise,
  createTestEngine,
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  feedFixes,
  runDrive,
  simulateDrive,
} from '../../test';

const network = createTestNetwork([createTestRoad('0,0 0,3000', { forwardLimitKmh: 90 })]);
const fixes = simulateDrive('0,1000 0,2200');
const REPORT = { isFixed: false, isReviewed: false };

function createCameraPair(first: Partial<RoadEvent>, second: Partial<RoadEvent>, gapMeters = 40) {
  return [
    createTestEvent([0, 2000], { id: 'first', ...first }),
    createTestEvent([3, 2000 + gapMeters], { id: 'second', ...second }),
  ] as [RoadEvent, RoadEvent];
}

it('announces cameras within 60 m once, with the lowest limit, at any speed and position error', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 59 }),
      fc.integer({ min: 30, max: 150 }),
      fc.nat(),
      (gapMeters, speedKmh, seed) => {
        const exactFixes = simulateDrive('0,600 0,2300', { speedKmh });
        const { alerts } = runDrive({
          network,
          events: createCameraPair({ speedLimit: 90 }, { speedLimit: 70 }, gapMeters),
          fixes: addPositionNoise(exactFixes, { sigmaMeters: 5, seed }),
        });
        expect(alerts).toMatchObject([
          { event: { id: 'first' }, mergedEventIds: ['second'], speedLimit: { speedKmh: 70 } },
        ]);
      },
    ),
    { numRuns: 40 },
  );
});

it.each([
  ['cameras 65 m apart', createCameraPair({}, {}, 65)],
  ['a camera and a police check', createCameraPair({}, { type: 'police' })],
])('announces each of %s', (_description, events) => {
  expect(runDrive({ network, events, fixes }).alertedIds).toEqual(['first', 'second']);
});

it('measures the gap along the road', () => {
  const hairpin = '0,0 0,1000 25,1025 50,1000 50,0';
  const { alerts } = runDrive({
    network: createTestNetwork([createTestRoad(hairpin)]),
    events: [createTestEvent([0, 900]), createTestEvent([50, 900], { id: 'second' })],
    fixes: simulateDrive(hairpin),
  });
  expect(alerts).toHaveLength(2);
});

it('measures the gap between the cameras in the forward cone', () => {
  const events = [...createCameraPair({}, {}), createTestEvent([100, 2000], { id: 'aside' })];
  expect(runDrive({ network: null, events, fixes }).alertedIds).toEqual(['first', 'aside']);
});

it('takes no limit from a camera for the opposite direction', () => {
  const events = createCameraPair({}, { heading: 180, speedLimit: 50 });
  expect(runDrive({ network, events, fixes }).alerts).toMatchObject([
    { mergedEventIds: [], speedLimit: { speedKmh: 90 } },
  ]);
});

it("names a site after its fixed camera, and reports the pass of a member's report too", () => {
  const events = createCameraPair({ ...REPORT, type: 'superSpeedcam' }, { speedLimit: 70 });
  const { alerts, states, passedIds } = runDrive({ network, events, fixes });
  const expectedSite = { event: { id: 'second' }, mergedEventIds: ['first'] };

  expect(alerts).toMatchObject([expectedSite]);
  expect(states.find((state) => state.nextEvent)).toMatchObject({
    nextEvent: { ...expectedSite, distanceMeters: alerts[0]?.distanceMeters },
    speedLimit: { speedKmh: 70 },
  });
  expect(passedIds).toEqual(['first', 'second']);
});

it.each<[Partial<RoadEvent>, Partial<RoadEvent>, Partial<RoadEvent>]>([
  [{}, { type: 'superSpeedcam' }, { type: 'superSpeedcam' }],
  [{ subtype: 'redLight' }, { subtype: 'redLight' }, { subtype: 'redLight' }],
  [{ subtype: 'redLight' }, REPORT, { subtype: 'speedAndRedLight' }],
  [{}, { subtype: 'averageSpeed' }, { subtype: 'averageSpeed' }],
])('announces %o with %o as %o', (first, second, expected) => {
  const { alerts } = runDrive({ network, events: createCameraPair(first, second), fixes });
  expect(alerts).toMatchObject([{ event: expected }]);
});

it.each([
  { speedLimit: 70, expectedLimitsKmh: [70] },
  { speedLimit: 50, expectedLimitsKmh: [70, 50] },
])(
  'announces $expectedLimitsKmh when a report with limit $speedLimit joins an announced site',
  ({ speedLimit, expectedLimitsKmh }) => {
    const [camera, report] = createCameraPair({ speedLimit: 70 }, { ...REPORT, speedLimit });
    const engine = createTestEngine({ network, events: [camera] });
    const { alerts } = feedFixes(engine, fixes.slice(0, 45));
    engine.setEvents([camera, report]);
    alerts.push(...feedFixes(engine, fixes.slice(45)).alerts);

    expect(alerts.map((alert) => alert.speedLimit?.speedKmh)).toEqual(expectedLimitsKmh);
  },
);

it('announces a site once more after a U-turn', () => {
  const { alertedIds } = runDrive({
    network,
    events: createCameraPair({}, {}),
    fixes: simulateDrive('0,1500 0,2400 0,1800', { speedKmh: 22 }),
  });
  expect(alertedIds).toEqual(['first', 'second']);
});
