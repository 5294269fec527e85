import { getAudienceMetricsPath } from '@cuelight/domain/firestorePaths';
import { getServerTimeOperation } from '@cuelight/domain/operations/projector';
import { audienceMetricsSchema } from '@cuelight/domain/sessions';
import type { Functions } from 'firebase/functions';
import { useEffect, useState } from 'preact/hooks';
import { callOperation } from '../../../../src/services/callOperation';
import { getFailureCode } from '../../../../src/services/errorCodes';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { startClockSynchronization } from '../../../../src/services/live/clockSynchronization';
import { useSessionRemote } from '../../shared/hooks/useSessionRemote';
import { useDocumentSnapshot } from '../../shared/hooks/useSnapshots';
import { PageFailure } from '../../shared/renderPage';
import { LoadingScreen } from '../ProjectorFrame';
import { ProjectorContext } from './ProjectorContext';
import { SessionScreen } from './SessionScreen';

const CLOCK_SYNCHRONIZATION_INTERVAL_MS = 30_000;

function useClockOffset(functions: Functions): number | null {
  const [clockOffsetMs, setClockOffsetMs] = useState<number | null>(null);
  useEffect(
    () =>
      startClockSynchronization({
        requestServerTime: () => callOperation(functions, getServerTimeOperation, {}),
        intervalMs: CLOCK_SYNCHRONIZATION_INTERVAL_MS,
        onClockOffset: setClockOffsetMs,
      }),
    [functions],
  );
  return clockOffsetMs;
}

interface PairedProjectorProps {
  firebase: FirebaseServices;
  sessionId: string;
  onUnpair: () => void;
}

/** Reads the session without joining it, so the projector is not counted as audience. */
export function PairedProjector({ firebase, sessionId, onUnpair }: PairedProjectorProps) {
  const { firestore, functions } = firebase;
  const { session, connectionStatus, error } = useSessionRemote(firestore, sessionId);
  const metricsPath = getAudienceMetricsPath(sessionId);
  const metrics = useDocumentSnapshot(firestore, metricsPath, audienceMetricsSchema).data ?? null;
  const clockOffsetMs = useClockOffset(functions);
  const isConnectionLost = connectionStatus === 'reconnecting';

  const isSessionDeleted = error !== null && getFailureCode(error) === 'notFound';
  useEffect(() => {
    if (isSessionDeleted) onUnpair();
  }, [isSessionDeleted, onUnpair]);

  if (error !== null && !isSessionDeleted) return <PageFailure />;
  if (!session) return <LoadingScreen isConnectionLost={isConnectionLost} />;
  return (
    <ProjectorContext.Provider value={{ firestore, session, metrics, clockOffsetMs }}>
      <SessionScreen isConnectionLost={isConnectionLost} onUnpair={onUnpair} />
    </ProjectorContext.Provider>
  );
}
