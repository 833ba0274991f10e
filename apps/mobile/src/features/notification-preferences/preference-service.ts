import { notificationRoutes } from '@guide/core/contracts/notifications';
import {
  applyPreferenceChange,
  DEFAULT_NOTIFICATION_PREFERENCES,
  isTopicEnabled,
  preferenceChangeSchema,
  type NotificationTopic,
} from '@guide/core/notifications';
import { roadEventTypeSchema } from '@guide/core/road-events';
import { migrateDatabase } from '@guide/replica/sqlite';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { createDerivedStore } from '../../storage/derived-store';
import { loadDeviceId } from '../../storage/device-id';
import { openMemberDocument } from '../../sync/member-document';
import { startPushRegistration } from './push-registration';

const MIGRATIONS = [
  // Release 1.0 stored which of its six road event types were allowed.
  `INSERT INTO documents (owner_id, name, value)
  SELECT ifnull(stored.value ->> 'userId', ''), 'preference-change', (
    SELECT json_object(
      'promoCategories', stored.value -> '$.preferences.promoCategories',
      'revision', stored.value ->> '$.preferences.revision',
      'mutedRoadTypes', json_group_array(road_type.value),
      'versions', json_group_object(road_type.value, 0)
    )
    FROM json_each('["speedcam","superSpeedcam","police","authorityCheck","accident","closure"]') AS road_type
    WHERE road_type.value NOT IN (SELECT value FROM json_each(stored.value, '$.preferences.roadTypes'))
  )
  FROM key_values AS stored
  WHERE CASE WHEN json_valid(stored.value) THEN stored.key = 'guest-preferences'
    OR (stored.key = 'notification-preferences' AND stored.value ->> 'userId' NOT NULL) END;
  DELETE FROM key_values WHERE key IN ('guest-preferences', 'notification-preferences')`,
];

export type PreferenceService = Awaited<ReturnType<typeof createPreferenceService>>;

export async function createPreferenceService(context: RuntimeContext) {
  const { platform, session, userDatabase } = context;
  const { getPushStatus } = await startPushRegistration(context);
  await migrateDatabase(userDatabase, 'preferences', MIGRATIONS);
  const deviceId = await loadDeviceId(userDatabase, platform.createUuid);
  const document = await openMemberDocument(context, {
    name: 'preference-change',
    valueSchema: notificationRoutes.getPreferences.response,
    changeSchema: preferenceChangeSchema,
    defaultValue: { ...DEFAULT_NOTIFICATION_PREFERENCES, versions: {} },
    fetchValue: (api) => api.request(notificationRoutes.getPreferences, {}),
    sendChange: (body, api) => api.request(notificationRoutes.changePreference, { body }),
    applyChange: (value, change) => ({ ...value, ...applyPreferenceChange(value, change) }),
    createChange: (topic, value) => ({
      topic,
      isEnabled: isTopicEnabled(value, topic),
      deviceId,
      baseRevision: value.revision,
    }),
    shouldRetry: ({ isEnabled }) => !isEnabled,
    keepsGuestValue: true,
  });

  return {
    store: createDerivedStore(document.store, ({ value, hasUnsentChanges }) => ({
      promoCategories: value.promoCategories,
      mutedRoadTypes: value.mutedRoadTypes,
      hasUnsentChanges,
    })),
    synchronizeData: document.synchronizeData,
    getPushStatus,
    /** Throws for a guest unless `topic` is a road event type. */
    async setTopicEnabled(topic: NotificationTopic, isEnabled: boolean): Promise<void> {
      if (!roadEventTypeSchema.safeParse(topic).success) session.requireUserId();
      const baseRevision = document.store.getState().value.revision;
      await document.submitChange({
        id: topic,
        payload: { topic, isEnabled, deviceId, baseRevision },
      });
    },
  };
}
