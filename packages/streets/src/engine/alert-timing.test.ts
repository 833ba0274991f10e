import { expect, it } from 'vitest';
import {
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  removeVelocity,
  runDrive,
  simulateDrive,
} from '../../test';

const network = createTestNetwork([
  createTestRoad('0,0 0,1000 0,2000', { isOneWay: true }),
  createTestRoad('0,1000 10,1100 10,1500 300,1800', { isOneWay: true }),
]);

it.each([0, 10])(
  'gives 5 s of warning on the branch at %i m east while position-only fixes fit both',
  (eastMeters) => {
    const fixes = removeVelocity(simulateDrive('0,0 0,1000 5.2,1100 5.2,1450', { speedKmh: 90 }));
    const events = [createTestEvent([eastMeters, 1400], { heading: 0 })];
    const { alerts } = runDrive({ network, events, fixes });
    expect(alerts).toHaveLength(1);
    expect(alerts[0]!.distanceMeters).toBeGreaterThan(125);
  },
);

it('places an event on both branches where they overlap', () => {
  const events = [createTestEvent([4, 1040], { heading: 0 })];
  const { alerts } = runDrive({ network, events, fixes: simulateDrive('0,0 0,2000') });
  expect(alerts[0]!.distanceMeters).toBeGreaterThan(430);
});

it('does not alert for the branch that the fixes rule out', () => {
  const events = [createTestEvent([10, 1400], { heading: 0 })];
  const fixes = removeVelocity(simulateDrive('0,0 0,2000', { speedKmh: 90 }));
  expect(runDrive({ network, events, fixes }).alerts).toEqual([]);
});
