import de from '../localization/de/projector.json';
import en from '../localization/en/projector.json';
import es from '../localization/es/projector.json';
import { createTranslator } from '../shared/localization';

declare module '../shared/localization' {
  interface WebResources {
    projector: typeof en;
  }
}

export const t = createTranslator('projector', { en, es, de });
