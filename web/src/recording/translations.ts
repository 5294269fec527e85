import de from '../localization/de/recording.json';
import en from '../localization/en/recording.json';
import es from '../localization/es/recording.json';
import { createTranslator } from '../shared/localization';

declare module '../shared/localization' {
  interface WebResources {
    recording: typeof en;
  }
}

export const t = createTranslator('recording', { en, es, de });
