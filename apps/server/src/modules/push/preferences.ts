import {
  applyPreferenceChange,
  DEFAULT_NOTIFICATION_PREFERENCES,
  type NotificationPreferences,
  type PreferenceChange,
} from '@guide/core/notifications';
import { eq } from 'drizzle-orm';
import { getSingleRow, type SqlExecutor, type Transaction } from '../../infrastructure/database';
import { notificationPreferences } from './tables';

export async function getPreferences(
  executor: SqlExecutor,
  userId: string,
): Promise<NotificationPreferences> {
  const { promoCategories, roadTypes, revision } = notificationPreferences;
  const [preferences] = await executor
    .select({ promoCategories, roadTypes, revision })
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return preferences ?? DEFAULT_NOTIFICATION_PREFERENCES;
}

/**
 * An opt-out always applies. An opt-in is ignored if another device has opted out since
 * `baseRevision`, so neither an offline device nor a repeated request can undo that opt-out.
 */
export async function changePreference(
  transaction: Transaction,
  userId: string,
  change: PreferenceChange,
): Promise<void> {
  const { topic, isEnabled, deviceId, baseRevision } = change;
  // The upsert locks the row, whether or not it existed.
  const rows = await transaction
    .insert(notificationPreferences)
    .values({ userId, ...DEFAULT_NOTIFICATION_PREFERENCES })
    .onConflictDoUpdate({ target: notificationPreferences.userId, set: { userId } })
    .returning();

  const { optOuts, ...preferences } = getSingleRow(rows);
  const optOut = optOuts[topic];
  if (isEnabled && optOut && optOut.revision > baseRevision && optOut.deviceId !== deviceId) return;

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
