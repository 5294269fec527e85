import de from '../localization/de/audience.json';
import en from '../localization/en/audience.json';
import es from '../localization/es/audience.json';
import { createTranslator } from '../shared/localization';

declare module '../shared/localization' {
  interface WebResources {
    audience: typeof en;
  }
}

export const t = createTranslator('audience', { en, es, de });
