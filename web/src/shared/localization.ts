import { LANGUAGES, type Language } from '@cuelight/domain/languages';
import { createInstance, type TFunction } from 'i18next';
import de from '../localization/de/common.json';
import en from '../localization/en/common.json';
import es from '../localization/es/common.json';

/** Each page adds its namespace to this interface by module augmentation. */
export interface WebResources {
  common: typeof en;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: WebResources;
  }
}

/** Returns the first supported language among BCP 47 `locales`, or English. */
function selectLanguage(locales: readonly string[]): Language {
  const supportedLanguages = locales.flatMap((locale) =>
    LANGUAGES.filter((candidate) => candidate === locale.split('-')[0]?.toLowerCase()),
  );
  return supportedLanguages[0] ?? 'en';
}

export const language = selectLanguage(navigator.languages);

const i18n = createInstance();
void i18n.init({
  lng: language,
  resources: {},
  initAsync: false,
  // Preact escapes text.
  interpolation: { escapeValue: false },
});

// `{{title, isolate}}` keeps right-to-left user text from reordering the sentence around it.
i18n.services.formatter?.add('isolate', (text: string) => `\u2068${text}\u2069`);

/** Registers a page's text. The compiler reports a key that is missing from any language. */
export function createTranslator<Namespace extends keyof WebResources>(
  namespace: Namespace,
  bundles: Record<Language, WebResources[Namespace]>,
): TFunction<Namespace> {
  i18n.addResourceBundle(language, namespace, bundles[language]);
  return i18n.getFixedT(language, namespace);
}

export const tCommon = createTranslator('common', { en, es, de });

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return value.toLocaleString(language, options);
}

/** `percentage` runs from 0 to 100. */
export function formatPercentage(percentage: number): string {
  return formatNumber(percentage / 100, { style: 'percent' });
}

export function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short' });
}
