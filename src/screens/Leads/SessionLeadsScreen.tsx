import { useTranslation } from 'react-i18next';

import { ExportLeadsButton } from '../../components/leads/ExportLeadsButton';
import { LeadList } from '../../components/leads/LeadList';
import { LoadingOrError } from '../../components/LoadingOrError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useSessionLeads } from '../../hooks/useSessionLeads';
import type { AppScreenProps } from '../../navigation/routes';

export function SessionLeadsScreen({ route }: AppScreenProps<'SessionLeads'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation('summary');
  const { data: leads, error, retry } = useSessionLeads(sessionId);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('leads.sessionTitle')}
          actions={!!leads?.length && <ExportLeadsButton sessionId={sessionId} />}
        />
      }
    >
      {!leads && <LoadingOrError error={error} onRetry={retry} />}
      {leads?.length === 0 && (
        <StatusPlaceholder
          status="empty"
          icon="account-heart-outline"
          title={t('leads.emptyTitle')}
          message={t('leads.emptyMessage')}
        />
      )}
      {!!leads?.length && <LeadList leads={leads} />}
    </Screen>
  );
}
