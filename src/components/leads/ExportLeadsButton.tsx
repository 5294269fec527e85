import { useTranslation } from 'react-i18next';

import { useCsvExportMutation } from '../../hooks/useCsvExport';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button';

/** A null `sessionId` exports the leads of every session. */
export function ExportLeadsButton({ sessionId }: { sessionId: string | null }) {
  const { t } = useTranslation('summary');
  const navigation = useAppNavigation();
  const { canExportCsv } = useEffectivePlan().limits;
  const csvExport = useCsvExportMutation(sessionId);
  return (
    <Button
      variant={sessionId === null ? 'tinted' : 'text'}
      size="small"
      icon="tray-arrow-down"
      label={t('leads.export')}
      isLoading={csvExport.isPending}
      onPress={() =>
        canExportCsv
          ? csvExport.mutate('leads')
          : navigation.navigate('Paywall', { reason: 'csvExport' })
      }
    />
  );
}
