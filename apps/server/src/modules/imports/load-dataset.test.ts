import { cp, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { systemClock } from '@guide/core/time';
import { readDataset } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../../test';
import { closeDatabase, openDatabase, type Database } from '../../infrastructure/database';
import { readFeedSnapshot } from '../../infrastructure/feeds';
import { baseMapFeatures } from '../dataset/tables';
import { placeFeed } from '../places';
import { places } from '../places/tables';
import { roadEventFeed } from '../road-events';
import { loadDataset } from './load-dataset';

const sampleDirectory = await getDatasetDirectory('sample');
const sample = await readDataset(sampleDirectory);
let database: Database;

beforeEach(async () => {
  const testDatabase = await createTestDatabase();
  database = openDatabase(testDatabase.url);
  return async () => {
    await closeDatabase(database);
    await testDatabase.drop();
  };
});

/** Copies the sample as a real dataset, with some of its JSON files replaced. */
async function createRealDataset(contentByFileName: Record<string, unknown> = {}): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'dataset-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(sampleDirectory, directory, { recursive: true });
  const files = {
    'manifest.json': { ...sample.manifest, isSample: false },
    'parking-zones.json': [],
    ...contentByFileName,
  };
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), JSON.stringify(content));
  }
  return directory;
}

function loadDirectory(
  directory: string,
  options: { allowSample?: boolean; force?: boolean } = {},
) {
  return loadDataset(database, directory, { clock: systemClock, ...options });
}

it('loads a sample only with allowSample, replaces it with real data, and never the reverse', async () => {
  await expect(loadDirectory(sampleDirectory)).rejects.toThrow('--allow-sample');
  await loadDirectory(sampleDirectory, { allowSample: true });

  const changes = await loadDirectory(await createRealDataset());

  expect(changes.parkingZones.retiredCount).toBe(sample.parkingZones.length);
  await expect(loadDirectory(sampleDirectory, { allowSample: true, force: true })).rejects.toThrow(
    'never replaces real data',
  );
});

it('publishes nothing when the same dataset is loaded again', async () => {
  await loadDirectory(sampleDirectory, { allowSample: true });
  const snapshot = await readFeedSnapshot(database, placeFeed);

  expect(await loadDirectory(sampleDirectory, { allowSample: true })).toMatchObject({
    places: { unchangedCount: sample.places.length },
    speedCameras: { unchangedCount: sample.speedCameras.length },
    parkingZones: { unchangedCount: sample.parkingZones.length },
  });
  expect(await readFeedSnapshot(database, placeFeed)).toEqual(snapshot);
});

it('updates and retires its own records, but none that a user edited or removed', async () => {
  const [updated, retired, edited, removed, ...unchanged] = sample.places;
  await loadDirectory(await createRealDataset());
  await database.update(places).set({ isEdited: true }).where(eq(places.name, edited!.name));
  await database
    .update(places)
    .set({ isEdited: true, status: 'removed' })
    .where(eq(places.name, removed!.name));

  const records = [{ ...updated, phone: undefined }, removed, ...unchanged];
  const changes = await loadDirectory(await createRealDataset({ 'places.json': records }));

  expect(changes.places).toMatchObject({ createdCount: 0, updatedCount: 1, retiredCount: 1 });
  const rowByName = new Map((await database.select().from(places)).map((row) => [row.name, row]));
  expect(
    [updated, retired, edited, removed].map((place) => rowByName.get(place!.name)),
  ).toMatchObject([
    { status: 'live', phone: null },
    { status: 'retired' },
    { status: 'live' },
    { status: 'removed' },
  ]);
});

it('retires over 10% only with force, and restores records that are listed again', async () => {
  const fullDirectory = await createRealDataset();
  const reducedDirectory = await createRealDataset({
    'speed-cameras.json': sample.speedCameras.slice(1),
  });
  const countPermanentCameras = async () =>
    (await readFeedSnapshot(database, roadEventFeed)).upserts.filter((event) => !event.validTo)
      .length;
  await loadDirectory(fullDirectory);

  await expect(loadDirectory(reducedDirectory)).rejects.toThrow('--force');
  expect(await countPermanentCameras()).toBe(sample.speedCameras.length);
  await loadDirectory(reducedDirectory, { force: true });
  expect(await countPermanentCameras()).toBe(sample.speedCameras.length - 1);
  await loadDirectory(fullDirectory);
  expect(await countPermanentCameras()).toBe(sample.speedCameras.length);
});

it('names a truncated file and keeps the previous dataset', async () => {
  const directory = await createRealDataset();
  await loadDirectory(directory);
  const featureCount = await database.$count(baseMapFeatures);

  for (const fileName of ['base-map.jsonl', 'places.json', 'manifest.json']) {
    await truncate(path.join(directory, fileName), 300);
    await expect(loadDirectory(directory)).rejects.toThrow(fileName);
  }
  expect(await database.$count(baseMapFeatures)).toBe(featureCount);
});
