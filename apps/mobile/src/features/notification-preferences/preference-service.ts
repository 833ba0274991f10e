import { createSerialQueue } from '@guide/core/async';
import { notificationRoutes } from '@guide/core/contracts/notifications';
import {
  applyPreferenceChange,
  DEFAULT_NOTIFICATION_PREFERENCES,
  notificationPreferencesSchema,
  preferenceChangeSchema,
  type NotificationPreferences,
  type NotificationTopic,
} from '@guide/core/notifications';
import type { PromotionCategory } from '@guide/core/promotions';
import { ROAD_EVENT_TYPES } from '@guide/core/road-events';
import { MINUTE_MS } from '@guide/core/time';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { loadDeviceId } from '../../storage/device-id';
import { openPersistentStore } from '../../storage/persistent-store';

const DOWNLOAD_INTERVAL_MS = 15 * MINUTE_MS;

/** The latest preferences that the server returned, and whose they are. */
const snapshotSchema = z.object({
  userId: z.string().nullable().default(null),
  preferences: notificationPreferencesSchema.default(DEFAULT_NOTIFICATION_PREFERENCES),
});

/** Stored apart, so that the alerts that a member turns off stay on for the device's next user. */
const guestStateSchema = snapshotSchema.pick({ preferences: true });

interface PreferenceState {
  /** Empty for a guest. The road event types are in `settings.alertedRoadEventTypes`. */
  promoCategories: readonly PromotionCategory[];
  hasUnsentChanges: boolean;
}

/**
 * Shows the account's preferences with the device's unsent changes on top. Only changes are
 * uploaded, one topic each, so a device never writes back a value that it merely cached.
 */
export async function createPreferenceService(context: RuntimeContext) {
  const { outbox, platform, session, settings, sync, userDatabase } = context;
  const deviceId = await loadDeviceId(userDatabase, platform.createUuid);
  const snapshot = await openPersistentStore(
    userDatabase,
    'notification-preferences',
    snapshotSchema,
  );
  const guest = await openPersistentStore(userDatabase, 'guest-preferences', guestStateSchema);
  const store = createStore<PreferenceState>(() => ({
    promoCategories: [],
    hasUnsentChanges: false,
  }));
  const enqueueTask = createSerialQueue();
  const queue = await outbox.openQueue({
    type: 'preference-change',
    payloadSchema: preferenceChangeSchema,
    async sendPayload(body, { api, userId }) {
      await storeSnapshot(userId, await api.request(notificationRoutes.changePreference, { body }));
    },
  });

  function getPreferences(): NotificationPreferences {
    const { userId, preferences } = snapshot.store.getState();
    const basePreferences =
      userId !== null && userId === session.getUserId()
        ? preferences
        : guest.store.getState().preferences;
    const changes = queue.store.getState().entries.map(({ payload }) => payload);
    return changes.reduce(applyPreferenceChange, basePreferences);
  }

  async function publishPreferences(): Promise<void> {
    const { promoCategories, roadTypes } = getPreferences();
    store.setState({
      promoCategories,
      hasUnsentChanges: queue.store.getState().entries.length > 0,
    });
    if (!shallow(roadTypes, settings.store.getState().alertedRoadEventTypes)) {
      await settings.updateState({ alertedRoadEventTypes: roadTypes });
    }
  }

  function queueChange(
    userId: string,
    topic: NotificationTopic,
    isEnabled: boolean,
  ): Promise<void> {
    const payload = { topic, isEnabled, deviceId, baseRevision: getPreferences().revision };
    return queue.addEntry({ userId, id: topic, payload });
  }

  function changeGuestRoadType(topic: NotificationTopic, isEnabled: boolean): Promise<void> {
    return guest.updateState(({ preferences }) => ({
      preferences: {
        ...applyPreferenceChange(preferences, { topic, isEnabled }),
        promoCategories: [],
      },
    }));
  }

  function storeSnapshot(userId: string, preferences: NotificationPreferences): Promise<void> {
    return enqueueTask(async () => {
      if (userId !== session.getUserId()) return;
      // An account without preferences adopts the alerts that its member turned off as a guest.
      if (preferences.revision === 0) {
        const { roadTypes } = getPreferences();
        const mutedTypes = ROAD_EVENT_TYPES.filter((type) => !roadTypes.includes(type));
        for (const type of mutedTypes) await queueChange(userId, type, false);
      }
      await snapshot.updateState({ userId, preferences });
      await publishPreferences();
    });
  }

  /** Sends a rejected opt-out again, and reverts a rejected opt-in. */
  async function resolveRejectedChanges(): Promise<void> {
    const userId = session.getUserId();
    for (const { id, payload, rejectionCode } of queue.store.getState().entries) {
      if (userId === null || rejectionCode === null) continue;
      await (payload.isEnabled ? queue.removeEntry(id) : queue.addEntry({ userId, id, payload }));
    }
  }

  async function synchronizeData(): Promise<void> {
    const userId = session.getUserId();
    if (userId === null) return;
    const baseSnapshot = snapshot.store.getState();
    const preferences = await session
      .createUserApi(userId)
      .request(notificationRoutes.getPreferences, {});
    // An upload that finished meanwhile has stored newer preferences.
    if (snapshot.store.getState() === baseSnapshot) await storeSnapshot(userId, preferences);
    await enqueueTask(resolveRejectedChanges);
  }

  await publishPreferences();
  // The queue reloads its entries after each change of the signed-in member too.
  context.addDisposer(
    queue.store.subscribe(
      () => void enqueueTask(() => publishPreferences()).catch(platform.reportError),
    ),
  );
  session.addDeletionListener(() => snapshot.updateState(snapshotSchema.parse({})));
  sync.registerTask({ intervalMs: DOWNLOAD_INTERVAL_MS, synchronizeData });

  return {
    store,
    synchronizeData,
    /** A guest can change only the road event types. */
    setTopicEnabled: (topic: NotificationTopic, isEnabled: boolean): Promise<void> =>
      enqueueTask(async () => {
        const userId = session.getUserId();
        if (userId === null) await changeGuestRoadType(topic, isEnabled);
        else await queueChange(userId, topic, isEnabled);
        await publishPreferences();
      }),
  };
}
