import { timestampSchema } from '@cuelight/domain/fields';
import {
  redeemSignInCodeOperation,
  sendSignInCodeOperation,
} from '@cuelight/domain/operations/signIn';
import { Timestamp } from 'firebase-admin/firestore';
import { signInWithCustomToken } from 'firebase/auth';
import { describe, expect, it } from 'vitest';
import { waitUntil } from '../../../dev/waitUntil';
import { createClient, createId } from '../../../test/support/clients';
import { waitForSignInMail } from '../../../test/support/mail';
import {
  createAccount,
  createEmailAddress,
  signInPresenter,
} from '../../../test/support/presenters';
import { getAdminAuth } from '../core/firebaseAdmin';
import { GUESS_LIMIT_PER_EMAIL, redeemSignInCode } from './redeemSignInCode';
import { SEND_LIMIT_PER_EMAIL, SEND_LIMIT_PER_IP_ADDRESS, sendSignInCode } from './sendSignInCode';
import { createSignInCode, querySignInCodes } from './signInCodes';

const WRONG_CODE = '22222222';

// The rate limits only use the address as a key, so each call can have its own.
function sendCode(email: string, ipAddress = createId()) {
  return sendSignInCode.run({ email, language: 'en' }, { ipAddress });
}

function redeemCode(email: string, code: string) {
  return redeemSignInCode.run({ email, code }, { ipAddress: createId() });
}

async function signInWithNewCode(email: string) {
  const { customToken, wasPasswordRemoved } = await redeemCode(
    email,
    await createSignInCode(email),
  );
  const { user } = await signInWithCustomToken(createClient().auth, customToken);
  return { user, wasPasswordRemoved };
}

async function createUnverifiedAccount() {
  const account = await createAccount();
  await getAdminAuth().updateUser(account.uid, { emailVerified: false });
  return account;
}

async function ageCodes(email: string, minutes: number) {
  for (const document of (await querySignInCodes(email).get()).docs) {
    const expiresAtMs = timestampSchema.parse(document.get('expiresAt')) - minutes * 60_000;
    await document.ref.update({ expiresAt: Timestamp.fromMillis(expiresAtMs) });
  }
}

describe('sendSignInCode', () => {
  it('mails a code that signs a new presenter in', async () => {
    const client = createClient();
    const email = createEmailAddress();

    await client.call(sendSignInCodeOperation, { email, language: 'en' });
    const { code } = await waitForSignInMail(email);
    const { customToken } = await client.call(redeemSignInCodeOperation, { email, code });
    const { user } = await signInWithCustomToken(client.auth, customToken);

    expect((await user.getIdTokenResult()).claims).toMatchObject({ email, email_verified: true });
  });

  it('writes in the requested language', async () => {
    const email = createEmailAddress();
    await sendSignInCode.run({ email, language: 'de' }, { ipAddress: createId() });
    expect((await waitForSignInMail(email)).subject).toBe('Bei Cuelight anmelden');
  });

  it('replies alike for an address with an account and one without', async () => {
    const { email } = await createAccount();
    expect(await sendCode(email)).toEqual(await sendCode(createEmailAddress()));
  });

  it('stores neither the code nor the address', async () => {
    const email = createEmailAddress();
    await sendCode(email);
    const { code } = await waitForSignInMail(email);

    const { docs } = await querySignInCodes(email).get();
    const storedText = JSON.stringify(docs.map((document) => [document.id, document.data()]));

    expect(docs).toHaveLength(1);
    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(email);
  });

  it('limits the mail sent to one address', async () => {
    const email = createEmailAddress();
    for (let count = 0; count < SEND_LIMIT_PER_EMAIL.maxRequestCount; count++) {
      await sendCode(email);
    }
    await expect(sendCode(email.toUpperCase())).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('limits the requests from one IP address', async () => {
    const ipAddress = createId();
    const email = createEmailAddress();
    for (let count = 0; count < SEND_LIMIT_PER_IP_ADDRESS.maxRequestCount; count++) {
      await Promise.allSettled([sendCode(email, ipAddress)]);
    }
    await expect(sendCode(createEmailAddress(), ipAddress)).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  it.each(['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 'no-at-sign'])(
    'refuses the address %j',
    async (email) => {
      await expect(sendCode(email)).rejects.toMatchObject({ code: 'invalidInput' });
    },
  );
});

describe('redeemSignInCode', () => {
  const invalidCodeError = { code: 'signInCodeInvalid' };

  it('signs in to the existing account of the address', async () => {
    const { uid, email } = await createAccount();
    expect((await signInWithNewCode(email)).user.uid).toBe(uid);
  });

  it('accepts the right code after a wrong one', async () => {
    const email = createEmailAddress();
    const code = await createSignInCode(email);
    await expect(redeemCode(email, WRONG_CODE)).rejects.toMatchObject(invalidCodeError);
    await expect(redeemCode(email, code)).resolves.toHaveProperty('customToken');
  });

  it('refuses the code of another address', async () => {
    const code = await createSignInCode(createEmailAddress());
    await expect(redeemCode(createEmailAddress(), code)).rejects.toMatchObject(invalidCodeError);
  });

  it('accepts one of two simultaneous uses of a code', async () => {
    const email = createEmailAddress();
    const code = await createSignInCode(email);
    const results = await Promise.allSettled([redeemCode(email, code), redeemCode(email, code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('ends the other codes of the address when one is used', async () => {
    const email = createEmailAddress();
    const firstCode = await createSignInCode(email);
    const secondCode = await createSignInCode(email);
    await redeemCode(email, firstCode);
    await expect(redeemCode(email, secondCode)).rejects.toMatchObject(invalidCodeError);
  });

  it('accepts a code after 13 minutes', async () => {
    const email = createEmailAddress();
    const code = await createSignInCode(email);
    await ageCodes(email, 13);
    await expect(redeemCode(email, code)).resolves.toHaveProperty('customToken');
  });

  it('refuses a code after 15 minutes', async () => {
    const email = createEmailAddress();
    const code = await createSignInCode(email);
    await ageCodes(email, 15);
    await expect(redeemCode(email, code)).rejects.toMatchObject(invalidCodeError);
  });

  it('refuses even the right code after too many guesses', async () => {
    const email = createEmailAddress();
    const code = await createSignInCode(email);
    for (let count = 0; count < GUESS_LIMIT_PER_EMAIL.maxRequestCount; count++) {
      await expect(redeemCode(email, WRONG_CODE)).rejects.toMatchObject(invalidCodeError);
    }
    await expect(redeemCode(email, code)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('keeps the password of a verified account', async () => {
    const account = await createAccount();
    const { wasPasswordRemoved } = await signInWithNewCode(account.email);
    expect(wasPasswordRemoved).toBe(false);
    expect((await signInPresenter(account)).auth.currentUser?.uid).toBe(account.uid);
  });

  it('removes the password of an unverified account', async () => {
    const account = await createUnverifiedAccount();
    const { wasPasswordRemoved } = await signInWithNewCode(account.email);
    expect(wasPasswordRemoved).toBe(true);
    await expect(signInPresenter(account)).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  it('revokes the earlier sign-ins of an unverified account', async () => {
    const account = await createUnverifiedAccount();
    const earlierUser = (await signInPresenter(account)).auth.currentUser;
    const earlierToken = (await earlierUser?.getIdToken()) ?? '';
    // Revocation has a resolution of one second.
    const signedInAtMs = Date.now();
    await waitUntil(() => Date.now() > signedInAtMs + 1000);
    await redeemCode(account.email, await createSignInCode(account.email));
    await expect(getAdminAuth().verifyIdToken(earlierToken, true)).rejects.toMatchObject({
      code: 'auth/id-token-revoked',
    });
  });

  it('refuses a disabled account', async () => {
    const { uid, email } = await createAccount();
    await getAdminAuth().updateUser(uid, { disabled: true });
    await expect(signInWithNewCode(email)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
