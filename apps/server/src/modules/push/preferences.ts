import {
  applyPreferenceChange,
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationPreferences,
  type PreferenceChange,
} from '@guide/core/notifications';
import { GUEST_ITEM_VERSION } from '@guide/core/schemas';
import type { Clock } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { getSingleRow, type SqlExecutor, type Transaction } from '../../infrastructure/database';
import { advanceItemVersion, readItemVersions } from '../../infrastructure/feeds';
import { lockUser } from '../accounts';
import { notificationPreferences } from './tables';

const DOCUMENT_NAME = 'preferences';

export async function getPreferences(
  executor: SqlExecutor,
  userId: string,
): Promise<NotificationPreferences> {
  const { promoCategories, mutedRoadTypes, revision } = notificationPreferences;
  const [preferences] = await executor
    .select({ promoCategories, mutedRoadTypes, revision })
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return preferences ?? DEFAULT_NOTIFICATION_PREFERENCES;
}

export async function readPreferenceDocument(executor: SqlExecutor, userId: string) {
  const versions = await readItemVersions(executor, { name: DOCUMENT_NAME, userId });
  return { ...(await getPreferences(executor, userId)), versions };
}

/**
 * A new opt-out always applies. A new opt-in is ignored if another device has opted out since
 * `baseRevision`, so neither an offline device nor a repeated request can undo that opt-out.
 * A guest's change applies only to an account whose member has made none.
 */
export async function changePreference(
  transaction: Transaction,
  userId: string,
  change: PreferenceChange,
  clock: Clock,
): Promise<void> {
  const { topic, isEnabled, deviceId, baseRevision, version } = change;
  const document = { name: DOCUMENT_NAME, userId };
  await lockUser(transaction, userId);
  if (version === GUEST_ITEM_VERSION) {
    const storedVersions = Object.values(await readItemVersions(transaction, document));
    if (Math.max(...storedVersions) > GUEST_ITEM_VERSION) return;
  }
  const rows = await transaction
    .insert(notificationPreferences)
    .values({ userId, ...DEFAULT_NOTIFICATION_PREFERENCES })
    .onConflictDoUpdate({ target: notificationPreferences.userId, set: { userId } })
    .returning();

  const { optOuts, ...preferences } = getSingleRow(rows);
  const optOut = optOuts[topic];
  const isOverridden = optOut && optOut.revision > baseRevision && optOut.deviceId !== deviceId;
  if (isEnabled && version === undefined && isOverridden) return;
  if (!(await advanceItemVersion(transaction, document, { id: topic, version }, clock))) return;

  const revision = preferences.revision + 1;
  await transaction
    .update(notificationPreferences)
    .set({
      ...applyPreferenceChange(preferences, change),
      revision,
      optOuts: isEnabled ? optOuts : { ...optOuts, [topic]: { revision, deviceId } },
    })
    .where(eq(notificationPreferences.userId, userId));
}
