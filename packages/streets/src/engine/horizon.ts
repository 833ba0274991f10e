import type { Edge, EdgePosition } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';

/** By edge key, the distance from the car to the start of each edge ahead. Negative for its own. */
export type Horizon = Map<number, number>;

/** Follows the road's continuation for `lengthMeters`, or until the driver has to choose. */
export function buildHorizon(
  graph: RoadGraph,
  origin: EdgePosition,
  lengthMeters: number,
): Horizon {
  const horizon: Horizon = new Map();
  let edge: Edge | undefined = origin.edge;
  let distanceMeters = -origin.offsetMeters;
  while (edge && !horizon.has(edge.key)) {
    horizon.set(edge.key, distanceMeters);
    distanceMeters += edge.lengthMeters;
    if (distanceMeters > lengthMeters) break;
    edge = graph.getJunction(edge).continuation;
  }
  return horizon;
}

/** Returns the nearest of `anchors` that lies ahead on `horizon`. */
export function findAnchorAhead(horizon: Horizon, anchors: EdgePosition[]) {
  let nearest: { edge: Edge; distanceMeters: number } | undefined;
  for (const { edge, offsetMeters } of anchors) {
    const distanceMeters = (horizon.get(edge.key) ?? -Infinity) + offsetMeters;
    if (distanceMeters > 0 && distanceMeters < (nearest?.distanceMeters ?? Infinity)) {
      nearest = { edge, distanceMeters };
    }
  }
  return nearest;
}
