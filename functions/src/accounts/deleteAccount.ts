import { OperationError } from '@cuelight/domain/errors';
import { deleteAccountOperation, MAX_SIGN_IN_AGE_MS } from '@cuelight/domain/operations/accounts';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument, ignoreAlreadyExists } from '../core/documents';
import { implementOperation } from '../core/implementOperation';
import { deleteMatchingDocuments } from '../core/processInBatches';
import { querySignInCodes } from '../signIn/signInCodes';
import { accountDeletionSchema, getAccountDeletionCollection } from './accountDeletions';
import { closeAccount } from './closeAccount';

export const deleteAccount = implementOperation(
  deleteAccountOperation,
  async (_input, { uid, email, signedInAtMs }) => {
    if (Date.now() - signedInAtMs > MAX_SIGN_IN_AGE_MS) {
      throw new OperationError(
        'recentSignInRequired',
        `auth_time is more than ${MAX_SIGN_IN_AGE_MS} ms old`,
      );
    }
    const reference = getAccountDeletionCollection().doc(uid);
    await reference
      .create({ requestedAt: FieldValue.serverTimestamp(), isClosed: false })
      .catch(ignoreAlreadyExists);

    const { isClosed } = await getDocument(accountDeletionSchema, reference.path);
    if (!isClosed) {
      await deleteMatchingDocuments(querySignInCodes(email));
      await closeAccount(uid);
    }
    return {};
  },
);
