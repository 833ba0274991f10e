import { bundleManifestSchema } from '@guide/core/dataset';
import { createBufferSource } from '@guide/streets';
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import type { BundledDataset } from '../../src/platform/dataset/bundled-dataset';
import { fetchPublicFile } from './public-files';

async function fetchDatasetBytes(fileName: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetchPublicFile(`dataset/${fileName}`)).arrayBuffer());
}

/** Fetches the files at run time, so that one web export works with any dataset. */
export function createBrowserDataset(): BundledDataset {
  return {
    readManifest: async () =>
      bundleManifestSchema.parse(await (await fetchPublicFile('dataset/manifest.json')).json()),
    async installPublicDatabase(databaseName) {
      const sourceDatabase = await deserializeDatabaseAsync(await fetchDatasetBytes('public.db'));
      await deleteDatabaseAsync(databaseName);
      const destDatabase = await openDatabaseAsync(databaseName);
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
      await sourceDatabase.closeAsync();
      await destDatabase.closeAsync();
    },
    openStreetFile: async () => createBufferSource(await fetchDatasetBytes('streets.bin')),
    openAddressFile: async () => createBufferSource(await fetchDatasetBytes('addresses.bin')),
    readLicenseFile: async () => (await fetchPublicFile('dataset/licenses.jsonl')).text(),
  };
}
