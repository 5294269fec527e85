import { sendSignInCodeOperation } from '@cuelight/domain/operations/signIn';
import { getWebUrl } from '../core/configuration';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { implementOperation } from '../core/implementOperation';
import { sendMail } from './sendMail';
import { createSignInCode } from './signInCodes';
import { createSignInMail } from './signInMail';

export const SEND_LIMIT_PER_EMAIL = { maxRequestCount: 5, windowMs: 15 * 60_000 };
export const SEND_LIMIT_PER_IP_ADDRESS = { maxRequestCount: 60, windowMs: 15 * 60_000 };

// Auth is not consulted here, so neither the reply nor its timing reveals an account.
export const sendSignInCode = implementOperation(
  sendSignInCodeOperation,
  async ({ email, language }, { ipAddress }) => {
    await consumeRateLimit({ key: `sendSignInCode:ip:${ipAddress}`, ...SEND_LIMIT_PER_IP_ADDRESS });
    await consumeRateLimit({ key: `sendSignInCode:email:${email}`, ...SEND_LIMIT_PER_EMAIL });
    const code = await createSignInCode(email);
    await sendMail(email, createSignInMail(getWebUrl(), { email, code }, language));
    return {};
  },
);
