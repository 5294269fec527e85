import Fuse from 'fuse.js';

import { isDeck, type LibraryItem } from './libraryItems';

export type LibraryTab = 'all' | 'decks' | 'pollSets';

/** Allows about one mistyped character in five. */
const SEARCH_THRESHOLD = 0.2;

export function filterLibraryItems(
  items: readonly LibraryItem[],
  tab: LibraryTab,
  searchText: string,
): LibraryItem[] {
  const tabItems = items.filter((item) => tab === 'all' || isDeck(item) === (tab === 'decks'));
  const pattern = searchText.trim();
  if (pattern === '') {
    return tabItems;
  }
  const index = new Fuse(tabItems, {
    keys: ['title'],
    threshold: SEARCH_THRESHOLD,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  return index.search(pattern).map((result) => result.item);
}
