import type { Deck } from '@cuelight/domain/decks';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DeleteDialog } from '../../components/library/DeleteDialog';
import { MissingContent } from '../../components/library/MissingContent';
import { PermanentLinkSheet } from '../../components/library/PermanentLinkSheet';
import { RenameDialog } from '../../components/library/RenameDialog';
import { SlidePickerSheet } from '../../components/library/SlidePickerSheet';
import { StartSessionButton } from '../../components/live/StartSessionButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeck } from '../../hooks/useDecks';
import { useModal } from '../../hooks/useModal';
import { usePolls } from '../../hooks/usePolls';
import type { AppScreenProps } from '../../navigation/routes';
import type { LibraryItem } from '../../services/library/libraryItems';
import { CancelImportDialog } from './CancelImportDialog';
import { DeckOverview } from './DeckOverview';
import { SlideGrid } from './SlideGrid';

export function DeckDetailScreen({ navigation, route }: AppScreenProps<'DeckDetail'>) {
  const { deckId } = route.params;
  const { t } = useTranslation(['prepare', 'common']);
  const { data: deck, error, retry } = useDeck(deckId);
  const polls = usePolls(deck ? deckId : null).data ?? [];
  const menu = useModal();
  const slidePicker = useModal();
  const linkSheet = useModal();
  const renameDialog = useModal<LibraryItem>();
  const deleteDialog = useModal<LibraryItem>();
  const cancelImportDialog = useModal<Deck>();
  const isReady = deck?.status === 'ready';

  const replaceFile = () => navigation.navigate('Import', { replacedDeckId: deckId });
  const closeScreen = () => navigation.goBack();

  const headerActions = deck && (
    <>
      <Button
        variant="dangerText"
        size="small"
        label={t('deck.delete')}
        onPress={() => deleteDialog.open(deck)}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('common:moreActions')}
        onPress={() => menu.open()}
      />
    </>
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader actions={headerActions} />
          {deck && <OfflineBanner />}
        </>
      }
      footer={
        isReady && <StartSessionButton pollSetId={deckId} deck={deck} pollCount={polls.length} />
      }
      testID="deck-detail-screen"
    >
      {deck ? (
        <>
          <SlideGrid
            deck={deck}
            polls={polls}
            header={
              <DeckOverview
                deck={deck}
                polls={polls}
                onAddPoll={() => slidePicker.open()}
                onChooseFile={replaceFile}
                onCancelImport={() => cancelImportDialog.open(deck)}
                onDelete={() => deleteDialog.open(deck)}
              />
            }
          />
          <ActionSheet
            isVisible={menu.isVisible}
            title={deck.title}
            onClose={menu.close}
            actions={[
              {
                label: t('deck.allPolls'),
                icon: 'poll',
                isDisabled: !isReady,
                onPress: () => navigation.navigate('DeckPolls', { deckId }),
              },
              {
                label: t('link.heading'),
                description: t('link.menuDescription'),
                icon: 'qrcode',
                onPress: () => linkSheet.open(),
              },
              { label: t('import.replaceFile'), icon: 'file-sync-outline', onPress: replaceFile },
              {
                label: t('common:rename'),
                icon: 'pencil-outline',
                onPress: () => renameDialog.open(deck),
              },
            ]}
          />
          <SlidePickerSheet
            isVisible={slidePicker.isVisible}
            deck={deck}
            onClose={slidePicker.close}
            onSelect={(slideIndex) =>
              navigation.navigate('PollEditor', {
                pollSetId: deck.id,
                afterSlideIndex: slideIndex ?? undefined,
              })
            }
          />
          <PermanentLinkSheet
            isVisible={linkSheet.isVisible}
            pollSetId={deckId}
            title={deck.title}
            onClose={linkSheet.close}
          />
        </>
      ) : (
        <MissingContent
          isDeleted={deck === null}
          deletedTitle={t('deck.deletedTitle')}
          error={error}
          layout="grid"
          onRetry={retry}
        />
      )}
      <RenameDialog modal={renameDialog} />
      <DeleteDialog modal={deleteDialog} onDeleted={closeScreen} />
      <CancelImportDialog modal={cancelImportDialog} onDeckDeleted={closeScreen} />
    </Screen>
  );
}
