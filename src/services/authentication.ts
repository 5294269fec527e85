import { OperationError } from '@cuelight/domain/errors';
import type { Language } from '@cuelight/domain/languages';
import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';

export interface Credentials {
  email: string;
  password: string;
}

function requireUser(auth: Auth): User {
  if (!auth.currentUser) {
    throw new OperationError('unauthenticated', 'auth.currentUser is null');
  }
  return auth.currentUser;
}

export async function signUp(auth: Auth, { email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password);
}

export async function sendVerificationMail(auth: Auth, language: Language): Promise<void> {
  auth.languageCode = language;
  await sendEmailVerification(requireUser(auth));
}

/** Resolves for an unknown address too, so that the form does not reveal who has an account. */
export async function requestPasswordReset(
  auth: Auth,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // The SDK's name for `auth/user-not-found`.
    if (!(error instanceof FirebaseError && error.code === AuthErrorCodes.USER_DELETED)) {
      throw error;
    }
  }
}

export async function changePassword(auth: Auth, password: string): Promise<void> {
  await updatePassword(requireUser(auth), password);
}
