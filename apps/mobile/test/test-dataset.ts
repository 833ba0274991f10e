import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { BundleManifest } from '@guide/core/dataset';
import { PUBLIC_FEEDS, writePublicSnapshot, type FeedTable } from '@guide/replica/feeds';
import { createLibsqlDriver } from '@guide/replica/node';
import { createDatabase } from '@guide/replica/sqlite';
import { createBufferSource } from '@guide/streets';
import { encodeAddressFile } from '@guide/streets/addresses';
import type { BundledDataset } from '../src/platform/dataset/bundled-dataset';

type PublicFeeds = typeof PUBLIC_FEEDS;

type FeedRecords = {
  [TName in keyof PublicFeeds]?: PublicFeeds[TName]['table'] extends FeedTable<infer TRecord>
    ? TRecord[]
    : never;
};

/** The data that the app ships with. An omitted feed is empty. */
export interface TestBundle extends FeedRecords {
  /** A new value simulates an app update. */
  bundleId?: string;
  manifest?: Partial<BundleManifest>;
  streetFile?: Uint8Array;
  addressFile?: Uint8Array;
}

const COVERAGE: BundleManifest['coverage'] = {
  type: 'MultiPolygon',
  // prettier-ignore
  coordinates: [[[[16, 45.7], [23, 45.7], [23, 48.6], [16, 48.6], [16, 45.7]]]],
};

export function createTestDataset(
  databaseDirectory: string,
  bundle: TestBundle,
  createdAtMs: number,
): BundledDataset {
  const createdAt = new Date(createdAtMs).toISOString();
  const manifest: BundleManifest = {
    bundleId: bundle.bundleId ?? 'test-bundle',
    createdAt,
    dataDate: createdAt.slice(0, 10),
    isSample: true,
    attribution: 'Test data',
    coverage: COVERAGE,
    ...bundle.manifest,
  };
  const recordsByRoute = new Map<unknown, unknown[] | undefined>(
    Object.entries(PUBLIC_FEEDS).map(([name, { route }]) => [
      route,
      bundle[name as keyof PublicFeeds],
    ]),
  );

  return {
    readManifest: async () => manifest,
    async installPublicDatabase(databaseName) {
      await rm(path.join(databaseDirectory, databaseName), { force: true });
      const database = createDatabase(
        await createLibsqlDriver(databaseDirectory).openConnection(databaseName),
      );
      await database.executeScript('PRAGMA synchronous = OFF');
      // No server has this epoch, so the first synchronization replaces the records.
      await writePublicSnapshot(database, manifest, async (route) => ({
        epoch: manifest.bundleId,
        revision: 1,
        isReset: true,
        upserts: recordsByRoute.get(route) ?? [],
        deletedIds: [],
      }));
      await database.closeConnection();
    },
    async openStreetFile() {
      if (!bundle.streetFile) throw new Error('The test bundle has no streetFile');
      return createBufferSource(bundle.streetFile);
    },
    readLicenseFile: async () =>
      JSON.stringify({
        name: 'test-library',
        version: '1.0.0',
        license: 'MIT',
        text: 'Test terms',
      }),
    openAddressFile: async () =>
      createBufferSource(bundle.addressFile ?? encodeAddressFile([], [])),
  };
}
