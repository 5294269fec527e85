import { useMemo } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDecks } from '../../hooks/useDecks';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFirestoreMutation } from '../../hooks/useFirestoreMutation';
import { useStandalonePollSets } from '../../hooks/usePollSets';
import { sortLibraryItems } from '../../services/library/libraryItems';
import { synchronizeLibrary } from '../../services/library/libraryQueries';

export function useLibrary() {
  const { uid } = useCurrentUser();
  const decks = useDecks();
  const pollSets = useStandalonePollSets();
  const showError = useErrorToast();
  const synchronization = useFirestoreMutation((firestore) => synchronizeLibrary(firestore, uid), {
    onError: showError,
  });

  const items = useMemo(
    () => decks.data && pollSets.data && sortLibraryItems([...decks.data, ...pollSets.data]),
    [decks.data, pollSets.data],
  );
  const error = decks.error ?? pollSets.error;

  function refresh() {
    // A listener that has failed stays stopped until it is subscribed again.
    if (error) {
      decks.retry();
      pollSets.retry();
    }
    synchronization.mutate();
  }

  return { items, error, isRefreshing: synchronization.isPending, refresh };
}
