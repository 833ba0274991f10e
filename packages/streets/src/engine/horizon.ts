import type { Coordinates } from '@guide/core/geo';
import type { Branch, RoutePredictor } from '../habits/route-predictor';
import { getTurnFeasibility } from '../matching/transition-model';
import { getCoordinatesAt, type Edge, type EdgePosition } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';

/** An event at a junction has anchors on consecutive edges, which the car passes as one. */
const SAME_PASS_METERS = 30;
/** The maximum search distance, which also terminates the search on a cycle of tunnel edges. */
const MAX_TUNNEL_METERS = 3000;
/** Its inverse bounds the number of paths. */
const MIN_BRANCH_PROBABILITY = 0.02;
/** A driver need not slow down for a shallower turn. */
const MIN_BRAKING_TURN_DEGREES = 60;
const COMFORTABLE_DECELERATION_MPS2 = 1.5;

/** One path that the car may take. */
export interface Horizon {
  edges: Edge[];
  /** The key of each edge. A path has so few that searching them is faster than building a map. */
  edgeKeys: number[];
  /** The distance from the car to the start of each edge. Negative for its own. */
  edgeStartsMeters: number[];
  /** The probability that the car is at the path's origin and takes it. */
  probability: number;
  /** The same for a driver without habits: 0 unless the path is the road's continuation. */
  continuationProbability: number;
  /** The distance to the last junction at which the path leaves a road's continuation, else 0. */
  turnMeters: number;
}

interface HorizonOrigin
  extends EdgePosition, Pick<Horizon, 'probability' | 'continuationProbability'> {
  speedMps: number;
}

/**
 * Returns the road's continuation, which ends where the driver has to choose, and each path that
 * `predictor` makes likely. All of them end after `lengthMeters`.
 */
export function buildHorizons(
  graph: RoadGraph,
  predictor: RoutePredictor | undefined,
  origin: HorizonOrigin,
  lengthMeters: number,
): Horizon[] {
  const horizons: Horizon[] = [];

  function extendHorizon(horizon: Horizon, firstEdge: Edge | undefined, startMeters: number): void {
    horizons.push(horizon);
    const { edges, edgeKeys, edgeStartsMeters } = horizon;
    let edge = firstEdge;
    let distanceMeters = startMeters;
    while (edge && !edgeKeys.includes(edge.key)) {
      edges.push(edge);
      edgeKeys.push(edge.key);
      edgeStartsMeters.push(distanceMeters);
      distanceMeters += edge.lengthMeters;
      if (distanceMeters > lengthMeters) break;
      const entryProbability = horizon.probability;
      const branches = predictor?.listBranches(edge) ?? [];
      for (const branch of weighBranchesBySpeed(branches, origin.speedMps, distanceMeters)) {
        const probability = entryProbability * branch.probability;
        if (probability < MIN_BRANCH_PROBABILITY) continue;
        horizon.probability -= probability;
        extendHorizon(
          {
            edges: [...edges],
            edgeKeys: [...edgeKeys],
            edgeStartsMeters: [...edgeStartsMeters],
            probability,
            continuationProbability: 0,
            turnMeters: distanceMeters,
          },
          branch.edge,
          distanceMeters,
        );
      }
      edge = graph.getJunction(edge).continuation;
    }
  }

  const { edge, offsetMeters, probability, continuationProbability } = origin;
  extendHorizon(
    {
      edges: [],
      edgeKeys: [],
      edgeStartsMeters: [],
      probability,
      continuationProbability,
      turnMeters: 0,
    },
    edge,
    -offsetMeters,
  );
  return horizons;
}

/** A car that has not slowed down enough for a sharp turn at `distanceMeters` is unlikely to take it. */
function weighBranchesBySpeed(
  branches: Branch[],
  speedMps: number,
  distanceMeters: number,
): Branch[] {
  const squaredTurnSpeed =
    speedMps ** 2 - 2 * COMFORTABLE_DECELERATION_MPS2 * Math.max(0, distanceMeters);
  if (branches.length === 0 || squaredTurnSpeed <= 0) return branches;
  let totalWeight = 1;
  const weights = branches.map(({ turnDegrees, probability }) => {
    if (turnDegrees < MIN_BRAKING_TURN_DEGREES) return probability;
    const weight = probability * getTurnFeasibility(turnDegrees, Math.sqrt(squaredTurnSpeed));
    totalWeight -= probability - weight;
    return weight;
  });
  return branches.map((branch, index) => ({
    ...branch,
    probability: weights[index]! / totalWeight,
  }));
}

/** Returns the line of `horizon` from the car, for at most `lengthMeters`. */
export function traceHorizon(
  { edges, edgeStartsMeters }: Horizon,
  lengthMeters: number,
): Coordinates[] {
  const points: Coordinates[] = [];
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index]!;
    const startMeters = edgeStartsMeters[index]!;
    if (points.length === 0) points.push(getCoordinatesAt(edge, -startMeters));
    for (const segment of edge.segments) {
      const endMeters = startMeters + segment.offsetMeters + segment.lengthMeters;
      if (endMeters >= lengthMeters) {
        points.push(getCoordinatesAt(edge, lengthMeters - startMeters));
        return points;
      }
      if (endMeters > 0) points.push(segment.end);
    }
  }
  return points;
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
  const passesMeters: number[] = [];
  let next: { edge: Edge; distanceMeters: number } | undefined;
  for (const { edge, offsetMeters } of anchors) {
    const edgeIndex = horizon.edgeKeys.indexOf(edge.key);
    if (edgeIndex < 0) continue;
    const distanceMeters = horizon.edgeStartsMeters[edgeIndex]! + offsetMeters;
    if (passesMeters.some((meters) => Math.abs(meters - distanceMeters) <= SAME_PASS_METERS))
      continue;
    passesMeters.push(distanceMeters);
    if (distanceMeters > 0 && (!next || distanceMeters < next.distanceMeters))
      next = { edge, distanceMeters };
  }
  return next;
}
