// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { wording as de } from '@farline/common/locales/de';
import { wording as en } from '@farline/common/locales/en';
import { wording as es } from '@farline/common/locales/es';
import { wording as fr } from '@farline/common/locales/fr';
import type { Language } from '@farline/common/locales/languages';
import { wording as pt } from '@farline/common/locales/pt';
import { createInstance, type i18n as I18n } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Functions, so that Metro's inline requires load only the language in use.
const WORDING = { en: () => en, es: () => es, fr: () => fr, de: () => de, pt: () => pt };

export function createI18n(language: Language): I18n {
  const i18n = createInstance();

  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: WORDING[language]() } },
    initAsync: false,
    // React Native draws text as text, so escaping would only mangle names.
    interpolation: { escapeValue: false },
  });

  return i18n;
}
