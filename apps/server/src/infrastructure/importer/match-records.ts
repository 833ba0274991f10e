import type { MatchCandidate } from './import-target';

/** Positions in two sources differ by this much, so a smaller lead does not identify the nearer row. */
const POSITION_ERROR_METERS = 10;
/** A match by position alone needs every alternative to be this many times as far, plus the margin. */
const MIN_DISTANCE_RATIO = 3;
const DISTANCE_MARGIN_METERS = 5;
/** Such a match is reported if it has an alternative this near. */
const MAX_REPORTED_ALTERNATIVE_METERS = 50;

interface Pair<TItem, TRow> {
  item: TItem;
  candidate: MatchCandidate<TRow>;
}

function getCost({ distanceMeters, penaltyMeters = 0 }: MatchCandidate<unknown>): number {
  return distanceMeters + penaltyMeters;
}

/** Lowers the confidence of each match by position alone whose item or row has another such match. */
function downgradeAmbiguousPairs<TItem, TRow>(pairs: Pair<TItem, TRow>[]): Pair<TItem, TRow>[] {
  const nearestTwoByEndpoint = new Map<TItem | TRow, MatchCandidate<TRow>[]>();
  const positionOnlyPairs = pairs
    .filter(({ candidate }) => candidate.isPositionOnly)
    .sort((first, second) => first.candidate.distanceMeters - second.candidate.distanceMeters);
  for (const { item, candidate } of positionOnlyPairs) {
    for (const endpoint of [item, candidate.row]) {
      const nearest = nearestTwoByEndpoint.get(endpoint) ?? [];
      if (nearest.length < 2) nearestTwoByEndpoint.set(endpoint, [...nearest, candidate]);
    }
  }

  return pairs.map(({ item, candidate }) => {
    if (!candidate.isPositionOnly || candidate.confidence === 'possible')
      return { item, candidate };
    const alternativeMeters = Math.min(
      ...[item, candidate.row]
        .flatMap((endpoint) => nearestTwoByEndpoint.get(endpoint) ?? [])
        .filter((other) => other !== candidate)
        .map(({ distanceMeters }) => distanceMeters),
    );
    if (alternativeMeters < MIN_DISTANCE_RATIO * candidate.distanceMeters + DISTANCE_MARGIN_METERS)
      return { item, candidate: { ...candidate, confidence: 'possible' } };
    if (alternativeMeters <= MAX_REPORTED_ALTERNATIVE_METERS)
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
