import { deckSchema, type Deck } from '@cuelight/domain/decks';
import { getDeckPath, getPollSetPath } from '@cuelight/domain/firestorePaths';
import { cancelDeckImportOperation, deleteDeckOperation } from '@cuelight/domain/operations/decks';
import { pollSetSchema } from '@cuelight/domain/polls';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { deleteJob, findJobOfDeck } from './conversionJobs';
import { deletePollSetDocuments } from './pollSets';
import { releaseUnpinnedRevisions, retireRevision } from './revisionPins';

async function deleteDeckDocuments(transaction: Transaction, deck: Deck): Promise<void> {
  const job = await findJobOfDeck(deck.id);
  const pollSet = await findDocument(pollSetSchema, getPollSetPath(deck.id), transaction);
  if (pollSet) await deletePollSetDocuments(transaction, pollSet);
  deleteJob(transaction, job);
  retireRevision(transaction, deck, deck.revisionId);
  retireRevision(transaction, deck, deck.pendingRevision?.id);
  transaction.delete(getAdminFirestore().doc(getDeckPath(deck.id)));
}

/** Drops the pending revision, and the deck too if it has no slides yet. */
export async function discardImport(transaction: Transaction, deck: Deck): Promise<void> {
  if (deck.revisionId === null) {
    await deleteDeckDocuments(transaction, deck);
    return;
  }
  deleteJob(transaction, await findJobOfDeck(deck.id));
  retireRevision(transaction, deck, deck.pendingRevision?.id);
  transaction.update(getAdminFirestore().doc(getDeckPath(deck.id)), { pendingRevision: null });
}

/**
 * Runs `remove` on the deck in a transaction, then deletes the files that it retired. Does nothing
 * for a missing deck, so that a retry succeeds; another user's deck counts as missing.
 */
export async function runDeckRemoval(
  ownerId: string,
  deckId: string,
  remove: (transaction: Transaction, deck: Deck) => Promise<void>,
): Promise<void> {
  await getAdminFirestore().runTransaction(async (transaction) => {
    const deck = await findDocument(deckSchema, getDeckPath(deckId), transaction);
    if (deck?.ownerId === ownerId) await remove(transaction, deck);
  });
  await releaseUnpinnedRevisions(ownerId, deckId);
}

export const deleteDeck = implementOperation(deleteDeckOperation, async ({ deckId }, { uid }) => {
  await runDeckRemoval(uid, deckId, deleteDeckDocuments);
  return {};
});

export const cancelDeckImport = implementOperation(
  cancelDeckImportOperation,
  async ({ deckId }, { uid }) => {
    await runDeckRemoval(uid, deckId, discardImport);
    return {};
  },
);
