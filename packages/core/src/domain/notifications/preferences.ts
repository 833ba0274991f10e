import { z } from 'zod';
import { PROMOTION_CATEGORIES, promotionCategorySchema } from '../promotions';
import { ROAD_EVENT_TYPES, roadEventTypeSchema } from '../road-events';

const notificationTopicSchema = z.enum([...PROMOTION_CATEGORIES, ...ROAD_EVENT_TYPES]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

export const notificationPreferencesSchema = z.object({
  promoCategories: z.array(promotionCategorySchema),
  roadTypes: z.array(roadEventTypeSchema),
  /** The number of changes that the server has applied. */
  revision: z.int().min(0),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

/** Promotions are opt-in; road alerts are opt-out. */
export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  promoCategories: [],
  roadTypes: [...ROAD_EVENT_TYPES],
  revision: 0,
};

export const preferenceChangeSchema = z.object({
  topic: notificationTopicSchema,
  isEnabled: z.boolean(),
  deviceId: z.uuid(),
  /** The revision that the device had when the member made the change. */
  baseRevision: z.int().min(0),
});
export type PreferenceChange = z.infer<typeof preferenceChangeSchema>;

export function applyPreferenceChange(
  preferences: NotificationPreferences,
  { topic, isEnabled }: Pick<PreferenceChange, 'topic' | 'isEnabled'>,
): NotificationPreferences {
  const enabledTopics: NotificationTopic[] = [
    ...preferences.promoCategories,
    ...preferences.roadTypes,
  ];
  const isTopicEnabled = (candidate: NotificationTopic) =>
    candidate === topic ? isEnabled : enabledTopics.includes(candidate);
  return {
    promoCategories: PROMOTION_CATEGORIES.filter(isTopicEnabled),
    roadTypes: ROAD_EVENT_TYPES.filter(isTopicEnabled),
    revision: preferences.revision,
  };
}
