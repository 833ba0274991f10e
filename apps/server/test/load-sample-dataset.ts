import type { MapRelease } from '@guide/core/contracts/map-release';
import type { Clock } from '@guide/core/time';
import { readDatasetManifest, type Dataset, type DatasetManifest } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { findMapRelease, publishMap } from '../src/modules/dataset';
import { loadDataset } from '../src/modules/imports';
import type { TestServer } from './test-server';

/** Road reports need a dataset, since they are rejected outside its coverage. */
export async function loadSampleDataset({
  database,
  clock,
  refreshFeeds,
}: TestServer<Clock>): Promise<void> {
  await loadDataset(database, await getDatasetDirectory('sample'), { clock, allowSample: true });
  await refreshFeeds();
}

/** Offers `mapFiles` to phones as a real map with the sample's coverage. */
export async function publishTestMap(
  { database, clock }: TestServer<Clock>,
  mapFiles: Dataset['mapFiles'],
  metadata: Partial<DatasetManifest> = {},
): Promise<MapRelease> {
  const sampleManifest = await readDatasetManifest(await getDatasetDirectory('sample'));
  const manifest = { ...sampleManifest, isSample: false, ...metadata };
  await database.transaction((transaction) =>
    publishMap(transaction, { manifest, mapFiles }, clock),
  );
  return (await findMapRelease(database))!;
}
