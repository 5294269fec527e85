import { getDeckPath, getPollSetPath, getSlidesPath } from '@cuelight/domain/firestorePaths';
import { doc, type Firestore } from 'firebase/firestore';

import { commitTransaction } from './commitTransaction';

export function renameDeck(firestore: Firestore, deckId: string, title: string): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    transaction.update(doc(firestore, getDeckPath(deckId)), { title });
    transaction.update(doc(firestore, getPollSetPath(deckId)), { title });
  });
}

interface SpeakerNotesChange {
  deckId: string;
  revisionId: string;
  slideId: string;
  speakerNotes: string;
}

export function saveSpeakerNotes(
  firestore: Firestore,
  { deckId, revisionId, slideId, speakerNotes }: SpeakerNotesChange,
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    transaction.update(doc(firestore, getSlidesPath(deckId, revisionId), slideId), {
      speakerNotes,
    });
  });
}
