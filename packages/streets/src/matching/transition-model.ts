import { getHeadingDifferenceDegrees, RADIANS_PER_DEGREE } from '@guide/core/geo';
import type { RoadGraph } from '../network/road-graph';
import { applyObservation } from './emission-model';
import type { Hypothesis } from './hypothesis';
import { MotionEstimate } from './motion-estimate';
import { getNormalProbability } from './normal-distribution';
import type { Observation } from './observation';

/** The standard deviation of the change in speed over one second. */
const SPEED_CHANGE_SIGMA_MPS = 1.7;
/** The driven path is longer or shorter than the mapped line by about this fraction. */
const PATH_LENGTH_ERROR_RATIO = 0.03;
const MIN_DISTANCE_VARIANCE = 0.05;
const BIAS_TIME_CONSTANT_SECONDS = 20;
const MEASURED_SPEED_SIGMA_MPS = 0.5;
const DERIVED_SPEED_SIGMA_MPS = 8;
const STANDING_SPEED_MPS = 0.7;
/** Segments farther than this many standard deviations from the predicted offset are skipped. */
const SEARCH_SIGMAS = 4;
/** Bounds the work for one hypothesis in a dense network after a gap in the fixes. */
const MAX_EDGE_COUNT = 32;
const MIN_BRANCH_WEIGHT = 1e-8;
const U_TURN_PROBABILITY = 0.002;
const MAX_U_TURN_SPEED_MPS = 7;
const SEED_OFFSET_SIGMA_METERS = 30;
/** The relative weight of a seed that runs against the recent direction of travel. */
const OPPOSED_SEED_WEIGHT = 0.05;
/** A car spreads a change of direction over about this distance. */
const TURN_LENGTH_METERS = 25;
const MAX_LATERAL_ACCELERATION_MPS2 = 5;
const MIN_TURN_FEASIBILITY = 0.02;

/** Returns a weighted candidate for each segment that the car of `hypothesis` can have reached. */
export function advanceHypothesis(
  graph: RoadGraph,
  hypothesis: Hypothesis,
  observation: Observation,
): Hypothesis[] {
  const { edge, segment, weight } = hypothesis;
  const estimate = predictEstimate(hypothesis.estimate, observation);
  const predicted = { edge, segment, estimate, weight };

  // Branching at a standstill would leak probability across the junction at every fix.
  const speedMps = Math.max(observation.fix.speedMps ?? Infinity, hypothesis.estimate.speedMps);
  if (speedMps < STANDING_SPEED_MPS) {
    applyObservation(predicted, observation);
    return [predicted];
  }

  const candidates = listReachableSegments(graph, predicted);
  const reversed = createUTurnHypothesis(graph, predicted);
  if (reversed) candidates.push(...listReachableSegments(graph, reversed));
  for (const candidate of candidates) evaluateCandidate(candidate, observation);
  return candidates;
}

/** Returns a candidate for each edge near the fix, regardless of where the car was before. */
export function seedHypotheses(
  graph: RoadGraph,
  observation: Observation,
  radiusMeters: number,
  weight: number,
): Hypothesis[] {
  const { fix, speedMps, headingDegrees, biasVariance } = observation;
  const speedSigmaMps = fix.speedMps === null ? DERIVED_SPEED_SIGMA_MPS : MEASURED_SPEED_SIGMA_MPS;
  return graph.findNearbyEdges(fix, radiusMeters).map(({ edge, segment, offsetMeters }) => {
    const estimate = MotionEstimate.create({
      offsetMeters,
      offsetVariance: SEED_OFFSET_SIGMA_METERS ** 2,
      speedMps: speedMps ?? DERIVED_SPEED_SIGMA_MPS,
      speedVariance: speedSigmaMps ** 2,
      biasVariance,
    });
    const isOpposed =
      headingDegrees !== null &&
      getHeadingDifferenceDegrees(headingDegrees, segment.bearingDegrees) > 90;
    const candidate = {
      edge,
      segment,
      estimate,
      weight: weight * (isOpposed ? OPPOSED_SEED_WEIGHT : 1),
    };
    evaluateCandidate(candidate, observation);
    return candidate;
  });
}

function evaluateCandidate(candidate: Hypothesis, observation: Observation): void {
  applyObservation(candidate, observation);
  const { offsetMeters, lengthMeters } = candidate.segment;
  candidate.weight *= candidate.estimate.constrainOffset(offsetMeters, offsetMeters + lengthMeters);
}

function predictEstimate(previous: MotionEstimate, observation: Observation): MotionEstimate {
  const { fix, elapsedSeconds, biasVariance } = observation;
  const estimate = previous.clone();
  const distanceVariance =
    MIN_DISTANCE_VARIANCE + (PATH_LENGTH_ERROR_RATIO * estimate.speedMps) ** 2;
  estimate.predictMotion(
    elapsedSeconds,
    SPEED_CHANGE_SIGMA_MPS ** 2 * elapsedSeconds,
    distanceVariance * elapsedSeconds,
  );
  estimate.predictBias(Math.exp(-elapsedSeconds / BIAS_TIME_CONSTANT_SECONDS), biasVariance);
  // The speed does not depend on the segment, and applying it now narrows the search.
  if (fix.speedMps !== null) estimate.observeSpeed(fix.speedMps, MEASURED_SPEED_SIGMA_MPS ** 2);
  return estimate;
}

function createUTurnHypothesis(
  graph: RoadGraph,
  { edge, segment, estimate, weight }: Hypothesis,
): Hypothesis | undefined {
  if (estimate.speedMps > MAX_U_TURN_SPEED_MPS) return undefined;
  const { reverseEdge } = graph.getJunction(edge);
  if (!reverseEdge || weight * U_TURN_PROBABILITY < MIN_BRANCH_WEIGHT) return undefined;
  const reversedEstimate = estimate.clone();
  reversedEstimate.reverseOffset(edge.lengthMeters);
  return {
    edge: reverseEdge,
    segment: reverseEdge.segments.at(-1 - edge.segments.indexOf(segment))!,
    estimate: reversedEstimate,
    weight: weight * U_TURN_PROBABILITY,
  };
}

/** Searches breadth first from the segment of `origin`, over the range of its predicted offset. */
function listReachableSegments(graph: RoadGraph, origin: Hypothesis): Hypothesis[] {
  const { offsetMeters, offsetSigmaMeters, speedMps } = origin.estimate;
  const originMeters = origin.segment.offsetMeters;
  const minMeters = offsetMeters - SEARCH_SIGMAS * offsetSigmaMeters;
  const maxMeters = Math.max(originMeters, offsetMeters + SEARCH_SIGMAS * offsetSigmaMeters);
  // The car does not reverse, so the probability behind its segment belongs to the road ahead.
  const forwardProbability = Math.max(
    0.5,
    getNormalProbability((offsetMeters - originMeters) / offsetSigmaMeters),
  );

  const candidates: Hypothesis[] = [];
  const queue = [{ edge: origin.edge, startMeters: 0, weight: origin.weight / forwardProbability }];
  for (const { edge, startMeters, weight } of queue) {
    for (const segment of edge.segments) {
      const segmentStartMeters = startMeters + segment.offsetMeters;
      if (segmentStartMeters > maxMeters) break;
      if (
        segmentStartMeters < originMeters ||
        segmentStartMeters + segment.lengthMeters < minMeters
      )
        continue;
      const estimate = origin.estimate.clone();
      estimate.shiftOffset(-startMeters);
      candidates.push({ edge, segment, estimate, weight });
    }
    const endMeters = startMeters + edge.lengthMeters;
    if (endMeters > maxMeters) continue;
    for (const exit of graph.getJunction(edge).exits) {
      const exitWeight = weight * exit.probability * getTurnFeasibility(exit.turnDegrees, speedMps);
      if (exitWeight >= MIN_BRANCH_WEIGHT && queue.length < MAX_EDGE_COUNT) {
        queue.push({ edge: exit.edge, startMeters: endMeters, weight: exitWeight });
      }
    }
  }
  return candidates;
}

/** Returns a weight that falls from 1 to 0 as the turn's lateral acceleration at `speedMps` grows. */
export function getTurnFeasibility(turnDegrees: number, speedMps: number): number {
  const accelerationMps2 = (speedMps ** 2 * turnDegrees * RADIANS_PER_DEGREE) / TURN_LENGTH_METERS;
  return Math.max(
    MIN_TURN_FEASIBILITY,
    1 / (1 + (accelerationMps2 / MAX_LATERAL_ACCELERATION_MPS2) ** 4),
  );
}
