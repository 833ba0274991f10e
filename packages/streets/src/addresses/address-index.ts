import type { Steps } from '@guide/core/async';
import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { ByteSource } from '../byte-source';
import { createQueryParser } from './address-query';
import { getMissingHouseCost, LOCATED_CONTEXT_WEIGHT, MAX_COST_GAP } from './costs';
import { readAddressTables, readPosition, type AddressTables } from './file/address-tables';
import { decodeHouses } from './file/house-codec';
import { findHouse } from './find-house';
import { createLocalityFinder, type NamedLocality } from './find-named-locality';
import { createCandidateRanker, type Candidate } from './rank-candidates';

/** Candidates beyond `limit` replace duplicates, and can rise by having the house number. */
const SPARE_CANDIDATE_COUNT = 8;
/** A street on the border of two districts has a part in each, about this close together. */
const MAX_DUPLICATE_DISTANCE_METERS = 600;
/** Keeps "K&H", "P+R" and "0-24" whole. */
const TOKEN_PATTERN = /[^\s,.]+/g;

export interface AddressMatch extends Coordinates {
  /** A locality is a settlement, a district or a quarter. */
  kind: 'locality' | 'street' | 'house';
  /** For example "Siófok", "Fő utca" or "Fő utca 24/A". */
  name: string;
  /** What contains it, such as "Siófok" or "Budapest, V. kerület". Empty for a settlement. */
  area: string;
  /** The typed number of a street that lacks it. The position is that of the nearest number, if any. */
  missingHouseNumber?: string;
  /** Whether the text names the settlement, district or postcode. */
  isLocated: boolean;
  /** How much the text differs, in `MATCH_COSTS`. */
  textCost: number;
  /** Includes `textCost`, distance and importance. */
  cost: number;
}

interface SearchOptions {
  origin: Coordinates;
  limit: number;
  /** Set for a text that is not being typed: each word must then match a whole word. */
  isComplete?: boolean;
}

export interface AddressIndex {
  /** Returns the best matches first. A text of over 200 characters or 15 words has none. */
  searchAddresses(text: string, options: SearchOptions): AddressMatch[];
  /** Returns the locality in a text such as "patika Szegeden". A street address has none. */
  findNamedLocality(text: string, origin: Coordinates): NamedLocality | undefined;
}

function formatArea(tables: AddressTables, localityId: number): string {
  if (localityId < 0) return '';
  const parentArea = formatArea(tables, tables.localityParents[localityId]!);
  const name = tables.readName(tables.localityNames[localityId]!);
  return parentArea ? `${parentArea}, ${name}` : name;
}

function readMatch(
  tables: AddressTables,
  { localityId, street, ...scores }: Candidate,
): AddressMatch {
  if (!street) {
    return {
      kind: 'locality',
      name: tables.readName(tables.localityNames[localityId]!),
      area: formatArea(tables, tables.localityParents[localityId]!),
      ...readPosition(tables.localityLats, tables.localityLons, localityId),
      ...scores,
    };
  }

  const match: AddressMatch = {
    kind: 'street',
    name: tables.readName(street.nameId),
    area: formatArea(tables, localityId),
    ...readPosition(tables.streetLats, tables.streetLons, street.id),
    ...scores,
  };
  if (street.houseNumber === undefined) return match;
  const offset = tables.streetHouseOffsets[street.id]!;
  const houses = offset === 0 ? [] : decodeHouses(tables.readBlock(offset), match);
  const { house, isMatch, difference } = findHouse(houses, street.houseNumber);
  const { lat, lon } = house ?? match;
  if (house && isMatch) {
    return {
      ...match,
      kind: 'house',
      name: `${match.name} ${house.number}${house.suffix}`,
      lat,
      lon,
    };
  }
  const contextWeight = match.isLocated ? LOCATED_CONTEXT_WEIGHT : 1;
  return {
    ...match,
    lat,
    lon,
    missingHouseNumber: street.houseNumber.replace(/[a-z]$/, '/$&').toUpperCase(),
    cost: match.cost + contextWeight * getMissingHouseCost(difference),
  };
}

interface SearchResult {
  candidate: Candidate;
  match: AddressMatch;
}

function isSameResult(
  { localityParents }: AddressTables,
  first: SearchResult,
  second: SearchResult,
): boolean {
  const { localityId, street } = first.candidate;
  if (street?.nameId !== second.candidate.street?.nameId) return false;
  if (localityId === second.candidate.localityId) return true;
  return (
    street !== undefined &&
    localityParents[localityId]! >= 0 &&
    localityParents[localityId] === localityParents[second.candidate.localityId] &&
    getDistanceMeters(first.match, second.match) <= MAX_DUPLICATE_DISTANCE_METERS
  );
}

/** @throws {StreetFileError} here or from a later search, when the part that it reads is damaged. */
export function* openAddressIndex(source: ByteSource): Steps<AddressIndex> {
  const tables = yield* readAddressTables(source);
  const { parseQueries, parseLocatedQuery } = createQueryParser(tables);
  const rankCandidates = createCandidateRanker(tables);
  const findLocality = createLocalityFinder(tables);
  return {
    findNamedLocality(text, origin) {
      const tokens = text.match(TOKEN_PATTERN) ?? [];
      const query = parseLocatedQuery(tokens);
      return query && findLocality(tokens, query, origin);
    },
    searchAddresses(text, { origin, limit, isComplete = false }) {
      const queries = parseQueries(text, isComplete);
      return rankCandidates(queries, origin, limit + SPARE_CANDIDATE_COUNT)
        .map((candidate) => ({ candidate, match: readMatch(tables, candidate) }))
        .sort((first, second) => first.match.cost - second.match.cost)
        .filter(
          (result, index, results) =>
            result.match.cost < results[0]!.match.cost + MAX_COST_GAP &&
            index === results.findIndex((other) => isSameResult(tables, result, other)),
        )
        .slice(0, limit)
        .map(({ match }) => match);
    },
  };
}
