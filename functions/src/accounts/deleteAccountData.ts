import { getDeckPath } from '@cuelight/domain/firestorePaths';
import { getOwnerDirectory } from '@cuelight/domain/mediaPaths';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import * as z from 'zod';
import { deriveDocumentId, parseSnapshot } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import {
  deleteMatchingDocuments,
  processInBatches,
  updateMatchingDocuments,
} from '../core/processInBatches';
import { retiredRevisionSchema } from '../decks/revisionPins';
import { deleteMediaPrefix } from '../media/mediaClient';
import { getAccountDeletionCollection, queryOwnedDocuments } from './accountDeletions';

const COLLECTIONS_WITH_SUBCOLLECTIONS = ['sessions', 'decks', 'pollSets'];
const TREE_CONCURRENCY = 8;

/** `accountDeletions/{uid}/trees/{id}`: a deleted document that had subcollections. */
const treeSchema = z.object({ path: z.string() });

const getTreeCollection = (uid: string) =>
  getAccountDeletionCollection().doc(uid).collection('trees');

async function deleteTrees(paths: string[]): Promise<void> {
  const firestore = getAdminFirestore();
  const limit = pLimit(TREE_CONCURRENCY);
  await Promise.all(
    paths.map((path) => limit(() => firestore.recursiveDelete(firestore.doc(path)))),
  );
}

// No query finds a subcollection once its parent is gone, so each path is stored beforehand.
async function recordAndDeleteTrees(uid: string, paths: string[]): Promise<void> {
  const batch = getAdminFirestore().batch();
  paths.forEach((path) => batch.set(getTreeCollection(uid).doc(deriveDocumentId(path)), { path }));
  await batch.commit();
  await deleteTrees(paths);
}

async function deleteSnapshots(documents: QueryDocumentSnapshot[]): Promise<void> {
  await Promise.all(documents.map(({ ref }) => ref.delete()));
}

async function deleteOwnedDocuments(uid: string): Promise<void> {
  // A join code's document stays without its owner, so that the code is never issued again.
  await updateMatchingDocuments(queryOwnedDocuments('joinCodes', uid), {
    ownerId: FieldValue.delete(),
  });
  for (const collectionId of COLLECTIONS_WITH_SUBCOLLECTIONS) {
    await processInBatches(queryOwnedDocuments(collectionId, uid).select(), (documents) =>
      recordAndDeleteTrees(
        uid,
        documents.map(({ ref }) => ref.path),
      ),
    );
  }
  // The slides of a deleted deck outlive its document while a session pins them.
  await processInBatches(queryOwnedDocuments('retiredRevisions', uid), async (revisions) => {
    const deckIds = revisions.map(
      (revision) => parseSnapshot(retiredRevisionSchema, revision).deckId,
    );
    await recordAndDeleteTrees(uid, [...new Set(deckIds)].map(getDeckPath));
    await deleteSnapshots(revisions);
  });
  // Listing the collections covers one that is added later, provided that it has an ownerId.
  for (const { id } of await getAdminFirestore().listCollections()) {
    const isHandledAbove = id === 'joinCodes' || COLLECTIONS_WITH_SUBCOLLECTIONS.includes(id);
    if (!isHandledAbove) await deleteMatchingDocuments(queryOwnedDocuments(id, uid));
  }
}

/** Deletes the account's documents and files. Each run continues where the last one stopped. */
export async function deleteAccountData(uid: string): Promise<void> {
  const results = await Promise.allSettled([
    deleteMediaPrefix(getOwnerDirectory(uid)),
    deleteOwnedDocuments(uid),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Deletes what was written under the deleted documents meanwhile, then the deletion's record. */
export async function completeAccountDeletion(uid: string): Promise<void> {
  await processInBatches(getTreeCollection(uid), async (trees) => {
    await deleteTrees(trees.map((tree) => parseSnapshot(treeSchema, tree).path));
    await deleteSnapshots(trees);
  });
  await getAccountDeletionCollection().doc(uid).delete();
}
