import type { PendingRevision } from '@cuelight/domain/decks';
import { MAX_PAGE_COUNT } from '@cuelight/domain/limits';
import { retryDeckConversionOperation } from '@cuelight/domain/operations/decks';
import { getPercentage } from '@cuelight/domain/pollStatistics';
import { callOperation } from '../../../../src/services/callOperation';
import { UploadError } from '../../../../src/services/media/MediaStore';
import { Pill } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { getErrorMessage } from '../../shared/errorMessages';
import { tCommon } from '../../shared/localization';
import { ActionButton } from '../components/ActionButton';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { formatMegabytes } from './useDeckImport';

function Progress({ label, percentage }: { label: string; percentage: number }) {
  return (
    <div class="import-progress">
      <p class="caption tabular">{label}</p>
      <span class="progress-track" role="progressbar" aria-label={label} aria-valuenow={percentage}>
        <span style={{ width: `${percentage}%` }} />
      </span>
    </div>
  );
}

function describeUploadError(error: unknown): string {
  if (!(error instanceof UploadError)) return getErrorMessage(error);
  return error.code === 'storageFull' ? tCommon('errors.storageFull') : t('upload.unreadableFile');
}

interface ImportStatusProps {
  deckId: string;
  revision: PendingRevision;
  onChooseFile: () => void;
}

/** How far the import of a deck's file has come, or why it failed and how to go on. */
export function ImportStatus({ deckId, revision, onChooseFile }: ImportStatusProps) {
  const { functions, uploads } = usePresenter();

  function renderFailure(title: string, message: string, retry?: () => Promise<unknown>) {
    return (
      <>
        <div class="import-failure" role="status">
          <Pill tone={retry ? 'danger' : 'warning'}>{title}</Pill>
          <p class="caption">{message}</p>
        </div>
        <div class="action-row">
          <Button variant="tinted" size="small" onClick={onChooseFile}>
            {t('upload.chooseFile')}
          </Button>
          {retry && (
            <ActionButton variant="plain" action={retry}>
              {t('upload.retry')}
            </ActionButton>
          )}
        </div>
      </>
    );
  }

  if (revision.status === 'failed') {
    const reason = revision.error ?? 'conversionFailed';
    return renderFailure(
      t(`conversionError.${reason}.title`),
      t(`conversionError.${reason}.message`, { maxPageCount: MAX_PAGE_COUNT }),
      () => callOperation(functions, retryDeckConversionOperation, { deckId }),
    );
  }

  if (revision.status === 'processing') {
    const { convertedPageCount: convertedCount, pageCount } = revision;
    const label =
      pageCount === 0
        ? t('status.processing')
        : t('status.processingPages', { convertedCount, pageCount });
    return <Progress label={label} percentage={getPercentage(convertedCount, pageCount)} />;
  }

  const upload = uploads.getUpload(deckId);
  if (upload?.target.revisionId !== revision.id) {
    return renderFailure(t('status.waitingForFile'), t('upload.elsewhere'));
  }
  if (upload.error !== null) {
    return renderFailure(t('status.uploadStopped'), describeUploadError(upload.error), () =>
      uploads.runUpload(upload),
    );
  }
  const { sentBytes, totalBytes, isWaitingForNetwork } = upload.progress;
  const sizes = { sentSize: formatMegabytes(sentBytes), totalSize: formatMegabytes(totalBytes) };
  return (
    <Progress
      label={isWaitingForNetwork ? t('upload.resumes') : t('upload.progress', sizes)}
      percentage={getPercentage(sentBytes, totalBytes)}
    />
  );
}
