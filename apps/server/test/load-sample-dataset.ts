import type { Clock } from '@guide/core/time';
import { getDatasetDirectory } from '@guide/dataset/test';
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
