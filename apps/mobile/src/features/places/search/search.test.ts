import { createTestPlace, TEST_ORIGIN } from '@guide/replica/test';
import { encodeAddressFile, type Locality } from '@guide/streets/addresses';
import { expect, it } from 'vitest';
import { createTestDevice } from '../../../../test/test-device';
import { findSearchRows, PAGE_SIZE } from './search-rows';

const SIOFOK: Locality = {
  name: 'Siófok',
  kind: 'settlement',
  lat: 46.9,
  lon: 18.05,
  population: 25_000,
  postcodes: [],
};

it('ranks addresses and places in one list', async () => {
  const streets = ['Patika utca', 'Spartacus utca', 'Petőfi sétány', 'Benő utca'].map(
    (name, index) => ({
      name,
      locality: SIOFOK,
      lat: 46.91 + index / 100,
      lon: 18.05,
      lengthMeters: 800,
      houses: [],
    }),
  );
  const inSiofok = { lat: 46.899, lon: 18.05, address: 'Siófok, Petőfi sétány 3' };
  const places = [
    createTestPlace('car park', 0, { ...inSiofok, category: 'carpark', name: '' }),
    createTestPlace('Siófok Pláza', 0, { ...inSiofok, lat: 46.898, category: 'shop' }),
    createTestPlace('Spar', 0, { ...inSiofok, lat: 46.897, category: 'shop' }),
    createTestPlace('Benu', 0, { ...inSiofok, lat: 46.896 }),
  ];
  const addressFile = encodeAddressFile([SIOFOK], streets);
  const runtime = await createTestDevice({ bundle: { places, addressFile } }).launchApp();

  async function findNames(searchText: string, origin = TEST_ORIGIN) {
    const { rows } = await findSearchRows(runtime.places, await runtime.loadAddressIndex(), {
      searchText,
      origin,
      radiusMeters: Infinity,
      limit: PAGE_SIZE,
      timeMs: 0,
      prefersNames: true,
    });
    return rows.map(({ place, address }) => place?.id ?? address?.name);
  }

  for (const origin of [TEST_ORIGIN, SIOFOK]) {
    expect(await findNames('siofok', origin)).toEqual([
      'Siófok',
      'Siófok Pláza',
      'Spar',
      'Benu',
      'car park',
    ]);
  }
  expect(await findNames('patika', SIOFOK)).toEqual(['Benu', 'Patika utca']);
  expect(await findNames('spar', SIOFOK)).toEqual(['Spar', 'Spartacus utca']);
  expect((await findNames('benu siofok'))[0]).toBe('Benu');
  expect(await findNames('sapr siofok')).toEqual(['Spar']);
  expect((await findNames('petofi stny 3'))[0]).toBe('Petőfi sétány');
  for (const text of [
    '47.5, 19.05 ',
    '(47.5,19.05)',
    '47,5 19,05',
    `47°30'0"N 19°3'0"E`,
    '19.05, 47.5',
  ]) {
    expect(await findNames(text), text).toEqual(['47.50000, 19.05000']);
  }
  expect(await findNames('47 19')).toEqual([]);
  expect(await findNames('97.5, 19.05')).toEqual([]);
});

it('keeps the latest destinations, Home and the bank across a restart', async () => {
  const device = createTestDevice();
  const { search } = await device.launchApp();
  const createDestination = (name: string) => ({ name, area: 'Siófok', ...TEST_ORIGIN });

  for (const name of 'abcdefghijh') await search.addRecentDestination(createDestination(name));
  await search.setFavorite('home', { ...createDestination('Fő utca 1'), placeId: 'shop' });
  await search.setBank('kh');

  expect((await device.launchApp()).search.store.getState()).toEqual({
    recentDestinations: [...'hjigfedc'].map(createDestination),
    home: createDestination('Fő utca 1'),
    work: null,
    bankId: 'kh',
  });
});
