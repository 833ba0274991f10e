import { hash } from 'node:crypto';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { readDatasetManifest } from '@guide/dataset';
import { sql } from 'drizzle-orm';
import { withAdvisoryLock } from '../src/infrastructure/database';
import { findLoadedManifest } from '../src/modules/dataset';
import { loadDataset } from '../src/modules/imports';
import type { ServerContext } from '../src/server-module';
import {
  getLocalDatabaseUrl,
  hasDatabase,
  listMigrationIds,
  withMaintenanceDatabase,
} from './local-database';

/** Serializes the processes that build or load the dataset in `datasetDirectory`. */
export function withDatasetLock<TResult>(
  datasetDirectory: string,
  task: () => Promise<TResult>,
): Promise<TResult> {
  return withMaintenanceDatabase((database) =>
    withAdvisoryLock(database, `dev-dataset:${path.resolve(datasetDirectory)}`, task),
  );
}

/** Returns the URL of the dataset's database for `hasDemoContent`, and creates it if it is missing. */
export async function createDevDatabase(
  datasetDirectory: string,
  hasDemoContent: boolean,
): Promise<string> {
  const { isSample } = await readDatasetManifest(datasetDirectory);
  // A regenerated first migration cannot be applied to an existing database, whereas a later one can.
  const identity = [path.resolve(datasetDirectory), isSample, listMigrationIds()[0]].join();
  const name = `guide_dev_${hash('sha256', identity).slice(0, 12)}${hasDemoContent ? '' : '_no_demo'}`;
  await withMaintenanceDatabase(async (database) => {
    if (!(await hasDatabase(database, name)))
      await database.execute(sql`CREATE DATABASE ${sql.identifier(name)}`);
  });
  return getLocalDatabaseUrl(name);
}

/** The sample is loaded every time: it is small, and an edit of it may leave the manifest unchanged. */
export async function loadDatasetIfChanged(
  datasetDirectory: string,
  { database, clock }: ServerContext,
): Promise<void> {
  const { coverage, ...manifest } = await readDatasetManifest(datasetDirectory);
  if (manifest.isSample || !isDeepStrictEqual(manifest, await findLoadedManifest(database))) {
    await loadDataset(database, datasetDirectory, { clock, allowSample: true, force: true });
  }
}
