// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { getHungarianNumberSuffix } from '@guide/core/format';
import type { Language } from '@guide/core/text';
import { createInstance, type i18n as I18n } from 'i18next';
import * as en from './locales/en';
import * as hu from './locales/hu';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Hungarian inflects a number that names something: `3065-ös zóna`. Other codes are unchanged. */
function formatNumberAdjective(code: string): string {
  return /^\d{1,6}$/.test(code) ? `${code}-${getHungarianNumberSuffix(Number(code))}` : code;
}

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, hu } satisfies Record<Language, typeof en>,
    // React Native does not interpret markup, so values need no escaping.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  i18n.services.formatter?.add('numberAdjective', formatNumberAdjective);
  return i18n;
}
