import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { createId } from '../../../test/support/clients';
import { createAudienceClient } from '../../../test/support/participants';
import { createEmailAddress } from '../../../test/support/presenters';
import { getAdminAuth, getAdminFirestore } from '../core/firebaseAdmin';
import { findAuthUser } from '../signIn/authUsers';
import {
  AUDIENCE_IDLE_TIMEOUT_MS,
  deleteExpiredDocuments,
  deleteIdleAudienceAccounts,
  EXPIRING_COLLECTIONS,
} from './sweeps';

describe('deleteExpiredDocuments', () => {
  it.each(EXPIRING_COLLECTIONS)(
    'deletes only the expired documents of %s',
    async (collectionId) => {
      const addDocument = (lifetimeMs: number) =>
        getAdminFirestore()
          .collection(collectionId)
          .add({ expiresAt: Timestamp.fromMillis(Date.now() + lifetimeMs) });
      const [expired, current] = await Promise.all([addDocument(-1_000), addDocument(600_000)]);

      await deleteExpiredDocuments();

      expect((await expired.get()).exists).toBe(false);
      expect((await current.get()).exists).toBe(true);
    },
  );
});

describe('deleteIdleAudienceAccounts', () => {
  async function importIdleUser(email?: string): Promise<string> {
    const uid = createId();
    const time = new Date(Date.now() - AUDIENCE_IDLE_TIMEOUT_MS - 60_000).toUTCString();
    const metadata = { creationTime: time, lastSignInTime: time };
    await getAdminAuth().importUsers([{ uid, email, metadata }]);
    return uid;
  }

  it('deletes an idle audience identity', async () => {
    const uid = await importIdleUser();
    await deleteIdleAudienceAccounts();
    expect(await findAuthUser({ uid })).toBeUndefined();
  });

  it('keeps an audience identity that was used recently', async () => {
    const { uid } = await createAudienceClient();
    await deleteIdleAudienceAccounts();
    expect(await findAuthUser({ uid })).toBeDefined();
  });

  it('keeps an idle presenter', async () => {
    const uid = await importIdleUser(createEmailAddress());
    await deleteIdleAudienceAccounts();
    expect(await findAuthUser({ uid })).toBeDefined();
  });
});
