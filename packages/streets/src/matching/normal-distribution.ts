const INVERSE_SQRT_TWO_PI = 1 / Math.sqrt(2 * Math.PI);

/** Returns the density of a zero-mean normal distribution at `value`. */
export function getNormalDensity(value: number, variance = 1): number {
  return (INVERSE_SQRT_TWO_PI / Math.sqrt(variance)) * Math.exp((-0.5 * value * value) / variance);
}

/** Returns P(X <= value) for a standard normal X, within 1e-7 (Zelen and Severo's polynomial). */
export function getNormalProbability(value: number): number {
  const t = 1 / (1 + 0.2316419 * Math.abs(value));
  const polynomial =
    t *
    (0.31938153 + t * (-0.356563782 + t * (1.781477937 + t * (-1.821255978 + t * 1.330274429))));
  const tailProbability = getNormalDensity(value) * polynomial;
  return value < 0 ? tailProbability : 1 - tailProbability;
}

/** Returns the probability of the finite interval [min, max], and the moments within it. */
export function truncateNormal(mean: number, variance: number, min: number, max: number) {
  const sigma = Math.sqrt(variance);
  const lower = (min - mean) / sigma;
  const upper = (max - mean) / sigma;
  const probability = getNormalProbability(upper) - getNormalProbability(lower);
  const lowerRatio = getNormalDensity(lower) / probability;
  const upperRatio = getNormalDensity(upper) / probability;
  const shift = lowerRatio - upperRatio;
  return {
    probability,
    mean: mean + sigma * shift,
    variance: variance * (1 + lower * lowerRatio - upper * upperRatio - shift * shift),
  };
}
