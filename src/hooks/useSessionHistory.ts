import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { sessionSchema } from '@cuelight/domain/sessions';
import { doc, updateDoc } from 'firebase/firestore';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createSessionsQuery } from '../services/live/sessionHistory';
import { useCurrentUser } from './useCurrentUser';
import { useErrorToast } from './useErrorToast';
import { useFirestoreMutation } from './useFirestoreMutation';
import { useGrowingList } from './useGrowingList';
import { useLiveDocument } from './useLiveDocument';

const PAGE_SIZE = 30;

export function useSessionHistory() {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  return useGrowingList(
    (maxCount) => createSessionsQuery(firestore, uid, maxCount),
    sessionSchema,
    PAGE_SIZE,
  );
}

export function useSession(sessionId: string) {
  return useLiveDocument(getSessionPath(sessionId), sessionSchema);
}

/** The one setting that can still be changed after the session has ended. */
export function useSlideSharingMutation(sessionId: string) {
  return useFirestoreMutation<boolean>(
    (firestore, isSlideSharingEnabled) =>
      updateDoc(doc(firestore, getSessionPath(sessionId)), { isSlideSharingEnabled }),
    { onError: useErrorToast() },
  );
}
