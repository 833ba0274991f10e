import { z } from 'zod';
import { PROMOTION_CATEGORIES, promotionCategorySchema } from '../promotions';
import { ROAD_EVENT_TYPES, roadEventTypeSchema } from '../road-events';

export const notificationPreferencesSchema = z.object({
  promoCategories: z.array(promotionCategorySchema).max(PROMOTION_CATEGORIES.length),
  roadTypes: z.array(roadEventTypeSchema).max(ROAD_EVENT_TYPES.length),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

/** Promotions are opt-in; road alerts are opt-out. */
export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  promoCategories: [],
  roadTypes: [...ROAD_EVENT_TYPES],
};
