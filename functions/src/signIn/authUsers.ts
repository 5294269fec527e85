import { OperationError } from '@cuelight/domain/errors';
import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { randomBytes } from 'node:crypto';
import { getAdminAuth } from '../core/firebaseAdmin';

export async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await getAdminAuth().getUsers([identifier]);
  return users[0];
}

/** Returns the account of an address whose owner has just proved that it is theirs. */
export async function claimAccount(
  email: string,
): Promise<{ uid: string; wasPasswordRemoved: boolean }> {
  const auth = getAdminAuth();
  const user =
    (await findAuthUser({ email })) ?? (await auth.createUser({ email, emailVerified: true }));
  if (user.disabled) {
    throw new OperationError('permissionDenied', `uid ${user.uid} is disabled`);
  }
  if (user.emailVerified) {
    return { uid: user.uid, wasPasswordRemoved: false };
  }
  // Anyone can register an address that is not theirs, so that person must lose access. Unlinking
  // the password provider can drop the e-mail too, hence a random password that nobody knows.
  await auth.updateUser(user.uid, {
    password: randomBytes(32).toString('base64url'),
    emailVerified: true,
  });
  await auth.revokeRefreshTokens(user.uid);
  return { uid: user.uid, wasPasswordRemoved: true };
}
