import { BUDAPEST_CENTER, offsetCoordinates } from '@guide/core/geo';
import type { PlaceCategory } from '@guide/core/places';
import { expect, it } from 'vitest';
import { assignCandidates } from '../../infrastructure/importer';
import { createPlaceSearch } from './place-matcher';

type TestPlace = [eastMeters: number, name?: string, address?: string];

const ADDRESS = 'Pinty utca 2';

/** Returns the confidence of the first record's match with the first row. */
function getConfidence(category: PlaceCategory, records: TestPlace[], rows: TestPlace[]) {
  const createPlace = ([eastMeters, name = '', address = '']: TestPlace) => ({
    category,
    name,
    address,
    ...offsetCoordinates(BUDAPEST_CENTER, 90, eastMeters),
  });
  const [items, storedRows] = [records.map(createPlace), rows.map(createPlace)];
  const [, candidate] =
    [...assignCandidates(items, createPlaceSearch(storedRows))].find(
      ([item, { row }]) => item === items[0] && row === storedRows[0],
    ) ?? [];
  return candidate?.confidence;
}

it.each<[string, string | undefined, TestPlace[], TestPlace[]]>([
  ['alone', 'certain', [[0]], [[8]]],
  ['out of reach', undefined, [[0]], [[70]]],
  ['with a distant neighbour', 'probable', [[0]], [[8], [120]]],
  ['with a neighbour on the map', 'possible', [[0]], [[8], [70]]],
  ['with a neighbour in the file', 'possible', [[0], [70]], [[8]]],
  ['at the same position in a cluster', 'probable', [[0]], [[0], [15]]],
  ['at the same address in a cluster', 'certain', [[0, '', ADDRESS]], [[8, '', ADDRESS], [40]]],
  ['named, among unnamed ones', 'certain', [[0, 'Pinty']], [[15, 'Pinty'], [-10]]],
  ['named and distant', 'probable', [[0, 'Pinty']], [[40, 'Pinty'], [90]]],
  ['named, beyond an unnamed one', 'possible', [[0, 'Pinty']], [[40, 'Pinty'], [-30]]],
  [
    'with a namesake in the file',
    'possible',
    [
      [0, 'Pinty'],
      [35, 'Pinty'],
    ],
    [[15, 'Pinty']],
  ],
])('the match of a car park %s is %s', (_, expected, records, rows) => {
  expect(getConfidence('carpark', records, rows)).toBe(expected);
});

it('merges a place of another category despite a distant neighbour', () => {
  expect(getConfidence('tobacco', [[0]], [[8], [70]])).toBe('certain');
});
