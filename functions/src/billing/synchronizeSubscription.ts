import type { PurchaseStatus } from '@cuelight/domain/operations/billing';
import { raiseSessionLimits } from '../sessions/raiseSessionLimits';
import { saveSubscription } from './purchaseDocuments';
import type { StoreName } from './subscriptions';

/**
 * Asks the store for the subscription's current state and applies it, so a repeated or late call
 * is harmless. Returns null if the store knows no Pro subscription with `purchaseToken`.
 */
export async function synchronizeSubscription(
  store: StoreName,
  purchaseToken: string,
  callerId: string | null = null,
): Promise<PurchaseStatus | null> {
  const { findSubscription } =
    store === 'appStore' ? await import('./appStore') : await import('./playStore');
  const checkedAtMs = Date.now();
  const subscription = await findSubscription(purchaseToken);
  if (subscription === null) return null;

  const ownerId = await saveSubscription({ store, subscription, checkedAtMs, callerId });
  // Google Play refunds a purchase that is never acknowledged, which suits one without an owner.
  if (ownerId !== null && subscription.status === 'active') {
    await raiseSessionLimits(ownerId);
    await subscription.acknowledge?.();
  }
  return subscription.status;
}
