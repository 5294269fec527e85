// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Language } from '@cuelight/domain/languages';
import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { FALLBACK_LANGUAGE } from './selectLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, this finishes before it returns.
  void instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en, es, de },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
