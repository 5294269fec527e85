import { deckSchema, type Deck } from '@cuelight/domain/decks';
import { getDeckPath } from '@cuelight/domain/firestorePaths';
import { useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createDecksQuery } from '../services/library/libraryQueries';
import { SNAPSHOT_QUERY_KEY } from '../store/queryCache';
import { useCurrentUser } from './useCurrentUser';
import { useLiveDocument } from './useLiveDocument';
import { useLiveQuery } from './useLiveQuery';

const DECKS_CACHE_KEY = 'decks';

export function useDecks() {
  const { firestore } = useDependencies().firebase;
  const { uid } = useCurrentUser();
  return useLiveQuery(createDecksQuery(firestore, uid), deckSchema, { cacheKey: DECKS_CACHE_KEY });
}

/** Until the server replies, `data` is the deck as the Library last listed it. */
export function useDeck(deckId: string) {
  const queryClient = useQueryClient();
  const { data, error, retry } = useLiveDocument(getDeckPath(deckId), deckSchema);
  const findListedDeck = () =>
    queryClient
      .getQueryData<Deck[]>([SNAPSHOT_QUERY_KEY, DECKS_CACHE_KEY])
      ?.find((deck) => deck.id === deckId);
  return { data: data === undefined ? findListedDeck() : data, error, retry };
}
