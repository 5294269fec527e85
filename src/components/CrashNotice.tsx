import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { FullPage } from './FullPage';
import { StatusPlaceholder } from './StatusPlaceholder';

export function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <FullPage>
      <StatusPlaceholder
        status="empty"
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        primaryAction={{ label: t('tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </FullPage>
  );
}
