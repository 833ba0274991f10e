import {
  isPromotionActive,
  promotionContentSchema,
  type PromotionContent,
} from '@guide/core/promotions';
import { z } from 'zod';
import { parsePercentText, type WithPercentText } from '../percent-text';

export function createPromotionFormSchema(timeMs: number) {
  return z
    .transform((values: WithPercentText<PromotionContent>): PromotionContent => ({
      ...values,
      discountPercent: parsePercentText(values.discountPercent),
    }))
    .pipe(promotionContentSchema)
    .refine((promotion) => isPromotionActive(promotion, timeMs), {
      path: ['validTo'],
      error: 'validTo must not be in the past',
      when: ({ issues }) => issues.length === 0,
    });
}
