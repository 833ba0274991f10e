import { z } from 'zod';
import { languageSchema } from '../../lib/text';
import { timestampSchema } from '../../lib/time';

export const userRoleSchema = z.enum(['member', 'business', 'moderator']);
export type UserRole = z.infer<typeof userRoleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const displayNameSchema = z.string().trim().max(60);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  // A value from a newer server must not fail the response that carries a rotated refresh token.
  role: userRoleSchema.catch('member'),
  language: languageSchema.catch('en'),
  createdAt: timestampSchema,
  /** Present while the member is suspended. */
  suspensionReason: z.string().optional(),
});
export type User = z.infer<typeof userSchema>;
