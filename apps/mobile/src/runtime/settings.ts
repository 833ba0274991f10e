import { languageSchema } from '@guide/core/text';
import { z } from 'zod';
import { NAVIGATOR_IDS } from '../platform/links/navigators';

/** The device settings that several features read. A feature stores its own settings itself. */
export const settingsSchema = z.object({
  /** `null` follows the device. */
  language: languageSchema.nullable().default(null),
  /** `null` until the user has chosen a navigation app. */
  navigatorId: z.enum(NAVIGATOR_IDS).nullable().default(null),
  /** The state of the location permission whose banner the user has closed. */
  dismissedLocationPermission: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
