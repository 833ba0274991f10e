import type { BundleManifest } from '@guide/core/dataset';
import type { FeedChanges, PublicFeedRoute } from '@guide/core/feeds';
import type { Database } from '../sqlite/database';
import { migrateKeyValueTable, writeValue } from '../sqlite/key-value-table';
import { applyFeedChanges, type FeedTable } from './feed-table';
import { PUBLIC_FEEDS } from './public-feeds';

export const BUNDLE_ID_KEY = 'bundle-id';

/**
 * Populates the empty `database` that `data:bundle` writes, with the code that later updates it.
 */
export async function writePublicSnapshot(
  database: Database,
  manifest: Pick<BundleManifest, 'bundleId' | 'createdAt'>,
  readSnapshot: (route: PublicFeedRoute<unknown>) => Promise<FeedChanges<unknown>>,
): Promise<void> {
  const feeds: { route: PublicFeedRoute<unknown>; table: FeedTable<unknown> }[] =
    Object.values(PUBLIC_FEEDS);
  await migrateKeyValueTable(database);
  await database.runTransaction(async (transaction) => {
    for (const { route, table } of feeds) {
      await transaction.executeScript(table.schemaSql);
      await applyFeedChanges(
        transaction,
        table,
        await readSnapshot(route),
        Date.parse(manifest.createdAt),
      );
    }
    await writeValue(transaction, BUNDLE_ID_KEY, manifest.bundleId);
  });
}
