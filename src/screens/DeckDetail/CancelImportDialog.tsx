import type { Deck } from '@cuelight/domain/decks';
import { cancelDeckImportOperation } from '@cuelight/domain/operations/decks';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useDeckUploadQueue } from '../../hooks/useDeckUploadQueue';
import type { ModalState } from '../../hooks/useModal';
import { useOperationMutation } from '../../hooks/useOperationMutation';

interface CancelImportDialogProps {
  modal: ModalState<Deck>;
  /** Cancelling a deck's first import deletes the deck. */
  onDeckDeleted: () => void;
}

export function CancelImportDialog({ modal, onDeckDeleted }: CancelImportDialogProps) {
  const { t } = useTranslation('prepare');
  const uploadQueue = useDeckUploadQueue();
  const cancellation = useOperationMutation(cancelDeckImportOperation, {
    onSuccess: (_output, { deckId }) => uploadQueue.removeUploadOfDeck(deckId),
  });

  const deck = modal.subject;
  if (!deck) {
    return null;
  }
  const isReplacement = deck.revisionId !== null;
  return (
    <ConfirmationDialog
      isVisible={modal.isVisible}
      title={t('upload.cancelHeading')}
      message={t(isReplacement ? 'upload.cancelReplacementMessage' : 'upload.cancelDeckMessage')}
      confirmLabel={t('upload.confirmCancel')}
      cancelLabel={t('upload.keepImporting')}
      isDestructive
      isPending={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate({ deckId: deck.id }, { onSuccess: modal.close })}
      onClose={modal.close}
      onHidden={() => {
        if (cancellation.isSuccess && !isReplacement) {
          onDeckDeleted();
        }
        cancellation.reset();
      }}
    />
  );
}
