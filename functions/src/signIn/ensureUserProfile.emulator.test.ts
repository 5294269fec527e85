import { getUserPath } from '@cuelight/domain/firestorePaths';
import { userSchema } from '@cuelight/domain/users';
import { describe, expect, it } from 'vitest';
import { createAccount, createEmailAddress } from '../../../test/support/presenters';
import { findDocument } from '../core/documents';
import { getAdminAuth } from '../core/firebaseAdmin';
import { ensureUserProfile } from './ensureUserProfile';

async function createAuthUser() {
  const email = createEmailAddress();
  const { uid } = await getAdminAuth().createUser({ email });
  return { uid, email };
}

function ensureProfile({ uid, email }: { uid: string; email: string }, input = {}) {
  return ensureUserProfile.run(input, { uid, email, ipAddress: '', signedInAtMs: Date.now() });
}

const findProfile = (uid: string) => findDocument(userSchema, getUserPath(uid));

describe('ensureUserProfile', () => {
  it('creates a Free profile, whatever plan the client asks for', async () => {
    const user = await createAuthUser();
    await ensureProfile(user, { plan: 'pro' });
    expect(await findProfile(user.uid)).toMatchObject({ email: user.email, plan: 'free' });
  });

  it('leaves an existing profile unchanged', async () => {
    const account = await createAccount({ plan: 'pro' });
    await ensureProfile(account);
    expect(await findProfile(account.uid)).toMatchObject({ plan: 'pro' });
  });

  it('creates no profile for a deleted account', async () => {
    const user = await createAuthUser();
    await getAdminAuth().deleteUser(user.uid);
    await expect(ensureProfile(user)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await findProfile(user.uid)).toBeNull();
  });

  it('creates no profile for a disabled account', async () => {
    const user = await createAuthUser();
    await getAdminAuth().updateUser(user.uid, { disabled: true });
    await expect(ensureProfile(user)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
