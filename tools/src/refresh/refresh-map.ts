import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '@guide/core/errors';
import { getErrorMessage } from '@guide/core/text';
import { HOUR_MS, type Clock } from '@guide/core/time';
import { DATASET_FILE_NAMES, replaceDirectory, type DatasetManifest } from '@guide/dataset';
import { buildDataset } from '@guide/dataset/build';
import {
  downloadSource,
  findLoadedManifest,
  IMPORT_LOCK_NAME,
  loadDataset,
  readContent,
  withAdvisoryLock,
  withDatabase,
  withMigratedDatabase,
  type Database,
} from '@guide/server/data';

const DOWNLOAD_TIMEOUT_MS = HOUR_MS;
const MAX_EXTRACT_BYTES = 2e9;

interface RefreshOptions {
  databaseUrl: string;
  /** A file path or an HTTP URL. The URL may be a secret, so no message contains it. */
  extract: string;
  datasetDirectory: string;
  clock: Clock;
  force?: boolean;
}

async function downloadExtract(url: string, directory: string): Promise<string> {
  // osmium takes the format from the name.
  const filePath = path.join(directory, 'extract.osm.pbf');
  await writeFile(
    filePath,
    readContent(downloadSource(url, DOWNLOAD_TIMEOUT_MS), MAX_EXTRACT_BYTES),
  );
  return filePath;
}

/** A mirror that lags must not revert the map. */
async function assertNotOlder(database: Database, { dataDate }: DatasetManifest): Promise<void> {
  const loaded = await findLoadedManifest(database);
  if (dataDate && loaded?.dataDate && !loaded.isSample && dataDate < loaded.dataDate) {
    throw new OperatorError(
      `The extract has data of ${dataDate}, and the loaded map of ${loaded.dataDate}. Pass --force to load it.`,
    );
  }
}

/** Builds, loads and publishes a map. A failure changes neither the database nor `datasetDirectory`. */
export async function refreshMap({
  databaseUrl,
  extract,
  datasetDirectory,
  clock,
  force,
}: RefreshOptions) {
  // An unset variable in a crontab yields an empty value, which would mean the working directory.
  if (!extract || !datasetDirectory)
    throw new OperatorError('OSM_EXTRACT and DATASET_DIRECTORY must not be empty.');

  async function buildAndLoad(outputDirectory: string, temporaryDirectory: string) {
    const osmFile = /^https?:/i.test(extract)
      ? await downloadExtract(extract, temporaryDirectory)
      : extract;
    const manifest = await buildDataset({ osmFile, outputDirectory }).catch((error: unknown) => {
      throw new OperatorError(getErrorMessage(error));
    });
    const changes = await withDatabase(databaseUrl, (database) =>
      withAdvisoryLock(database, IMPORT_LOCK_NAME, async () => {
        if (!force) await assertNotOlder(database, manifest);
        return loadDataset(database, outputDirectory, { clock, force });
      }),
    );
    return { dataDate: manifest.dataDate, changes };
  }

  // Overlapping runs could leave the directory and the database with different datasets.
  return withMigratedDatabase(databaseUrl, (database) =>
    withAdvisoryLock(database, 'map-refresh', () =>
      replaceDirectory(datasetDirectory, Object.values(DATASET_FILE_NAMES), buildAndLoad),
    ),
  );
}
