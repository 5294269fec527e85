import type { UserRecord } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { setTimeout as sleep } from 'node:timers/promises';
import { queryDocuments } from '../core/documents';
import { getAdminAuth, getAdminFirestore } from '../core/firebaseAdmin';
import { deleteMatchingDocuments } from '../core/processInBatches';
import { accountDeletionSchema, getAccountDeletionCollection } from './accountDeletions';
import { closeAccount } from './closeAccount';
import { completeAccountDeletion, deleteAccountData } from './deleteAccountData';

/** An ID token's hour plus an upload token's 15 minutes. Nothing can write for the user after it. */
export const LATE_WRITE_WINDOW_MS = 75 * 60_000;
export const AUDIENCE_IDLE_TIMEOUT_MS = 30 * 24 * 60 * 60_000;

export const EXPIRING_COLLECTIONS = [
  'locks',
  'pairingCodes',
  'projectors',
  'rateLimits',
  'signInCodes',
];

const USER_PAGE_SIZE = 1_000;
/** Auth allows one `deleteUsers` call a second. */
const BULK_DELETION_INTERVAL_MS = 1_000;

/** Continues each account deletion, and completes those that can receive no more writes. */
export async function resumeAccountDeletions(): Promise<void> {
  const deletions = await queryDocuments(
    accountDeletionSchema,
    getAccountDeletionCollection().orderBy('requestedAt'),
  );
  for (const { id: uid, isClosed, requestedAt } of deletions) {
    try {
      // Closing starts deleteClosedAccount, which must not overlap with the final run.
      const isFinalRun = isClosed && Date.now() - requestedAt >= LATE_WRITE_WINDOW_MS;
      if (!isClosed || isFinalRun) await closeAccount(uid);
      await deleteAccountData(uid);
      if (isFinalRun) await completeAccountDeletion(uid);
    } catch (error) {
      logger.error(`Deleting the account of uid ${uid} failed; the next run repeats it`, error);
    }
  }
}

export async function deleteExpiredDocuments(): Promise<void> {
  const now = Timestamp.now();
  await Promise.all(
    EXPIRING_COLLECTIONS.map((collectionId) =>
      deleteMatchingDocuments(
        getAdminFirestore().collection(collectionId).where('expiresAt', '<=', now),
      ),
    ),
  );
}

function isIdleAudienceAccount({ email, metadata }: UserRecord, nowMs: number): boolean {
  const lastUseMs = Math.max(
    ...[metadata.creationTime, metadata.lastSignInTime, metadata.lastRefreshTime].map((time) =>
      time ? Date.parse(time) : 0,
    ),
  );
  return !email && nowMs - lastUseMs >= AUDIENCE_IDLE_TIMEOUT_MS;
}

/** Deletes idle audience and projector identities. Their answers stay with the presenter. */
export async function deleteIdleAudienceAccounts(): Promise<void> {
  const auth = getAdminAuth();
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(USER_PAGE_SIZE, pageToken);
    const idleUserIds = page.users
      .filter((user) => isIdleAudienceAccount(user, Date.now()))
      .map((user) => user.uid);
    if (idleUserIds.length > 0) {
      const { failureCount } = await auth.deleteUsers(idleUserIds);
      if (failureCount > 0) logger.warn(`${failureCount} idle accounts could not be deleted`);
      await sleep(BULK_DELETION_INTERVAL_MS);
    }
    pageToken = page.pageToken;
  } while (pageToken);
}
