import { cardContentSchema, findBarcodeIssue } from '@guide/core/cards';
import { z } from 'zod';

export const cardFormSchema = cardContentSchema
  .extend({ photoBase64: z.string().optional() })
  .refine((values) => !findBarcodeIssue(values), { path: ['barcodeValue'] });
export type CardFormValues = z.infer<typeof cardFormSchema>;
