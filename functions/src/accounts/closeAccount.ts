import { getUserPath } from '@cuelight/domain/firestorePaths';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { getAdminAuth, getAdminFirestore } from '../core/firebaseAdmin';
import {
  deleteMatchingDocuments,
  processInBatches,
  updateMatchingDocuments,
} from '../core/processInBatches';
import { markSessionEnded } from '../sessions/finishSession';
import { getAccountDeletionCollection, queryOwnedDocuments } from './accountDeletions';

function ignoreMissingUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

/** Ends sign-in, live sessions and shared links. Safe to repeat after an interruption. */
export async function closeAccount(uid: string): Promise<void> {
  // Auth goes first, or the app would create the profile again.
  await getAdminAuth().deleteUser(uid).catch(ignoreMissingUser);
  // Without a profile, a token that is still valid can start no deck, poll set or session.
  await getAdminFirestore().doc(getUserPath(uid)).delete();

  const sessions = queryOwnedDocuments('sessions', uid);
  await processInBatches(sessions.where('status', '==', 'live').select(), (liveSessions) =>
    Promise.all(liveSessions.map(({ id }) => markSessionEnded(id, false))),
  );
  await Promise.all([
    updateMatchingDocuments(sessions.where('isSlideSharingEnabled', '==', true), {
      isSlideSharingEnabled: false,
    }),
    deleteMatchingDocuments(queryOwnedDocuments('recordings', uid)),
    deleteMatchingDocuments(queryOwnedDocuments('permanentLinks', uid)),
  ]);
  await getAccountDeletionCollection().doc(uid).update({ isClosed: true });
}
