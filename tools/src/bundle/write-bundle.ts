import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import type { BundleManifest, PackageLicense } from '@guide/core/dataset';
import { OperatorError } from '@guide/core/errors';
import type { PublicFeedRoute } from '@guide/core/feeds';
import {
  readAddressFile,
  readDatasetManifest,
  readStreetFile,
  replaceDirectory,
} from '@guide/dataset';
import { writePublicSnapshot } from '@guide/replica/feeds';
import { createLibsqlDriver } from '@guide/replica/node';
import { createDatabase } from '@guide/replica/sqlite';
import {
  findLoadedManifest,
  IMPORT_LOCK_NAME,
  PUBLIC_FEEDS,
  readFeedSnapshot,
  republishOutdatedRecords,
  withAdvisoryLock,
  withDatabase,
  type Database,
} from '@guide/server/data';
import { listAppLicenses } from './list-app-licenses';

const APP_BUNDLE_DIRECTORY = fileURLToPath(
  new URL('../../../apps/mobile/assets/dataset', import.meta.url),
);
const BUNDLE_FILE_NAMES = {
  manifest: 'manifest.json',
  streets: 'streets.bin',
  addresses: 'addresses.bin',
  database: 'public.db',
  licenses: 'licenses.jsonl',
};

/** The installed packages do not change while a process runs, and listing them takes 0.2 s. */
let appLicenses: PackageLicense[] | undefined;

interface BundleOptions {
  datasetDirectory: string;
  /** The database into which that dataset was loaded. */
  databaseUrl: string;
  /** Omitted: the app's assets. */
  outputDirectory?: string;
  allowSample?: boolean;
}

function createSampleError(problem: string): OperatorError {
  return new OperatorError(
    `${problem}, which a store build must not ship. Pass --allow-sample to bundle it.`,
  );
}

async function readSnapshot(
  database: Database,
  route: PublicFeedRoute<unknown>,
  allowSample: boolean,
) {
  const feed = PUBLIC_FEEDS.find((candidate) => candidate.route.path === route.path);
  if (!feed) throw new Error(`The server has no feed for ${route.path}`);
  await republishOutdatedRecords(database, feed);
  const snapshot = await readFeedSnapshot(database, feed);
  if (!allowSample && snapshot.upserts.some((record) => 'isSample' in record && record.isSample)) {
    throw createSampleError(`The feed ${feed.name} holds sample content`);
  }
  return snapshot;
}

/** Writes the data that the app ships with. On failure the previous bundle is unchanged. */
export async function writeBundle({
  datasetDirectory,
  databaseUrl,
  outputDirectory = APP_BUNDLE_DIRECTORY,
  allowSample = false,
}: BundleOptions): Promise<BundleManifest> {
  const { coverage, ...datasetManifest } = await readDatasetManifest(datasetDirectory);
  const { dataDate, isSample, attribution } = datasetManifest;
  if (isSample && !allowSample) throw createSampleError(`${datasetDirectory} is a sample`);
  const streetFile = await readStreetFile(datasetDirectory);
  const addressFile = await readAddressFile(datasetDirectory, datasetManifest);

  async function writeFiles(database: Database): Promise<BundleManifest> {
    if (!isDeepStrictEqual(await findLoadedManifest(database), datasetManifest)) {
      throw new OperatorError(
        `The database does not hold ${datasetDirectory}. Run data:load first.`,
      );
    }
    const manifest: BundleManifest = {
      bundleId: randomUUID(),
      createdAt: new Date().toISOString(),
      isPublishable: !allowSample,
      dataDate,
      isSample,
      attribution,
      coverage,
    };
    await replaceDirectory(outputDirectory, Object.values(BUNDLE_FILE_NAMES), async (directory) => {
      const connection = await createLibsqlDriver(directory).openConnection(
        BUNDLE_FILE_NAMES.database,
      );
      const publicDatabase = createDatabase(connection);
      try {
        await writePublicSnapshot(publicDatabase, manifest, (route) =>
          readSnapshot(database, route, allowSample),
        );
        await connection.executeScript('VACUUM');
      } finally {
        await publicDatabase.closeConnection();
      }
      await writeFile(path.join(directory, BUNDLE_FILE_NAMES.streets), streetFile);
      await writeFile(path.join(directory, BUNDLE_FILE_NAMES.addresses), addressFile);
      await writeFile(path.join(directory, BUNDLE_FILE_NAMES.manifest), JSON.stringify(manifest));
      appLicenses ??= listAppLicenses();
      const licenseLines = appLicenses.map((license) => JSON.stringify(license));
      await writeFile(path.join(directory, BUNDLE_FILE_NAMES.licenses), licenseLines.join('\n'));
    });
    return manifest;
  }

  // Phones treat every map release before `createdAt` as bundled, so no load may be in progress.
  return withDatabase(databaseUrl, (database) =>
    withAdvisoryLock(database, IMPORT_LOCK_NAME, () => writeFiles(database)),
  );
}
