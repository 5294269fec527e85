import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { SessionRemote } from '../services/live/SessionRemote';
import { useAppStore } from '../store/hooks';
import { saveSession } from '../store/remoteSlice';

/** Follows a session and persists it with its slide position. `sessionId` must not change. */
export function useSessionRemote(sessionId: string) {
  const { firebase, networkMonitor } = useDependencies();
  const store = useAppStore();
  const [attemptCount, setAttemptCount] = useState(0);
  const [remote] = useState(() => {
    const { deviceId, liveSessionsById, positionsBySessionId } = store.getState().remote;
    return new SessionRemote({
      firestore: firebase.firestore,
      networkMonitor,
      sessionId,
      deviceId,
      savedSession: liveSessionsById[sessionId],
      savedPosition: positionsBySessionId[sessionId],
    });
  });

  useEffect(() => {
    const unsubscribe = remote.subscribe(() => {
      const { session, position } = remote.getState();
      if (session && position) {
        store.dispatch(saveSession({ session, position }));
      }
    });
    const stop = remote.start();
    return () => {
      unsubscribe();
      stop();
    };
  }, [remote, store, attemptCount]);

  const state = useSyncExternalStore(remote.subscribe, remote.getState);
  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...state, remote, retry };
}
