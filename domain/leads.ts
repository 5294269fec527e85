import * as z from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  timestampSchema,
  type ValidationCode,
} from './fields';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PHONE_DIGIT_COUNT,
  MIN_PHONE_DIGIT_COUNT,
} from './limits';

const MAX_PHONE_INPUT_LENGTH = 40;
const PHONE_PATTERN = new RegExp(`^\\+?\\d{${MIN_PHONE_DIGIT_COUNT},${MAX_PHONE_DIGIT_COUNT}}$`);
// Includes typographic dashes and the direction marks that contact apps add when copying.
const PHONE_SEPARATOR_PATTERN = /[\s().\-/\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;

/** Gives the dialable form: `+44 (0)20 7946-0000` becomes `+442079460000`. */
function normalizePhone(text: string): string {
  const phone = text.normalize('NFKC');
  // A trunk prefix in parentheses is not dialled after a country code.
  return phone.replace(/(\d)\s*\(0\)/, '$1').replace(PHONE_SEPARATOR_PATTERN, '');
}

/** The "Keep in touch" form. */
export const leadFormSchema = z
  .object({
    name: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH),
    email: createOptionalTextSchema(MAX_EMAIL_LENGTH).pipe(emailSchema.nullable()),
    phone: createOptionalTextSchema(MAX_PHONE_INPUT_LENGTH)
      .transform((text) => (text === null ? null : normalizePhone(text)))
      .pipe(z.string().regex(PHONE_PATTERN, 'invalidPhone').nullable()),
    consent: z.boolean().refine((hasConsented) => hasConsented, 'consentRequired'),
  })
  .refine((lead) => lead.email !== null || lead.phone !== null, {
    message: 'contactRequired' satisfies ValidationCode,
    path: ['email'],
  });

/** `leads/{leadId}` */
export const leadSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  sessionId: z.string(),
  sessionTitle: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  consent: z.literal(true),
  consentText: z.string(),
  consentedAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Lead = z.infer<typeof leadSchema>;
