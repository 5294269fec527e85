import { useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { deleteAccountDirectories } from '../services/accountDirectories';
import { switchUser } from '../store/authenticationSlice';
import { useAppSelector, useAppStore } from '../store/hooks';

/**
 * Follows Firebase Auth, and clears what the device holds of an account when its user changes.
 * Auth contacts its server before it reports a restored user, which takes up to a minute on a
 * stalled network, so the stored user counts as signed in until then.
 */
export function useAuthState() {
  const { firebase, fileSystem, mediaStore } = useDependencies();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const currentUser = useAppSelector((state) => state.authentication.currentUser);
  const [hasAuthReported, setHasAuthReported] = useState(false);

  useEffect(
    () =>
      onAuthStateChanged(firebase.auth, (user) => {
        const previousUser = store.getState().authentication.currentUser;
        const nextUser = user?.email ? { uid: user.uid, email: user.email } : null;
        setHasAuthReported(true);
        if (nextUser?.uid === previousUser?.uid) {
          return;
        }
        store.dispatch(switchUser(nextUser));
        queryClient.clear();
        if (previousUser) {
          mediaStore.pauseAll();
          deleteAccountDirectories(fileSystem, previousUser.uid).catch((error: unknown) =>
            console.warn(`The files of uid ${previousUser.uid} could not be deleted`, error),
          );
        }
      }),
    [firebase, fileSystem, mediaStore, queryClient, store],
  );

  return { currentUser, isLoading: !currentUser && !hasAuthReported };
}
