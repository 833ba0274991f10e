import { selectLanguage, type Language } from '@guide/core/text';
import type { i18n as I18n } from 'i18next';

export function getAppLanguage({ language }: I18n): Language {
  return selectLanguage([language]);
}
