import type { Deck } from '@cuelight/domain/decks';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../components/StatusPill';
import { useUploadProgress } from '../../contexts/DeckUploadProvider';
import { useDeckUpload } from '../../hooks/useDeckUpload';
import { useFormatters } from '../../hooks/useFormatters';
import type { DeckUpload } from '../../store/deckUploadsSlice';

/** The state of the deck's import. Renders nothing when no file is being imported. */
export function DeckStatusPill({ deck }: { deck: Deck }) {
  const { t } = useTranslation('prepare');
  const upload = useDeckUpload(deck);
  const revision = deck.pendingRevision;

  switch (revision?.status) {
    case undefined:
      return null;
    case 'uploading':
      return upload ? (
        <UploadPill upload={upload} />
      ) : (
        <StatusPill tone="warning" label={t('status.waitingForFile')} />
      );
    case 'processing':
      return (
        <StatusPill
          tone="accent"
          label={
            revision.pageCount > 0
              ? t('status.processingPages', {
                  convertedCount: revision.convertedPageCount,
                  pageCount: revision.pageCount,
                })
              : t('status.processing')
          }
        />
      );
    case 'failed':
      return (
        <StatusPill
          tone="danger"
          label={t(deck.revisionId ? 'status.replacementFailed' : 'status.failed')}
        />
      );
  }
}

function UploadPill({ upload }: { upload: DeckUpload }) {
  const { t } = useTranslation('prepare');
  const { formatPercentage } = useFormatters();
  const { percentage, isWaitingForNetwork } = useUploadProgress(upload.target);

  if (upload.failure) {
    return <StatusPill tone="danger" label={t('status.uploadStopped')} />;
  }
  if (isWaitingForNetwork) {
    return <StatusPill tone="warning" label={t('status.waitingForNetwork')} />;
  }
  return (
    <StatusPill
      tone="accent"
      label={t('status.uploadingPercentage', { percentage: formatPercentage(percentage) })}
    />
  );
}
