import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { createTermMask, type AddressQuery } from './address-query';
import { getLocalityContextCost, MATCH_COSTS } from './costs';
import { LOCALITY_KINDS, readPosition, type AddressTables } from './file/address-tables';
import { createLocalityMatcher } from './match-localities';
import { findNameHits } from './match-names';

/** Quarters have common names, such as Kertváros, so a distant one needs its settlement. */
const MAX_QUARTER_DISTANCE_METERS = 20_000;
const DISTRICT_RADIUS_METERS = 4000;

/** The settlement, district or quarter that a part of a text names, as in "szegedi patika". */
export interface NamedLocality extends Coordinates {
  /** Estimated, and generous enough for the shops just outside it. */
  radiusMeters: number;
  /** The rest of the text, which can be empty. */
  subject: string;
  /** Includes the text, distance and importance. */
  cost: number;
}

export function createLocalityFinder(tables: AddressTables) {
  const { localityKinds, localityNames, localityPopulations, nameWordStarts } = tables;
  const matchLocalities = createLocalityMatcher(tables);

  /** Returns the locality that accounts for the most of `tokens`, which are the terms as typed. */
  return function findNamedLocality(
    tokens: string[],
    query: AddressQuery,
    origin: Coordinates,
  ): NamedLocality | undefined {
    const { terms } = query;
    const { matches } = matchLocalities(query, findNameHits(tables, query));
    const minorMask = createTermMask(
      terms,
      (term) =>
        term.isArticle || (term.unmatchedCost === MATCH_COSTS.minorWord && !term.isHouseNumber),
    );
    const localities = matches.flatMap(({ localityId, mask, cost }) => {
      const kind = localityKinds[localityId];
      const nameId = localityNames[localityId]!;
      const population = localityPopulations[localityId]!;
      const position = readPosition(tables.localityLats, tables.localityLons, localityId);
      const distanceMeters = getDistanceMeters(origin, position);
      const needsSettlement =
        kind === LOCALITY_KINDS.quarter && distanceMeters > MAX_QUARTER_DISTANCE_METERS;
      const minTermCount =
        nameWordStarts[nameId + 1]! - nameWordStarts[nameId]! + Number(needsSettlement);
      if (terms.filter((_, index) => mask & (1 << index)).length < minTermCount) return [];
      return {
        ...position,
        // 3 km for a village, 9 km for Győr.
        radiusMeters:
          kind === LOCALITY_KINDS.district
            ? DISTRICT_RADIUS_METERS
            : 2000 + 20 * Math.sqrt(population),
        subject: tokens.filter((_, index) => !((mask | minorMask) & (1 << index))).join(' '),
        cost: cost + getLocalityContextCost(distanceMeters, population),
      };
    });
    return localities.sort(
      (first, second) => first.subject.length - second.subject.length || first.cost - second.cost,
    )[0];
  };
}
