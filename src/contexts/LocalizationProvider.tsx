import type { Language } from '@cuelight/domain/languages';
import { createContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../localization/createI18n';
import { createFormatters, type Formatters } from '../localization/formatters';
import { useRequiredContext } from './useRequiredContext';

const LocalizationContext = createContext<{ language: Language; formatters: Formatters } | null>(
  null,
);

interface LocalizationProviderProps {
  language: Language;
  children: ReactNode;
}

export function LocalizationProvider({ language, children }: LocalizationProviderProps) {
  const localization = useMemo(() => {
    const i18n = createI18n(language);
    return { language, i18n, formatters: createFormatters(language, i18n.t) };
  }, [language]);

  return (
    <I18nextProvider i18n={localization.i18n}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}

export function useLocaleSettings() {
  return useRequiredContext(LocalizationContext, 'LocalizationProvider');
}
