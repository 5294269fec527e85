import { getSessionDocumentPath, getSessionPath } from '@cuelight/domain/firestorePaths';
import {
  hasSessionEnded,
  meetsIdentityRequirement,
  participantSchema,
  sessionSchema,
} from '@cuelight/domain/sessions';
import type { VNode } from 'preact';
import { useEffect, useMemo } from 'preact/hooks';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { useDocumentSnapshot } from '../../shared/hooks/useSnapshots';
import { IdentityPage } from '../pages/IdentityPage';
import type { Participant } from '../participant/connectParticipant';
import type { Admission } from '../participant/Presence';
import { LiveSessionContext } from './LiveSessionContext';
import { LiveView } from './LiveView';

const CLOSING_DATE_CHECK_INTERVAL_MS = 5_000;

/** A blocked participant sends no pings, so only their own document tells when that ends. */
function useRejoinWhenUnblocked({ firebase, presence }: Participant, admission: Admission) {
  const { sessionId, participantId, isBlocked } = admission;
  const path = isBlocked ? getSessionDocumentPath(sessionId, 'participants', participantId) : null;
  const { data, isFromCache } = useDocumentSnapshot(firebase.firestore, path, participantSchema);
  const isUnblocked = data?.isBlocked === false && !isFromCache;
  useEffect(() => {
    if (!isUnblocked) return;
    presence.rejoin(null).catch((error: unknown) => console.warn('Rejoining failed', error));
  }, [isUnblocked, presence]);
}

interface LiveSessionProps {
  participant: Participant;
  admission: Admission;
  isConnectionLost: boolean;
  /** Shown until the session document has arrived. */
  loadingView: VNode;
}

export function LiveSession(props: LiveSessionProps) {
  const { participant, admission } = props;
  const { firebase, presence } = participant;
  const snapshot = useDocumentSnapshot(
    firebase.firestore,
    getSessionPath(admission.sessionId),
    sessionSchema,
  );
  const session = snapshot.data;
  const contextValue = useMemo(
    () => session && { participant, admission, session },
    [participant, admission, session],
  );

  const deviceTimeMs = useCurrentTime(session?.closesAt ? CLOSING_DATE_CHECK_INTERVAL_MS : null);
  const serverTimeMs = deviceTimeMs + admission.clockOffsetMs;
  const hasEnded = session === null || (session && hasSessionEnded(session, serverTimeMs));
  useEffect(() => {
    if (hasEnded) presence.markSessionEnded();
  }, [hasEnded, presence]);
  useRejoinWhenUnblocked(participant, admission);

  if (!session || !contextValue) return props.loadingView;
  // The requirement can change during the session. A blocked participant cannot meet a new one.
  if (!admission.isBlocked && !meetsIdentityRequirement(admission, session.identityRequirement)) {
    return (
      <IdentityPage
        title={session.title}
        requirement={session.identityRequirement}
        onSubmit={(displayName) => presence.rejoin(displayName)}
      />
    );
  }
  return (
    <LiveSessionContext.Provider value={contextValue}>
      <LiveView
        isConnectionLost={props.isConnectionLost || snapshot.isFromCache || snapshot.error !== null}
      />
    </LiveSessionContext.Provider>
  );
}
