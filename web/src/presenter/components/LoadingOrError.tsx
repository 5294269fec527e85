import { mdiAlertCircleOutline, mdiWifiOff } from '@mdi/js';
import { isNetworkError } from '../../../../src/services/errorCodes';
import { Button } from '../../shared/components/Button';
import { LoadingSkeleton, StatusMessage } from '../../shared/components/StatusMessage';
import { getErrorMessage } from '../../shared/errorMessages';
import { tCommon } from '../../shared/localization';
import { t } from '../translations';

interface LoadingOrErrorProps {
  /** null while loading. */
  error: unknown;
  /** For a request. A listener has none: it continues by itself once the network is back. */
  onRetry?: () => void;
}

/** Stands in for data that has not arrived. */
export function LoadingOrError({ error, onRetry }: LoadingOrErrorProps) {
  if (error === null) return <LoadingSkeleton />;
  if (isNetworkError(error) && !onRetry) {
    return (
      <StatusMessage
        tone="warning"
        iconPath={mdiWifiOff}
        title={t('loadFailed')}
        description={t('loadsWhenOnline')}
      />
    );
  }
  return (
    <StatusMessage
      tone="danger"
      iconPath={mdiAlertCircleOutline}
      title={t('loadFailed')}
      description={getErrorMessage(error)}
    >
      <Button variant="secondary" onClick={onRetry ?? (() => location.reload())}>
        {tCommon('retry')}
      </Button>
    </StatusMessage>
  );
}
