import de from '../localization/de/presenter.json';
import en from '../localization/en/presenter.json';
import es from '../localization/es/presenter.json';
import { createTranslator } from '../shared/localization';

declare module '../shared/localization' {
  interface WebResources {
    presenter: typeof en;
  }
}

export const t = createTranslator('presenter', { en, es, de });
