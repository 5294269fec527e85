import { getPollsPath, getSlidesPath } from '@cuelight/domain/firestorePaths';
import {
  collection,
  getDocsFromServer,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

export function createDecksQuery(firestore: Firestore, ownerId: string): Query {
  return query(collection(firestore, 'decks'), where('ownerId', '==', ownerId));
}

/** Leaves out the poll sets that belong to decks. */
export function createStandalonePollSetsQuery(firestore: Firestore, ownerId: string): Query {
  return query(
    collection(firestore, 'pollSets'),
    where('ownerId', '==', ownerId),
    where('deckId', '==', null),
  );
}

export function createSlidesQuery(firestore: Firestore, deckId: string, revisionId: string): Query {
  return query(collection(firestore, getSlidesPath(deckId, revisionId)), orderBy('index'));
}

export function createPollsQuery(firestore: Firestore, pollSetId: string): Query {
  return collection(firestore, getPollsPath(pollSetId));
}

/** Resolves once the library's listeners are current. Rejects if the server is unreachable. */
export async function synchronizeLibrary(firestore: Firestore, ownerId: string): Promise<void> {
  await Promise.all([
    getDocsFromServer(createDecksQuery(firestore, ownerId)),
    getDocsFromServer(createStandalonePollSetsQuery(firestore, ownerId)),
  ]);
}
