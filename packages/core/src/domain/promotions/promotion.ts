import { z } from 'zod';
import { DAY_MS, fromLocalTimeMs } from '../../lib/time';
import { discountPercentSchema } from '../places';

export const PROMOTION_CATEGORIES = [
  'fashion',
  'groceries',
  'dining',
  'health',
  'home',
  'electronics',
  'sport',
  'automotive',
  'leisure',
  'services',
] as const;
export const promotionCategorySchema = z.enum(PROMOTION_CATEGORIES);
export type PromotionCategory = z.infer<typeof promotionCategorySchema>;

export const promotionContentSchema = z.object({
  title: z.string().trim().min(1).max(100),
  description: z.string().trim().max(500),
  category: promotionCategorySchema,
  discountPercent: discountPercentSchema.optional(),
  /** The last valid day, in Europe/Budapest. */
  validTo: z.iso.date(),
});
export type PromotionContent = z.infer<typeof promotionContentSchema>;

export const promotionSchema = promotionContentSchema.extend({
  id: z.string(),
  placeId: z.string(),
});
export type Promotion = z.infer<typeof promotionSchema>;

export function getPromotionEndMs({ validTo }: Pick<Promotion, 'validTo'>): number {
  return fromLocalTimeMs(Date.parse(validTo) + DAY_MS);
}

export function isPromotionActive(promotion: Pick<Promotion, 'validTo'>, timeMs: number): boolean {
  return timeMs < getPromotionEndMs(promotion);
}
