// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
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
  return i18n;
}
