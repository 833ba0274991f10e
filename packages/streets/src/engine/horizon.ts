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
  /** By edge key, the distance from the car to the start of each edge. Negative for its own. */
  startMetersByEdgeKey: Map<number, number>;
  edges: Edge[];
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
    const { startMetersByEdgeKey, edges } = horizon;
    let edge = firstEdge;
    let distanceMeters = startMeters;
    while (edge && !startMetersByEdgeKey.has(edge.key)) {
      startMetersByEdgeKey.set(edge.key, distanceMeters);
      edges.push(edge);
      distanceMeters += edge.lengthMeters;
      if (distanceMeters > lengthMeters) break;
      const entryProbability = horizon.probability;
      const branches = predictor?.listBranches(edge) ?? [];
      for (const branch of weighBranchesBySpeed(branches, origin.speedMps, distanceMeters)) {
        const probability = entryProbability * branch.probability;
        if (probability < MIN_BRANCH_PROBABILITY) continue;
        horizon.probability -= probability;
        const prefix = { startMetersByEdgeKey: new Map(startMetersByEdgeKey), edges: [...edges] };
        extendHorizon(
          { ...prefix, probability, continuationProbability: 0, turnMeters: distanceMeters },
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
      startMetersByEdgeKey: new Map(),
      edges: [],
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
  { edges, startMetersByEdgeKey }: Horizon,
  lengthMeters: number,
): Coordinates[] {
  const points: Coordinates[] = [];
  for (const edge of edges) {
    const startMeters = startMetersByEdgeKey.get(edge.key)!;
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
  const passes: { edge: Edge; distanceMeters: number }[] = [];
  for (const { edge, offsetMeters } of anchors) {
    const edgeStartMeters = horizon.startMetersByEdgeKey.get(edge.key);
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
