import { expect, test } from 'vitest';
import type { CardContent } from './card';
import { searchCards } from './search-cards';

const CARD: CardContent = {
  name: 'Kőrösi Pékség',
  barcodeFormat: 'ean13',
  barcodeValue: '5991234567894',
  printedNumber: 'HU-0077 1200',
  color: '#000000',
  note: 'Kedd',
  isFavorite: false,
};

test.each([
  ['korosi', true],
  ['kedd', true],
  ['5 991234 567894', true],
  ['hu007712', true],
  ['0077-1200', true],
  ['7894 HU', false],
  ['-', false],
])('searching for %j finds the card: %s', (searchText, isFound) => {
  expect(searchCards([CARD], searchText)).toEqual(isFound ? [CARD] : []);
});
