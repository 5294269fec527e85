import { getErrorCode, type ErrorCode } from '@cuelight/domain/errors';
import { FirebaseError } from 'firebase/app';

export type AuthErrorCode =
  'wrongCredentials' | 'emailInUse' | 'emailRefused' | 'weakPassword' | 'accountDisabled';

/** Every kind of failure that a client has text for. */
export type FailureCode = ErrorCode | AuthErrorCode;

const FAILURE_CODES_BY_FIREBASE_CODE: Record<string, FailureCode> = {
  // Production reports the first; the emulator and older projects tell the next two apart.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'emailRefused',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'rateLimited',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/user-token-expired': 'unauthenticated',
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'unavailable',
  // Firestore
  'deadline-exceeded': 'unavailable',
  'not-found': 'notFound',
  'permission-denied': 'permissionDenied',
  'resource-exhausted': 'rateLimited',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
};

/** Classifies a failure of an operation, Auth or Firestore. Anything else is `internal`. */
export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof FirebaseError) {
    return FAILURE_CODES_BY_FIREBASE_CODE[error.code] ?? 'internal';
  }
  return getErrorCode(error);
}

export function isNetworkError(error: unknown): boolean {
  return getFailureCode(error) === 'unavailable';
}
