import { getDistanceMeters, getHeadingDifferenceDegrees, type Coordinates } from '@guide/core/geo';
import { getCoordinatesAt, type EdgePosition } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { reduceHypotheses, sumWeights, type Hypothesis } from './hypothesis';
import type { Observation } from './observation';
import { advanceHypothesis, seedHypotheses } from './transition-model';

/** After a longer gap, such as a tunnel, the car can be on too many roads to enumerate. */
const MAX_GAP_SECONDS = 12;
/** New hypotheses let the filter recover from a wrong road or a connection that the map lacks. */
const RESEED_INTERVAL_MS = 5000;
/** Low enough that a multipath burst onto another street counts as an error, not as a move. */
const RESEED_PROBABILITY = 2e-6;
/** A drop in the likelihood of a fix to this fraction of the previous one reseeds at once. */
const RESEED_LIKELIHOOD_RATIO = 0.01;
/** A road can explain a fix within this radius plus `RADIUS_SIGMAS` times the position error. */
const BASE_RADIUS_METERS = 15;
const RADIUS_SIGMAS = 4;
const MAX_HEADING_ERROR_DEGREES = 60;
/** A match is kept for this long despite contradicting fixes, which covers a multipath burst. */
const MISMATCH_GRACE_MS = 4000;
/** Consecutive mismatches that drop a match. Fixes can be over `MISMATCH_GRACE_MS` apart. */
const MIN_MISMATCH_COUNT = 2;
/** A less likely hypothesis is never reported as the match. */
const MIN_SELECTED_PROBABILITY = 0.003;
/** How much a hypothesis just past a junction counts for the edge that leads there. */
const SUCCESSOR_SUPPORT = 0.95;

export interface RoadMatch extends EdgePosition {
  position: Coordinates;
  bearingDegrees: number;
  speedMps: number;
  speedSigmaMps: number;
  /** Every road that the car may be on, most likely first. */
  hypotheses: readonly Hypothesis[];
}

interface MapMatcher {
  /** Returns `null` when the car is not on a mapped road. */
  matchObservation(observation: Observation): RoadMatch | null;
}

/**
 * Creates an online hidden Markov filter whose states are the segments of the directed road graph.
 * Each state carries its own Kalman filter, so a fix's likelihood depends on the preceding path.
 */
export function createMapMatcher(graph: RoadGraph): MapMatcher {
  let hypotheses: Hypothesis[] = [];
  let previousLikelihood = 0;
  let seedTimeMs = -Infinity;
  let agreementTimeMs = -Infinity;
  let mismatchCount = Infinity;

  function updateHypotheses(observation: Observation, radiusMeters: number): void {
    const { fix, elapsedSeconds } = observation;
    const previousHypotheses = elapsedSeconds > MAX_GAP_SECONDS ? [] : hypotheses;
    // If a read throws a `StreetFileError`, the next fix starts without hypotheses.
    hypotheses = [];
    const candidates: Hypothesis[] = [];
    for (const hypothesis of previousHypotheses) {
      candidates.push(...advanceHypothesis(graph, hypothesis, observation));
    }
    const likelihood = sumWeights(candidates);
    const isUnexpected = likelihood <= RESEED_LIKELIHOOD_RATIO * previousLikelihood;
    if (isUnexpected || fix.timestampMs - seedTimeMs >= RESEED_INTERVAL_MS) {
      candidates.push(...seedHypotheses(graph, observation, radiusMeters, RESEED_PROBABILITY));
      seedTimeMs = fix.timestampMs;
    }
    previousLikelihood = likelihood;
    hypotheses = reduceHypotheses(candidates);
  }

  return {
    matchObservation(observation) {
      const { fix, biasVariance, jitterVariance } = observation;
      const radiusMeters =
        BASE_RADIUS_METERS + RADIUS_SIGMAS * Math.sqrt(biasVariance + jitterVariance);
      updateHypotheses(observation, radiusMeters);
      const [mostLikely] = hypotheses;
      if (!mostLikely) return null;
      if (agreesWithObservation(mostLikely, observation, radiusMeters)) {
        agreementTimeMs = fix.timestampMs;
        mismatchCount = 0;
      } else {
        mismatchCount += observation.elapsedSeconds > MAX_GAP_SECONDS ? MIN_MISMATCH_COUNT : 1;
      }
      const isGracePeriodExpired = fix.timestampMs - agreementTimeMs > MISMATCH_GRACE_MS;
      if (isGracePeriodExpired && mismatchCount >= MIN_MISMATCH_COUNT) {
        hypotheses = [];
        return null;
      }
      const { edge, segment, estimate } = findBestSupported(graph, hypotheses) ?? mostLikely;
      return {
        edge,
        offsetMeters: estimate.offsetMeters,
        position: getCoordinatesAt(edge, estimate.offsetMeters),
        bearingDegrees: segment.bearingDegrees,
        speedMps: Math.max(0, mostLikely.estimate.speedMps),
        speedSigmaMps: mostLikely.estimate.speedSigmaMps,
        hypotheses,
      };
    },
  };
}

/**
 * Returns the best hypothesis on the edge that is most likely part of the driven route. While a
 * turn is in doubt, that is the edge before the junction.
 */
function findBestSupported(graph: RoadGraph, hypotheses: Hypothesis[]): Hypothesis | undefined {
  let best: Hypothesis | undefined;
  let bestSupport = 0;
  for (const candidate of hypotheses) {
    if (candidate.weight < MIN_SELECTED_PROBABILITY) break;
    const { exits } = graph.getJunction(candidate.edge);
    let support = 0;
    for (const { edge, weight } of hypotheses) {
      if (edge.key === candidate.edge.key) {
        support += weight;
      } else if (exits.some((exit) => exit.edge.key === edge.key)) {
        support += SUCCESSOR_SUPPORT * weight;
      }
    }
    if (support > bestSupport) {
      best = candidate;
      bestSupport = support;
    }
  }
  return best;
}

function agreesWithObservation(
  { edge, segment, estimate }: Hypothesis,
  { fix, headingDegrees }: Observation,
  radiusMeters: number,
): boolean {
  return (
    getDistanceMeters(getCoordinatesAt(edge, estimate.offsetMeters), fix) <= radiusMeters &&
    (headingDegrees === null ||
      getHeadingDifferenceDegrees(headingDegrees, segment.bearingDegrees) <=
        MAX_HEADING_ERROR_DEGREES)
  );
}
