import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { joinSessionOperation } from '@cuelight/domain/operations/sessions';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { callOperation } from '../../../../src/services/callOperation';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { joinedSessions, requestedNames } from '../storage';
import type { ConnectionMonitor } from './ConnectionMonitor';
import { isWriteAllowed } from './isWriteAllowed';
import type { Admission, PresenceServer } from './Presence';
import { signInParticipant } from './signInParticipant';

export function createPresenceServer(
  firebase: FirebaseServices,
  code: string,
  connection: ConnectionMonitor,
): PresenceServer {
  // A second sign-in beside the first would create a second identity.
  let signIn: Promise<string> | null = null;
  // Sent with every join until one is admitted, so a name outlasts "Session full".
  let requestedName = requestedNames.read(code);

  async function joinSession(displayName: string | null): Promise<Admission> {
    requestedName = displayName ?? requestedName;
    signIn ??= signInParticipant(firebase, code).finally(() => {
      signIn = null;
    });
    const participantId = await signIn;
    const { serverTimeMs, ...admission } = await callOperation(
      firebase.functions,
      joinSessionOperation,
      { code, displayName: requestedName },
    );
    if (admission.displayName === requestedName) requestedName = undefined;
    requestedNames.remove(code);
    joinedSessions.write(code, true);
    return { ...admission, participantId, clockOffsetMs: serverTimeMs - Date.now() };
  }

  return {
    join: (displayName) => connection.track(joinSession(displayName)),
    ping({ sessionId, participantId }) {
      const path = getSessionDocumentPath(sessionId, 'participants', participantId);
      const write = updateDoc(doc(firebase.firestore, path), { lastSeenAt: serverTimestamp() });
      return connection.track(isWriteAllowed(write));
    },
  };
}
