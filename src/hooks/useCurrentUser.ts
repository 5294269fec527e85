import type { User } from '@cuelight/domain/users';

import { useAccount } from '../contexts/AccountProvider';
import type { CurrentUser } from '../store/authenticationSlice';

export function useCurrentUser(): CurrentUser {
  return useAccount().currentUser;
}

/** The live `users/{uid}` document. Signed-in screens are shown only once it is known. */
export function useUserProfile(): User {
  return useAccount().profile;
}
