import { createPublicKey } from 'node:crypto';
import {
  APIError,
  Environment,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type StatusResponse,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@cuelight/domain/application';
import { Router } from 'express';
import jwt from 'jsonwebtoken';
import { createAppStoreSigner, derivePrivateKey } from './appStoreSigner';
import type { StoreSubscription, SubscriptionFinder } from './storeSubscriptions';

export const APP_STORE_API_KEY = derivePrivateKey('Local App Store API key');

const STATUS_BY_STATE: Record<Exclude<StoreSubscription['state'], 'pending'>, Status> = {
  active: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  billingRetry: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

const PAST_EVENT_AGE_MS = 60 * 60_000;

function isAuthorized(header = ''): boolean {
  try {
    jwt.verify(header.replace('Bearer ', ''), createPublicKey(APP_STORE_API_KEY), {
      audience: 'appstoreconnect-v1',
    });
    return true;
  } catch (error) {
    if (error instanceof jwt.JsonWebTokenError) return false;
    throw error;
  }
}

/** "Get All Subscription Statuses" of the App Store Server API's sandbox. */
export function createAppStoreRoutes(findSubscription: SubscriptionFinder): Router {
  const { signPayload } = createAppStoreSigner();
  const environment = Environment.SANDBOX;

  return Router().get('/inApps/v1/subscriptions/:transactionId', (request, response) => {
    if (!isAuthorized(request.headers.authorization)) return response.sendStatus(401);
    const originalTransactionId = request.params.transactionId;
    const subscription = findSubscription(originalTransactionId);
    // A purchase that waits for approval has no transaction yet.
    if (!subscription || subscription.state === 'pending') {
      return response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
    if (subscription.outage === 'lookup') {
      return response.status(500).json({ errorCode: APIError.GENERAL_INTERNAL_RETRYABLE });
    }

    const { state, productId, accountToken, expiresAtMs } = subscription;
    const pastTimeMs = Date.now() - PAST_EVENT_AGE_MS;
    const transaction: JWSTransactionDecodedPayload = {
      originalTransactionId,
      environment,
      productId,
      bundleId: APPLICATION_ID,
      appAccountToken: accountToken ?? undefined,
      expiresDate: state === 'gracePeriod' ? pastTimeMs : expiresAtMs,
      revocationDate: state === 'refunded' ? pastTimeMs : undefined,
    };
    const renewalInfo: JWSRenewalInfoDecodedPayload = {
      originalTransactionId,
      environment,
      productId,
      autoRenewStatus: state === 'cancelled' ? 0 : 1,
      gracePeriodExpiresDate: state === 'gracePeriod' ? expiresAtMs : undefined,
    };
    const lastTransaction = {
      originalTransactionId,
      status: STATUS_BY_STATE[state],
      signedTransactionInfo: signPayload(transaction),
      signedRenewalInfo: signPayload(renewalInfo),
    };
    return response.json({
      environment,
      bundleId: APPLICATION_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
    } satisfies StatusResponse);
  });
}
