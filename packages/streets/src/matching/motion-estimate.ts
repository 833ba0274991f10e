import { clamp, type Vector } from '../geometry';
import { getNormalDensity, truncateNormal } from './normal-distribution';

// The index of each component in the state vector.
const OFFSET = 0;
const SPEED = 1;
const EAST_BIAS = 2;
const NORTH_BIAS = 3;
const DIMENSION = 4;
const ZERO_COVARIANCE = Array.from({ length: DIMENSION * DIMENSION }, () => 0);

/** Beyond this many standard deviations, a bound has no measurable effect. */
const NEGLIGIBLE_TAIL_SIGMAS = 4;
/** Below this probability, the moments of a truncated distribution are rounding noise. */
const MIN_INTERVAL_PROBABILITY = 1e-6;
const MIN_TRUNCATED_VARIANCE = 0.05;
/** The fraction of an interval that the car drives at its new speed. */
const SPEED_CHANGE_FRACTION = 0.7;

/**
 * A Kalman filter over the car's offset along an edge, its speed, and the slowly changing part of
 * the position error (the bias, east and north). Tracking the bias keeps an error that lasts ten
 * fixes from counting as ten independent measurements of a parallel road.
 *
 * Methods update the estimate in place. Units are meters and seconds.
 */
export class MotionEstimate {
  private readonly mean: number[];
  /** Row-major. */
  private readonly covariance: number[];

  private constructor(mean: number[], covariance: number[]) {
    this.mean = mean;
    this.covariance = covariance;
  }

  static create(prior: {
    offsetMeters: number;
    offsetVariance: number;
    speedMps: number;
    speedVariance: number;
    biasVariance: number;
  }): MotionEstimate {
    const covariance = ZERO_COVARIANCE.slice();
    covariance[OFFSET * DIMENSION + OFFSET] = prior.offsetVariance;
    covariance[SPEED * DIMENSION + SPEED] = prior.speedVariance;
    const estimate = new MotionEstimate([prior.offsetMeters, prior.speedMps, 0, 0], covariance);
    estimate.addBiasVariance(prior.biasVariance);
    return estimate;
  }

  get offsetMeters(): number {
    return this.mean[OFFSET]!;
  }

  get offsetSigmaMeters(): number {
    return Math.sqrt(this.covariance[OFFSET * DIMENSION + OFFSET]!);
  }

  get speedMps(): number {
    return this.mean[SPEED]!;
  }

  get speedSigmaMps(): number {
    return Math.sqrt(this.covariance[SPEED * DIMENSION + SPEED]!);
  }

  clone(): MotionEstimate {
    return new MotionEstimate(this.mean.slice(), this.covariance.slice());
  }

  shiftOffset(distanceMeters: number): void {
    this.mean[OFFSET]! += distanceMeters;
  }

  /** Measures the offset from the other end of the edge, as after a U-turn. */
  reverseOffset(edgeLengthMeters: number): void {
    this.scaleComponent(OFFSET, -1);
    this.shiftOffset(edgeLengthMeters);
  }

  /** Advances at constant speed. `speedChangeVariance` is that of the change within the interval. */
  predictMotion(
    elapsedSeconds: number,
    speedChangeVariance: number,
    distanceVariance: number,
  ): void {
    const { mean, covariance } = this;
    mean[OFFSET]! += elapsedSeconds * mean[SPEED]!;
    for (let index = 0; index < DIMENSION; index++) {
      covariance[OFFSET * DIMENSION + index]! +=
        elapsedSeconds * covariance[SPEED * DIMENSION + index]!;
    }
    for (let index = 0; index < DIMENSION; index++) {
      covariance[index * DIMENSION + OFFSET]! +=
        elapsedSeconds * covariance[index * DIMENSION + SPEED]!;
    }
    const effectiveSeconds = SPEED_CHANGE_FRACTION * elapsedSeconds;
    covariance[OFFSET * DIMENSION + OFFSET]! +=
      speedChangeVariance * effectiveSeconds ** 2 + distanceVariance;
    covariance[OFFSET * DIMENSION + SPEED]! += speedChangeVariance * effectiveSeconds;
    covariance[SPEED * DIMENSION + OFFSET]! += speedChangeVariance * effectiveSeconds;
    covariance[SPEED * DIMENSION + SPEED]! += speedChangeVariance;
  }

  /** Advances the bias as a first-order Gauss-Markov process. */
  predictBias(correlation: number, stationaryVariance: number): void {
    this.scaleComponent(EAST_BIAS, correlation);
    this.scaleComponent(NORTH_BIAS, correlation);
    this.addBiasVariance(stationaryVariance * (1 - correlation * correlation));
  }

  addBiasVariance(variance: number): void {
    this.covariance[EAST_BIAS * DIMENSION + EAST_BIAS]! += variance;
    this.covariance[NORTH_BIAS * DIMENSION + NORTH_BIAS]! += variance;
  }

  /** Returns the likelihood of the measurement. */
  observeSpeed(speedMps: number, variance: number): number {
    return this.observeComponent(SPEED, 0, speedMps, variance);
  }

  /** Measures `offset * direction + bias`, and returns the likelihood of the measurement. */
  observePosition(position: Vector, direction: Vector, variance: number): number {
    return (
      this.observeComponent(EAST_BIAS, direction.east, position.east, variance) *
      this.observeComponent(NORTH_BIAS, direction.north, position.north, variance)
    );
  }

  /** Conditions on the offset being within the interval, and returns the probability of that. */
  constrainOffset(minMeters: number, maxMeters: number): number {
    return this.constrainComponent(OFFSET, minMeters, maxMeters);
  }

  /** Conditions on the speed being within the interval, and returns the probability of that. */
  constrainSpeed(minMps: number, maxMps: number): number {
    return this.constrainComponent(SPEED, minMps, maxMps);
  }

  /** Takes the moments of a mixture in which `other` has `weight`, from 0 to 1. */
  mergeEstimate(other: MotionEstimate, weight: number): void {
    const { mean, covariance } = this;
    const differences = other.mean.map((value, index) => value - mean[index]!);
    for (let row = 0; row < DIMENSION; row++) {
      mean[row]! += weight * differences[row]!;
      for (let column = 0; column < DIMENSION; column++) {
        const index = row * DIMENSION + column;
        const spread = (1 - weight) * differences[row]! * differences[column]!;
        covariance[index]! += weight * (other.covariance[index]! - covariance[index]! + spread);
      }
    }
  }

  private scaleComponent(component: number, factor: number): void {
    this.mean[component]! *= factor;
    for (let index = 0; index < DIMENSION; index++) {
      this.covariance[component * DIMENSION + index]! *= factor;
      this.covariance[index * DIMENSION + component]! *= factor;
    }
  }

  /** Returns the covariance of each component with `component + offsetFactor * offset`. */
  private getCrossCovariances(component: number, offsetFactor: number): number[] {
    const { covariance } = this;
    const row = component * DIMENSION;
    return [
      covariance[row + OFFSET]! + offsetFactor * covariance[OFFSET]!,
      covariance[row + SPEED]! + offsetFactor * covariance[SPEED]!,
      covariance[row + EAST_BIAS]! + offsetFactor * covariance[EAST_BIAS]!,
      covariance[row + NORTH_BIAS]! + offsetFactor * covariance[NORTH_BIAS]!,
    ];
  }

  /** The Kalman update for a measurement of `component + offsetFactor * offset`. */
  private observeComponent(
    component: number,
    offsetFactor: number,
    value: number,
    noiseVariance: number,
  ): number {
    const crossCovariances = this.getCrossCovariances(component, offsetFactor);
    const residual = value - this.mean[component]! - offsetFactor * this.mean[OFFSET]!;
    const variance =
      crossCovariances[component]! + offsetFactor * crossCovariances[OFFSET]! + noiseVariance;
    this.applyCorrection(crossCovariances, residual / variance, 1 / variance);
    return getNormalDensity(residual, variance);
  }

  private constrainComponent(component: number, min: number, max: number): number {
    const mean = this.mean[component]!;
    const variance = this.covariance[component * DIMENSION + component]!;
    const margin = NEGLIGIBLE_TAIL_SIGMAS * Math.sqrt(variance);
    if (mean - margin > min && mean + margin < max) return 1;
    const truncated = truncateNormal(mean, variance, min, max);
    if (truncated.probability < MIN_INTERVAL_PROBABILITY) return 0;
    const varianceReduction =
      variance - clamp(truncated.variance, MIN_TRUNCATED_VARIANCE, variance);
    this.applyCorrection(
      this.getCrossCovariances(component, 0),
      (clamp(truncated.mean, min, max) - mean) / variance,
      varianceReduction / (variance * variance),
    );
    return truncated.probability;
  }

  private applyCorrection(
    crossCovariances: number[],
    meanGain: number,
    covarianceGain: number,
  ): void {
    const { mean, covariance } = this;
    // The columns are unrolled, since an interpreter spends more on the inner loop than on its body.
    const offset = crossCovariances[OFFSET]!;
    const speed = crossCovariances[SPEED]!;
    const eastBias = crossCovariances[EAST_BIAS]!;
    const northBias = crossCovariances[NORTH_BIAS]!;
    for (let row = 0; row < DIMENSION; row++) {
      mean[row]! += meanGain * crossCovariances[row]!;
      const rowGain = covarianceGain * crossCovariances[row]!;
      const rowStart = row * DIMENSION;
      covariance[rowStart + OFFSET]! -= rowGain * offset;
      covariance[rowStart + SPEED]! -= rowGain * speed;
      covariance[rowStart + EAST_BIAS]! -= rowGain * eastBias;
      covariance[rowStart + NORTH_BIAS]! -= rowGain * northBias;
    }
  }
}
