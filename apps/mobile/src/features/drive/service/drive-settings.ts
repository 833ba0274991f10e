import { z } from 'zod';

export const NIGHT_MODES = ['auto', 'on', 'off'] as const;

export const driveSettingsSchema = z.object({
  nightMode: z.enum(NIGHT_MODES).default('auto'),
  isBuiltUpModeEnabled: z.boolean().default(true),
  isVoiceEnabled: z.boolean().default(true),
  isOverspeedWarningEnabled: z.boolean().default(false),
  isTurnLearningEnabled: z.boolean().default(true),
});
