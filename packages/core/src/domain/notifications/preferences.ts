import { z } from 'zod';
import { changeVersionSchema } from '../../lib/schemas';
import { PROMOTION_CATEGORIES, promotionCategorySchema } from '../promotions';
import { ROAD_EVENT_TYPES, roadEventTypeSchema } from '../road-events';

const notificationTopicSchema = z.enum([...PROMOTION_CATEGORIES, ...ROAD_EVENT_TYPES]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

export const notificationPreferencesSchema = z.object({
  promoCategories: z.array(promotionCategorySchema),
  /** A type that a later release adds is in no stored list, so it alerts. */
  mutedRoadTypes: z.array(roadEventTypeSchema),
  /** The number of changes that the server has applied. */
  revision: z.int().min(0),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

/** Promotions are opt-in; road alerts are opt-out. */
export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  promoCategories: [],
  mutedRoadTypes: [],
  revision: 0,
};

export const preferenceChangeSchema = z.object({
  topic: notificationTopicSchema,
  isEnabled: z.boolean(),
  deviceId: z.uuid(),
  /** The revision that the device had when the member made the change. */
  baseRevision: z.int().min(0),
  version: changeVersionSchema,
});
export type PreferenceChange = z.infer<typeof preferenceChangeSchema>;

export function isTopicEnabled(preferences: NotificationPreferences, topic: string): boolean {
  const roadType = ROAD_EVENT_TYPES.find((type) => type === topic);
  return roadType
    ? !preferences.mutedRoadTypes.includes(roadType)
    : preferences.promoCategories.some((category) => category === topic);
}

export function applyPreferenceChange(
  preferences: NotificationPreferences,
  { topic, isEnabled }: Pick<PreferenceChange, 'topic' | 'isEnabled'>,
): NotificationPreferences {
  const isEnabledAfterChange = (candidate: NotificationTopic) =>
    candidate === topic ? isEnabled : isTopicEnabled(preferences, candidate);
  return {
    promoCategories: PROMOTION_CATEGORIES.filter(isEnabledAfterChange),
    mutedRoadTypes: ROAD_EVENT_TYPES.filter((type) => !isEnabledAfterChange(type)),
    revision: preferences.revision,
  };
}
