import type { AddressQuery } from './address-query';
import { MATCH_COSTS } from './costs';
import { LOCALITY_KINDS, type AddressTables } from './file/address-tables';
import { matchName, type NameHits, type TermMatch } from './match-names';

/** Each further term that names a locality could double its matches. */
const MAX_COMBINED_MATCH_COUNT = 16;

/** One reading of some terms as a locality, such as "1117 Budapest" or "Budapest Újpest". */
interface LocalityMatch extends TermMatch {
  /** The smallest locality that the terms name. */
  localityId: number;
}

export interface LocalityMatches {
  matches: LocalityMatch[];
  /** The matches that apply to the streets of a settlement or district. */
  matchesByLocality: Map<number, LocalityMatch[]>;
  /** By locality id: the union of those matches' terms. */
  masks: Uint16Array;
}

export function createLocalityMatcher(tables: AddressTables) {
  const { localityKinds, localityNames, localityParents, nameLocalityStarts, nameLocalities } =
    tables;
  const districtIds = [...localityKinds.keys()].filter(
    (id) => localityKinds[id] === LOCALITY_KINDS.district,
  );

  /** Returns the matches of one name or postcode, grouped by the kind of their locality. */
  function listSingleMatches(query: AddressQuery, { nameIds }: NameHits) {
    const groups: [LocalityMatch[], LocalityMatch[], LocalityMatch[]] = [[], [], []];
    const addMatch = (localityId: number, { mask, cost }: TermMatch) =>
      groups[localityKinds[localityId]!]!.push({ mask, cost, localityId });
    for (const nameId of nameIds) {
      const endRow = nameLocalityStarts[nameId + 1]!;
      for (let row = nameLocalityStarts[nameId]!; row < endRow; row++) {
        const localityId = nameLocalities[row]!;
        const isAlias = localityNames[localityId] !== nameId;
        if (isAlias && !query.allowsAliases) continue;
        const { mask, cost } = matchName(tables, query, nameId, 0);
        addMatch(localityId, { mask, cost: isAlias ? cost + MATCH_COSTS.alias : cost });
      }
    }
    query.terms.forEach(({ postcodeLocalityIds }, index) => {
      for (const id of postcodeLocalityIds) addMatch(id, { mask: 1 << index, cost: 0 });
    });
    return groups;
  }

  return function matchLocalities(query: AddressQuery, hits: NameHits): LocalityMatches {
    const matches: LocalityMatch[] = [];
    const matchesByLocality = new Map<number, LocalityMatch[]>();
    const masks = new Uint16Array(localityKinds.length);

    /** Adds `match` alone, and combined with each earlier match that uses other terms. */
    function addMatch(targetId: number, match: LocalityMatch): void {
      const earlierMatches = matchesByLocality.get(targetId) ?? [];
      const newMatches = [match];
      for (const { mask, cost } of earlierMatches) {
        if (mask & match.mask || earlierMatches.length > MAX_COMBINED_MATCH_COUNT) continue;
        newMatches.push({ ...match, mask: mask | match.mask, cost: cost + match.cost });
      }
      matches.push(...newMatches);
      matchesByLocality.set(targetId, earlierMatches.concat(newMatches));
      masks[targetId]! |= match.mask;
    }

    const [settlements, districts, quarters] = listSingleMatches(query, hits);
    // A single term also suggests the settlements that it begins.
    const exactMatches = query.terms.length > 1 ? settlements.filter(({ cost }) => cost === 0) : [];
    for (const match of settlements) {
      const isOther = match.cost > 0 && exactMatches.some(({ mask }) => mask === match.mask);
      if (isOther) match.cost += MATCH_COSTS.otherSettlement;
      addMatch(match.localityId, match);
    }
    for (const districtId of districtIds) {
      const parentId = localityParents[districtId]!;
      matchesByLocality.set(districtId, matchesByLocality.get(parentId) ?? []);
      masks[districtId] = masks[parentId]!;
    }
    for (const match of districts) addMatch(match.localityId, match);
    for (const match of quarters) {
      const cost = match.cost + MATCH_COSTS.quarter;
      addMatch(localityParents[match.localityId]!, { ...match, cost });
    }
    return { matches, matchesByLocality, masks };
  };
}
