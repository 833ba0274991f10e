import { getBoundingBox, getDistanceMeters, offsetCoordinates } from '@guide/core/geo';
import { PLACE_CATEGORIES, type Place } from '@guide/core/places';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLibsqlDriver } from '../../node/libsql-driver';
import { createTestPlace, TEST_ORIGIN } from '../../test/test-places';
import type { SqlExecutor } from '../sqlite/database';
import { findPlaces, type PlaceQuery } from './find-places';
import { placeTable } from './place-table';
import { readPlaceCells } from './read-place-cells';
import { readEvents, readPlace } from './read-places';

function writeChanges(
  database: SqlExecutor,
  changes: { upserts?: Place[]; deletedIds?: string[]; isReset?: boolean },
) {
  return placeTable.writeChanges(database, {
    epoch: 'test',
    revision: 1,
    isReset: false,
    upserts: [],
    deletedIds: [],
    ...changes,
  });
}

async function createPlaceDatabase(places: Place[]): Promise<SqlExecutor> {
  const database = await createLibsqlDriver('').openConnection(':memory:');
  onTestFinished(() => database.closeConnection());
  await database.executeScript(placeTable.schemaSql);
  await writeChanges(database, { isReset: true, upserts: places });
  return database;
}

async function findIds(database: SqlExecutor, query: Partial<PlaceQuery> = {}): Promise<string[]> {
  const results = await findPlaces(database, {
    origin: TEST_ORIGIN,
    radiusMeters: 10_000,
    limit: 50,
    ...query,
  });
  return results.map(({ place }) => place.id);
}

// The distance is exponential, so that the origin is a dense city in a sparse country.
const positionArbitrary = fc
  .tuple(fc.noBias(fc.nat(359)), fc.noBias(fc.nat(10_000)))
  .map(([heading, step]) => offsetCoordinates(TEST_ORIGIN, heading, 30 * 10 ** (step / 2500)));

function generatePlaces(count: number, seed: number): Place[] {
  const placeArbitrary = fc.tuple(
    positionArbitrary,
    fc.constantFrom('atm' as const, 'shop' as const, 'pharmacy' as const),
    fc.constantFrom('Alma', 'Almafa', 'Barack'),
  );
  return fc
    .sample(placeArbitrary, { numRuns: count, seed })
    .map(([position, category, name], index) =>
      createTestPlace(`place-${index}`, 0, { ...position, category, name, address: 'Fő utca' }),
    );
}

describe('findPlaces', () => {
  it('equals a full scan and sort of all places', async () => {
    // "utca" has too many entries for the word index, so both search strategies run.
    const places = generatePlaces(4500, 1);
    const database = await createPlaceDatabase(places);
    const queryArbitrary = fc.record({
      origin: positionArbitrary,
      radiusMeters: fc.constantFrom(800, 10_000, 100_000, Infinity),
      limit: fc.constantFrom(1, 50, 300),
      category: fc.constantFrom(undefined, 'atm' as const, 'police' as const),
      searchText: fc.constantFrom('', 'utca', 'alma', 'almaf', 'xyz'),
      predicate: fc.constantFrom(undefined, ({ id }: Place) => id.endsWith('7')),
    });

    await fc.assert(
      fc.asyncProperty(queryArbitrary, async (query) => {
        const expectedDistances = places
          .filter((place) => (query.category ?? place.category) === place.category)
          .filter((place) =>
            `${place.name} ${place.address}`.toLowerCase().includes(query.searchText),
          )
          .filter(query.predicate ?? Boolean)
          .map((place) => getDistanceMeters(query.origin, place))
          .filter((distanceMeters) => distanceMeters <= query.radiusMeters)
          .sort((first, second) => first - second)
          .slice(0, query.limit);

        const results = await findPlaces(database, query);

        expect(results).toHaveLength(expectedDistances.length);
        const errors = results.map(({ distanceMeters }, index) =>
          Math.abs(distanceMeters - expectedDistances[index]),
        );
        expect(Math.max(0, ...errors)).toBeLessThan(1);
      }),
    );
  });

  it.each([
    ['ARANY', ['crown']],
    ['orszaghaz', ['crown']],
    ['ÚT őr', ['guard']],
    ['kor ara', ['crown']],
    ['benu', ['guard']],
    ['joes', ['cafe']],
    ["Joe's", ['cafe']],
    ['аптека', ['cafe']],
    ['rany', []],
    ['arany orzo', []],
    [`"; DROP TABLE places; --`, []],
    ['%_\\\0', []],
    ['???', []],
    [' ', ['crown', 'guard', 'cafe']],
  ])(
    'searches for %j by word prefix, without case and accents',
    async (searchText, expectedIds) => {
      const database = await createPlaceDatabase([
        createTestPlace('crown', 100, { name: 'Arany-Korona', address: 'Országház tér 1' }),
        createTestPlace('guard', 200, { name: '"Őrző"', brand: 'BENU', address: 'Üllői út 2' }),
        createTestPlace('cafe', 300, { name: 'Joe’s Аптека' }),
      ]);

      expect(await findIds(database, { searchText })).toEqual(expectedIds);
    },
  );

  it.each([
    ['patika', ['benu', 'cafe']],
    ['GYÓGYSZ', ['benu']],
    ['pharmacy benu', ['benu']],
    ['atm király u.', ['bank']],
    ['szeged bankautomata', ['bank']],
    ['K&H', ['bank']],
    ['k & h', ['bank']],
    ['kh', ['bank']],
    ['p+r', ['car-park']],
    ['car park', ['car-park']],
    ['par', ['cafe']],
    ['szt. istván krt', ['benu']],
    ['occitane', ['cosmetics']],
    ["l'occ", ['cosmetics']],
  ])(
    'searches for %j by category, initials, abbreviation and search terms',
    async (searchText, expectedIds) => {
      const database = await createPlaceDatabase([
        createTestPlace('benu', 100, { name: 'BENU', address: 'Szent István körút 1' }),
        createTestPlace('cafe', 200, {
          category: 'shop',
          name: 'Patika Kávé Ház',
          address: 'Párizsi utca',
        }),
        createTestPlace('bank', 300, {
          category: 'atm',
          name: 'K&H',
          searchTerms: 'Király utca Szeged',
        }),
        createTestPlace('car-park', 400, {
          category: 'carpark',
          name: '',
          carPark: { isParkAndRide: true },
        }),
        createTestPlace('cosmetics', 500, { category: 'shop', name: 'L’Occitane' }),
      ]);

      expect(await findIds(database, { searchText })).toEqual(expectedIds);
    },
  );

  describe('for car parks', () => {
    const carParks = [
      createTestPlace('no-details', 50, { name: '' }),
      createTestPlace('unknown', 100),
      createTestPlace('regular', 200, { carPark: { tariffPerHour: 900 } }),
      createTestPlace('discounted', 300, { carPark: { tariffPerHour: 1000 }, discountPercent: 15 }),
      createTestPlace('park-and-ride', 400, {
        name: '',
        carPark: { tariffPerHour: 0, isParkAndRide: true },
      }),
    ].map((place): Place => ({ ...place, category: 'carpark' }));

    it.each<[string, Partial<PlaceQuery>, string[]]>([
      [
        'lists those without details last',
        {},
        ['unknown', 'regular', 'discounted', 'park-and-ride', 'no-details'],
      ],
      [
        'sorts by the discounted price',
        { order: 'price', limit: 2 },
        ['park-and-ride', 'discounted'],
      ],
      [
        'sorts unknown prices last',
        { order: 'price' },
        ['park-and-ride', 'discounted', 'regular', 'unknown', 'no-details'],
      ],
      ['filters by discount', { flags: { hasDiscount: true } }, ['discounted']],
      ['filters by park and ride', { flags: { isParkAndRide: true } }, ['park-and-ride']],
    ])('%s', async (_, query, expectedIds) => {
      const database = await createPlaceDatabase(carParks);

      expect(await findIds(database, { category: 'carpark', ...query })).toEqual(expectedIds);
    });
  });
});

describe('events', () => {
  const createEvent = (id: string, startAt: string, endAt: string) =>
    createTestPlace(id, 100, {
      category: 'attraction',
      event: { kind: 'attraction', startAt, endAt },
    });

  it('are listed by start and found by search until they end', async () => {
    const database = await createPlaceDatabase([
      createEvent('later', '2026-05-01T09:00:00Z', '2026-05-03T10:00:00Z'),
      createEvent('earlier', '2026-05-01T10:00:00+02:00', '2026-05-01T12:00:00Z'),
    ]);
    const endMs = Date.parse('2026-05-01T12:00:00Z');

    expect(await readEvents(database, endMs - 1)).toMatchObject([
      { id: 'earlier' },
      { id: 'later' },
    ]);
    expect(await readEvents(database, endMs)).toMatchObject([{ id: 'later' }]);
    expect(await findIds(database, { eventsEndAfterMs: endMs })).toEqual(['later']);
    expect(await findIds(database)).toEqual([]);
  });
});

describe('readPlaceCells', () => {
  it.each([2, 7.5, 14, 15, 18])(
    'counts every place in view exactly once at zoom %d',
    async (zoom) => {
      const radiusMeters = 2 ** (23 - zoom);
      const places = generatePlaces(600, 2).filter(
        (place) => getDistanceMeters(TEST_ORIGIN, place) < 2 * radiusMeters,
      );
      const database = await createPlaceDatabase(places);

      const cells = await readPlaceCells(database, {
        bounds: getBoundingBox(TEST_ORIGIN, 2 * radiusMeters),
        zoom,
        categories: ['atm', 'shop'],
      });

      const expectedPlaces = places.filter(({ category }) => category !== 'pharmacy');
      expect(expectedPlaces.length).toBeGreaterThan(10);
      expect(cells.reduce((sum, { placeCount }) => sum + placeCount, 0)).toBe(
        expectedPlaces.length,
      );
      for (const { place, placeCount } of cells) {
        if (placeCount === 1) expect(expectedPlaces).toContainEqual(place);
        else expect(place).toBeUndefined();
      }
    },
  );

  it.each([10, 16])('returns the most frequent category of a cell at zoom %d', async (zoom) => {
    const database = await createPlaceDatabase(
      (['atm', 'police', 'police', 'shop'] as const).map((category, index) =>
        createTestPlace(`place-${index}`, 0, { category }),
      ),
    );
    const bounds = getBoundingBox(TEST_ORIGIN, 100);

    const cells = await readPlaceCells(database, { bounds, zoom, categories: PLACE_CATEGORIES });

    expect(cells).toMatchObject([{ placeCount: 4, category: 'police' }]);
  });
});

describe('placeTable', () => {
  it('returns the same results after incremental changes as after the equivalent snapshot', async () => {
    const initialPlaces = generatePlaces(300, 3);
    const updatedPlaces = generatePlaces(100, 4);
    const database = await createPlaceDatabase(initialPlaces);
    const expectedDatabase = await createPlaceDatabase([
      ...updatedPlaces,
      ...initialPlaces.slice(200),
    ]);

    await writeChanges(database, {
      upserts: updatedPlaces,
      deletedIds: initialPlaces.slice(100, 200).map(({ id }) => id),
    });

    const readAnswers = async (executor: SqlExecutor) => ({
      cells: await readPlaceCells(executor, {
        bounds: getBoundingBox(TEST_ORIGIN, 400_000),
        zoom: 10,
        categories: PLACE_CATEGORIES,
      }),
      matchingIds: new Set(await findIds(executor, { searchText: 'barack', limit: 300 })),
      updatedPlace: await readPlace(executor, 'place-0'),
      deletedPlace: await readPlace(executor, 'place-100'),
    });
    expect(await readAnswers(database)).toEqual(await readAnswers(expectedDatabase));
  });

  it('deletes the stored places on a reset', async () => {
    const database = await createPlaceDatabase([createTestPlace('old', 100)]);

    await writeChanges(database, { isReset: true, upserts: [createTestPlace('new', 200)] });

    expect(await findIds(database)).toEqual(['new']);
    expect(await findIds(database, { searchText: 'old' })).toEqual([]);
  });
});
