import { selectLanguage, type Language } from '@guide/core/text';
import { readLocalStorageValue } from '@mantine/hooks';
import { createInstance, type i18n as I18n } from 'i18next';
import * as en from './locales/en';
import type { backOffice } from './locales/en/back-office';
import * as hu from './locales/hu';
import { LANGUAGE_STORAGE_KEY } from './use-language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    /** The back office adds its namespace when it loads. */
    resources: typeof en & { backOffice: typeof backOffice };
  }
}

/** The initial language is the stored one, or else the browser's. */
export async function createI18n(): Promise<I18n> {
  const storedLanguage = String(
    readLocalStorageValue({ key: LANGUAGE_STORAGE_KEY, defaultValue: '' }),
  );
  const i18n = createInstance();
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
  await i18n.init({
    lng: selectLanguage([storedLanguage, ...navigator.languages]),
    defaultNS: 'common',
    // A module object is frozen, so a copy receives the namespaces that load later.
    resources: { en: { ...en }, hu: { ...hu } } satisfies Record<Language, typeof en>,
    // React escapes text.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return i18n;
}
