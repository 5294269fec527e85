import { JOIN_CODE_ALPHABET } from './joinCodes';
import { getPageUrl } from './links';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_ALPHABET = JOIN_CODE_ALPHABET;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;

const APP_SCHEME = 'cuelight';
const SIGN_IN_CODE_PATTERN = new RegExp(`^[${SIGN_IN_CODE_ALPHABET}]{${SIGN_IN_CODE_LENGTH}}$`);
const SIGN_IN_FRAGMENT_PATTERN = /^#?email=([^&]+)&code=([^&]+)$/;

export interface SignInLink {
  email: string;
  code: string;
}

/** Reads a code as people type it: in any case, with spaces or dashes. */
export function parseSignInCode(text: string): string | null {
  const code = text.toUpperCase().replace(/[\s-]/g, '');
  return SIGN_IN_CODE_PATTERN.test(code) ? code : null;
}

/** `K7M4QX2B` becomes `K7M4 QX2B`. */
export function formatSignInCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

// A fragment is never sent to a server, so the code stays out of access logs.
function createFragment({ email, code }: SignInLink): string {
  return `#email=${encodeURIComponent(email)}&code=${code}`;
}

/** The link in the e-mail. It opens the app if that is installed, and otherwise a web page. */
export function getSignInUrl(webUrl: string, link: SignInLink): string {
  return `${getPageUrl(webUrl, 'sign-in')}${createFragment(link)}`;
}

/** The link that the web page offers, for mail apps that do not follow universal links. */
export function getSignInAppUrl(link: SignInLink): string {
  return `${APP_SCHEME}://sign-in${createFragment(link)}`;
}

export function parseSignInFragment(fragment: string): SignInLink | null {
  const [, encodedEmail, codeText] = SIGN_IN_FRAGMENT_PATTERN.exec(fragment) ?? [];
  const code = parseSignInCode(codeText ?? '');
  if (!encodedEmail || !code) {
    return null;
  }
  try {
    return { email: decodeURIComponent(encodedEmail), code };
  } catch (error) {
    if (error instanceof URIError) {
      return null;
    }
    throw error;
  }
}
