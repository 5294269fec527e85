import { LANGUAGES, type Language } from '@cuelight/domain/languages';

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each language's name for itself, as a language picker shows it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
};

export function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

export function selectLanguage(storedLanguage: Language | null, deviceLocale: string): Language {
  const deviceLanguage = deviceLocale.toLowerCase().split(/[-_]/)[0];
  return (
    storedLanguage ?? LANGUAGES.find((language) => language === deviceLanguage) ?? FALLBACK_LANGUAGE
  );
}
