import { getErrorCode } from '@cuelight/domain/errors';
import { PLAN_LIMITS } from '@cuelight/domain/plans';
import { useTranslation } from 'react-i18next';

import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import type { DeckFile } from '../../services/library/deckImport';

export function DeckLimitPrompt() {
  const { t } = useTranslation('prepare');
  const navigation = useAppNavigation();
  return (
    <StatusPlaceholder
      status="empty"
      icon="star-four-points-outline"
      title={t('import.deckLimitTitle')}
      message={t('import.deckLimitMessage', { maxDeckCount: PLAN_LIMITS.free.maxDeckCount })}
      primaryAction={{
        label: t('import.upgrade'),
        onPress: () => navigation.navigate('Paywall', { reason: 'deckLimit' }),
      }}
      secondaryAction={{ label: t('library.backToLibrary'), onPress: () => navigation.goBack() }}
    />
  );
}

interface ImportRefusalProps {
  error: unknown;
  file: DeckFile;
  retry: () => void;
  onChooseFile: () => void;
}

/** Why the picked file was not uploaded, and the way on. */
export function ImportRefusal({ error, file, retry, onChooseFile }: ImportRefusalProps) {
  const { t } = useTranslation('prepare');
  const { formatFileSize } = useFormatters();
  const navigation = useAppNavigation();
  const { plan } = useEffectivePlan();
  const code = getErrorCode(error);
  const chooseFileAction = { label: t('import.chooseAnotherFile'), onPress: onChooseFile };
  const fileFacts = {
    fileName: file.fileName,
    size: formatFileSize(file.sizeBytes),
    freeSize: formatFileSize(PLAN_LIMITS.free.maxUploadBytes),
    proSize: formatFileSize(PLAN_LIMITS.pro.maxUploadBytes),
  };

  if (file.sizeBytes === 0 || file.sizeBytes > PLAN_LIMITS.pro.maxUploadBytes) {
    const isEmpty = file.sizeBytes === 0;
    return (
      <StatusPlaceholder
        status="empty"
        icon="file-alert-outline"
        tone="warning"
        title={t(isEmpty ? 'import.emptyTitle' : 'import.tooLargeTitle')}
        message={t(isEmpty ? 'import.emptyMessage' : 'import.tooLargeMessage', fileFacts)}
        primaryAction={chooseFileAction}
      />
    );
  }
  if (code !== 'fileTooLarge' && code !== 'deckLimitReached') {
    return (
      <StatusPlaceholder
        status="error"
        title={t('import.startFailed')}
        error={error}
        onRetry={retry}
        secondaryAction={chooseFileAction}
      />
    );
  }
  // Only the Free plan gets here, so Pro means that the presenter has just upgraded.
  if (plan === 'pro') {
    return (
      <StatusPlaceholder
        status="empty"
        icon="file-check-outline"
        title={file.fileName}
        message={fileFacts.size}
        primaryAction={{ label: t('import.importFile'), onPress: retry }}
        secondaryAction={chooseFileAction}
      />
    );
  }
  if (code === 'deckLimitReached') {
    return <DeckLimitPrompt />;
  }
  return (
    <StatusPlaceholder
      status="empty"
      icon="star-four-points-outline"
      title={t('import.tooLargeTitle')}
      message={t('import.needsProMessage', fileFacts)}
      primaryAction={{
        label: t('import.upgrade'),
        onPress: () => navigation.navigate('Paywall', { reason: 'fileSize' }),
      }}
      secondaryAction={chooseFileAction}
    />
  );
}
