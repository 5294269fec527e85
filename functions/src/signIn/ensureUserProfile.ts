import { OperationError } from '@cuelight/domain/errors';
import { getUserPath } from '@cuelight/domain/firestorePaths';
import { ensureUserProfileOperation } from '@cuelight/domain/operations/signIn';
import { FieldValue } from 'firebase-admin/firestore';
import { ignoreAlreadyExists } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { findAuthUser } from './authUsers';

export const ensureUserProfile = implementOperation(
  ensureUserProfileOperation,
  async (_input, { uid, email }) => {
    // An ID token outlives its account by up to an hour, and must not bring the profile back.
    const user = await findAuthUser({ uid });
    if (!user || user.disabled) {
      throw new OperationError('unauthenticated', `uid ${uid} is deleted or disabled`);
    }
    await getAdminFirestore()
      .doc(getUserPath(uid))
      .create({
        email,
        displayName: '',
        plan: 'free',
        planExpiresAt: null,
        createdAt: FieldValue.serverTimestamp(),
      })
      .catch(ignoreAlreadyExists);
    return {};
  },
);
