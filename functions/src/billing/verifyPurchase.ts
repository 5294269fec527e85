import { getErrorCode, OperationError } from '@cuelight/domain/errors';
import { verifyPurchaseOperation } from '@cuelight/domain/operations/billing';
import * as logger from 'firebase-functions/logger';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { implementOperation } from '../core/implementOperation';
import { synchronizeSubscription } from './synchronizeSubscription';

export const VERIFICATION_LIMIT = { maxRequestCount: 30, windowMs: 10 * 60_000 };

// The product is taken from the store's reply, so the client's productId is not used.
export const verifyPurchase = implementOperation(
  verifyPurchaseOperation,
  async ({ store, purchaseToken }, { uid }) => {
    await consumeRateLimit({ key: `verifyPurchase/${uid}`, ...VERIFICATION_LIMIT });
    const status = await synchronizeSubscription(store, purchaseToken, uid).catch(
      (error: unknown) => {
        // Wrong credentials look like an outage to the user, and only this log tells them apart.
        if (getErrorCode(error) === 'storeUnavailable') logger.error('Lookup failed', error);
        throw error;
      },
    );
    if (status === null) {
      throw new OperationError(
        'purchaseInvalid',
        `${store} has no Pro subscription for this token`,
      );
    }
    return { status };
  },
);
