import { BUNDLE_ID_KEY } from '@guide/replica/feeds';
import { createDatabase, deleteValue, readValue, type Database } from '@guide/replica/sqlite';
import type { PlatformServices } from '../platform/platform-services';
import { isCorruptionError } from './database-corruption';

const DATABASE_NAME = 'public.db';

export const QUERY_CACHE_KEY = 'query-cache';

/** A launch reads few pages. Damage that a later query finds makes the next one replace the file. */
function invalidateOnCorruption(database: Database): Database {
  async function handleError(error: unknown): Promise<never> {
    if (isCorruptionError(error)) await deleteValue(database, BUNDLE_ID_KEY);
    throw error;
  }
  return {
    ...database,
    selectRows: <TRow>(...query: Parameters<Database['selectRows']>) =>
      database.selectRows<TRow>(...query).catch(handleError),
    runTransaction: (task) => database.runTransaction(task).catch(handleError),
  };
}

/**
 * Opens the database of public data and passes it to `loadContents`. It has no migrations: a copy
 * that is missing, damaged or from another app version is replaced by the bundled one.
 */
export async function openPublicDatabase<TContents>(
  platform: Pick<PlatformServices, 'databases' | 'dataset' | 'reportError'>,
  bundleId: string,
  loadContents: (database: Database) => Promise<TContents>,
): Promise<TContents> {
  async function openInstalledDatabase(expectedBundleId?: string): Promise<TContents> {
    const database = createDatabase(await platform.databases.openConnection(DATABASE_NAME));
    try {
      const installedBundleId = await readValue(database, BUNDLE_ID_KEY);
      if (expectedBundleId !== undefined && installedBundleId !== expectedBundleId) {
        throw new Error(
          `${DATABASE_NAME} has bundleId ${installedBundleId}, expected ${expectedBundleId}`,
        );
      }
      return await loadContents(invalidateOnCorruption(database));
    } catch (error) {
      await database.closeConnection();
      throw error;
    }
  }

  async function replaceDatabase(): Promise<TContents> {
    try {
      await platform.dataset.installPublicDatabase(DATABASE_NAME);
    } catch (installError) {
      // An update on a full disk must not lock the user out of their cards and parking session.
      const contents = await openInstalledDatabase().catch(() => {
        throw installError;
      });
      platform.reportError(installError);
      return contents;
    }
    return openInstalledDatabase(bundleId);
  }

  return openInstalledDatabase(bundleId).catch(replaceDatabase);
}
