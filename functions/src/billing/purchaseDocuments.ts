import { OperationError } from '@cuelight/domain/errors';
import { timestampSchema } from '@cuelight/domain/fields';
import { getUserPath } from '@cuelight/domain/firestorePaths';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { deriveDocumentId, findDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { findAccountTokenOwner } from './purchaseAccounts';
import { STORE_NAMES, type StoreName, type Subscription } from './subscriptions';

const DAY_MS = 24 * 60 * 60_000;
/** Both stores keep retrying a failed payment for this long. */
const BILLING_RETRY_DURATION_MS = 60 * DAY_MS;

/** `purchases/{id}`: one subscription of one store. */
export const purchaseSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  store: z.enum(STORE_NAMES),
  subscriptionId: z.string(),
  endsAt: timestampSchema,
  checkedAt: timestampSchema,
  nextCheckAt: timestampSchema.nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const getPurchaseCollection = () => getAdminFirestore().collection('purchases');

export interface SubscriptionLookup {
  store: StoreName;
  subscription: Subscription;
  /** When the request to the store began. */
  checkedAtMs: number;
  /** The user who presents the purchase. Null for a notification or a scheduled check. */
  callerId: string | null;
}

function getNextCheckTime(endsAtMs: number, nowMs: number): Timestamp | null {
  if (endsAtMs > nowMs) return Timestamp.fromMillis(Math.min(endsAtMs, nowMs + DAY_MS));
  return nowMs - endsAtMs < BILLING_RETRY_DURATION_MS ? Timestamp.fromMillis(nowMs + DAY_MS) : null;
}

/** The plan fields of `ownerId`, given that the purchase `purchaseId` now grants `endsAtMs`. */
async function getPlanFields(
  transaction: Transaction,
  ownerId: string,
  purchaseId: string,
  endsAtMs: number,
) {
  const query = getPurchaseCollection().where('ownerId', '==', ownerId);
  const otherEndTimesMs = (await queryDocuments(purchaseSchema, query, transaction))
    .filter(({ id }) => id !== purchaseId)
    .map(({ endsAt }) => endsAt);
  const expiresAtMs = Math.max(endsAtMs, ...otherEndTimesMs);
  return {
    plan: expiresAtMs > Date.now() ? 'pro' : 'free',
    planExpiresAt: Timestamp.fromMillis(expiresAtMs),
  };
}

async function hasProfile(transaction: Transaction, userId: string): Promise<boolean> {
  return (await transaction.get(getAdminFirestore().doc(getUserPath(userId)))).exists;
}

/**
 * Stores the subscription and its owner's plan. Returns the owner's uid, or null if it has none.
 * The owner is the account that the store names. If that is missing or deleted, the first caller
 * to present the subscription keeps it.
 */
export function saveSubscription(lookup: SubscriptionLookup): Promise<string | null> {
  const { store, subscription, checkedAtMs, callerId } = lookup;
  const { accountToken, endsAtMs } = subscription;
  const firestore = getAdminFirestore();
  const reference = getPurchaseCollection().doc(deriveDocumentId(store, subscription.id));

  return firestore.runTransaction(async (transaction) => {
    const stored = await findDocument(purchaseSchema, reference.path, transaction);
    const namedOwnerId = accountToken && (await findAccountTokenOwner(accountToken, transaction));
    const ownerId = namedOwnerId ?? stored?.ownerId ?? callerId;
    if (callerId !== null && ownerId !== callerId) {
      throw new OperationError(
        'purchaseBelongsToAnotherAccount',
        `uid ${callerId} is not its owner`,
      );
    }
    if (ownerId === null || !(await hasProfile(transaction, ownerId))) return null;
    // Concurrent lookups can finish in any order.
    if (endsAtMs === null || (stored && stored.checkedAt > checkedAtMs)) return ownerId;

    const planFields = await getPlanFields(transaction, ownerId, reference.id, endsAtMs);
    // Apple keeps the id when one Apple ID subscribes again for another account.
    if (stored && stored.ownerId !== ownerId && (await hasProfile(transaction, stored.ownerId))) {
      const endedAtMs = Math.min(stored.endsAt, Date.now());
      transaction.update(
        firestore.doc(getUserPath(stored.ownerId)),
        await getPlanFields(transaction, stored.ownerId, reference.id, endedAtMs),
      );
    }
    transaction.update(firestore.doc(getUserPath(ownerId)), planFields);
    transaction.set(reference, {
      ownerId,
      store,
      subscriptionId: subscription.id,
      endsAt: Timestamp.fromMillis(endsAtMs),
      checkedAt: Timestamp.fromMillis(checkedAtMs),
      nextCheckAt: getNextCheckTime(endsAtMs, Date.now()),
    });
    return ownerId;
  });
}
