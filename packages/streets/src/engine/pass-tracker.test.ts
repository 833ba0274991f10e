import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addPositionNoise,
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  insertStop,
  removeVelocity,
  runDrive,
  simulateDrive,
} from '../../test';

const network = createTestNetwork([
  createTestRoad('0,0 0,400 0,900 0,2000', { name: 'Main' }),
  createTestRoad('0,900 400,900 400,400 0,400', { name: 'Loop' }),
]);
const events = [createTestEvent([0, 600])];

it('alerts once for any noise seed and stop index', () => {
  const exactFixes = simulateDrive('0,300 0,850', { speedKmh: 18 });
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 20, max: 100 }),
      fc.boolean(),
      (seed, stopIndex, hasVelocity) => {
        const fixes = addPositionNoise(insertStop(exactFixes, stopIndex, 90), {
          sigmaMeters: 8,
          seed,
        });
        const drive = runDrive({
          network,
          events,
          fixes: hasVelocity ? fixes : removeVelocity(fixes),
        });
        expect(drive.alertedIds).toEqual(['camera']);
        expect(drive.passedIds).toEqual(['camera']);
      },
    ),
  );
});

it.each([
  ['around the block', '0,0 0,900 400,900 400,400 0,400 0,800'],
  ['after a U-turn', '0,0 0,850 0,300'],
])('alerts again on a second pass %s', (_description, path) => {
  const { alertedIds, passedIds } = runDrive({
    network,
    events,
    fixes: simulateDrive(path, { speedKmh: 22 }),
  });
  expect(alertedIds).toEqual(['camera', 'camera']);
  expect(passedIds).toEqual(['camera', 'camera']);
});

it('does not alert again while leaving an event on a road that loops back to it', () => {
  const loop = createTestRoad('0,500 0,650 0,720 40,720 40,500 0,500', { isOneWay: true });
  const { alertedIds } = runDrive({
    network: createTestNetwork([
      createTestRoad('0,0 0,500', { isOneWay: true }),
      createTestRoad('0,650 -50,650'),
      loop,
    ]),
    events,
    fixes: simulateDrive('0,0 0,720', { speedKmh: 60 }),
  });
  expect(alertedIds).toEqual(['camera']);
});

it('keeps counting down while the match is lost', () => {
  const { alertedIds, states } = runDrive({
    network,
    events: [createTestEvent([0, 1800])],
    fixes: simulateDrive('0,1200 0,1400 70,1450 70,1560'),
  });
  const unmatchedStates = states.filter((state) => !state.isMatched);
  expect(alertedIds).toEqual(['camera']);
  expect(new Set(unmatchedStates.map((state) => state.nextEvent?.event.id))).toEqual(
    new Set(['camera']),
  );
});

it('announces both events of a close pair, and counts down to each in turn', () => {
  const pair = [
    createTestEvent([0, 640], { id: 'second', type: 'accident' }),
    createTestEvent([0, 610], { id: 'first' }),
  ];
  const { alertedIds, passedIds, states } = runDrive({
    network,
    events: pair,
    fixes: simulateDrive('0,0 0,800'),
  });

  expect(alertedIds).toEqual(['first', 'second']);
  expect(passedIds).toEqual(['first', 'second']);
  const countdown = states
    .slice(39, 44)
    .map(
      ({ nextEvent }) =>
        nextEvent && `${nextEvent.event.id} ${Math.round(nextEvent.distanceMeters / 5) * 5}`,
    );
  expect(countdown).toEqual(['first 25', 'first 10', 'second 25', 'second 10', null]);
});

it('keeps showing an announced event when stopping shortens the lead', () => {
  const fixes = insertStop(simulateDrive('0,0 0,800'), 15, 30);
  const { states, alerts } = runDrive({ network, events, fixes });
  expect(states[40]?.nextEvent?.distanceMeters).toBeGreaterThan(300);
  expect(states[40]?.nextEvent?.alertDistanceMeters).toBe(alerts[0]?.distanceMeters);
});

it('drops an announced event without a pass when the car turns off before it', () => {
  const { alertedIds, passedIds, states } = runDrive({
    network,
    events,
    fixes: simulateDrive('0,0 0,400 100,400'),
  });
  expect(alertedIds).toEqual(['camera']);
  expect(passedIds).toEqual([]);
  expect(states.at(-1)?.nextEvent).toBeNull();
});
