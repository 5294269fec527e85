import { getPollSetPath } from '@cuelight/domain/firestorePaths';
import { pollSetSchema, type PollSet } from '@cuelight/domain/polls';
import { useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createStandalonePollSetsQuery } from '../services/library/libraryQueries';
import { SNAPSHOT_QUERY_KEY } from '../store/queryCache';
import { useCurrentUser } from './useCurrentUser';
import { useLiveDocument } from './useLiveDocument';
import { useLiveQuery } from './useLiveQuery';

const POLL_SETS_CACHE_KEY = 'pollSets';

export function useStandalonePollSets() {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  return useLiveQuery(createStandalonePollSetsQuery(firestore, uid), pollSetSchema, {
    cacheKey: POLL_SETS_CACHE_KEY,
  });
}

/** Until the server replies, `data` is the poll set as the Library last listed it. */
export function usePollSet(pollSetId: string) {
  const queryClient = useQueryClient();
  const { data, error, retry } = useLiveDocument(getPollSetPath(pollSetId), pollSetSchema);
  const findListedPollSet = () =>
    queryClient
      .getQueryData<PollSet[]>([SNAPSHOT_QUERY_KEY, POLL_SETS_CACHE_KEY])
      ?.find((pollSet) => pollSet.id === pollSetId);
  return { data: data === undefined ? findListedPollSet() : data, error, retry };
}
