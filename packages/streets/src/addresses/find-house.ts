import { splitAddressWords } from './file/address-words';
import type { House } from './file/house-codec';

/** The two sides of a street are numbered independently, and drift apart. */
const OPPOSITE_SIDE_DIFFERENCE = 10;

/** Returns 0 if `house` has `number`, also within a range such as 22-26. */
function getNumberDifference(house: House, number: number): number {
  const lastNumber = (house.suffix[0] === '-' && -parseInt(house.suffix, 10)) || house.number;
  const sideDifference = (number - house.number) % 2 === 0 ? 0 : OPPOSITE_SIDE_DIFFERENCE;
  if (number === lastNumber || number === house.number) return 0;
  return Math.max(0, house.number - number, number - lastNumber) + sideDifference;
}

/**
 * Returns the house that `houseNumber`, a word of `splitAddressWords`, names, or else the one whose
 * number is nearest. "24" names 24/A if there is no 24, and "24/B" names 24 but not 24/A.
 */
export function findHouse(
  houses: readonly House[],
  houseNumber: string,
): { house?: House; isMatch: boolean; difference: number } {
  const number = parseInt(houseNumber, 10);
  let best: ReturnType<typeof findHouse> = { isMatch: false, difference: Infinity };
  for (const house of houses) {
    const difference = getNumberDifference(house, number);
    if (difference === 0 && splitAddressWords(house.number + house.suffix)[0] === houseNumber) {
      return { house, isMatch: true, difference };
    }
    const isWholeBuilding = house.suffix === '' || house.suffix[0] === '-';
    const isMatch = difference === 0 && (isWholeBuilding || houseNumber === String(number));
    if (difference < best.difference || (isMatch && !best.isMatch)) {
      best = { house, isMatch, difference };
    }
  }
  return best;
}
