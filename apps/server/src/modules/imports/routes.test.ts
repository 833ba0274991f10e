import { importRoutes, type ImportRecordType } from '@guide/core/contracts/imports';
import { placeRoutes } from '@guide/core/contracts/places';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { afterAll, expect, it } from 'vitest';
import positions from '../../../../../data/positions.json';
import { loadSampleDataset, startTestServer } from '../../../test';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const { api } = await server.createMember({ role: 'moderator' });

function createUpload(
  sourceName: string,
  lines: string[],
  recordType: ImportRecordType = 'car-parks',
) {
  return { recordType, sourceName, fileBase64: Buffer.from(lines.join('\n')).toString('base64') };
}

function createCarParkLines(name: string, rowCount: number): string[] {
  return [
    'name,lat,lon',
    ...Array.from({ length: rowCount }, (_, index) => `${name},47.${10 + index},19`),
  ];
}

async function countPublishedPlaces(name: string): Promise<number> {
  const { upserts } = await api.request(placeRoutes.listChanges, { query: { sinceRevision: 0 } });
  return upserts.filter((place) => place.name === name).length;
}

it('previews without writing, then imports idempotently', async () => {
  const body = createUpload('first', [...createCarParkLines('First', 2), 'First,48.2,16.4']);

  expect(await api.request(importRoutes.previewImport, { body })).toMatchObject({
    changes: { createdCount: 2 },
    records: [{ name: 'First' }, { name: 'First' }],
    issues: [{ location: 'row 4', message: expect.stringContaining('coverage') }],
    requiresForce: false,
  });
  expect(await countPublishedPlaces('First')).toBe(0);

  const results = await Promise.all(
    [body, body, { ...body, sourceName: 'renamed' }].map((body) =>
      api.request(importRoutes.applyImport, { body }),
    ),
  );
  expect(results.map(({ changes }) => changes.createdCount).sort()).toEqual([0, 0, 2]);
  expect(await countPublishedPlaces('First')).toBe(2);
});

it('requires force to retire a record while the file has an invalid row', async () => {
  await api.request(importRoutes.applyImport, {
    body: createUpload('second', createCarParkLines('Second', 20)),
  });
  const body = createUpload('second', [...createCarParkLines('Second', 19), 'Second,47.2x,19']);

  await expect(api.request(importRoutes.applyImport, { body })).rejects.toThrow('force-required');
  expect(await countPublishedPlaces('Second')).toBe(20);
  await api.request(importRoutes.applyImport, { body: { ...body, force: true } });
  expect(await countPublishedPlaces('Second')).toBe(19);
});

it('skips a known camera unless it adds a direction', async () => {
  const rows = [positions.twoWayCamera, positions.oneWayCamera].map(
    ({ lat, lon }) => `${lat + 0.0001},${lon},fix`,
  );
  const body = createUpload('cameras', ['lat,lon,type', ...rows], 'speed-cameras');

  expect(await api.request(importRoutes.applyImport, { body })).toMatchObject({
    changes: { createdCount: 1 },
    issues: [{ severity: 'skipped', location: 'row 2' }],
  });
});

it('skips a known camera of another type, and publishes one that adds a subtype', async () => {
  const { lat, lon } = positions.twoWayCamera;
  const importCameras = (sourceName: string, ...lines: string[]) =>
    api.request(importRoutes.applyImport, {
      body: createUpload(sourceName, lines, 'speed-cameras'),
    });

  const { issues } = await importCameras(
    'list',
    'lat,lon,type',
    `${lat},${lon},VÉDA`,
    '47.3,19,fix',
  );
  await importCameras('speedcam', 'X,Y,TYPE,SPEED,DirType,Direction', `${lon},${lat},3,0,0,0`);

  expect(issues).toMatchObject([{ severity: 'skipped', location: 'row 2' }]);
  const { upserts } = await api.request(roadEventRoutes.listChanges, {
    query: { sinceRevision: 0 },
  });
  expect(upserts.filter(({ subtype }) => subtype)).toMatchObject([
    { lat, lon, subtype: 'redLight' },
  ]);
});

it.each([['no header'], ['name,lat,lon']])('rejects the file %j even with force', async (line) => {
  const body = { ...createUpload('second', [line]), force: true };
  await expect(api.request(importRoutes.applyImport, { body })).rejects.toThrow(
    'invalid-import-file',
  );
});
