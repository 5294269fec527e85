import type { Firestore } from 'firebase/firestore';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { createDocumentId } from '../../../../src/services/createDocumentId';
import { SessionRemote } from '../../../../src/services/live/SessionRemote';
import { browserNetworkMonitor } from '../browserNetworkMonitor';

/** Follows a session and restarts a lost connection. `remote` writes nothing until it has slides. */
export function useSessionRemote(firestore: Firestore, sessionId: string) {
  const remote = useMemo(
    () =>
      new SessionRemote({
        firestore,
        sessionId,
        networkMonitor: browserNetworkMonitor,
        // Each tab is a device of its own, and keeps no queued move across a reload.
        deviceId: createDocumentId(firestore),
      }),
    [firestore, sessionId],
  );
  const [, setLatestState] = useState(remote.getState);

  useEffect(() => {
    const unsubscribe = remote.subscribe(() => setLatestState(remote.getState()));
    const stop = remote.start();
    return () => {
      unsubscribe();
      stop();
    };
  }, [remote]);

  return { remote, ...remote.getState() };
}
