import type { Place } from '@guide/core/places';
import { afterAll, expect, it } from 'vitest';
import { createLibsqlDriver } from '../../node/libsql-driver';
import { createTestPlace, TEST_ORIGIN } from '../../test/test-places';
import { placeTable } from './place-table';
import { searchPlaces, type PlaceSearchQuery } from './search-places';

const TUESDAY_NOON_MS = Date.parse('2026-03-10T11:00:00Z');
const HOLIDAY_NOON_MS = Date.parse('2026-08-20T10:00:00Z');
const PLACES: Place[] = [
  createTestPlace('unknown', 100),
  createTestPlace('evening', 200, { hours: '18:00-22:00' }),
  createTestPlace('daytime', 3000, { hours: 'Mo-Fr 00:00-24:00', brand: 'BENU' }),
  createTestPlace('unreadable', 4000, { hours: 'hívjon minket' }),
  createTestPlace('distant', 50_000, { name: 'Mária Gyógyszetár' }),
  createTestPlace('always', 93_000, { hours: 'Mo-Su 00:00-24:00' }),
  createTestPlace('cash', 300, { category: 'atm', name: 'OTP' }),
  createTestPlace('lot', 400, { category: 'carpark', name: '', searchTerms: 'Siófok' }),
  createTestPlace('mall', 500, { category: 'shop', name: 'Siófok Pláza' }),
  createTestPlace('grocer', 600, { category: 'shop', name: 'Éjjel-nappali ABC' }),
  createTestPlace('pump', 700, { category: 'fuel', name: 'MOL', hours: '24/7' }),
  createTestPlace('vending', 750, { category: 'cycling', name: 'Belsőgumi automata' }),
  createTestPlace('market', 650, {
    category: 'shop',
    name: 'Pinty Vásárcsarnok',
    hours: '06:00-14:00',
  }),
  createTestPlace('dock', 50, { category: 'cycling', name: 'MOL Bubi' }),
  createTestPlace('terminus', 800, {
    category: 'cycling',
    name: 'Budapest-Keleti',
    address: 'Siófoki út',
  }),
  ...(
    [
      ['statue', 100, 0],
      ['opera', 6000, 7],
      ['abbey', 90_000, 10],
    ] as const
  ).map(([id, distanceMeters, significance]) =>
    createTestPlace(id, distanceMeters, {
      category: 'attraction',
      sight: { type: 'landmark', significance },
    }),
  ),
];
const OPEN_PHARMACIES =
  'daytime:open unknown:unknown unreadable:unknown always:open distant:unknown';

const database = await createLibsqlDriver('').openConnection(':memory:');
afterAll(() => database.closeConnection());
await database.executeScript(placeTable.schemaSql);
await placeTable.writeChanges(database, {
  epoch: 'test',
  revision: 1,
  isReset: true,
  upserts: PLACES,
  deletedIds: [],
});

it.each<[Partial<PlaceSearchQuery>, string]>([
  [{ category: 'pharmacy', isOpenNow: true }, OPEN_PHARMACIES],
  [{ category: 'pharmacy', isOpenNow: true, limit: 2 }, 'daytime:open unknown:unknown'],
  [{ category: 'atm', isOpenNow: true }, 'cash:unknown'],
  [{ searchText: 'open benu', timeMs: HOLIDAY_NOON_MS }, 'daytime:unknown'],
  [{ searchText: 'open pharmacy' }, OPEN_PHARMACIES],
  [{ searchText: 'most nyitva tartó patika a közelben' }, OPEN_PHARMACIES],
  [{ searchText: 'nonstop patika' }, 'unknown:unknown always:open distant:unknown'],
  [{ searchText: '0-24 benzinkút' }, 'pump:open'],
  [{ searchText: 'non-stop bolt' }, 'grocer:open mall:unknown'],
  [{ category: 'attraction', order: 'significance' }, 'opera statue abbey'],
  [{ category: 'attraction', order: 'significance', limit: 1 }, 'opera'],
  [{ searchText: 'garage' }, 'lot'],
  [{ searchText: 'mélygarázs' }, 'lot'],
  [{ searchText: 'petrol station near me' }, 'pump'],
  [{ searchText: 'siofok' }, 'lot mall terminus'],
  [{ searchText: 'siofok', prefersNames: true }, 'mall lot terminus'],
  [{ searchText: 'mol', prefersNames: true, limit: 1 }, 'pump'],
  [{ searchText: 'mol', prefersNames: true }, 'pump dock'],
  [{ searchText: 'parkoló Siófokon' }, 'lot corrected'],
  [{ searchText: 'siófoki parkoló' }, 'lot corrected'],
  [{ searchText: 'keleti pályaudvar' }, 'terminus corrected'],
  [{ searchText: 'keleti a Siófoki úton' }, 'terminus'],
  [{ searchText: 'OTP automata' }, 'cash'],
  [{ searchText: 'belsőgumi automata' }, 'vending'],
  [{ searchText: 'autó' }, 'vending'],
  [{ searchText: 'pinty csarnok' }, 'market'],
  [{ searchText: '???' }, ''],
  [{ searchText: 'bneu', category: 'pharmacy' }, 'daytime corrected'],
  [{ searchText: 'patkia benu' }, 'daytime corrected'],
  [{ searchText: 'gyógyszetár', limit: 1 }, 'unknown'],
  [{ searchText: 'garrage' }, 'lot corrected'],
  [{ searchText: 'always', radiusMeters: 10_000 }, ''],
  [{ searchText: 'xylofon' }, ''],
])('searchPlaces answers %o with %j', async (query, expected) => {
  const { results, isCorrected } = await searchPlaces(database, {
    origin: TEST_ORIGIN,
    radiusMeters: Infinity,
    limit: 50,
    timeMs: TUESDAY_NOON_MS,
    ...query,
  });

  const labels = results.map(({ place, hoursGroup }) =>
    hoursGroup ? `${place.id}:${hoursGroup}` : place.id,
  );
  expect([...labels, ...(isCorrected ? ['corrected'] : [])].join(' ')).toBe(expected);
});
