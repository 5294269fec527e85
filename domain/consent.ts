import type { Language } from './languages';

/** The form shows this wording and the server stores it, so a lead records what was agreed to. */
export const LEAD_CONSENT_TEXT: Record<Language, string> = {
  en: 'The presenter may keep these details and contact me about this talk.',
  es: 'Quien presenta puede guardar estos datos y contactarme sobre esta charla.',
  de: 'Die vortragende Person darf diese Angaben speichern und mich zu diesem Vortrag kontaktieren.',
};
