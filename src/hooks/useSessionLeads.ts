import { leadSchema, type Lead } from '@cuelight/domain/leads';
import { useMemo } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createSessionLeadsQuery } from '../services/live/sessionQueries';
import { useCurrentUser } from './useCurrentUser';
import { useLiveQuery } from './useLiveQuery';

/** The leads left in one session, newest first. */
export function useSessionLeads(sessionId: string) {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  const result = useLiveQuery(createSessionLeadsQuery(firestore, uid, sessionId), leadSchema);
  const data = useMemo<Lead[] | undefined>(
    () => result.data?.slice().sort((first, second) => second.createdAt - first.createdAt),
    [result.data],
  );
  return { ...result, data };
}
