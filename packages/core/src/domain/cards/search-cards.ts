import { createSearchKey } from '../../lib/text';
import type { CardContent } from './card';

const GROUP_SEPARATOR_PATTERN = /[\s-]/g;

const createNumberKey = (text: string) => text.replace(GROUP_SEPARATOR_PATTERN, '');

/** Matches a part of the name, the note or the number, however the number is grouped. */
export function searchCards<TCard extends CardContent>(
  cards: readonly TCard[],
  searchText: string,
): readonly TCard[] {
  const searchKey = createSearchKey(searchText);
  if (searchKey === '') return cards;
  const numberKey = createNumberKey(searchKey) || searchKey;
  return cards.filter(
    ({ name, note, barcodeValue, printedNumber }) =>
      createSearchKey(`${name} ${note}`).includes(searchKey) ||
      [barcodeValue, printedNumber].some(
        (number) => number && createNumberKey(createSearchKey(number)).includes(numberKey),
      ),
  );
}
