import type { LinkState } from '@cuelight/domain/linkStates';
import { mdiClockOutline } from '@mdi/js';
import { useEffect } from 'preact/hooks';
import { Spinner } from '../../shared/components/Button';
import { NarrowPage } from '../../shared/components/NarrowPage';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { ConnectionLostBanner } from '../SessionLayout';
import { t } from '../translations';
import { usePolledLinkState } from '../useLinkState';

const POLL_INTERVAL_MS = 5_000;

interface WaitingPageProps {
  title: string;
  onLinkChange: (linkState: LinkState) => void;
}

/** A permanent link whose talk has not started. */
export function WaitingPage({ title, onLinkChange }: WaitingPageProps) {
  const { linkState, hasFailed } = usePolledLinkState(POLL_INTERVAL_MS);
  useDocumentTitle(title);
  useEffect(() => {
    if (linkState) onLinkChange(linkState);
  }, [linkState, onLinkChange]);

  return (
    <NarrowPage>
      {hasFailed && <ConnectionLostBanner />}
      <StatusMessage
        heading="h1"
        iconPath={mdiClockOutline}
        title={title}
        description={t('waiting.description')}
      >
        <p class="activity-note" role="status">
          <Spinner />
          {t('waiting.status')}
        </p>
      </StatusMessage>
    </NarrowPage>
  );
}
