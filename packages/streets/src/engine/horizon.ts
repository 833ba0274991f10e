import type { Edge, EdgePosition } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';

/** An event at a junction has anchors on consecutive edges, which the car passes as one. */
const SAME_PASS_METERS = 30;
/** The maximum search distance, which also terminates the search on a cycle of tunnel edges. */
const MAX_TUNNEL_METERS = 3000;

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

/**
 * Returns the distance to the exit of the tunnel that the car enters within `approachMeters`, or 0
 * when it enters none. A car that has a fix inside a tunnel enters none.
 */
export function measureTunnelAhead(
  graph: RoadGraph,
  origin: EdgePosition,
  approachMeters: number,
): number {
  if (origin.edge.road.isTunnel) return 0;
  let edge: Edge | undefined = origin.edge;
  let endMeters = edge.lengthMeters - origin.offsetMeters;
  let exitMeters = 0;
  while ((endMeters <= approachMeters || edge.road.isTunnel) && endMeters < MAX_TUNNEL_METERS) {
    edge = graph.getJunction(edge).continuation;
    if (!edge) break;
    endMeters += edge.lengthMeters;
    if (edge.road.isTunnel) exitMeters = endMeters;
  }
  return exitMeters;
}

/** Returns where `horizon` next passes an event. `anchors` lists those nearest to the event first. */
export function findAnchorAhead(horizon: Horizon, anchors: EdgePosition[]) {
  const passes: { edge: Edge; distanceMeters: number }[] = [];
  for (const { edge, offsetMeters } of anchors) {
    const edgeStartMeters = horizon.get(edge.key);
    if (edgeStartMeters === undefined) continue;
    const distanceMeters = edgeStartMeters + offsetMeters;
    if (passes.every((pass) => Math.abs(pass.distanceMeters - distanceMeters) > SAME_PASS_METERS)) {
      passes.push({ edge, distanceMeters });
    }
  }
  return passes
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .find(({ distanceMeters }) => distanceMeters > 0);
}
