import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { filterLibraryItems, type LibraryTab } from '../../services/library/filterLibraryItems';
import type { LibraryItem } from '../../services/library/libraryItems';
import { LibraryRow } from './LibraryRow';

const TABS: readonly LibraryTab[] = ['all', 'decks', 'pollSets'];

interface LibraryListProps {
  items: readonly LibraryItem[];
  searchText: string;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpen: (item: LibraryItem) => void;
  onShowActions: (item: LibraryItem) => void;
  onImportDeck: () => void;
  onCreatePollSet: () => void;
}

export function LibraryList({
  items,
  searchText,
  isRefreshing,
  onRefresh,
  onOpen,
  onShowActions,
  onImportDeck,
  onCreatePollSet,
}: LibraryListProps) {
  const { t } = useTranslation('prepare');
  const [tab, setTab] = useState<LibraryTab>('all');
  const deferredSearchText = useDeferredValue(searchText.trim());
  const visibleItems = useMemo(
    () => filterLibraryItems(items, tab, deferredSearchText),
    [items, tab, deferredSearchText],
  );

  function renderPlaceholder() {
    if (deferredSearchText !== '') {
      return (
        <StatusPlaceholder
          status="empty"
          icon="magnify"
          tone="neutral"
          title={t('library.noMatchTitle')}
          message={t('library.noMatchMessage', { text: deferredSearchText })}
        />
      );
    }
    return tab === 'decks' ? (
      <StatusPlaceholder
        status="empty"
        icon="presentation"
        title={t('library.noDecksTitle')}
        message={t('library.importDescription')}
        primaryAction={{ label: t('library.importDeck'), onPress: onImportDeck }}
      />
    ) : (
      <StatusPlaceholder
        status="empty"
        icon="poll"
        title={t('library.noPollSetsTitle')}
        message={t('library.pollSetDescription')}
        primaryAction={{ label: t('library.newPollSet'), onPress: onCreatePollSet }}
      />
    );
  }

  return (
    <>
      <UnderlinedTabs
        tabs={TABS.map((value) => ({ value, label: t(`library.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {visibleItems.length === 0 ? (
        renderPlaceholder()
      ) : (
        <FlatList
          key={tab}
          data={visibleItems}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <LibraryRow item={item} onOpen={onOpen} onShowActions={onShowActions} />
          )}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
          style={styles.list}
          testID="library-list"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
