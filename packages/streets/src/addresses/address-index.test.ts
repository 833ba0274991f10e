import { runSteps } from '@guide/core/async';
import { BUDAPEST_CENTER, type Coordinates } from '@guide/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createBufferSource } from '../byte-source';
import { openAddressIndex, type AddressMatch } from './address-index';
import { encodeAddressFile, type AddressStreet, type Locality } from './file/address-file-encoder';
import { geocodeAddress } from './geocode-address';

function createLocality(
  name: string,
  lat: number,
  lon: number,
  fields: Partial<Locality>,
): Locality {
  return { name, lat, lon, kind: 'settlement', population: 1.7e6, postcodes: [], ...fields };
}

/** House `number` lies `number` × 0.0001° north of the locality. */
function createStreet(name: string, locality: Locality, ...houseNumbers: string[]): AddressStreet {
  const { lat, lon } = locality;
  const houses = houseNumbers.map((text) => {
    const number = parseInt(text, 10);
    return { number, suffix: text.replace(/^\d+/, ''), lat: lat + number / 1e4, lon };
  });
  return { name, locality, lat, lon: lon + name.length / 1e4, lengthMeters: 500, houses };
}

const budapest = createLocality('Budapest', 47.5, 19.05, { aliases: ['Pest'] });
const district = { kind: 'district', parent: budapest } as const;
const fifth = createLocality('V. kerület', 47.501, 19.05, { ...district, postcodes: [1052] });
const fourth = createLocality('IV. kerület', 47.57, 19.09, { ...district, postcodes: [1042] });
const sixth = createLocality('VI. kerület', 47.502, 19.05, district);
const ujpest = createLocality('Újpest', 47.56, 19.09, { kind: 'quarter', parent: fourth });
const siofok = createLocality('Siófok', 46.9, 18.05, { population: 25_000, postcodes: [8600] });
const baja = createLocality('Baja', 46.18, 18.95, { population: 34_000 });
const bajansenye = createLocality('Bajánsenye', 46.8, 16.38, { population: 500 });
const addressFile = encodeAddressFile(
  [budapest, fifth, fourth, sixth, ujpest, siofok, baja, bajansenye],
  [
    createStreet('Batthyány Lajos utca', siofok, '3', '24', '24/A', '30-34', '51/B'),
    createStreet('Kossuth Lajos utca', siofok),
    createStreet('Kossuth Lajos utca', fifth),
    createStreet('Kossuth Lajos utca', fourth),
    createStreet('Kossuth Lajos utca', sixth),
    createStreet('Kossuth Lajos tér', fifth),
    createStreet('Kossuth utca', baja),
    createStreet('Áprily Lajos utca', baja),
    createStreet('Kassák Lajos utca', baja),
    createStreet('Kassák út', bajansenye),
    createStreet('Aulich Lajos utca', fifth),
    createStreet('Aulich utca', fourth),
    createStreet('Wesselényi utca', sixth),
    createStreet('József Attila utca', fifth),
    createStreet('József utca', fourth),
    createStreet('Thököly út', sixth),
    createStreet('Siófoki út', fifth),
    createStreet('Baja utca', fourth),
    createStreet('Október 6. utca', fifth, '6'),
    createStreet('Szent István körút', fifth),
    createStreet('Nagy Diófa utca', fifth),
    createStreet('Aranykéz utca', fifth),
    createStreet('Váci út', fifth, '2'),
    createStreet('Váci út', fourth, '102'),
  ],
);
const index = runSteps(openAddressIndex(createBufferSource(addressFile)));

function formatMatch(match?: AddressMatch): string | undefined {
  return match && [match.area.replace(/Budapest, | kerület/g, ''), match.name].join(' ').trim();
}

function searchAddresses(text: string, origin: Coordinates = BUDAPEST_CENTER): AddressMatch[] {
  return index.searchAddresses(text, { origin, limit: 5 });
}

describe('searchAddresses', () => {
  it.each([
    ['Siófok', 'Siófok'],
    ['sio', 'Siófok'],
    ['8600', 'Siófok'],
    ['Budapest 4', 'Budapest IV. kerület'],
    ['ujpest', 'IV. Újpest'],
    ['Baja', 'Baja'],
    ['Baja utca', 'IV. Baja utca'],
    ['Siófok, Batthyány utca 24', 'Siófok Batthyány Lajos utca 24'],
    ['batthyany l. u.24 siofok', 'Siófok Batthyány Lajos utca 24'],
    ['H-8600 Siófok, Batthyány u. 24. 2. em. 3. ajtó', 'Siófok Batthyány Lajos utca 24'],
    ['24 Batthyany street', 'Siófok Batthyány Lajos utca 24'],
    ['batthyany 24a', 'Siófok Batthyány Lajos utca 24/A'],
    ['batthyany 24 / a', 'Siófok Batthyány Lajos utca 24/A'],
    ['batthyany 24/C', 'Siófok Batthyány Lajos utca 24'],
    ['batthyany 32', 'Siófok Batthyány Lajos utca 30-34'],
    ['batthyany 31', 'Siófok Batthyány Lajos utca'],
    ['batthyany 51', 'Siófok Batthyány Lajos utca 51/B'],
    ['batthyany 51/A', 'Siófok Batthyány Lajos utca'],
    ['siofok k', 'Siófok Kossuth Lajos utca'],
    ['8600 kossuth', 'Siófok Kossuth Lajos utca'],
    ['kossuth u', 'V. Kossuth Lajos utca'],
    ['vi. kossuth', 'VI. Kossuth Lajos utca'],
    ['kossuth ter', 'V. Kossuth Lajos tér'],
    ['1042 Budapest Kossuth u.', 'IV. Kossuth Lajos utca'],
    ['Bp. IV. Kossuth u.', 'IV. Kossuth Lajos utca'],
    ['kossuth utca 5 4. ker', 'IV. Kossuth Lajos utca'],
    ['Budapest-Újpest Kossuth', 'IV. Kossuth Lajos utca'],
    ['Baja Kossuth Lajos utca', 'Baja Kossuth utca'],
    ['Baja Kossuth út', 'Baja Kossuth utca'],
    ['oktober 6 u 6', 'V. Október 6. utca 6'],
    ['szt istvan krt', 'V. Szent István körút'],
    ['nagydiofa', 'V. Nagy Diófa utca'],
    ['arany kez utca', 'V. Aranykéz utca'],
    ['Budapest Váci út 102', 'IV. Váci út 102'],
    ['soifok kossuth', 'Siófok Kossuth Lajos utca'],
    ['battyany utac', 'Siófok Batthyány Lajos utca'],
    ['siofok batyani 24', 'Siófok Batthyány Lajos utca 24'],
    ['veselényi utca', 'VI. Wesselényi utca'],
    ['tököli', 'VI. Thököly út'],
    ['baja kassak ut', 'Baja Kassák Lajos utca'],
    ['József A. u.', 'V. József Attila utca'],
    ['Siófokra', 'Siófok'],
    ['Baján a Kossuth utcában', 'Baja Kossuth utca'],
    ['siófoki Kossuth utca', 'Siófok Kossuth Lajos utca'],
    ['Siófoki úton', 'V. Siófoki út'],
    ['Siófok belváros', 'Siófok'],
    ['Pest', 'Budapest'],
    ['Pest Thököly út', 'VI. Thököly út'],
    ['Siófok Váci út', undefined],
    ['utca', undefined],
    ['???', undefined],
    ['kossuth '.repeat(16), undefined],
  ])('finds %j as %j', (text, expected) => {
    expect(formatMatch(searchAddresses(text)[0])).toBe(expected);
  });

  it('lists the nearest of equal names first, and a street between two districts once', () => {
    expect(searchAddresses('kossuth lajos utca', siofok).map(formatMatch).slice(0, 3)).toEqual([
      'Siófok Kossuth Lajos utca',
      'V. Kossuth Lajos utca',
      'IV. Kossuth Lajos utca',
    ]);
  });

  it('ranks a surname alone by distance, but prefers the exact name with a street type', () => {
    const origin = { lat: 47.52, lon: 19.06 };
    expect(formatMatch(searchAddresses('aulich', origin)[0])).toBe('V. Aulich Lajos utca');
    expect(formatMatch(searchAddresses('aulich utca', origin)[0])).toBe('IV. Aulich utca');
  });

  it('returns the street for a missing number, at the nearest number on that side', () => {
    expect(searchAddresses('batthyany 49/c')).toMatchObject([
      { kind: 'street', missingHouseNumber: '49/C', lat: expect.closeTo(46.9051, 5) },
    ]);
  });

  it('returns sorted results for any text', () => {
    const wordArbitrary = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 5 }),
      fc.constantFrom('bp', 'v', 'ker', '1052', 'u', 'kossuth', '24', 'siofok', 'batth'),
    );
    fc.assert(
      fc.property(fc.array(wordArbitrary, { maxLength: 16 }), (words) => {
        const costs = searchAddresses(words.join(' ')).map(({ cost }) => cost);
        expect(costs).toEqual(
          costs.filter(Number.isFinite).sort((first, second) => first - second),
        );
      }),
    );
  });
});

it.each<[string, Coordinates | undefined, string | undefined]>([
  [
    'Művelődési Ház, 8600 Siófok, Batthyány u. 24., Magyarország',
    undefined,
    'Siófok Batthyány Lajos utca 24',
  ],
  ['Könyvtár (Budapest, Kossuth u. 3, 1042) - olvasóterem', undefined, 'IV. Kossuth Lajos utca'],
  ['Könyvtár, Kossuth utca 3.', siofok, 'Siófok Kossuth Lajos utca'],
  ['Kossuth utca 3.', undefined, undefined],
  ['Batthyány utca 24.', baja, undefined],
  ['Siófok, Váci út 2.', budapest, 'Siófok'],
  ['Budapest, Aranykéz', budapest, 'Budapest'],
  ['Siófok Battyány utca 24', siofok, undefined],
  ['Pest', budapest, undefined],
  ['Online', budapest, undefined],
])('geocodeAddress locates %j near %o as %j', (text, near, expected) => {
  expect(formatMatch(geocodeAddress(index, text, near))).toBe(expected);
});

it.each<[string, Coordinates, Locality | undefined, string?]>([
  ['K&H Siófokon', budapest, siofok, 'K&H'],
  ['bajai 0-24 patika', budapest, baja, '0-24 patika'],
  ['parkoló Siófok belváros', budapest, siofok, 'parkoló'],
  ['pesti patika', siofok, budapest, 'patika'],
  ['patika a 4. kerületben', budapest, fourth, 'patika'],
  ['újpesti patika', budapest, ujpest, 'patika'],
  ['Budapest Újpest patika', siofok, ujpest, 'patika'],
  ['patika Siófoki úton', budapest, undefined],
  ['patika siófoki', budapest, undefined],
  ['patika sió', budapest, undefined],
])('findNamedLocality reads %j', (text, origin, locality, subject) => {
  expect(index.findNamedLocality(text, origin)).toEqual(
    locality && expect.objectContaining({ lat: expect.closeTo(locality.lat, 4), subject }),
  );
});

it('rejects a truncated file', () => {
  const source = createBufferSource(addressFile.subarray(0, -1));
  expect(() => runSteps(openAddressIndex(source))).toThrow('search index is truncated');
});
