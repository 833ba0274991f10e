import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runSteps } from '@guide/core/async';
import { placeRoutes } from '@guide/core/contracts/places';
import { BUDAPEST_CENTER } from '@guide/core/geo';
import { getDatasetDirectory } from '@guide/dataset/test';
import { PUBLIC_FEEDS, readFeedState } from '@guide/replica/feeds';
import { createLibsqlDriver } from '@guide/replica/node';
import { createDatabase } from '@guide/replica/sqlite';
import { loadDataset } from '@guide/server/data';
import { createTestDatabase, startTestServer } from '@guide/server/test';
import { createBufferSource } from '@guide/streets';
import { openAddressIndex } from '@guide/streets/addresses';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { getFixturePaths, RELEASES_DIRECTORY } from '../../test/release-fixtures/fixture-paths';
import { writeBundle } from './write-bundle';

const datasetDirectory = await getDatasetDirectory('sample');
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bundle-'));
const server = await startTestServer();
afterAll(() => Promise.all([server.stopServer(), rm(outputDirectory, { recursive: true })]));
await loadDataset(server.database, datasetDirectory, { clock: server.clock, allowSample: true });
const options = {
  datasetDirectory,
  outputDirectory,
  databaseUrl: server.context.settings.databaseUrl,
};
const manifest = await writeBundle({ ...options, allowSample: true });

it('writes a snapshot from which the first sync is empty', async () => {
  expect(await readdir(outputDirectory)).toEqual([
    'addresses.bin',
    'licenses.jsonl',
    'manifest.json',
    'public.db',
    'streets.bin',
  ]);
  const database = createDatabase(
    await createLibsqlDriver(outputDirectory).openConnection('public.db'),
  );
  onTestFinished(() => database.closeConnection());

  expect(await PUBLIC_FEEDS.parkingZones.table.readRecords(database)).toContainEqual(
    expect.objectContaining({ code: 'Z1', isSample: true }),
  );
  const { epoch, revision } = await readFeedState(database, PUBLIC_FEEDS.places.table.name);
  const page = await server.api.request(placeRoutes.listChanges, {
    query: { epoch, sinceRevision: revision },
  });
  expect(page).toMatchObject({ isReset: false, upserts: [], deletedIds: [] });
});

it('marks a bundle that may hold demo content as not publishable', () => {
  expect(manifest.isPublishable).toBe(false);
});

it('rejects a sample, and a database without the dataset, and keeps the previous bundle', async () => {
  const emptyDatabase = await createTestDatabase();
  onTestFinished(() => emptyDatabase.drop());

  await expect(writeBundle(options)).rejects.toThrow('--allow-sample');
  await expect(
    writeBundle({ ...options, allowSample: true, databaseUrl: emptyDatabase.url }),
  ).rejects.toThrow('data:load');
  expect(JSON.parse(await readFile(path.join(outputDirectory, 'manifest.json'), 'utf8'))).toEqual(
    manifest,
  );
});

it('bundles a dataset of release 1.0 with an index of its settlements', async () => {
  const { dataset } = getFixturePaths(path.join(RELEASES_DIRECTORY, '1.0'));
  await loadDataset(server.database, dataset, { clock: server.clock, allowSample: true });

  await writeBundle({ ...options, datasetDirectory: dataset, allowSample: true });

  const addressFile = await readFile(path.join(outputDirectory, 'addresses.bin'));
  const index = runSteps(openAddressIndex(createBufferSource(addressFile)));
  expect(index.searchAddresses('buda', { origin: BUDAPEST_CENTER, limit: 5 })).toMatchObject([
    { name: 'Budapest' },
  ]);
});
