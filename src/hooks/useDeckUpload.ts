import type { Deck } from '@cuelight/domain/decks';
import { useState } from 'react';

import { selectDeckUpload, type DeckUpload } from '../store/deckUploadsSlice';
import { useAppSelector } from '../store/hooks';

/** This device's upload of the file that `deck` is waiting for, if it has one. */
export function useDeckUpload(deck: Deck): DeckUpload | undefined {
  const storedUpload = useAppSelector((state) => selectDeckUpload(state, deck.id));
  // A finished upload leaves the store a moment before the deck's snapshot says `processing`.
  const [latestUpload, setLatestUpload] = useState(storedUpload);
  if (storedUpload && storedUpload !== latestUpload) {
    setLatestUpload(storedUpload);
  }
  return latestUpload?.target.revisionId === deck.pendingRevision?.id ? latestUpload : undefined;
}
