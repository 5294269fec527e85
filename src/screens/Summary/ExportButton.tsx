import { CSV_KINDS, type CsvKind } from '@cuelight/domain/operations/summaries';
import type { SessionSummary } from '@cuelight/domain/summaries';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useCsvExportMutation } from '../../hooks/useCsvExport';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import { useModal } from '../../hooks/useModal';
import { useAppNavigation } from '../../navigation/routes';

const CSV_ICONS: Record<CsvKind, IconName> = {
  results: 'poll',
  answers: 'text-box-outline',
  questions: 'comment-question-outline',
  leads: 'account-heart-outline',
  participants: 'account-multiple-outline',
  feedback: 'star-outline',
  slides: 'presentation',
};

export function ExportButton({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('summary');
  const navigation = useAppNavigation();
  const { canExportCsv } = useEffectivePlan().limits;
  const csvExport = useCsvExportMutation(summary.sessionId);
  const sheet = useModal();
  const kinds = CSV_KINDS.filter((kind) => kind !== 'slides' || summary.slides.length > 0);
  return (
    <>
      <Button
        variant="tinted"
        icon="tray-arrow-down"
        label={t('export.button')}
        isLoading={csvExport.isPending}
        onPress={() =>
          canExportCsv ? sheet.open() : navigation.navigate('Paywall', { reason: 'csvExport' })
        }
      />
      <ActionSheet
        isVisible={sheet.isVisible}
        title={t('export.title')}
        onClose={sheet.close}
        actions={kinds.map((kind) => ({
          label: t(`export.kinds.${kind}.label`),
          description: t(`export.kinds.${kind}.description`),
          icon: CSV_ICONS[kind],
          onPress: () => csvExport.mutate(kind),
        }))}
      />
    </>
  );
}
