import { getJoinUrl } from '@cuelight/domain/links';
import type { LiveLink } from '@cuelight/domain/linkStates';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { LoadingSkeleton } from '../../shared/components/StatusMessage';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { useEnvironment } from '../../shared/renderPage';
import type { WebEnvironment } from '../../shared/WebEnvironment';
import { loadConnectedModules, logLoadFailure } from '../loadConnectedModules';
import type { RefusalCode } from '../participant/Presence';
import { SessionLayout } from '../SessionLayout';
import { SlideFrame } from '../slides/SlideFrame';
import { joinedSessions, requestedNames } from '../storage';
import { usePolledLinkState } from '../useLinkState';
import { EndedPage } from './EndedPage';
import { FullPage } from './FullPage';
import { IdentityPage } from './IdentityPage';

const REQUIREMENT_POLL_INTERVAL_MS = 30_000;

/** What the server will probably say, so that the page paints before the Firebase SDK loads. */
function predictRefusal(link: LiveLink): RefusalCode | null {
  if (joinedSessions.read(link.code)) return null;
  if (link.identityRequirement !== 'none' && !requestedNames.read(link.code)) {
    return 'identityRequired';
  }
  return link.isFull ? 'sessionFull' : null;
}

async function connectToSession(environment: WebEnvironment, code: string) {
  const { firebase, connectParticipant, LiveSession } = await loadConnectedModules(environment);
  return { participant: connectParticipant(firebase, code), LiveSession };
}

interface RefusedIdentityPageProps {
  link: LiveLink;
  onSubmit: (displayName: string) => Promise<void>;
}

/** Asks for the current requirement, which may have changed since `link` was served. */
function RefusedIdentityPage({ link, onSubmit }: RefusedIdentityPageProps) {
  const { linkState } = usePolledLinkState(REQUIREMENT_POLL_INTERVAL_MS);
  const { title, identityRequirement } = linkState?.kind === 'live' ? linkState : link;
  return <IdentityPage title={title} requirement={identityRequirement} onSubmit={onSubmit} />;
}

export function SessionPage({ link }: { link: LiveLink }) {
  const { code, title } = link;
  const environment = useEnvironment();
  const isOnline = useIsOnline();
  const connecting = useMemo(() => connectToSession(environment, code), [environment, code]);
  const [connected, setConnected] = useState<Awaited<typeof connecting> | null>(null);

  useEffect(() => void connecting.then(setConnected, logLoadFailure), [connecting]);
  // After a permanent link, a reload has to return to this session even once it has ended.
  useEffect(() => history.replaceState(null, '', getJoinUrl('', code)), [code]);

  const presence = connected?.participant.presence;
  const admission = presence?.admission.value;
  const refusal = presence?.refusal.value ?? (admission ? null : predictRefusal(link));
  const hasFirstJoinFailed = !admission && presence?.hasFailed.value === true;
  const isConnectionLost =
    !isOnline || hasFirstJoinFailed || connected?.participant.connection.isLost.value === true;

  if (refusal === 'sessionEnded' || refusal === 'unknownCode') {
    return <EndedPage code={code} title={title} recording={null} />;
  }
  if (refusal === 'sessionFull') {
    return <FullPage title={title} isConnectionLost={isConnectionLost} />;
  }
  if (refusal === 'identityRequired') {
    return (
      <RefusedIdentityPage
        link={link}
        onSubmit={async (name) => (await connecting).participant.presence.rejoin(name)}
      />
    );
  }

  const loadingView = (
    <SessionLayout
      title={title}
      isConnectionLost={isConnectionLost}
      stage={link.slide && <SlideFrame slide={link.slide} pageCount={link.pageCount} />}
    >
      <div class="panel-content">
        <LoadingSkeleton />
      </div>
    </SessionLayout>
  );
  if (!connected || !admission) return loadingView;
  return (
    <connected.LiveSession
      participant={connected.participant}
      admission={admission}
      isConnectionLost={isConnectionLost}
      loadingView={loadingView}
    />
  );
}
