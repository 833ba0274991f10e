import { bundleManifestSchema } from '@guide/core/dataset';
import type { ByteSource } from '@guide/streets';
import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { BundledDataset } from './bundled-dataset';
import { openFileSource } from './expo-file-source';

const SQLITE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** The output of `data:bundle`, as Metro's `require` returns it. */
export interface DatasetAssets {
  manifest: unknown;
  publicDatabaseModuleId: number;
  streetFileModuleId: number;
  addressFileModuleId: number;
  licenseFileModuleId: number;
}

/** Android's packaged assets are not files, so expo-asset first copies them to the cache. */
async function extractAsset(moduleId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri);
}

async function openAsset(moduleId: number): Promise<ByteSource> {
  return openFileSource(await extractAsset(moduleId));
}

export function createExpoBundledDataset(assets: DatasetAssets): BundledDataset {
  return {
    readManifest: async () => bundleManifestSchema.parse(assets.manifest),
    async installPublicDatabase(databaseName) {
      const directory = new Directory(encodeURI(`file://${defaultDatabaseDirectory}`));
      directory.create({ idempotent: true, intermediates: true });
      // An interrupted copy must not leave a partial database under the final name.
      const temporaryFile = new File(directory, `${databaseName}.tmp`);
      const bundledFile = await extractAsset(assets.publicDatabaseModuleId);
      await bundledFile.copy(temporaryFile, { overwrite: true });
      for (const suffix of SQLITE_FILE_SUFFIXES) {
        const oldFile = new File(directory, databaseName + suffix);
        if (oldFile.exists) oldFile.delete();
      }
      temporaryFile.rename(databaseName);
    },
    openStreetFile: () => openAsset(assets.streetFileModuleId),
    openAddressFile: () => openAsset(assets.addressFileModuleId),
    readLicenseFile: async () => (await extractAsset(assets.licenseFileModuleId)).text(),
  };
}
