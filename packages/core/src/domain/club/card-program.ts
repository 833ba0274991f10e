import { z } from 'zod';

export const cardProgramContentSchema = z.object({
  name: z.string().trim().min(1).max(60),
  description: z.string().trim().max(500),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  logoPhotoId: z.uuid().optional(),
  /** Another company issues the card, so members cannot request it. */
  isExternal: z.boolean().optional(),
});

/** A kind of discount card that listings can accept. */
export const cardProgramSchema = cardProgramContentSchema.extend({ id: z.string() });
export type CardProgram = z.infer<typeof cardProgramSchema>;
