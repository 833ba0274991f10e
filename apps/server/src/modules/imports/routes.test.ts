import { randomUUID } from 'node:crypto';
import { importRoutes } from '@guide/core/contracts/imports';
import { placeRoutes } from '@guide/core/contracts/places';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import {
  advanceImport,
  importLines,
  listPublicRecords,
  loadSampleDataset,
  previewImport,
  startTestServer,
} from '../../../test';
import { auditEntryView } from '../../infrastructure/audit';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const { api } = await server.createMember({ role: 'moderator' });

function createCarParkLines(name: string, rowCount: number, lon: number): string[] {
  return [
    'name,lat,lon',
    ...Array.from(
      { length: rowCount },
      (_, index) => `${name},${(47.1 + index / 10_000).toFixed(4)},${lon}`,
    ),
  ];
}

async function countPublishedPlaces(name: string): Promise<number> {
  await server.refreshFeeds();
  const places = await listPublicRecords(server, placeRoutes.listChanges);
  return places.filter((place) => place.name === name).length;
}

const getImport = (params: { id: string }) => api.request(importRoutes.getImport, { params });
const confirmImport = (params: { id: string }, force = false) =>
  api.request(importRoutes.confirmImport, { params, body: { force } });

async function completeImport(params: { id: string }, force?: boolean) {
  await confirmImport(params, force);
  await advanceImport(server, params);
  return getImport(params);
}

it('previews in a worker without writing, and imports once however often it is confirmed', async () => {
  const params = { id: randomUUID() };
  const lines = [...createCarParkLines('First', 2, 19), 'First,48.2,16.4', 'First,north,19'];
  const fileBase64 = Buffer.from(lines.join('\n')).toString('base64');
  const body = { recordType: 'car-parks', sourceName: 'first', fileBase64 } as const;

  expect(await api.request(importRoutes.uploadImport, { params, body })).toEqual({
    sourceName: 'first',
    status: 'previewing',
    progressPercent: 0,
  });
  await server.runDueJobs();

  expect(await getImport(params)).toMatchObject({
    status: 'previewed',
    result: {
      changes: { createdCount: 2 },
      records: [{ name: 'First' }, { name: 'First' }],
      issues: [
        { location: 'row 4', problem: { code: 'outside-coverage' } },
        { location: 'row 5', problem: { code: 'invalid-position', column: 'lat', value: 'north' } },
      ],
      requiresForce: false,
    },
  });
  expect(await countPublishedPlaces('First')).toBe(0);

  await Promise.all([confirmImport(params), confirmImport(params)]);
  await advanceImport(server, params);

  expect(await confirmImport(params)).toMatchObject({
    status: 'imported',
    progressPercent: 100,
    result: { changes: { createdCount: 2 } },
  });
  expect(await server.database.$count(auditEntryView, eq(auditEntryView.targetId, 'first'))).toBe(
    1,
  );
  for (const sourceName of ['first', 'renamed']) {
    const { result } = await completeImport(await previewImport(server, api, sourceName, lines));
    expect(result?.changes).toMatchObject({ createdCount: 0, unchangedCount: 2 });
  }
  expect(await countPublishedPlaces('First')).toBe(2);
});

it('requires force to retire a record while the file has an invalid row', async () => {
  await completeImport(
    await previewImport(server, api, 'second', createCarParkLines('Second', 20, 19.1)),
  );
  const lines = [...createCarParkLines('Second', 19, 19.1), 'Second,47.2x,19.1'];

  const { failure } = await completeImport(await previewImport(server, api, 'second', lines));
  expect(failure?.message).toContain("the file's invalid rows");
  expect(await countPublishedPlaces('Second')).toBe(20);
  await completeImport(await previewImport(server, api, 'second', lines), true);
  expect(await countPublishedPlaces('Second')).toBe(19);
});

it('retires no more than the preview showed', async () => {
  const importRows = (rowCount: number) =>
    importLines(
      server,
      { recordType: 'car-parks', sourceName: 'third' },
      createCarParkLines('Third', rowCount, 19.2),
    );
  await importRows(2);
  const params = await previewImport(server, api, 'third', createCarParkLines('Third', 1, 19.2));
  await importRows(5);

  expect(await completeImport(params, true)).toMatchObject({
    failure: { problem: { code: 'outdated-preview' } },
  });
  expect(await countPublishedPlaces('Third')).toBe(5);
});

it('commits in batches, and resumes after an interruption', async () => {
  const params = await previewImport(
    server,
    api,
    'fourth',
    createCarParkLines('Fourth', 1001, 19.3),
  );
  await confirmImport(params);
  await server.database.execute(sql`ALTER TABLE places ADD CONSTRAINT fault CHECK (lat <> 47.2)`);

  await expect(advanceImport(server, params)).rejects.toMatchObject({
    cause: { constraint: 'fault' },
  });
  expect(await getImport(params)).toMatchObject({ status: 'importing', progressPercent: 60 });
  expect(await countPublishedPlaces('Fourth')).toBe(1000);

  await server.database.execute(sql`ALTER TABLE places DROP CONSTRAINT fault`);
  await advanceImport(server, params);
  expect(await getImport(params)).toMatchObject({ status: 'imported' });
  expect(await countPublishedPlaces('Fourth')).toBe(1001);
});

it.each([
  ['no header', 'missing-columns'],
  ['name,lat,lon', 'no-records'],
])('rejects the file %j even with force', async (line, code) => {
  const params = await previewImport(server, api, 'second', [line]);
  expect(await completeImport(params, true)).toMatchObject({
    status: 'failed',
    failure: { problem: { code } },
  });
});
