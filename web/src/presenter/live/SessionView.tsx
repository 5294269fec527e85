import { getAudienceMetricsPath } from '@cuelight/domain/firestorePaths';
import { audienceMetricsSchema, hasSessionEnded, type Session } from '@cuelight/domain/sessions';
import { mdiLinkVariantOff } from '@mdi/js';
import { useEffect, useState } from 'preact/hooks';
import { startAudienceRefresh } from '../../../../src/services/live/audienceRefresh';
import type { SessionRemote } from '../../../../src/services/live/SessionRemote';
import {
  getLocalSlideIndex,
  type SlidePosition,
} from '../../../../src/services/live/SlideSynchronizer';
import { createUnreachableError } from '../../../../src/services/subscriptions';
import { getFailureCode } from '../../../../src/services/errorCodes';
import { LinkButton } from '../../shared/components/Button';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { useServerTime } from '../../shared/hooks/useServerTime';
import { useSessionRemote } from '../../shared/hooks/useSessionRemote';
import { useDocumentSnapshot } from '../../shared/hooks/useSnapshots';
import { LoadingOrError } from '../components/LoadingOrError';
import { PageLayout } from '../components/PageLayout';
import { usePresenter } from '../PresenterContext';
import { SessionResultsView } from '../results/SessionResultsView';
import { SESSIONS_HREF } from '../routes';
import { t } from '../translations';
import { LiveSessionContext } from './LiveSessionContext';
import { LiveView } from './LiveView';

const CLOSING_DATE_CHECK_INTERVAL_MS = 5_000;

/** A session's controls while it is in progress, and its results afterwards. */
export function SessionView({ sessionId }: { sessionId: string }) {
  const { firestore, profile } = usePresenter();
  const { remote, session, position, connectionStatus, error } = useSessionRemote(
    firestore,
    sessionId,
  );
  const isReconnecting = connectionStatus === 'reconnecting';
  const isMissing = error !== null && getFailureCode(error) === 'notFound';

  // Anyone with its id can read a session, but only its owner can read or do anything else.
  if (isMissing || (session && session.ownerId !== profile.id)) {
    return (
      <PageLayout section="sessions" title={t('sessions.notFoundTitle')}>
        <StatusMessage
          heading="h1"
          tone="neutral"
          iconPath={mdiLinkVariantOff}
          title={t('sessions.notFoundTitle')}
          description={t('sessions.notFoundMessage')}
        >
          <LinkButton href={SESSIONS_HREF}>{t('sessions.showAll')}</LinkButton>
        </StatusMessage>
      </PageLayout>
    );
  }
  if (!session || !position || error !== null) {
    return (
      <PageLayout section="sessions" title={t('sessions.title')}>
        <LoadingOrError error={error ?? (isReconnecting ? createUnreachableError() : null)} />
      </PageLayout>
    );
  }
  if (session.status === 'ended') return <SessionResultsView session={session} />;
  return (
    <SessionInProgress
      remote={remote}
      session={session}
      position={position}
      isReconnecting={isReconnecting}
    />
  );
}

interface SessionInProgressProps {
  remote: SessionRemote;
  session: Session;
  position: SlidePosition;
  isReconnecting: boolean;
}

function SessionInProgress({ remote, session, position, isReconnecting }: SessionInProgressProps) {
  const { firestore, functions } = usePresenter();
  const sessionId = session.id;
  const metricsPath = getAudienceMetricsPath(sessionId);
  const metrics = useDocumentSnapshot(firestore, metricsPath, audienceMetricsSchema).data ?? null;
  const [clockOffsetMs, setClockOffsetMs] = useState<number | null>(null);
  useEffect(
    () => startAudienceRefresh({ functions, sessionId, onClockOffset: setClockOffsetMs }),
    [functions, sessionId],
  );
  const serverTimeMs = useServerTime(
    { session, clockOffsetMs },
    session.closesAt === null ? null : CLOSING_DATE_CHECK_INTERVAL_MS,
  );

  if (hasSessionEnded(session, serverTimeMs)) return <SessionResultsView session={session} />;
  const slideIndex = getLocalSlideIndex(position);
  return (
    <LiveSessionContext.Provider
      value={{ session, slideIndex, metrics, clockOffsetMs, isReconnecting }}
    >
      <LiveView remote={remote} roomSlideIndex={position.confirmed.currentSlide} />
    </LiveSessionContext.Provider>
  );
}
