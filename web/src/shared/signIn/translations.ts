import de from '../../localization/de/signInForm.json';
import en from '../../localization/en/signInForm.json';
import es from '../../localization/es/signInForm.json';
import { createTranslator } from '../localization';

declare module '../localization' {
  interface WebResources {
    signInForm: typeof en;
  }
}

export const t = createTranslator('signInForm', { en, es, de });
