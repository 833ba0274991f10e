import type { MatchCandidate } from './import-target';

/** Positions in two sources differ by this much, so a smaller lead does not identify the nearer row. */
const POSITION_ERROR_METERS = 10;
/** Per item and per row. It bounds the work on coincident positions. */
const MAX_ALTERNATIVE_COUNT = 10;

interface Pair<TItem, TRow> {
  item: TItem;
  candidate: MatchCandidate<TRow>;
  /** Whether only an alternative made the candidate `possible`. */
  isAmbiguous?: boolean;
}

function getCost({ distanceMeters, penaltyMeters = 0 }: MatchCandidate<unknown>): number {
  return distanceMeters + penaltyMeters;
}

function getMinDistanceMeters(candidates: MatchCandidate<unknown>[]): number {
  return Math.min(...candidates.map(({ distanceMeters }) => distanceMeters));
}

/** Lowers the confidence of each match that has an alternative within its `clearance`. */
function downgradeAmbiguousPairs<TItem, TRow>(pairs: Pair<TItem, TRow>[]): Pair<TItem, TRow>[] {
  const nearestByEndpoint = new Map<TItem | TRow, MatchCandidate<TRow>[]>();
  const alternativePairs = pairs
    .filter(({ candidate }) => candidate.clearance)
    .sort((first, second) => first.candidate.distanceMeters - second.candidate.distanceMeters);
  for (const { item, candidate } of alternativePairs) {
    for (const endpoint of [item, candidate.row]) {
      const nearest = nearestByEndpoint.get(endpoint) ?? [];
      if (nearest.length < MAX_ALTERNATIVE_COUNT)
        nearestByEndpoint.set(endpoint, [...nearest, candidate]);
    }
  }

  return pairs
    .filter(({ candidate }) => !candidate.isAlternativeOnly)
    .map(({ item, candidate }) => {
      const { clearance, penaltyMeters = 0 } = candidate;
      if (!clearance || candidate.confidence === 'possible') return { item, candidate };
      const alternatives = [item, candidate.row]
        .flatMap((endpoint) => nearestByEndpoint.get(endpoint) ?? [])
        .filter((other) => other !== candidate);
      const equalMeters = getMinDistanceMeters(
        alternatives.filter((other) => (other.penaltyMeters ?? 0) <= penaltyMeters),
      );
      if (
        equalMeters < clearance.equalMeters ||
        getMinDistanceMeters(alternatives) < clearance.anyMeters
      )
        return { item, candidate: { ...candidate, confidence: 'possible' }, isAmbiguous: true };
      if (equalMeters < clearance.certainMeters)
        return { item, candidate: { ...candidate, confidence: 'probable' } };
      return { item, candidate };
    });
}

/**
 * Returns the best candidate of each item that has one. A row matches at most one item, since a
 * source lists each object once. An item whose rows went to others gets a `possible` candidate.
 */
export function assignCandidates<TItem, TRow>(
  items: readonly TItem[],
  listCandidates: (item: TItem) => MatchCandidate<TRow>[],
): Map<TItem, MatchCandidate<TRow>> {
  const pairs = downgradeAmbiguousPairs(
    items.flatMap((item) => listCandidates(item).map((candidate) => ({ item, candidate }))),
  ).sort((first, second) => getCost(first.candidate) - getCost(second.candidate));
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

  for (const { item, candidate, isAmbiguous = false } of pairs) {
    const best = candidateByItem.get(item);
    const isAvailable = !matchedRows.has(candidate.row);
    const isPlausible = candidate.confidence !== 'possible';
    if (!best && (isAvailable || isPlausible || isAmbiguous)) {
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
