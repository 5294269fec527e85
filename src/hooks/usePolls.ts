import { getPollsPath } from '@cuelight/domain/firestorePaths';
import { comparePolls, pollSchema, type Poll } from '@cuelight/domain/polls';
import { useMemo } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createPollsQuery } from '../services/library/libraryQueries';
import { useLiveQuery } from './useLiveQuery';
import type { SubscriptionResult } from './useSubscription';

/** A set's polls in the order of the talk, kept on the device for offline use. */
export function usePolls(pollSetId: string | null): SubscriptionResult<Poll[]> {
  const { firestore } = useDependencies().firebase;
  const { data, ...status } = useLiveQuery(
    pollSetId === null ? null : createPollsQuery(firestore, pollSetId),
    pollSchema,
    { cacheKey: pollSetId === null ? undefined : getPollsPath(pollSetId) },
  );
  const sortedPolls = useMemo(() => data && [...data].sort(comparePolls), [data]);
  return { ...status, data: sortedPolls };
}
