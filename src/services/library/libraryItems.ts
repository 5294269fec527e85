import type { Deck } from '@cuelight/domain/decks';
import type { PollSet } from '@cuelight/domain/polls';

export type LibraryItem = Deck | PollSet;

export function isDeck(item: LibraryItem): item is Deck {
  return 'status' in item;
}

/** The most recently used or created first. */
export function sortLibraryItems(items: readonly LibraryItem[]): LibraryItem[] {
  const getActivityTime = (item: LibraryItem) => item.lastUsedAt ?? item.createdAt;
  return [...items].sort((first, second) => getActivityTime(second) - getActivityTime(first));
}
