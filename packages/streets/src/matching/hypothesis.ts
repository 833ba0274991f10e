import type { Edge, Segment } from '../network/edge';
import type { MotionEstimate } from './motion-estimate';

const MAX_HYPOTHESIS_COUNT = 24;
const MIN_PROBABILITY = 1e-6;

/** One hidden state of the matcher: the car is on `segment` of `edge`, moving as in `estimate`. */
export interface Hypothesis {
  edge: Edge;
  segment: Segment;
  estimate: MotionEstimate;
  /** A probability after `reduceHypotheses`, and proportional to one before. */
  weight: number;
}

export function sumWeights(items: readonly { weight: number }[]): number {
  return items.reduce((sum, { weight }) => sum + weight, 0);
}

/** Merges the candidates that share a segment, and returns the likely ones, most likely first. */
export function reduceHypotheses(candidates: Hypothesis[]): Hypothesis[] {
  const minWeight = MIN_PROBABILITY * sumWeights(candidates);
  const merged: Hypothesis[] = [];
  for (const candidate of candidates) {
    if (!(candidate.weight > minWeight)) continue;
    const existing = merged.find(
      ({ edge, segment }) =>
        edge.key === candidate.edge.key && segment.offsetMeters === candidate.segment.offsetMeters,
    );
    if (existing) {
      existing.weight += candidate.weight;
      existing.estimate.mergeEstimate(candidate.estimate, candidate.weight / existing.weight);
    } else {
      merged.push(candidate);
    }
  }
  const hypotheses = merged
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const totalWeight = sumWeights(hypotheses);
  for (const hypothesis of hypotheses) hypothesis.weight /= totalWeight;
  return hypotheses;
}
