import { z } from 'zod';

export const LANGUAGES = ['hu', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Returns the first supported language of the BCP 47 `localeTags`, or English. */
export function selectLanguage(localeTags: readonly string[]): Language {
  for (const localeTag of localeTags) {
    const result = languageSchema.safeParse(localeTag.toLowerCase().split('-')[0]);
    if (result.success) return result.data;
  }
  return 'en';
}
