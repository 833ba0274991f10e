import { runSteps } from '@guide/core/async';
import { getDistanceMeters, offsetCoordinates } from '@guide/core/geo';
import { createLibsqlDriver } from '@guide/replica/node';
import { placeTable, searchPlaces } from '@guide/replica/places';
import { createTestPlace, TEST_ORIGIN } from '@guide/replica/test';
import { createBufferSource } from '@guide/streets';
import { encodeAddressFile, openAddressIndex, type Locality } from '@guide/streets/addresses';
import { afterAll, expect, it } from 'vitest';
import { findSearchRows, PAGE_SIZE } from './search-rows';

const EGER: Locality = {
  name: 'Eger',
  kind: 'settlement',
  lat: 47.9,
  lon: 20.37,
  population: 50_000,
  postcodes: [],
};
const getEgerPosition = (eastMeters: number) => offsetCoordinates(EGER, 90, eastMeters);
const square = { name: 'Cinke tér', locality: EGER, lengthMeters: 90, houses: [] };
const addressFile = encodeAddressFile([EGER], [{ ...square, ...getEgerPosition(-2000) }]);
const index = runSteps(openAddressIndex(createBufferSource(addressFile)));

const database = await createLibsqlDriver('').openConnection(':memory:');
afterAll(() => database.closeConnection());
await database.executeScript(placeTable.schemaSql);
await placeTable.writeChanges(database, {
  epoch: 'test',
  revision: 1,
  isReset: true,
  upserts: [
    createTestPlace('roadside', 100, { address: 'Egri út 2' }),
    createTestPlace('namesake', 200, { name: 'Égerfa Patika' }),
    createTestPlace('central', 0, getEgerPosition(100)),
    createTestPlace('outlying', 0, getEgerPosition(-3000)),
    createTestPlace('replica', 15_000, { category: 'attraction', name: 'Egri vár mása' }),
    createTestPlace('castle', 0, {
      category: 'attraction',
      name: 'Egri Vár',
      ...getEgerPosition(900),
    }),
    createTestPlace('remote', 300_000, { category: 'carpark', address: 'Cinke tér 1' }),
    ...[0, 8].map((significance) =>
      createTestPlace(`tower${significance}`, 500 + 200 * significance, {
        category: 'attraction',
        name: 'Torony',
        sight: { type: 'landmark', significance },
      }),
    ),
    createTestPlace('eastern', 0, { category: 'carpark', ...getEgerPosition(1000) }),
    createTestPlace('western', 0, { category: 'carpark', ...getEgerPosition(-2100) }),
  ],
  deletedIds: [],
});

function findRows(searchText: string, limit = PAGE_SIZE) {
  return findSearchRows({ searchPlaces: (query) => searchPlaces(database, query) }, index, {
    searchText,
    origin: TEST_ORIGIN,
    radiusMeters: Infinity,
    limit,
    timeMs: 0,
    prefersNames: true,
  });
}

it.each([
  ['egri patika', 'central outlying roadside'],
  ['patika Egerben', 'central outlying'],
  ['patika Eger', 'central outlying'],
  ['nyitva tartó patika Eger környékén', 'central outlying'],
  ['Egri úti patika', 'roadside'],
  ['egri vár', 'castle replica'],
  ['torony', 'tower8 tower0'],
  ['K&H parkoló Egerben', ''],
  ['parkoló a Cinke téren', 'western'],
  ['parkoló az egri várnál', 'eastern'],
])('finds %j as %j', async (searchText, expected) => {
  const { rows, isCorrected } = await findRows(searchText);
  expect(rows.map(({ place, address }) => place?.id ?? address?.name).join(' ')).toBe(expected);
  expect(isCorrected).toBe(false);
});

it('fills a page exactly, with the distances from the user', async () => {
  const { rows } = await findRows('patika Egerben', 1);
  expect(rows.map(({ distanceMeters }) => distanceMeters)).toEqual([
    expect.closeTo(getDistanceMeters(TEST_ORIGIN, getEgerPosition(100)), 0),
  ]);
});
