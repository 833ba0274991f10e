import { convertToCoordinates, createTestNetwork, createTestRoad } from '@guide/streets/test';
import { expect, test } from 'vitest';
import { findOwnHeading, getSideHeading, ROAD_SIDES } from './road-side';

const network = createTestNetwork([
  createTestRoad('0,0 0,500 0,1000'),
  createTestRoad('0,500 500,500', { isOneWay: true }),
]);

test.each<[string, [number, number], number | undefined, number | undefined]>([
  ['stands east of a two-way road', [5, 200], undefined, 0],
  ['stands west of it', [-5, 200], undefined, 180],
  ['drives south with a fix east of it', [5, 200], 160, 180],
  ['stands left of a one-way road', [200, 505], undefined, 90],
  ['drives past a junction', [8, 500], 10, 0],
  ['drives off the mapped roads', [300, 100], 33, 33],
  ['stands off the mapped roads', [300, 100], undefined, undefined],
])('finds the side of a reporter who %s', (_, point, travelHeading, expectedHeading) => {
  expect(findOwnHeading(network, convertToCoordinates(point), travelHeading)).toBe(expectedHeading);
});

test('a side gives a whole heading below 360', () => {
  expect(ROAD_SIDES.map((side) => getSideHeading(side, 359.7))).toEqual([0, 180, undefined]);
});
