import { mdiAlertCircleOutline } from '@mdi/js';
import { getFailureCode } from '../../../../src/services/errorCodes';
import { Button } from '../../shared/components/Button';
import { LoadingSkeleton, StatusMessage } from '../../shared/components/StatusMessage';
import { getErrorMessage } from '../../shared/errorMessages';
import { tCommon } from '../../shared/localization';
import { t } from '../translations';

interface LoadingOrErrorProps {
  /** null while loading. */
  error: unknown;
  onRetry?: () => void;
}

/** Stands in for data that has not arrived. */
export function LoadingOrError({ error, onRetry = () => location.reload() }: LoadingOrErrorProps) {
  if (error === null) return <LoadingSkeleton />;
  return (
    <StatusMessage
      tone={getFailureCode(error) === 'unavailable' ? 'warning' : 'danger'}
      iconPath={mdiAlertCircleOutline}
      title={t('loadFailed')}
      description={getErrorMessage(error)}
    >
      <Button variant="secondary" onClick={onRetry}>
        {tCommon('retry')}
      </Button>
    </StatusMessage>
  );
}
