import { expect, it } from 'vitest';
import { convertToCoordinates, createTestNetwork, createTestRoad } from '../../test';
import type { RoadClass } from '../format/road-class';
import type { Vector } from '../geometry';
import { computeExitPriors } from './exit-priors';

/** The car comes from the south to a T-junction, whose western exit is residential. */
function getEasternProbability(roadClass: RoadClass, travel: Vector): number {
  const { graph } = createTestNetwork([
    createTestRoad('0,0 0,200', { isOneWay: true }),
    createTestRoad('0,200 -200,200', { roadClass: 'residential' }),
    createTestRoad('0,200 200,200', { name: 'Kelet utca', roadClass }),
  ]);
  const [entry] = graph.findNearbyEdges(convertToCoordinates([0, 100]), 10);
  const priors = computeExitPriors(graph.getJunction(entry!.edge).exits, [], travel);
  return priors.find(({ edge }) => edge.name === 'Kelet utca')!.probability;
}

it('favours neither of two equal exits before the car has moved', () => {
  expect(getEasternProbability('residential', { east: 0, north: 0 })).toBeCloseTo(0.5);
});

it('favours the more important road', () => {
  expect(getEasternProbability('secondary', { east: 0, north: 1000 })).toBeGreaterThan(0.8);
});

it("favours the trip's general direction", () => {
  expect(getEasternProbability('residential', { east: 2000, north: 500 })).toBeGreaterThan(0.8);
  expect(getEasternProbability('residential', { east: -2000, north: 500 })).toBeLessThan(0.2);
});
