import { randomUUID } from 'node:crypto';
import { importRoutes, type ImportRecordType } from '@guide/core/contracts/imports';
import { parkingModerationRoutes, parkingRoutes } from '@guide/core/contracts/parking';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { placeRoutes } from '@guide/core/contracts/places';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { SourcePlace, SourceSpeedCamera } from '@guide/core/dataset';
import { getDistanceMeters, offsetCoordinates, type Coordinates } from '@guide/core/geo';
import { extractListing, type Place, type PlaceContent } from '@guide/core/places';
import { formatTimestamp } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  advanceImport,
  createPromotionContent,
  findPublicRecord,
  importLines,
  listPublicRecords,
  previewImport,
  publishContent,
  startTestServer,
} from '../../../test';
import { createImporter, DATASET_SOURCE_NAME, type Importer } from '../../infrastructure/importer';
import { sourceRecords } from '../../infrastructure/importer/tables';
import { placeImportTarget } from '../places';
import { speedCameraImporter } from '../road-events';
import { placeImporter } from './place-importer';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

/** Each test has an area and source names of its own. */
let origin = { lat: 46.5, lon: 19 };
beforeEach(() => {
  origin = offsetCoordinates(origin, 0, 5000);
});

const getPosition = (eastMeters: number) => offsetCoordinates(origin, 90, eastMeters);
const formatPosition = (eastMeters: number) => Object.values(getPosition(eastMeters)).join();
const selectNearby = <TRecord extends Coordinates>(records: TRecord[]) =>
  records
    .filter((record) => getDistanceMeters(origin, record) < 2500)
    .sort((first, second) => first.lon - second.lon);
const listPlaces = async () =>
  selectNearby(await listPublicRecords(server, placeRoutes.listChanges));
const listCameras = async () =>
  selectNearby(await listPublicRecords(server, roadEventRoutes.listChanges));

async function importRecords<TRecord>(
  importer: Importer<TRecord>,
  records: TRecord[],
  sourceName = DATASET_SOURCE_NAME,
) {
  await server.database.transaction(async (transaction) => {
    const plan = await importer.planImport(transaction, records, { sourceName, isSample: false });
    await plan.applyChanges(formatTimestamp(server.clock.getTimeMs()));
  });
  await server.refreshFeeds();
}

function createPlace(eastMeters: number, values: Partial<SourcePlace> = {}): SourcePlace {
  return {
    sourceId: `node/${formatPosition(eastMeters)}`,
    category: 'carpark',
    name: 'Pinty',
    address: '',
    ...getPosition(eastMeters),
    ...values,
  };
}

function createCamera(
  eastMeters: number,
  values: Partial<SourceSpeedCamera> = {},
): SourceSpeedCamera {
  return {
    sourceId: `node/${formatPosition(eastMeters)}`,
    type: 'speedcam',
    street: 'M1',
    ...getPosition(eastMeters),
    ...values,
  };
}

const loadPlaces = (...places: SourcePlace[]) => importRecords(placeImporter, places);

/** Each row starts with its distance east of `origin`. */
function importRows(
  recordType: ImportRecordType,
  name: string,
  labels: string,
  ...rows: [number, string][]
) {
  return importLines(server, { recordType, sourceName: `${origin.lat} ${name}` }, [
    `lat,lon,${labels}`,
    ...rows.map(([eastMeters, cells]) => `${formatPosition(eastMeters)},${cells}`),
  ]);
}

function savePlace(place: Omit<Place, 'source'> | undefined, changes: Partial<PlaceContent>) {
  return moderator.api.request(placeModerationRoutes.savePlace, {
    params: { id: place!.id },
    body: { ...extractListing(place!), carPark: place!.carPark, ...changes },
  });
}

describe('a place', () => {
  it('takes each field from the highest source that states it, also after the next dataset', async () => {
    await loadPlaces(
      createPlace(0, { name: '', hours: '24/7', carPark: { capacity: 80, tariffPerHour: 300 } }),
    );
    const [{ id }] = (await listPlaces()) as [Place];

    const { changes, issues } = await importRows(
      'car-parks',
      'list',
      'name,fee',
      [3, 'Pinty P+R,500'],
      [900, 'Cinke,400'],
    );
    await loadPlaces(createPlace(0, { name: '', carPark: { capacity: 90, tariffPerHour: 350 } }));

    expect({ changes, issues }).toMatchObject({
      changes: { createdCount: 1, updatedCount: 1 },
      issues: [],
    });
    const [place] = await listPlaces();
    expect(place).toMatchObject({
      id,
      name: 'Pinty P+R',
      carPark: { capacity: 90, tariffPerHour: 500 },
    });
    expect(place?.hours).toBeUndefined();

    const { rejectionReason } = await importRows('car-parks', 'list', 'name,fee', [
      900,
      'Cinke,400',
    ]);
    expect(rejectionReason).toContain('retire 0 and remove values from 1 of the 2');
    expect(await listPlaces()).toMatchObject([
      { id, name: '', carPark: { tariffPerHour: 350 } },
      { name: 'Cinke' },
    ]);
  });

  it('stays one record when the dataset adds it later, renumbers it and drops it', async () => {
    await importRows('car-parks', 'list', 'name,fee', [0, 'Pinty parkoló,yes']);
    const [{ id }] = (await listPlaces()) as [Place];
    for (const places of [
      [createPlace(20, { carPark: { tariffPerHour: 0 } })],
      [createPlace(21)],
      [],
    ]) {
      await loadPlaces(...places);
      expect((await listPlaces()).map((place) => [place.id, place.carPark])).toEqual([
        [id, { hasFee: true }],
      ]);
    }
  });

  it.each([
    ['tobacco', 'Nemzeti Dohánybolt', 'Pinty és Társa Bt.', 30, 1, undefined],
    ['tobacco', 'Nemzeti Dohánybolt', 'Dohánybolt', 60, 1, 'doubtful-match'],
    ['tobacco', 'Nemzeti Dohánybolt', 'Dohánybolt', 120, 2, 'possible-duplicate'],
    ['pharmacy', 'Őrangyal Patika', 'ORANGYL GYOGYSZERTAR', 60, 1, undefined],
    ['pharmacy', 'Pinty Patika', 'Cinke Patika', 3, 2, 'possible-duplicate'],
    ['shop', 'Pinty Pékség', 'Pinty Virág', 15, 2, undefined],
    ['carpark', 'Pinty P1', 'Pinty P2', 15, 2, undefined],
  ] as const)(
    'of category %s named "%s" and "%s", %i m apart, is %i',
    async (category, name, importedName, eastMeters, expectedCount, expectedCode) => {
      await loadPlaces(
        createPlace(0, { category, name }),
        createPlace(1, { category: 'atm', name }),
      );
      for (let runIndex = 0; runIndex < 2; runIndex++) {
        const { issues } = await importRows('places', 'list', 'category,name', [
          eastMeters,
          `${category},${importedName}`,
        ]);
        if (runIndex === 0) expect(issues[0]?.problem?.code).toBe(expectedCode);
        expect(await listPlaces()).toHaveLength(expectedCount + 1);
      }
    },
  );

  it('matches only one row of a file', async () => {
    await loadPlaces(createPlace(0, { hours: '24/7' }));
    const { issues } = await importRows('car-parks', 'list', 'name', [20, 'Pinty'], [2, 'Pinty']);
    expect((await listPlaces()).map(({ hours }) => hours)).toEqual(['24/7', undefined]);
    expect(issues).toMatchObject([
      { location: 'row 2', problem: { code: 'possible-duplicate', distanceMeters: 20 } },
      { location: 'row 3', problem: { code: 'doubtful-match', distanceMeters: 2 } },
    ]);
  });

  it('names both records of an uncertain match', async () => {
    await loadPlaces(createPlace(0, { category: 'pharmacy', name: 'Pinty Patika' }));
    const { issues } = await importRows('places', 'list', 'category,name', [
      3,
      'pharmacy,Cinke Patika',
    ]);
    expect(issues[0]?.message).toMatch(/Cinke Patika.* kept apart from .*Pinty Patika/);
    expect(issues[0]?.problem?.recordLabel).toMatch(/^Cinke Patika/);
  });

  it.each([
    [3, 180, [500, undefined], undefined],
    [3, 80, [500, undefined], 'doubtful-match'],
    [8, 50, [undefined, 500, undefined], 'possible-duplicate'],
  ])(
    'without a name, a row %i m away and a neighbour %i m away give the tariffs %j',
    async (rowMeters, neighborMeters, expectedTariffs, expectedCode) => {
      await loadPlaces(createPlace(0, { name: '' }), createPlace(neighborMeters, { name: '' }));
      const { issues } = await importRows('car-parks', 'list', 'name,fee', [
        rowMeters,
        'Pinty,500',
      ]);
      expect(issues[0]?.problem?.code).toBe(expectedCode);
      expect((await listPlaces()).map(({ carPark }) => carPark?.tariffPerHour)).toEqual(
        expectedTariffs,
      );
    },
  );

  it('that was kept apart stays so when its file is imported again', async () => {
    await loadPlaces(createPlace(0, { name: '' }), createPlace(20, { name: '' }));
    const importList = () => importRows('car-parks', 'list', 'name', [0, 'Pinty'], [13, 'Cinke']);
    expect((await importList()).changes).toMatchObject({ createdCount: 1, updatedCount: 1 });
    expect((await importList()).changes).toMatchObject({ unchangedCount: 2 });
    expect(await listPlaces()).toHaveLength(3);
  });

  it('that was imported as a duplicate is merged by the next import', async () => {
    await loadPlaces(createPlace(0));
    const unmatchingImporter = createImporter({ ...placeImportTarget, matcher: undefined });
    await importRecords(
      unmatchingImporter,
      [createPlace(3, { sourceId: undefined })],
      `car-parks/${origin.lat} list`,
    );
    const [place, duplicate] = await listPlaces();

    const { rejectionReason } = await importRows('car-parks', 'list', 'name,fee', [3, 'Pinty,500']);

    expect([duplicate?.name, rejectionReason]).toEqual(['Pinty', null]);
    expect(await listPlaces()).toMatchObject([{ id: place?.id, carPark: { tariffPerHour: 500 } }]);
  });

  it('republishes its promotions when its category changes', async () => {
    await loadPlaces(createPlace(0, { category: 'shop' }));
    const [{ id: placeId }] = (await listPlaces()) as [Place];
    const owner = await server.createMember();
    await publishContent(owner, moderator, { type: 'claim', placeId, evidence: 'Tax number 123' });
    const promotionId = await publishContent(owner, moderator, createPromotionContent(placeId));

    const findPromotion = () => findPublicRecord(server, promotionRoutes.listChanges, promotionId);
    await savePlace((await listPlaces())[0], { discountPercent: 10 });

    await loadPlaces(createPlace(0, { category: 'tobacco' }));
    expect([await findPromotion(), (await listPlaces())[0]?.discountPercent]).toEqual([
      undefined,
      undefined,
    ]);
    await loadPlaces(createPlace(0, { category: 'shop' }));
    expect(await findPromotion()).toMatchObject({ placeId });
  });
});

describe("a moderator's", () => {
  const importCarPark = (cells: string) =>
    importRows('car-parks', 'list', 'name,fee,capacity,phone', [0, `Pinty,${cells}`]);

  it('edit holds for its fields only, until the source agrees with it', async () => {
    await importCarPark('400,80,+36 1 555 0100');
    await savePlace((await listPlaces())[0], {
      phone: '',
      carPark: { tariffPerHour: 500, capacity: 80 },
    });

    const { issues } = await importCarPark('450,90,+36 1 555 0101');
    expect((await importCarPark('460,90,+36 1 555 0101')).changes.preservedCount).toBe(1);

    expect(issues.map(({ problem }) => problem?.field).sort()).toEqual(['phone', 'tariffPerHour']);
    const [place] = await listPlaces();
    expect([place?.phone, place?.carPark]).toEqual([
      undefined,
      { tariffPerHour: 500, capacity: 90 },
    ]);
    await importCarPark('500,90,');
    await importCarPark('600,90,');
    expect(await listPlaces()).toMatchObject([{ carPark: { tariffPerHour: 600 } }]);
  });

  it('edit from before source records existed holds wherever the source differs', async () => {
    await importCarPark('400,80,+36 1 555 0100');
    const [place] = await listPlaces();
    await savePlace(place, { phone: '', carPark: { tariffPerHour: 500, capacity: 80 } });
    await server.database
      .update(sourceRecords)
      .set({ content: null })
      .where(eq(sourceRecords.rowId, place!.id));

    await importCarPark('400,80,+36 1 555 0100');
    await importCarPark('450,90,+36 1 555 0100');

    const [{ phone, carPark }] = (await listPlaces()) as [Place];
    expect([phone, carPark]).toEqual([undefined, { tariffPerHour: 500, capacity: 90 }]);
  });

  it('own place is completed by an import, and outlives it', async () => {
    await savePlace(
      { ...createPlace(2), id: randomUUID() },
      { carPark: { tariffPerHour: 500, capacity: 80 } },
    );
    await importCarPark('400,80,');
    await importCarPark('400,,+36 1 555 0100');
    const { issues } = await importRows('car-parks', 'list', 'name', [900, 'Cinke']);

    expect(issues).toMatchObject([{ problem: { code: 'unlisted-record-kept' } }]);
    expect(await listPlaces()).toMatchObject([
      { phone: '+36 1 555 0100', carPark: { tariffPerHour: 500, capacity: 80 } },
      { name: 'Cinke' },
    ]);
  });

  it('decisions in the preview reverse its matches, also for the next import', async () => {
    await loadPlaces(createPlace(0, { name: '' }), createPlace(500, { name: 'Régi' }));
    const rows: [number, string][] = [
      [20, 'Pinty'],
      [503, 'Cinke'],
    ];
    const params = await previewImport(server, moderator.api, `${origin.lat} list`, [
      'lat,lon,name',
      ...rows.map(([eastMeters, name]) => `${formatPosition(eastMeters)},${name}`),
    ]);
    const { result } = await moderator.api.request(importRoutes.getImport, { params });
    const problems = result!.issues.map(({ problem }) => problem!);
    expect(problems.map(({ code }) => code)).toEqual(['doubtful-match', 'possible-duplicate']);

    const matchDecisions = problems.map(({ code, match }) => ({
      ...match!,
      isSame: code === 'possible-duplicate',
    }));
    await moderator.api.request(importRoutes.confirmImport, {
      params,
      body: { force: false, matchDecisions },
    });
    await advanceImport(server, params);

    expect((await importRows('car-parks', 'list', 'name', ...rows)).changes.unchangedCount).toBe(2);
    expect((await listPlaces()).map(({ name }) => name)).toEqual(['', 'Pinty', 'Cinke']);
  });

  it('removal holds against another source', async () => {
    await loadPlaces(createPlace(3));
    const [{ id }] = (await listPlaces()) as [Place];
    await moderator.api.request(placeModerationRoutes.removePlace, {
      params: { id },
      body: { reason: 'Demolished' },
    });

    expect((await importCarPark('400,80,')).issues).toMatchObject([
      { problem: { code: 'removal-kept' } },
    ]);
    expect(await listPlaces()).toEqual([]);
  });

  it("paid hours do not freeze a zone's tariff", async () => {
    const ring = [0, 90, 180].map((heading) => offsetCoordinates(origin, heading, 100));
    const geometry = ring.map(({ lat, lon }) => ({ lat, long: lon }));
    const importZone = (fee: number, dataDate: string) =>
      importLines(server, { recordType: 'parking-zones', sourceName: 'zones', dataDate }, [
        JSON.stringify([{ zoneid: '9907', telepules: 'Pintyfalva', fee, geometry }]),
      ]);
    await importZone(400, '2025-01-06');
    const [zone] = await listPublicRecords(server, parkingRoutes.listZoneChanges);
    const paidPeriods = [{ dayType: 'workingDay' as const, startMinute: 480, endMinute: 1080 }];
    await moderator.api.request(parkingModerationRoutes.saveZone, {
      params: { id: zone!.id },
      body: { ...zone!, paidPeriods },
    });

    const { issues } = await importZone(600, '2026-01-05');

    expect(issues).toEqual([]);
    expect(await listPublicRecords(server, parkingRoutes.listZoneChanges)).toMatchObject([
      { tariffPerHour: 600, paidPeriods, dataDate: '2026-01-05' },
    ]);
  });
});

describe('a file with a new name', () => {
  const createRows = (rowCount: number, cell: string) =>
    Array.from({ length: rowCount }, (_, index): [number, string] => [
      200 * index,
      `P${index},${cell}`,
    ]);

  it('replaces its earlier edition', async () => {
    await importRows('car-parks', '2026', 'name,fee', ...createRows(10, '400'));
    expect(
      await importRows('car-parks', '2027', 'name,fee', ...createRows(9, '500')),
    ).toMatchObject({
      predecessorName: `${origin.lat} 2026`,
      rejectionReason: null,
      changes: { updatedCount: 9, retiredCount: 1 },
    });
    expect(await listPlaces()).toHaveLength(9);
  });

  it.each([
    ['other fields', 'name,capacity', 9],
    ['few of the records', 'name,fee', 4],
  ])('is a second source if it has %s', async (_description, labels, rowCount) => {
    await importRows('car-parks', 'tariffs', 'name,fee', ...createRows(10, '400'));
    await importRows('car-parks', 'other', labels, ...createRows(rowCount, '400'));
    expect((await listPlaces()).map(({ carPark }) => carPark?.tariffPerHour)).toEqual(
      Array(10).fill(400),
    );
  });
});

describe('a camera', () => {
  it('gains the type and the checks of each list, and stays on its road', async () => {
    await importRecords(speedCameraImporter, [createCamera(0)]);
    await importRows('speed-cameras', 'police', 'type,limit,street', [5, 'VÉDA,70,M1 17+000']);
    await importRows('speed-cameras', 'city', 'type', [8, 'piroslámpás kamera']);
    await importRecords(speedCameraImporter, [createCamera(0, { speedLimit: 90 })]);

    expect(await listCameras()).toMatchObject([
      {
        type: 'superSpeedcam',
        subtype: 'speedAndRedLight',
        speedLimit: 70,
        street: 'M1',
        ...origin,
      },
    ]);
  });

  it.each([
    [10, '100,', [100]],
    [10, ',', [undefined]],
    [10, '270,', [90, 270]],
    [50, '90,M1 17+000', [90]],
    [50, '90,M15', [90, 90]],
  ])(
    'for heading 90, and a row %i m away with heading and street "%s", give the headings %j',
    async (eastMeters, cells, expected) => {
      await importRecords(speedCameraImporter, [createCamera(0, { heading: 90 })]);
      await importRows('speed-cameras', 'list', 'heading,street', [eastMeters, cells]);
      expect((await listCameras()).map(({ heading }) => heading)).toEqual(expected);
    },
  );
});
