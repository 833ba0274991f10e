import type { MatchCandidate } from './import-target';

/** Positions in two sources differ by this much, so a smaller lead does not identify the nearer row. */
const POSITION_ERROR_METERS = 10;

function getCost({ distanceMeters, penaltyMeters = 0 }: MatchCandidate<unknown>): number {
  return distanceMeters + penaltyMeters;
}

/**
 * Returns the best candidate of each item that has one. A row matches at most one item, since a
 * source lists each object once. An item whose rows went to others gets a `possible` candidate.
 */
export function assignCandidates<TItem, TRow>(
  items: readonly TItem[],
  listCandidates: (item: TItem) => MatchCandidate<TRow>[],
): Map<TItem, MatchCandidate<TRow>> {
  const pairs = items
    .flatMap((item) => listCandidates(item).map((candidate) => ({ item, candidate })))
    .sort((first, second) => getCost(first.candidate) - getCost(second.candidate));
  const candidateByItem = new Map<TItem, MatchCandidate<TRow>>();
  const matchedRows = new Set<TRow>();
  for (const { item, candidate } of pairs) {
    if (
      candidate.confidence === 'possible' ||
      candidateByItem.has(item) ||
      matchedRows.has(candidate.row)
    )
      continue;
    candidateByItem.set(item, candidate);
    matchedRows.add(candidate.row);
  }

  for (const { item, candidate } of pairs) {
    const best = candidateByItem.get(item);
    const isAvailable = !matchedRows.has(candidate.row);
    const isPlausible = candidate.confidence !== 'possible';
    if (!best && (isAvailable || isPlausible)) {
      candidateByItem.set(item, { ...candidate, confidence: 'possible' });
    } else if (
      best?.confidence === 'certain' &&
      isAvailable &&
      isPlausible &&
      getCost(candidate) < 2 * getCost(best) + POSITION_ERROR_METERS
    ) {
      candidateByItem.set(item, { ...best, confidence: 'probable' });
    }
  }
  return candidateByItem;
}
