import { combineReports, type RoadEvent } from '@guide/core/road-events';
import { expect, it } from 'vitest';
import {
  createTestEvent,
  createTestNetwork,
  createTestRoad,
  runDrive,
  simulateDrive,
} from '../../test';

const network = createTestNetwork([
  createTestRoad('0,0 0,1000 0,2000'),
  createTestRoad('-1000,1000 0,1000 1000,1000'),
]);
const REPORT = { type: 'hazard', subtype: 'ice', isFixed: false, isReviewed: false } as const;
const event = combineReports([
  createTestEvent([0, 950], { ...REPORT, id: 'event', street: 'Main', heading: 0 }),
  createTestEvent([0, 880], { ...REPORT, street: 'Main' }),
  createTestEvent([70, 1000], { ...REPORT, street: 'Cross', heading: 90 }),
  createTestEvent([60, 1000], { ...REPORT, street: 'Cross', validTo: '2020-01-01T00:00:00Z' }),
]);
const drivePath = (path: string, events: RoadEvent[] = [event]) =>
  runDrive({ network, events, fixes: simulateDrive(path) });

it.each([
  ['0,200 0,1500', 'Main'],
  ['0,1700 0,500', 'Main'],
  ['-700,1000 500,1000', 'Cross'],
])('announces a merged event once on %s', (path, streetName) => {
  const { alerts, passedIds } = drivePath(path);
  expect(alerts).toMatchObject([
    { event: { id: 'event', subtype: 'ice' }, streetName, mergedEventIds: [] },
  ]);
  expect(passedIds).toEqual(['event']);
});

it('is silent in a direction that only an ended part states', () => {
  expect(drivePath('700,1000 -500,1000').alerts).toEqual([]);
});

it("keeps a fixed camera's limit when a nearer report without one merges into it", () => {
  const camera = combineReports([
    createTestEvent([0, 900], { speedLimit: 70 }),
    createTestEvent([0, 810], { isFixed: false, isReviewed: false }),
  ]);
  expect(drivePath('0,200 0,1500', [camera]).alerts).toMatchObject([
    { event: { isReviewed: true }, speedLimit: { speedKmh: 70 } },
  ]);
});
