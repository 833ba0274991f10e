import { getDistanceMeters, getHeadingDifferenceDegrees, type Coordinates } from '@guide/core/geo';
import { getCoordinatesAt, type Edge } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { reduceHypotheses, sumWeights, type Hypothesis } from './hypothesis';
import type { Observation } from './observation';
import { advanceHypothesis, seedHypotheses } from './transition-model';

/** After a longer gap, such as a tunnel, the car can be on too many roads to enumerate. */
const MAX_GAP_SECONDS = 12;
/** Fresh hypotheses let the filter recover from a wrong road or a connection that the map lacks. */
const RESEED_INTERVAL_MS = 5000;
const RESEED_PROBABILITY = 1e-4;
/** A drop in the likelihood of a fix to this fraction of the previous one reseeds at once. */
const RESEED_LIKELIHOOD_RATIO = 0.01;
const BASE_RADIUS_METERS = 15;
const RADIUS_SIGMAS = 4;
const MAX_HEADING_ERROR_DEGREES = 60;
/** A match outlasts fixes that contradict it for this long, which bridges a multipath burst. */
const MISMATCH_GRACE_MS = 4000;

export interface RoadMatch {
  edge: Edge;
  position: Coordinates;
  bearingDegrees: number;
  speedMps: number;
  /** Every road that the car may be on, most likely first. */
  hypotheses: readonly Hypothesis[];
}

export interface MapMatcher {
  /** Returns `null` when the car is not on a mapped road. */
  matchObservation(observation: Observation): RoadMatch | null;
}

/**
 * Creates an online hidden Markov filter whose states are the segments of the directed road graph.
 * Each state carries its own Kalman filter, so a fix is judged by how the car got there.
 */
export function createMapMatcher(graph: RoadGraph): MapMatcher {
  let hypotheses: Hypothesis[] = [];
  let previousLikelihood = 0;
  let seedTimeMs = -Infinity;
  let agreementTimeMs = -Infinity;

  function updateHypotheses(observation: Observation, radiusMeters: number): void {
    const { fix, elapsedSeconds } = observation;
    const previousHypotheses = elapsedSeconds > MAX_GAP_SECONDS ? [] : hypotheses;
    // If a tile turns out to be damaged, the next fix starts afresh.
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
      const match = selectMatch(hypotheses);
      if (match && agreesWithObservation(match, observation, radiusMeters)) {
        agreementTimeMs = fix.timestampMs;
      }
      if (fix.timestampMs - agreementTimeMs <= MISMATCH_GRACE_MS) return match;
      hypotheses = [];
      return null;
    },
  };
}

function selectMatch(hypotheses: Hypothesis[]): RoadMatch | null {
  const [best] = hypotheses;
  if (!best) return null;
  const { edge, segment, estimate } = best;
  return {
    edge,
    position: getCoordinatesAt(edge, estimate.offsetMeters),
    bearingDegrees: segment.bearingDegrees,
    speedMps: Math.max(0, estimate.speedMps),
    hypotheses,
  };
}

function agreesWithObservation(
  match: RoadMatch,
  { fix, headingDegrees }: Observation,
  radiusMeters: number,
): boolean {
  return (
    getDistanceMeters(match.position, fix) <= radiusMeters &&
    (headingDegrees === null ||
      getHeadingDifferenceDegrees(headingDegrees, match.bearingDegrees) <=
        MAX_HEADING_ERROR_DEGREES)
  );
}
