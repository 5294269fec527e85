import type { Deck, PendingRevision } from '@cuelight/domain/decks';
import { getDeckPath } from '@cuelight/domain/firestorePaths';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../core/firebaseAdmin';

type PendingRevisionState = Pick<PendingRevision, 'id' | 'status' | 'fileSize' | 'error'>;

/** The deck fields for an import that enters `state`. A deck that has slides stays `ready`. */
export function getImportFields(state: PendingRevisionState, hasSlides: boolean) {
  const { id, status, fileSize, error } = state;
  const pendingRevision = {
    id,
    status,
    fileSize,
    error,
    pageCount: 0,
    convertedPageCount: 0,
    updatedAt: FieldValue.serverTimestamp(),
  };
  return hasSlides ? { pendingRevision } : { pendingRevision, status, error, fileSize };
}

export function updateImportState(
  transaction: Transaction,
  deck: Deck,
  state: PendingRevisionState,
): void {
  transaction.update(
    getAdminFirestore().doc(getDeckPath(deck.id)),
    getImportFields(state, deck.revisionId !== null),
  );
}
