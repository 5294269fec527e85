import { getUserPath } from '@cuelight/domain/firestorePaths';
import { ensureUserProfileOperation } from '@cuelight/domain/operations/signIn';
import { userSchema, type User } from '@cuelight/domain/users';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { callOperation } from '../services/callOperation';
import { useLiveDocument } from './useLiveDocument';

/** Follows `users/{uid}`, and has the server create it for a new account. */
export function useProfileLoader(uid: string) {
  const { functions } = useDependencies().firebase;
  const subscription = useLiveDocument(getUserPath(uid), userSchema, { isPersisted: true });

  // Deleting the account removes the document while the screens that use it are still mounted.
  const [lastProfile, setLastProfile] = useState<User | null>(null);
  if (subscription.data && subscription.data !== lastProfile) {
    setLastProfile(subscription.data);
  }
  const profile = subscription.data ?? lastProfile;
  const isMissing = subscription.data === null && !profile;

  const creation = useQuery({
    queryKey: ['ensureUserProfile', uid],
    queryFn: () => callOperation(functions, ensureUserProfileOperation, {}),
    enabled: isMissing,
  });

  function retry() {
    if (subscription.error) {
      subscription.retry();
    }
    if (isMissing) {
      void creation.refetch();
    }
  }

  const creationError = creation.isFetching ? null : creation.error;
  return { profile, error: subscription.error ?? creationError, retry };
}
