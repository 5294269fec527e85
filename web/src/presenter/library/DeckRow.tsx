import type { Deck } from '@cuelight/domain/decks';
import { deleteDeckOperation } from '@cuelight/domain/operations/decks';
import type { Session } from '@cuelight/domain/sessions';
import { mdiClose, mdiFileReplaceOutline, mdiPresentation, mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'preact/hooks';
import { callOperation } from '../../../../src/services/callOperation';
import { IconButton } from '../../shared/components/Button';
import { ConfirmationDialog } from '../components/ConfirmationDialog';
import { Thumbnail } from '../components/Thumbnail';
import { usePresenter } from '../PresenterContext';
import { SessionStatusPill } from '../sessions/SessionStatusPill';
import { t } from '../translations';
import { describeLastUse } from './describeLastUse';
import { ImportStatus } from './ImportStatus';
import { ResumeButton, StartButton } from './SessionButtons';
import type { DeckImport } from './useDeckImport';
import { useFilePicker } from './useFilePicker';

interface DeckRowProps {
  deck: Deck;
  liveSession: Session | undefined;
  deckImport: DeckImport;
}

export function DeckRow({ deck, liveSession, deckImport }: DeckRowProps) {
  const { functions, uploads } = usePresenter();
  const { id: deckId, title, pendingRevision } = deck;
  const [openDialog, setOpenDialog] = useState<'delete' | 'cancelImport' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const picker = useFilePicker((files) => void deckImport.importFiles(files, deckId));
  const isReady = deck.status === 'ready';
  const canCancelImport = pendingRevision !== null && deck.status !== 'failed';

  return (
    <li class="list-row">
      <Thumbnail imagePath={deck.coverImagePath} iconPath={mdiPresentation} />
      <div class="list-row__text">
        <h2 class="list-row__title" dir="auto">
          {title}
        </h2>
        {isReady && (
          <p class="caption">
            {t('slideCount', { count: deck.pageCount })} · {describeLastUse(deck)}
          </p>
        )}
        {liveSession && <SessionStatusPill session={liveSession} />}
        {deck.notices.map((notice) => (
          <p key={notice} class="caption">
            {t(`notice.${notice}`)}
          </p>
        ))}
        {pendingRevision && (
          <ImportStatus
            deckId={deckId}
            revision={pendingRevision}
            onChooseFile={picker.openPicker}
          />
        )}
      </div>
      <div class="action-row">
        {liveSession && <ResumeButton session={liveSession} />}
        {!liveSession && isReady && <StartButton item={deck} mode="live" />}
        {!pendingRevision && (
          <IconButton
            label={t('library.replaceFile', { title })}
            iconPath={mdiFileReplaceOutline}
            onClick={picker.openPicker}
          />
        )}
        <IconButton
          label={t(canCancelImport ? 'library.cancelImport' : 'library.delete', { title })}
          iconPath={canCancelImport ? mdiClose : mdiTrashCanOutline}
          onClick={() => setOpenDialog(canCancelImport ? 'cancelImport' : 'delete')}
        />
      </div>
      {picker.fileInput}
      {openDialog === 'delete' && (
        <ConfirmationDialog
          title={t('library.deleteTitle', { title })}
          message={t('library.deleteMessage')}
          confirmLabel={t('library.deleteConfirm')}
          action={() => callOperation(functions, deleteDeckOperation, { deckId })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'cancelImport' && (
        <ConfirmationDialog
          title={t('upload.cancelHeading')}
          message={t(isReady ? 'upload.cancelReplacementMessage' : 'upload.cancelDeckMessage')}
          confirmLabel={t('upload.confirmCancel')}
          cancelLabel={t('upload.keepImporting')}
          action={() => uploads.cancelImport(deckId)}
          onClose={closeDialog}
        />
      )}
    </li>
  );
}
