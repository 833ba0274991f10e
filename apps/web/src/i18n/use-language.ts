import { getFormatter, type Formatter } from '@guide/core/format';
import { selectLanguage, type Language } from '@guide/core/text';
import { useTranslation } from 'react-i18next';

export const LANGUAGE_STORAGE_KEY = 'language';
export const LANGUAGE_NAMES: Record<Language, string> = { hu: 'Magyar', en: 'English' };

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
