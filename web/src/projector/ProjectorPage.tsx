import { getProjectorPath } from '@cuelight/domain/firestorePaths';
import { projectorSchema } from '@cuelight/domain/sessions';
import { useCallback, useEffect, useState } from 'preact/hooks';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import { useIsOnline } from '../shared/hooks/useIsOnline';
import { useDocumentSnapshot } from '../shared/hooks/useSnapshots';
import { useWakeLock } from '../shared/hooks/useWakeLock';
import { JoinCodeSignIn } from './pairing/JoinCodeSignIn';
import { PairingScreen } from './pairing/PairingScreen';
import { useProjectorIdentity } from './pairing/useProjectorIdentity';
import { LoadingScreen } from './ProjectorFrame';
import { PairedProjector } from './session/PairedProjector';

export function ProjectorPage({ firebase }: { firebase: FirebaseServices }) {
  const identity = useProjectorIdentity(firebase.auth);
  useWakeLock();

  if (identity.uid !== null) {
    return <SignedInProjector key={identity.uid} firebase={firebase} uid={identity.uid} />;
  }
  if (identity.failureCode === 'rateLimited') return <JoinCodeSignIn firebase={firebase} />;
  return <LoadingScreen isConnectionLost={identity.failureCode !== null} />;
}

function SignedInProjector({ firebase, uid }: { firebase: FirebaseServices; uid: string }) {
  const projector = useDocumentSnapshot(firebase.firestore, getProjectorPath(uid), projectorSchema);
  const isOnline = useIsOnline();
  const isConnectionLost = !isOnline || projector.isFromCache || projector.error !== null;
  const sessionId = projector.data?.sessionId ?? null;

  // The server unpairs a projector when it asks for a code, which the pairing screen does.
  const [isUnpairing, setIsUnpairing] = useState(false);
  const unpair = useCallback(() => setIsUnpairing(true), []);
  useEffect(() => setIsUnpairing(false), [sessionId]);

  if (projector.data === undefined) return <LoadingScreen isConnectionLost={isConnectionLost} />;
  if (sessionId === null || isUnpairing) {
    return <PairingScreen functions={firebase.functions} isConnectionLost={isConnectionLost} />;
  }
  return (
    <PairedProjector key={sessionId} firebase={firebase} sessionId={sessionId} onUnpair={unpair} />
  );
}
