import type { SourcePlace } from '@guide/core/dataset';
import { createPointIndex } from '@guide/core/geo';
import { PLACE_CATEGORIES, PLACE_CATEGORY_TRAITS, type PlaceCategory } from '@guide/core/places';
import { and, isNull } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/database';
import {
  MATCH_CONFIDENCES,
  type MatchCandidate,
  type RecordMatcher,
} from '../../infrastructure/importer';
import {
  compareNames,
  getPlaceIdentity,
  type NameRelation,
  type PlaceIdentity,
} from './place-names';
import { places, type PlaceRow } from './tables';

/** More than a shopping centre has in one category. It bounds the work on coincident positions. */
const MAX_NEIGHBOR_COUNT = 200;
const MAX_CANDIDATE_COUNT = 10;
/** A place with another name this close may be the same one, renamed. */
const MAX_RENAMED_DISTANCE_METERS = 10;
const PENALTY_METERS: Record<NameRelation, number> = {
  same: 0,
  contained: 40,
  unknown: 50,
  different: 300,
};
const ADDRESS_PENALTY_METERS = 20;

/**
 * A match by position needs each alternative to be `distanceRatio` times as far, plus the margin, and
 * is reported if one lies within `certainMeters`.
 */
const AMBIGUITY_RULES = {
  default: { distanceRatio: 3, certainMeters: 50 },
  // Unnamed car parks come in clusters, so a known neighbour suggests others that one source lacks.
  // The record may be one of those, and a wrong merge would put its tariff on the neighbour.
  unnamedCarPark: { distanceRatio: 10, certainMeters: 150 },
};
const DISTANCE_MARGIN_METERS = 5;

/** Returns `undefined` if the name identifies the place. */
function getClearance(
  category: PlaceCategory,
  relation: NameRelation,
  distanceMeters: number,
): MatchCandidate['clearance'] {
  const isCarPark = category === 'carpark';
  const isNamed = relation !== 'unknown';
  if (isNamed && !isCarPark) return undefined;
  const { distanceRatio, certainMeters } =
    AMBIGUITY_RULES[isCarPark && !isNamed ? 'unnamedCarPark' : 'default'];
  const equalMeters = distanceRatio * distanceMeters + DISTANCE_MARGIN_METERS;
  if (!isNamed) return { anyMeters: equalMeters, equalMeters, certainMeters };
  // The car parks around a business share its name, so a distant namesake may be another of them.
  const isDistant = distanceMeters > PLACE_CATEGORY_TRAITS[category].matchMeters[1];
  return { anyMeters: isDistant ? distanceMeters : 0, equalMeters, certainMeters };
}

/** Within half of its radius a match is certain, within the radius probable, and within twice that possible. */
function comparePlaces(
  category: PlaceCategory,
  first: PlaceIdentity,
  second: PlaceIdentity,
  distanceMeters: number,
): Omit<MatchCandidate, 'row' | 'distanceMeters'> | undefined {
  const relation = compareNames(first, second);
  if (relation === 'different') {
    return distanceMeters <= MAX_RENAMED_DISTANCE_METERS
      ? { confidence: 'possible', penaltyMeters: PENALTY_METERS.different }
      : undefined;
  }
  const [namedMeters, unnamedMeters] = PLACE_CATEGORY_TRAITS[category].matchMeters;
  const radiusMeters = {
    same: namedMeters,
    contained: (namedMeters + unnamedMeters) / 2,
    unknown: unnamedMeters,
  }[relation];
  const distanceLevel = [2, 1, 0.5].findLastIndex(
    (factor) => distanceMeters <= factor * radiusMeters,
  );
  const isAlternativeOnly = distanceLevel < 0;
  if (isAlternativeOnly && category !== 'carpark') return undefined;

  // A corner shop has two addresses, so a conflict only lowers the confidence.
  const isSameAddress = first.addressKey === second.addressKey;
  const addressLevel = first.addressKey && second.addressKey ? Number(isSameAddress) * 2 - 1 : 0;
  const clearance = addressLevel > 0 ? undefined : getClearance(category, relation, distanceMeters);
  // "Tesco Optika" contains "Tesco".
  const maxLevel =
    relation === 'contained' || (clearance && distanceMeters > unnamedMeters) ? 1 : 2;
  return {
    confidence: MATCH_CONFIDENCES[Math.min(maxLevel, distanceLevel + addressLevel)] ?? 'possible',
    penaltyMeters: PENALTY_METERS[relation] + (addressLevel < 0 ? ADDRESS_PENALTY_METERS : 0),
    clearance,
    isAlternativeOnly,
  };
}

type MatchedPlace = Pick<SourcePlace, 'category' | 'name' | 'address' | 'lat' | 'lon'> & {
  brand?: string | null;
};

/** Returns a search for those of `rows` that may be the same place as a record. */
export function createPlaceSearch<TRow extends MatchedPlace>(rows: TRow[]) {
  const identityByRow = new Map<TRow, PlaceIdentity>();
  const searchByCategory = new Map(
    PLACE_CATEGORIES.map((category) => [
      category,
      createPointIndex(rows.filter((row) => row.category === category)),
    ]),
  );
  return (record: MatchedPlace): MatchCandidate<TRow>[] => {
    const { category } = record;
    const radiusMeters = 2 * PLACE_CATEGORY_TRAITS[category].matchMeters[0];
    const neighbors = searchByCategory.get(category)?.(record, radiusMeters, MAX_NEIGHBOR_COUNT);
    if (!neighbors?.length) return [];
    const identity = getPlaceIdentity(record);
    const candidates = neighbors.flatMap(({ point: row, distanceMeters }) => {
      const rowIdentity = identityByRow.get(row) ?? getPlaceIdentity(row);
      identityByRow.set(row, rowIdentity);
      const match = comparePlaces(category, identity, rowIdentity, distanceMeters);
      return match ? { ...match, row, distanceMeters } : [];
    });
    return candidates
      .sort((first, second) => (first.penaltyMeters ?? 0) - (second.penaltyMeters ?? 0))
      .slice(0, MAX_CANDIDATE_COUNT);
  };
}

export const placeMatcher: RecordMatcher<SourcePlace, PlaceRow> = {
  // An event is not its venue.
  getRowCondition: (records) =>
    and(
      isNull(places.event),
      isAnyOf(places.category, [...new Set(records.map(({ category }) => category))]),
    ),
  createSearch: createPlaceSearch,
};
