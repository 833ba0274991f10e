import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { catchStreetFileError } from '../format/street-file-error';
import { getBearingDegrees, getDisplacement, getLengthMeters } from '../geometry';
import type { RoutePredictor } from '../habits/route-predictor';
import { sumWeights } from '../matching/hypothesis';
import type { RoadMatch } from '../matching/map-matcher';
import type { Edge, EdgePosition } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { affectsDirection } from './alert-rules';
import type { AnchorFinder } from './event-anchors';
import { buildHorizons, findAnchorAhead, type Horizon } from './horizon';
import type { VehicleState } from './vehicle-tracker';

const CONE_HALF_ANGLE_DEGREES = 30;
const MIN_HORIZON_PROBABILITY = 0.005;

/** An event that may lie ahead of the car. */
export interface Detection {
  event: RoadEvent;
  distanceMeters: number;
  /** The probability that the car takes a path that leads to the event. */
  probability: number;
  /** The probability that the road straight ahead leads to it, whatever the driver's habits. */
  continuationProbability: number;
  /** The road at the event. Absent when the forward cone found it. */
  edge: Edge | undefined;
  /** The paths that lead to it. */
  horizons: Horizon[];
}

/** Returns the paths from every likely hypothesis, most likely first. */
export function buildLikelyHorizons(
  graph: RoadGraph,
  predictor: RoutePredictor | undefined,
  match: RoadMatch,
  lengthMeters: number,
): Horizon[] {
  const { speedMps } = match;
  const hypotheses = match.hypotheses.filter(({ weight }) => weight >= MIN_HORIZON_PROBABILITY);
  // The matcher ignores habits, so just past the usual exit it still favours the road straight on.
  const habitWeights = hypotheses.map(({ edge, weight }) => ({
    weight: weight * (predictor?.getEdgeOdds(edge) ?? 1),
  }));
  const scale = sumWeights(hypotheses) / sumWeights(habitWeights);
  const horizons: Horizon[] = [];
  hypotheses.forEach(
    ({ edge, estimate: { offsetMeters }, weight: continuationProbability }, index) => {
      const probability = scale * habitWeights[index]!.weight;
      const origin = { edge, offsetMeters, speedMps, probability, continuationProbability };
      horizons.push(...buildHorizons(graph, predictor, origin, lengthMeters));
    },
  );
  return horizons.sort((first, second) => second.probability - first.probability);
}

/** Finds which of `events` lie ahead. Without `horizons`, it uses the forward cone. */
export function detectEvents(
  vehicle: VehicleState,
  events: RoadEvent[],
  horizons: Horizon[] | undefined,
  findAnchors: AnchorFinder,
): Detection[] {
  const detections =
    horizons &&
    catchStreetFileError(() =>
      events.map((event) => {
        const anchors = findAnchors(event);
        return anchors ? detectOnHorizons(horizons, event, anchors) : detectInCone(vehicle, event);
      }),
    );
  return (detections ?? events.map((event) => detectInCone(vehicle, event))).filter(
    (detection) => detection !== undefined,
  );
}

/** The distance is that on the most likely horizon that holds the event. */
function detectOnHorizons(
  horizons: Horizon[],
  event: RoadEvent,
  anchors: EdgePosition[],
): Detection | undefined {
  let detection: Detection | undefined;
  for (const horizon of horizons) {
    const anchor = findAnchorAhead(horizon, anchors);
    if (!anchor) continue;
    const { edge, distanceMeters } = anchor;
    detection ??= {
      event,
      distanceMeters,
      probability: 0,
      continuationProbability: 0,
      edge,
      horizons: [],
    };
    detection.probability += horizon.probability;
    detection.continuationProbability += horizon.continuationProbability;
    detection.horizons.push(horizon);
  }
  return detection;
}

function detectInCone(
  { position, headingDegrees }: VehicleState,
  event: RoadEvent,
): Detection | undefined {
  if (headingDegrees === null || !affectsDirection(event, headingDegrees)) return undefined;
  const displacement = getDisplacement(position, event);
  const angleDegrees = getHeadingDifferenceDegrees(headingDegrees, getBearingDegrees(displacement));
  if (angleDegrees > CONE_HALF_ANGLE_DEGREES) return undefined;
  return {
    event,
    distanceMeters: getLengthMeters(displacement),
    probability: 1,
    continuationProbability: 1,
    edge: undefined,
    horizons: [],
  };
}
