import { expect, it } from 'vitest';
import { convertToCoordinates, createTestNetwork, createTestRoad, type Point } from '../../test';
import { findShortestRoute } from './shortest-route';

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
