import * as z from 'zod';
import { emailSchema } from '../fields';
import { LANGUAGES } from '../languages';
import { MIN_PASSWORD_LENGTH, parseSignInCode } from '../signIn';
import { defineOperation, emptySchema } from './defineOperation';

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH);

export const signInCodeSchema = z.string().transform(parseSignInCode).pipe(z.string());

/** Mails a link and its code. The reply is the same whether or not the address has an account. */
export const sendSignInCodeOperation = defineOperation({
  name: 'sendSignInCode',
  access: 'public',
  input: z.object({ email: emailSchema, language: z.enum(LANGUAGES) }),
  output: emptySchema,
});

/** Creates the account if there is none. Fails with `signInCodeInvalid`. */
export const redeemSignInCodeOperation = defineOperation({
  name: 'redeemSignInCode',
  access: 'public',
  input: z.object({ email: emailSchema, code: signInCodeSchema }),
  output: z.object({
    customToken: z.string(),
    /** The account's password was set before anyone had proved that they own the address. */
    wasPasswordRemoved: z.boolean(),
  }),
});

/** Creates the caller's `users` document on the Free plan, unless it exists. */
export const ensureUserProfileOperation = defineOperation({
  name: 'ensureUserProfile',
  access: 'presenter',
  input: emptySchema,
  output: emptySchema,
});
