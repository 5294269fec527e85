import { OperationError } from '@cuelight/domain/errors';
import { getPollSetPath, getPollsPath } from '@cuelight/domain/firestorePaths';
import {
  createPermanentLinkOperation,
  deletePollSetOperation,
  revokePermanentLinkOperation,
} from '@cuelight/domain/operations/decks';
import { pollSetSchema, type PollSet } from '@cuelight/domain/polls';
import type { Transaction } from 'firebase-admin/firestore';
import { customAlphabet } from 'nanoid';
import { findDocument, getOwnedDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';

// People type the link from a slide, so it has no look-alike characters. 12 of them carry 59 bits.
const createSlug = customAlphabet('23456789abcdefghjkmnpqrstuvwxyz', 12);

const getPermanentLinkReference = (slug: string) =>
  getAdminFirestore().collection('permanentLinks').doc(slug);

function deletePermanentLink(transaction: Transaction, { permanentLinkSlug }: PollSet): void {
  if (permanentLinkSlug !== null) transaction.delete(getPermanentLinkReference(permanentLinkSlug));
}

/** Reads the polls and then deletes, so it must follow every other read of `transaction`. */
export async function deletePollSetDocuments(
  transaction: Transaction,
  pollSet: PollSet,
): Promise<void> {
  const firestore = getAdminFirestore();
  const polls = await transaction.get(firestore.collection(getPollsPath(pollSet.id)).select());
  polls.forEach((poll) => transaction.delete(poll.ref));
  deletePermanentLink(transaction, pollSet);
  transaction.delete(firestore.doc(getPollSetPath(pollSet.id)));
}

/** Succeeds for a missing set, so that a retry does. Another user's set counts as missing. */
export const deletePollSet = implementOperation(
  deletePollSetOperation,
  async ({ pollSetId }, { uid }) => {
    await getAdminFirestore().runTransaction(async (transaction) => {
      const pollSet = await findDocument(pollSetSchema, getPollSetPath(pollSetId), transaction);
      if (pollSet?.ownerId !== uid) return;
      if (pollSet.deckId !== null) {
        throw new OperationError('invalidInput', `pollSetId ${pollSetId} belongs to a deck`);
      }
      await deletePollSetDocuments(transaction, pollSet);
    });
    return {};
  },
);

export const createPermanentLink = implementOperation(
  createPermanentLinkOperation,
  ({ pollSetId }, { uid }) =>
    getAdminFirestore().runTransaction(async (transaction) => {
      const path = getPollSetPath(pollSetId);
      const pollSet = await getOwnedDocument(pollSetSchema, path, uid, transaction);
      if (pollSet.permanentLinkSlug !== null) return { slug: pollSet.permanentLinkSlug };

      const slug = createSlug();
      transaction.create(getPermanentLinkReference(slug), { ownerId: uid, pollSetId });
      transaction.update(getAdminFirestore().doc(path), { permanentLinkSlug: slug });
      return { slug };
    }),
);

export const revokePermanentLink = implementOperation(
  revokePermanentLinkOperation,
  ({ pollSetId }, { uid }) =>
    getAdminFirestore().runTransaction(async (transaction) => {
      const path = getPollSetPath(pollSetId);
      const pollSet = await getOwnedDocument(pollSetSchema, path, uid, transaction);
      deletePermanentLink(transaction, pollSet);
      transaction.update(getAdminFirestore().doc(path), { permanentLinkSlug: null });
      return {};
    }),
);
