import { useTranslation } from 'react-i18next';

import { useFirestoreMutation } from '../../hooks/useFirestoreMutation';
import type { ModalState } from '../../hooks/useModal';
import { renameDeck } from '../../services/library/deckWrites';
import { isDeck, type LibraryItem } from '../../services/library/libraryItems';
import { renamePollSet } from '../../services/library/pollSetWrites';
import { TitleDialog } from './TitleDialog';

export function RenameDialog({ modal }: { modal: ModalState<LibraryItem> }) {
  return modal.subject ? <ItemRenameDialog modal={modal} item={modal.subject} /> : null;
}

function ItemRenameDialog({ modal, item }: { modal: ModalState<LibraryItem>; item: LibraryItem }) {
  const { t } = useTranslation('prepare');
  const rename = useFirestoreMutation((firestore, title: string) =>
    isDeck(item) ? renameDeck(firestore, item.id, title) : renamePollSet(firestore, item.id, title),
  );
  return (
    <TitleDialog
      modal={modal}
      heading={t(isDeck(item) ? 'deck.rename' : 'pollSet.rename')}
      initialTitle={item.title}
      mutation={rename}
    />
  );
}
