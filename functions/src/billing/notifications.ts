import { APPLICATION_ID } from '@cuelight/domain/application';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { synchronizeSubscription } from './synchronizeSubscription';

// A notification only names a subscription. Its state is always read from the store.

const appStoreRequestSchema = z.object({ signedPayload: z.string().max(100_000) });

const purchaseReferenceSchema = z.object({ purchaseToken: z.string().min(1) }).optional();

const playNotificationSchema = z.object({
  packageName: z.literal(APPLICATION_ID),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

/** Returns the HTTP status. Apple sends the notification again after any status but 2xx. */
export async function handleAppStoreNotification(body: unknown): Promise<number> {
  const request = appStoreRequestSchema.safeParse(body);
  if (!request.success) return 400;

  try {
    const { verifyNotification } = await import('./appStore');
    const notification = await verifyNotification(request.data.signedPayload);
    if (notification === null) return 401;
    if (notification.transactionId !== undefined) {
      await synchronizeSubscription('appStore', notification.transactionId);
    }
    return 200;
  } catch (error) {
    logger.error('An App Store notification could not be processed', error);
    return 503;
  }
}

/** Rejects only if a redelivery can succeed. */
export async function handlePlayNotification(message: unknown): Promise<void> {
  const notification = playNotificationSchema.safeParse(message);
  if (!notification.success) {
    logger.warn(`Ignored a Play notification: ${z.prettifyError(notification.error)}`);
    return;
  }
  const { subscriptionNotification, voidedPurchaseNotification } = notification.data;
  const purchase = subscriptionNotification ?? voidedPurchaseNotification;
  if (purchase) await synchronizeSubscription('playStore', purchase.purchaseToken);
}
