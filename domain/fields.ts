import * as z from 'zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PAGE_COUNT,
  MAX_TITLE_LENGTH,
} from './limits';

/** The `message` of every validation issue that a form shows. Clients translate it. */
export type ValidationCode =
  | 'required'
  | 'tooLong'
  | 'invalidEmail'
  | 'invalidPhone'
  | 'contactRequired'
  | 'consentRequired'
  | 'tooFewOptions'
  | 'tooManyOptions'
  | 'duplicateOption'
  | 'correctChoiceRequired';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const slideIndexSchema = z
  .int()
  .min(0)
  .max(MAX_PAGE_COUNT - 1);

/** A Firestore `Timestamp` of the client or Admin SDK, parsed to epoch milliseconds. */
export const timestampSchema = z
  .custom<{ toMillis(): number }>(
    (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
  )
  .transform((timestamp) => timestamp.toMillis());

// Rules measure text in UTF-16 code units, so maxLength is compared with text.length.
function createTrimmedTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTrimmedTextSchema(maxLength).min(1, 'required');
}

/** Parses blank text to null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTrimmedTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH);

export const displayNameSchema = createOptionalTextSchema(MAX_DISPLAY_NAME_LENGTH);

/** A presenter's name, which is '' when they have none. */
export const profileNameSchema = createTrimmedTextSchema(MAX_DISPLAY_NAME_LENGTH);

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/, 'invalidEmail');
