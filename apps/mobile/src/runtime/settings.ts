import { languageSchema } from '@guide/core/text';
import { z } from 'zod';

/** The device settings that several features read. A feature stores its own settings itself. */
export const settingsSchema = z.object({
  /** `null` follows the device. */
  language: languageSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
