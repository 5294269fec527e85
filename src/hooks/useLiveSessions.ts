import { sessionSchema, type Session } from '@cuelight/domain/sessions';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createLiveSessionsQuery } from '../services/live/sessionQueries';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { replaceLiveSessions, selectLiveSessions } from '../store/remoteSlice';
import { useCurrentUser } from './useCurrentUser';
import { useLiveQuery } from './useLiveQuery';

/** The presenter's running talks and open surveys; offline, as this device last saw them. */
export function useLiveSessions(): Session[] {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  const dispatch = useAppDispatch();
  // Behind the remote, this listener would only repeat every slide change.
  const isFocused = useIsFocused();
  const { data: sessions, isFromCache } = useLiveQuery(
    isFocused ? createLiveSessionsQuery(firestore, uid) : null,
    sessionSchema,
  );

  useEffect(() => {
    if (sessions && !isFromCache) {
      dispatch(replaceLiveSessions(sessions));
    }
  }, [sessions, isFromCache, dispatch]);

  return useAppSelector(selectLiveSessions);
}
