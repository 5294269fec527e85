import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { queryDocuments } from '../core/documents';
import { getPurchaseCollection, purchaseSchema, type Purchase } from './purchaseDocuments';
import { synchronizeSubscription } from './synchronizeSubscription';

const MAX_PURCHASES_PER_RUN = 500;
const LOOKUP_CONCURRENCY = 10;
const RETRY_DELAY_MS = 60 * 60_000;

async function recheckPurchase({ id, store, subscriptionId }: Purchase): Promise<void> {
  const reference = getPurchaseCollection().doc(id);
  try {
    // Postponed first, so that failing lookups cannot fill every run.
    await reference.update({ nextCheckAt: Timestamp.fromMillis(Date.now() + RETRY_DELAY_MS) });
    const status = await synchronizeSubscription(store, subscriptionId);
    if (status === null) await reference.update({ nextCheckAt: null });
  } catch (error) {
    logger.error(`Rechecking purchaseId ${id} failed`, error);
  }
}

/** Looks up the purchases that are due, so that a lost notification costs nobody their plan. */
export async function recheckPurchases(): Promise<void> {
  const duePurchases = await queryDocuments(
    purchaseSchema,
    getPurchaseCollection()
      .where('nextCheckAt', '<=', Timestamp.now())
      .limit(MAX_PURCHASES_PER_RUN),
  );
  const limit = pLimit(LOOKUP_CONCURRENCY);
  await Promise.all(duePurchases.map((purchase) => limit(recheckPurchase, purchase)));
}
