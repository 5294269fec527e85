import { redeemSignInCodeOperation } from '@cuelight/domain/operations/signIn';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { getAdminAuth } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { claimAccount } from './authUsers';
import { consumeSignInCode } from './signInCodes';

export const GUESS_LIMIT_PER_EMAIL = { maxRequestCount: 10, windowMs: 15 * 60_000 };
const GUESS_LIMIT_PER_IP_ADDRESS = { maxRequestCount: 120, windowMs: 15 * 60_000 };

export const redeemSignInCode = implementOperation(
  redeemSignInCodeOperation,
  async ({ email, code }, { ipAddress }) => {
    await consumeRateLimit({
      key: `redeemSignInCode:ip:${ipAddress}`,
      ...GUESS_LIMIT_PER_IP_ADDRESS,
    });
    await consumeRateLimit({ key: `redeemSignInCode:email:${email}`, ...GUESS_LIMIT_PER_EMAIL });
    await consumeSignInCode(email, code);
    const { uid, wasPasswordRemoved } = await claimAccount(email);
    return { customToken: await getAdminAuth().createCustomToken(uid), wasPasswordRemoved };
  },
);
