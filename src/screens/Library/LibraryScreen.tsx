import type { PollSet } from '@cuelight/domain/polls';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DeleteDialog } from '../../components/library/DeleteDialog';
import { NewPollSetDialog } from '../../components/library/NewPollSetDialog';
import { RenameDialog } from '../../components/library/RenameDialog';
import { LiveSessionCards } from '../../components/live/LiveSessionCards';
import { LoadingOrError } from '../../components/LoadingOrError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useModal } from '../../hooks/useModal';
import type { TabScreenProps } from '../../navigation/routes';
import { isDeck, type LibraryItem } from '../../services/library/libraryItems';
import { space } from '../../styles/designTokens';
import { EmptyLibraryIllustration } from './EmptyLibraryIllustration';
import { LibraryList } from './LibraryList';
import { useLibrary } from './useLibrary';

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>) {
  const { t } = useTranslation(['prepare', 'common']);
  const { items, error, isRefreshing, refresh } = useLibrary();
  // `null` while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const newItemSheet = useModal();
  const itemSheet = useModal<LibraryItem>();
  const renameDialog = useModal<LibraryItem>();
  const deleteDialog = useModal<LibraryItem>();
  const newPollSetDialog = useModal<PollSet | null>();
  const hasItems = !!items?.length;
  const isSearching = hasItems && searchText !== null;

  const importDeck = () => navigation.navigate('Import');
  const createPollSet = () => newPollSetDialog.open(null);
  const openItem = useCallback(
    (item: LibraryItem) =>
      isDeck(item)
        ? navigation.navigate('DeckDetail', { deckId: item.id })
        : navigation.navigate('PollSet', { pollSetId: item.id }),
    [navigation],
  );

  function getItemActions(item: LibraryItem): SheetAction[] {
    const actions: SheetAction[] = [
      { label: t('common:rename'), icon: 'pencil-outline', onPress: () => renameDialog.open(item) },
    ];
    if (!isDeck(item)) {
      actions.push({
        label: t('pollSet.duplicate'),
        icon: 'content-copy',
        onPress: () => newPollSetDialog.open(item),
      });
    }
    actions.push({
      label: t(isDeck(item) ? 'deck.delete' : 'pollSet.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteDialog.open(item),
    });
    return actions;
  }

  function renderContent() {
    if (!items) {
      return <LoadingOrError error={error} onRetry={refresh} layout="thumbnailList" />;
    }
    if (items.length === 0) {
      return (
        <StatusPlaceholder
          status="empty"
          illustration={<EmptyLibraryIllustration />}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
          primaryAction={{ label: t('library.importDeck'), onPress: importDeck }}
          secondaryAction={{ label: t('library.newPollSet'), onPress: createPollSet }}
        />
      );
    }
    return (
      <LibraryList
        items={items}
        searchText={searchText ?? ''}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        onOpen={openItem}
        onShowActions={itemSheet.open}
        onImportDeck={importDeck}
        onCreatePollSet={createPollSet}
      />
    );
  }

  const header = isSearching ? (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <SearchField
          label={t('library.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
      </View>
      <Button
        variant="text"
        size="small"
        label={t('common:cancel')}
        onPress={() => setSearchText(null)}
      />
    </View>
  ) : (
    <ScreenHeader
      variant="large"
      title={t('common:tabs.Library')}
      actions={
        hasItems && (
          <>
            <IconButton
              icon="magnify"
              label={t('library.search')}
              onPress={() => setSearchText('')}
            />
            <Button
              size="small"
              icon="plus"
              label={t('library.new')}
              onPress={() => newItemSheet.open()}
            />
          </>
        )
      }
    />
  );

  return (
    <Screen header={header} testID="library-screen">
      {items && <OfflineBanner />}
      {!isSearching && (
        <ScrollView alwaysBounceVertical={false} style={styles.liveSessions}>
          <LiveSessionCards />
        </ScrollView>
      )}
      {renderContent()}

      <ActionSheet
        isVisible={newItemSheet.isVisible}
        title={t('library.addHeading')}
        onClose={newItemSheet.close}
        actions={[
          {
            label: t('library.importDeck'),
            description: t('library.importDescription'),
            icon: 'tray-arrow-up',
            onPress: importDeck,
          },
          {
            label: t('library.newPollSet'),
            description: t('library.pollSetDescription'),
            icon: 'poll',
            onPress: createPollSet,
          },
        ]}
      />
      {itemSheet.subject && (
        <ActionSheet
          isVisible={itemSheet.isVisible}
          title={itemSheet.subject.title}
          actions={getItemActions(itemSheet.subject)}
          onClose={itemSheet.close}
        />
      )}
      <RenameDialog modal={renameDialog} />
      <DeleteDialog modal={deleteDialog} />
      <NewPollSetDialog modal={newPollSetDialog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
  searchField: { flex: 1 },
  // Many open surveys scroll here, and leave the rest of the screen to the list.
  liveSessions: { flexGrow: 0, flexShrink: 0, maxHeight: '40%', marginTop: space.xs },
});
