import { deleteDeckOperation, deletePollSetOperation } from '@cuelight/domain/operations/decks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useDeckUploadQueue } from '../../hooks/useDeckUploadQueue';
import type { ModalState } from '../../hooks/useModal';
import { callOperation } from '../../services/callOperation';
import { isDeck, type LibraryItem } from '../../services/library/libraryItems';
import { ConfirmationDialog } from '../ConfirmationDialog';

interface DeleteDialogProps {
  modal: ModalState<LibraryItem>;
  /** Called once the item is deleted and the dialog has gone. */
  onDeleted?: () => void;
}

export function DeleteDialog({ modal, onDeleted }: DeleteDialogProps) {
  const { t } = useTranslation(['prepare', 'common']);
  const { functions } = useDependencies().firebase;
  const uploadQueue = useDeckUploadQueue();
  const deletion = useMutation({
    mutationFn: async (deletedItem: LibraryItem) => {
      if (isDeck(deletedItem)) {
        await callOperation(functions, deleteDeckOperation, { deckId: deletedItem.id });
        await uploadQueue.removeUploadOfDeck(deletedItem.id);
      } else {
        await callOperation(functions, deletePollSetOperation, { pollSetId: deletedItem.id });
      }
    },
  });

  const item = modal.subject;
  if (!item) {
    return null;
  }
  return (
    <ConfirmationDialog
      isVisible={modal.isVisible}
      title={t(isDeck(item) ? 'deck.deleteHeading' : 'pollSet.deleteHeading')}
      message={t(isDeck(item) ? 'deck.deleteMessage' : 'pollSet.deleteMessage', {
        title: item.title,
      })}
      confirmLabel={t('common:delete')}
      isDestructive
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(item, { onSuccess: modal.close })}
      onClose={modal.close}
      onHidden={() => {
        if (deletion.isSuccess) {
          onDeleted?.();
        }
        deletion.reset();
      }}
    />
  );
}
