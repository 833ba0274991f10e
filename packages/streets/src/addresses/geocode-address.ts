import { BUDAPEST_CENTER, getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { AddressIndex, AddressMatch } from './address-index';
import { MATCH_COSTS } from './costs';
import { splitAddressWords } from './file/address-words';
import { isStreetType } from './word-lookup';

const PART_SEPARATOR_PATTERN = /[,;:()|\n]| [-–] /;
/** Each run of consecutive parts is one search. */
const MAX_PART_COUNT = 8;
const MAX_TEXT_LENGTH = 1000;
/** A street without its settlement must lie this close to `near`. */
const MAX_UNLOCATED_DISTANCE_METERS = 15_000;

/**
 * Geocodes an address without user review, such as "Kulturális Központ (Siófok, Fő tér 2.)". The
 * parts of `text` before and after it are ignored, unless they name a settlement. Returns `undefined`
 * rather than a guess: a street needs its type or a house number, and
 * either its settlement or a position `near` it.
 */
export function geocodeAddress(
  index: AddressIndex,
  text: string,
  near?: Coordinates,
): AddressMatch | undefined {
  function findCertainMatch(address: string): AddressMatch | undefined {
    const origin = near ?? BUDAPEST_CENTER;
    const [match] = index.searchAddresses(address, { origin, limit: 1, isComplete: true });
    // A corrected name may be another street, or another village.
    if (!match || match.textCost >= MATCH_COSTS.typingError) return undefined;
    if (match.kind === 'locality') return match;
    const isNear = near && getDistanceMeters(near, match) <= MAX_UNLOCATED_DISTANCE_METERS;
    const isStreetAddress =
      match.kind === 'house' ||
      match.missingHouseNumber ||
      splitAddressWords(address).some(isStreetType);
    return isStreetAddress && (match.isLocated || isNear) ? match : undefined;
  }

  const parts = text
    .slice(0, MAX_TEXT_LENGTH)
    .split(PART_SEPARATOR_PATTERN)
    .filter((part) => part.trim() !== '')
    .slice(0, MAX_PART_COUNT);
  const settlementIndexes = [...parts.keys()].filter((partIndex) => {
    const match = findCertainMatch(parts[partIndex]!);
    return match?.kind === 'locality' && match.area === '';
  });

  let locality: AddressMatch | undefined;
  for (let partCount = parts.length; partCount > 0; partCount--) {
    for (let start = 0, end = partCount; end <= parts.length; start++, end++) {
      if (settlementIndexes.some((partIndex) => partIndex < start || partIndex >= end)) continue;
      const match = findCertainMatch(parts.slice(start, end).join(','));
      if (match && match.kind !== 'locality') return match;
      locality ??= match;
    }
  }
  return locality;
}
