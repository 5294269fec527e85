import { emailSchema } from '@cuelight/domain/fields';
import { parseSignInFragment, type SignInLink } from '@cuelight/domain/signIn';

// The host is not compared: the system delivers web links only for the app's verified domain.
const SIGN_IN_URL_PATTERN = /^(?:cuelight:\/\/|https?:\/\/[^/]+\/)sign-in\/?(?:\?[^#]*)?(#.*)$/;

/** Returns `null` for any URL that is not a complete sign-in link. */
export function parseAppLink(url: string): SignInLink | null {
  const link = parseSignInFragment(SIGN_IN_URL_PATTERN.exec(url)?.[1] ?? '');
  const email = emailSchema.safeParse(link?.email);
  return link && email.success ? { email: email.data, code: link.code } : null;
}
