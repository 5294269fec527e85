import { getUserPath } from '@cuelight/domain/firestorePaths';
import { getPurchaseAccountTokenOperation } from '@cuelight/domain/operations/billing';
import { userSchema } from '@cuelight/domain/users';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { findDocument, getDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';

/** `purchaseAccounts/{uid}` */
const purchaseAccountSchema = z.object({ ownerId: z.string(), accountToken: z.string() });

const getPurchaseAccounts = () => getAdminFirestore().collection('purchaseAccounts');

export async function findAccountTokenOwner(
  accountToken: string,
  transaction: Transaction,
): Promise<string | null> {
  const query = getPurchaseAccounts().where('accountToken', '==', accountToken).limit(1);
  const [account] = await queryDocuments(purchaseAccountSchema, query, transaction);
  return account?.ownerId ?? null;
}

export const getPurchaseAccountToken = implementOperation(
  getPurchaseAccountTokenOperation,
  (_input, { uid }) =>
    getAdminFirestore().runTransaction(async (transaction) => {
      // Fails for a deleted account, whose ID token can still be valid.
      await getDocument(userSchema, getUserPath(uid), transaction);
      const reference = getPurchaseAccounts().doc(uid);
      const account = await findDocument(purchaseAccountSchema, reference.path, transaction);
      if (account) return { accountToken: account.accountToken };

      const accountToken = randomUUID();
      transaction.create(reference, { ownerId: uid, accountToken });
      return { accountToken };
    }),
);
