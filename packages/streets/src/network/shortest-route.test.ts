import { expect, it } from 'vitest';
import { convertToCoordinates, createTestNetwork, createTestRoad, type Point } from '../../test';
import { findShortestRoute, findTrafficBearing } from './shortest-route';

const { graph } = createTestNetwork([
  createTestRoad('0,0 0,200', { name: 'One-way', isOneWay: true }),
  createTestRoad('0,0 50,100 0,200', { name: 'Short' }),
  createTestRoad('0,0 -100,100 0,200', { name: 'Long' }),
  createTestRoad('500,0 500,200', { name: 'Disconnected' }),
]);

it.each<{ origin: Point; destination: Point; expectedNames: string[] }>([
  { origin: [0, 0], destination: [0, 200], expectedNames: ['One-way'] },
  { origin: [0, 200], destination: [0, 0], expectedNames: ['Short'] },
  { origin: [0, 120], destination: [0, 80], expectedNames: ['One-way', 'Short', 'One-way'] },
  { origin: [0, 0], destination: [500, 100], expectedNames: [] },
  { origin: [300, 0], destination: [0, 100], expectedNames: [] },
])(
  'routes from $origin to $destination by $expectedNames',
  ({ origin, destination, expectedNames }) => {
    const route = findShortestRoute(
      graph,
      convertToCoordinates(origin),
      convertToCoordinates(destination),
    );
    expect(route.map(({ name }) => name)).toEqual(expectedNames);
  },
);

it.each([
  { northMeters: 120, expectedBearing: 180 },
  { northMeters: 280, expectedBearing: undefined },
])(
  'returns bearing $expectedBearing when the route from $northMeters m north is a detour',
  ({ northMeters, expectedBearing }) => {
    const loop = createTestRoad('0,0 0,290 -600,290 -600,0 0,0', { isOneWay: true });
    const origin = convertToCoordinates([0, northMeters]);
    const destination = convertToCoordinates([0, 20]);
    expect(
      findTrafficBearing(createTestNetwork([loop]).graph, { origin, destination }, destination),
    ).toBe(expectedBearing);
  },
);
