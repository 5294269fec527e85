import { mdiAccountGroupOutline } from '@mdi/js';
import { Spinner } from '../../shared/components/Button';
import { NarrowPage } from '../../shared/components/NarrowPage';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { getErrorCodeMessage } from '../../shared/errorMessages';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { ConnectionLostBanner } from '../SessionLayout';
import { t } from '../translations';

interface FullPageProps {
  title: string;
  isConnectionLost: boolean;
}

export function FullPage({ title, isConnectionLost }: FullPageProps) {
  useDocumentTitle(getErrorCodeMessage('sessionFull'));
  return (
    <NarrowPage>
      {isConnectionLost && <ConnectionLostBanner />}
      <StatusMessage
        heading="h1"
        tone="warning"
        iconPath={mdiAccountGroupOutline}
        title={getErrorCodeMessage('sessionFull')}
        description={t('full.description', { title })}
      >
        <p class="activity-note" role="status">
          <Spinner />
          {t('full.retrying')}
        </p>
      </StatusMessage>
    </NarrowPage>
  );
}
