import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import { convertToUnits, UNITS_PER_DEGREE } from '../format/grid';
import { createTermMask, type AddressQuery } from './address-query';
import {
  getDistanceCost,
  getLocalityContextCost,
  getStreetImportanceCost,
  LOCATED_CONTEXT_WEIGHT,
  MAX_COST,
  MAX_COST_GAP,
} from './costs';
import type { AddressTables } from './file/address-tables';
import { createLocalityMatcher, type LocalityMatches } from './match-localities';
import {
  findNameHits,
  getRemainderCost,
  matchName,
  type NameHits,
  type TermMatch,
} from './match-names';

const NO_LOCALITY: TermMatch = { mask: 0, cost: 0 };
const NO_MATCH: TermMatch = { mask: 0, cost: Infinity };

export interface Candidate {
  localityId: number;
  /** Absent when the locality itself is the result. */
  street?: { id: number; nameId: number; houseNumber?: string };
  /** Whether the query names the locality. */
  isLocated: boolean;
  textCost: number;
  /** Includes `textCost`, distance and importance. */
  cost: number;
}

/** The cheapest candidates so far. */
class Ranking {
  readonly candidates: Candidate[] = [];
  /** A candidate must cost less to enter. */
  maxCost = MAX_COST;
  private readonly capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  addCandidate(candidate: Candidate): void {
    const { candidates, capacity } = this;
    let index = candidates.length;
    while (index > 0 && candidates[index - 1]!.cost > candidate.cost) index--;
    candidates.splice(index, 0, candidate);
    if (candidates.length > capacity) candidates.pop();
    this.maxCost = Math.min(
      candidates[0]!.cost + MAX_COST_GAP,
      candidates[capacity - 1]?.cost ?? MAX_COST,
    );
  }
}

interface SearchState {
  tables: AddressTables;
  query: AddressQuery;
  hits: NameHits;
  localities: LocalityMatches;
  ranking: Ranking;
  /** Takes grid units. */
  measureDistanceMeters: (y: number, x: number) => number;
}

function rankLocalities({
  tables,
  query,
  localities,
  ranking,
  measureDistanceMeters,
}: SearchState) {
  const { localityLats, localityLons, localityPopulations } = tables;
  // "Baja utca" and "Baja 5" do not ask for the town.
  const streetTermMask = createTermMask(
    query.terms,
    (term) => term.isStreetType || term.isHouseNumber,
  );
  for (const { localityId, mask, cost: nameCost } of localities.matches) {
    if (streetTermMask & ~mask) continue;
    const textCost = nameCost + getRemainderCost(query, 0, mask);
    if (textCost === Infinity) continue;
    const distanceMeters = measureDistanceMeters(
      localityLats[localityId]!,
      localityLons[localityId]!,
    );
    const cost =
      textCost + getLocalityContextCost(distanceMeters, localityPopulations[localityId]!);
    if (cost < ranking.maxCost)
      ranking.addCandidate({ localityId, isLocated: true, textCost, cost });
  }
}

/** A common name has thousands of streets, so bit masks reject most before any cost is computed. */
function rankStreets({
  tables,
  query,
  hits,
  localities,
  ranking,
  measureDistanceMeters,
}: SearchState) {
  const { nameStreetStarts, streetLocalities, streetLats, streetLons } = tables;
  const { terms, streetTypeMask } = query;
  const { masks: localityMasks, matchesByLocality } = localities;
  const requiredMask = createTermMask(terms, (term) => term.unmatchedCost === Infinity);
  const givenNameMask = createTermMask(terms, (term) => term.isGivenName);
  const anyLocalityMask = localities.matches.reduce((union, { mask }) => union | mask, 0);

  function matchStreet(nameId: number, locality: TermMatch): TermMatch {
    const hitMask = hits.masks[nameId]! & ~locality.mask;
    if (hitMask === 0 || locality.cost >= ranking.maxCost) return NO_MATCH;
    const { mask, cost } = matchName(tables, query, nameId, locality.mask);
    if ((mask & hitMask) === 0) return NO_MATCH;
    return {
      mask: mask | locality.mask,
      cost: cost + locality.cost + getRemainderCost(query, mask, locality.mask),
    };
  }

  function addStreet(id: number, nameId: number, match: TermMatch, isLocated: boolean): void {
    const localityId = streetLocalities[id]!;
    const weight = isLocated ? LOCATED_CONTEXT_WEIGHT : 1;
    const distanceCost = getDistanceCost(measureDistanceMeters(streetLats[id]!, streetLons[id]!));
    if (match.cost + weight * distanceCost >= ranking.maxCost) return;
    const importanceCost = getStreetImportanceCost(
      tables.localityPopulations[localityId]!,
      tables.streetLengthsMeters[id]!,
    );
    const cost = match.cost + weight * (distanceCost + importanceCost);
    if (cost >= ranking.maxCost) return;
    const houseTerm = terms.find(
      (term, index) => term.isHouseNumber && !(match.mask & (1 << index)),
    );
    const street = { id, nameId, houseNumber: houseTerm?.text };
    ranking.addCandidate({ localityId, street, isLocated, textCost: match.cost, cost });
  }

  for (const nameId of hits.nameIds) {
    const hitMask = hits.masks[nameId]!;
    // Only a locality can account for these terms.
    const missingMask =
      requiredMask & ~(hitMask | streetTypeMask | (givenNameMask & (hitMask << 1)));
    if (missingMask & ~anyLocalityMask) continue;
    const matchesAlone = missingMask === 0 && hits.selectiveFlags[nameId] === 1;
    const unlocatedMatch = matchesAlone ? matchStreet(nameId, NO_LOCALITY) : NO_MATCH;
    // The name's only term cannot name its locality as well.
    const spareMask = hitMask & (hitMask - 1) ? anyLocalityMask : anyLocalityMask & ~hitMask;
    if (spareMask === 0 && unlocatedMatch.cost >= ranking.maxCost) continue;
    const endId = nameStreetStarts[nameId + 1]!;
    for (let id = nameStreetStarts[nameId]!; id < endId; id++) {
      if (unlocatedMatch.cost < ranking.maxCost) addStreet(id, nameId, unlocatedMatch, false);
      const localityMask = localityMasks[streetLocalities[id]!]! & spareMask;
      if (localityMask === 0 || missingMask & ~localityMask) continue;
      for (const locality of matchesByLocality.get(streetLocalities[id]!)!) {
        if (missingMask & ~locality.mask) continue;
        const match = matchStreet(nameId, locality);
        if (match.cost < ranking.maxCost) addStreet(id, nameId, match, true);
      }
    }
  }
}

export function createCandidateRanker(tables: AddressTables) {
  const matchLocalities = createLocalityMatcher(tables);

  /** Returns at most `capacity` candidates, cheapest first. Several can be the same result. */
  return function rankCandidates(
    queries: readonly AddressQuery[],
    origin: Coordinates,
    capacity: number,
  ): Candidate[] {
    const originY = convertToUnits(origin.lat);
    const originX = convertToUnits(origin.lon);
    const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
    const measureDistanceMeters = (y: number, x: number) =>
      Math.hypot(y - originY, (x - originX) * lonScale) * (METERS_PER_DEGREE / UNITS_PER_DEGREE);

    const ranking = new Ranking(capacity);
    for (const query of queries) {
      const hits = findNameHits(tables, query);
      const localities = matchLocalities(query, hits);
      const state = { tables, query, hits, localities, ranking, measureDistanceMeters };
      rankLocalities(state);
      rankStreets(state);
    }
    return ranking.candidates;
  };
}
