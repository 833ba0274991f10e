import { getHeadingDifferenceDegrees, RADIANS_PER_DEGREE } from '@guide/core/geo';
import { getDisplacement } from '../geometry';
import type { Segment } from '../network/edge';
import type { Hypothesis } from './hypothesis';
import { getNormalDensity } from './normal-distribution';
import { MAX_SPEED_MPS, type Observation } from './observation';

/** Reflected signals move the position abruptly, and back a few seconds later. */
const BIAS_JUMP_PROBABILITY = 0.005;
const BIAS_JUMP_SIGMA_METERS = 25;
const MAX_BIAS_JUMP_LIKELIHOOD =
  BIAS_JUMP_PROBABILITY / (2 * Math.PI * BIAS_JUMP_SIGMA_METERS ** 2);

const HEADING_SIGMA_DEGREES = 3;
/** The conditions that degrade the position degrade the heading too. */
const HEADING_DEGREES_PER_BIAS_METER = 0.6;
const CROSS_TRACK_SPEED_SIGMA_MPS = 0.5;
/** A car rounds a corner or changes lanes where the mapped line does not. */
const MANEUVER_PROBABILITY = 0.05;
const MANEUVER_SIGMA_DEGREES = 25;
const HEADING_OUTLIER_PROBABILITY = 0.003;
/** Slightly negative, so that the estimate of a standing car can average zero. */
const MIN_SPEED_MPS = -1;
/** The relative probability that a receiver delivers a fix in a tunnel. */
const TUNNEL_FIX_PROBABILITY = 0.5;

/** Corrects the estimate of `hypothesis` with the fix, and scales its weight by the likelihood. */
export function applyObservation(hypothesis: Hypothesis, observation: Observation): void {
  hypothesis.weight *=
    getHeadingLikelihood(hypothesis.segment, observation) *
    observePosition(hypothesis, observation) *
    hypothesis.estimate.constrainSpeed(MIN_SPEED_MPS, MAX_SPEED_MPS) *
    (hypothesis.edge.road.isTunnel ? TUNNEL_FIX_PROBABILITY : 1);
}

function observePosition(hypothesis: Hypothesis, { fix, jitterVariance }: Observation): number {
  const { start, direction, offsetMeters } = hypothesis.segment;
  // The origin is where offset 0 would lie if the whole edge were as straight as this segment.
  const position = getDisplacement(start, fix);
  position.east += offsetMeters * direction.east;
  position.north += offsetMeters * direction.north;

  const jumpEstimate = hypothesis.estimate.clone();
  const likelihood = hypothesis.estimate.observePosition(position, direction, jitterVariance);
  if (likelihood >= MAX_BIAS_JUMP_LIKELIHOOD) return likelihood;

  jumpEstimate.addBiasVariance(BIAS_JUMP_SIGMA_METERS ** 2);
  const jumpLikelihood =
    BIAS_JUMP_PROBABILITY * jumpEstimate.observePosition(position, direction, jitterVariance);
  if (jumpLikelihood > likelihood) hypothesis.estimate = jumpEstimate;
  return likelihood + jumpLikelihood;
}

function getHeadingLikelihood(segment: Segment, observation: Observation): number {
  const { fix, headingDegrees, speedMps, biasVariance } = observation;
  // A derived heading would count the positions a second time.
  if (fix.headingDegrees === null || headingDegrees === null) return 1;
  const errorDegrees = getHeadingDifferenceDegrees(headingDegrees, segment.bearingDegrees);
  const variance =
    HEADING_SIGMA_DEGREES ** 2 +
    HEADING_DEGREES_PER_BIAS_METER ** 2 * biasVariance +
    (CROSS_TRACK_SPEED_SIGMA_MPS / (speedMps ?? 1) / RADIANS_PER_DEGREE) ** 2;
  return (
    (1 - MANEUVER_PROBABILITY) * getNormalDensity(errorDegrees, variance) +
    MANEUVER_PROBABILITY * getNormalDensity(errorDegrees, variance + MANEUVER_SIGMA_DEGREES ** 2) +
    HEADING_OUTLIER_PROBABILITY / 360
  );
}
