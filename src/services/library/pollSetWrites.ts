import { getPollSetPath, getPollsPath } from '@cuelight/domain/firestorePaths';
import { pollSchema, type Poll } from '@cuelight/domain/polls';
import { doc, getDocsFromServer, serverTimestamp, type Firestore } from 'firebase/firestore';

import { parseSnapshot } from '../subscriptions';
import { commitTransaction } from './commitTransaction';
import { createPollsQuery } from './libraryQueries';

interface NewPollSet {
  pollSetId: string;
  ownerId: string;
  title: string;
}

export function createPollSet(
  firestore: Firestore,
  { pollSetId, ownerId, title }: NewPollSet,
  polls: readonly Poll[] = [],
): Promise<void> {
  const pollSetReference = doc(firestore, getPollSetPath(pollSetId));
  return commitTransaction(firestore, async (transaction) => {
    if ((await transaction.get(pollSetReference)).exists()) {
      transaction.update(pollSetReference, { title });
      return;
    }
    transaction.set(pollSetReference, {
      ownerId,
      title,
      deckId: null,
      pollCount: polls.length,
      permanentLinkSlug: null,
      createdAt: serverTimestamp(),
      lastUsedAt: null,
    });
    for (const { id, ...fields } of polls) {
      transaction.set(doc(firestore, getPollsPath(pollSetId), id), fields);
    }
  });
}

export async function duplicatePollSet(
  firestore: Firestore,
  sourcePollSetId: string,
  copy: NewPollSet,
): Promise<void> {
  const snapshot = await getDocsFromServer(createPollsQuery(firestore, sourcePollSetId));
  const polls = snapshot.docs.map((document) => parseSnapshot(pollSchema, document));
  await createPollSet(firestore, copy, polls);
}

export function renamePollSet(
  firestore: Firestore,
  pollSetId: string,
  title: string,
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    transaction.update(doc(firestore, getPollSetPath(pollSetId)), { title });
  });
}
