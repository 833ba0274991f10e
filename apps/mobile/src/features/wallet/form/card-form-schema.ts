import { cardContentSchema, findBarcodeIssue } from '@guide/core/cards';
import { z } from 'zod';

export const cardFormSchema = cardContentSchema
  .extend({
    printedNumber: z
      .string()
      .transform((text) => (text.trim() === '' ? undefined : text))
      .pipe(cardContentSchema.shape.printedNumber)
      .optional(),
    photoBase64: z.string().optional(),
    backPhotoBase64: z.string().optional(),
  })
  .refine((values) => !findBarcodeIssue(values), { path: ['barcodeValue'] });
export type CardFormValues = z.infer<typeof cardFormSchema>;
