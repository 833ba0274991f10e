import type { PlatformServices } from '../platform/platform-services';
import { createDatabase, type Database } from './database';
import { readValue } from './key-value-table';

const DATABASE_NAME = 'public.db';
export const BUNDLE_ID_KEY = 'bundle-id';

/**
 * Opens the database of public data and passes it to `loadContents`. It has no migrations: a copy
 * that is missing, damaged or from another app version is replaced by the bundled one.
 */
export async function openPublicDatabase<TContents>(
  { databases, dataset }: Pick<PlatformServices, 'databases' | 'dataset'>,
  bundleId: string,
  loadContents: (database: Database) => Promise<TContents>,
): Promise<TContents> {
  async function openInstalledDatabase(): Promise<TContents> {
    const database = createDatabase(await databases.openConnection(DATABASE_NAME));
    try {
      const installedBundleId = await readValue(database, BUNDLE_ID_KEY);
      if (installedBundleId !== bundleId) {
        throw new Error(`${DATABASE_NAME} has bundleId ${installedBundleId}, expected ${bundleId}`);
      }
      return await loadContents(database);
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  try {
    return await openInstalledDatabase();
  } catch {
    await dataset.installPublicDatabase(DATABASE_NAME);
    return openInstalledDatabase();
  }
}
