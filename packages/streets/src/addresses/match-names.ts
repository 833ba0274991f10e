import type { AddressQuery } from './address-query';
import { MATCH_COSTS } from './costs';
import { WORD_KINDS, type AddressTables } from './file/address-tables';

/** A shorter prefix begins thousands of names, which are looked up only while it is being typed. */
const MIN_SELECTIVE_LENGTH = 3;

/** The terms that a name or locality accounts for, and the cost of reading them so. */
export interface TermMatch {
  mask: number;
  cost: number;
}

export interface NameHits {
  /** The names of which some term matches a word, other than the street type. */
  nameIds: number[];
  /** By name id: those terms. */
  masks: Uint16Array;
  /** By name id: 1 if one of them is a whole word or a selective prefix. */
  selectiveFlags: Uint8Array;
}

export function findNameHits(tables: AddressTables, { terms }: AddressQuery): NameHits {
  const { wordNameStarts, wordNames, nameTextOffsets } = tables;
  const nameIds: number[] = [];
  const masks = new Uint16Array(nameTextOffsets.length);
  const selectiveFlags = new Uint8Array(nameTextOffsets.length);
  terms.forEach(({ text, wordIds, costs }, termIndex) => {
    for (const wordId of wordIds) {
      const isSelective = text.length >= MIN_SELECTIVE_LENGTH || costs[wordId] === 0;
      if (!isSelective && termIndex < terms.length - 1) continue;
      const endRow = wordNameStarts[wordId + 1]!;
      for (let row = wordNameStarts[wordId]!; row < endRow; row++) {
        const nameId = wordNames[row]!;
        if (masks[nameId] === 0) nameIds.push(nameId);
        masks[nameId]! |= 1 << termIndex;
        if (isSelective) selectiveFlags[nameId] = 1;
      }
    }
  });
  return { nameIds, masks, selectiveFlags };
}

/** Assigns to each word of the name its cheapest unused term outside `excludedMask`. */
export function matchName(
  { nameWordStarts, nameWords, wordKinds }: AddressTables,
  { terms, streetTypeMask }: AddressQuery,
  nameId: number,
  excludedMask: number,
): TermMatch {
  let mask = 0;
  let cost = 0;
  let previousIndex = -1;
  const endRow = nameWordStarts[nameId + 1]!;
  for (let row = nameWordStarts[nameId]!; row < endRow; row++) {
    const wordId = nameWords[row]!;
    let bestIndex = -1;
    let bestCost = Infinity;
    for (let index = 0; index < terms.length; index++) {
      if ((mask | excludedMask) & (1 << index)) continue;
      const termCost =
        terms[index]!.costs[wordId]! + (index < previousIndex ? MATCH_COSTS.reorderedWord : 0);
      if (termCost < bestCost) {
        bestIndex = index;
        bestCost = termCost;
      }
    }
    const kind = wordKinds[wordId];
    if (bestIndex >= 0) {
      mask |= 1 << bestIndex;
      cost += bestCost;
      previousIndex = bestIndex;
    } else if (kind === WORD_KINDS.streetType || kind === WORD_KINDS.title) {
      cost += MATCH_COSTS.minorWord;
    } else if (mask === 0) {
      cost += MATCH_COSTS.omittedFirstWord;
    } else {
      // "Kossuth utca" can be a whole name, whereas "Kossuth" fits Kossuth Lajos tér just as well.
      const isMinor = kind === WORD_KINDS.givenName && streetTypeMask === 0;
      cost += isMinor ? MATCH_COSTS.minorWord : MATCH_COSTS.omittedWord;
    }
  }
  return { mask, cost };
}

/** Returns the cost of the terms that neither the street's name nor its locality accounts for. */
export function getRemainderCost(
  { terms, baseCost }: AddressQuery,
  streetMask: number,
  localityMask: number,
): number {
  let cost = baseCost;
  for (let index = 0; index < terms.length; index++) {
    if ((streetMask | localityMask) & (1 << index)) continue;
    const { isGivenName, isArticle, unmatchedCost } = terms[index]!;
    const followsSurname = isGivenName && (streetMask << 1) & (1 << index);
    if (followsSurname) cost += Math.min(MATCH_COSTS.extraGivenName, unmatchedCost);
    else cost += isArticle ? MATCH_COSTS.minorWord : unmatchedCost;
  }
  return cost;
}
