import { OperationError } from '@cuelight/domain/errors';
import { createAudienceTokenOperation } from '@cuelight/domain/operations/sessions';
import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, signInAnonymously, signInWithCustomToken } from 'firebase/auth';
import { callOperation } from '../../../../src/services/callOperation';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';

async function createIdentity({ auth, functions }: FirebaseServices, code: string) {
  try {
    return await signInAnonymously(auth);
  } catch (error) {
    // Firebase limits new accounts per IP address, and a venue shares one.
    const isOverQuota =
      error instanceof FirebaseError && error.code === AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER;
    if (!isOverQuota) throw error;
    const { customToken } = await callOperation(functions, createAudienceTokenOperation, { code });
    return signInWithCustomToken(auth, customToken);
  }
}

/** Resolves to the participant id, which this browser keeps. Rejects with an `OperationError`. */
export async function signInParticipant(firebase: FirebaseServices, code: string): Promise<string> {
  await firebase.auth.authStateReady();
  if (firebase.auth.currentUser) return firebase.auth.currentUser.uid;
  try {
    return (await createIdentity(firebase, code)).user.uid;
  } catch (cause) {
    if (cause instanceof OperationError) throw cause;
    throw new OperationError('unavailable', `Audience sign-in failed: ${String(cause)}`, { cause });
  }
}
