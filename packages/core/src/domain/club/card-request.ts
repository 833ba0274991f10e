import { z } from 'zod';
import { changeVersionSchema, expectedVersionSchema, uuidSchema } from '../../lib/schemas';
import { reasonSchema } from '../../lib/text';
import { timestampSchema } from '../../lib/time';

const CARD_REQUEST_STATUSES = ['requested', 'sent', 'rejected'] as const;

export const cardRequestContentSchema = z.object({
  name: z.string().trim().min(1).max(100),
  postalAddress: z.string().trim().min(8).max(300),
  /** Omitted: the moderator chooses. */
  cardProgramId: uuidSchema.optional(),
});
export type CardRequestContent = z.infer<typeof cardRequestContentSchema>;

export const cardRequestChangeSchema = z.object({
  id: uuidSchema,
  /** `null` cancels the request. */
  content: cardRequestContentSchema.nullable(),
  version: changeVersionSchema,
});
export type CardRequestChange = z.infer<typeof cardRequestChangeSchema>;

export const cardRequestSchema = cardRequestContentSchema.extend({
  id: z.string(),
  status: z.enum(CARD_REQUEST_STATUSES),
  /** Present when `status` is `rejected`. */
  reason: z.string().optional(),
  createdAt: timestampSchema,
  correctedAt: timestampSchema.optional(),
});
export type CardRequest = z.infer<typeof cardRequestSchema>;

export const issuedCardSchema = z.object({
  cardProgramId: z.uuid(),
  /** Rendered as Code 128 in the member's wallet. */
  cardNumber: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9-]{4,32}$/),
});

export const cardRequestDecisionSchema = z.discriminatedUnion('status', [
  issuedCardSchema.extend({ status: z.literal('sent'), expectedVersion: expectedVersionSchema }),
  z.object({ status: z.literal('rejected'), reason: reasonSchema }),
]);
export type CardRequestDecision = z.infer<typeof cardRequestDecisionSchema>;
