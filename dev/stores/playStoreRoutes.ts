import { APPLICATION_ID } from '@cuelight/domain/application';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { Router, urlencoded, type Response } from 'express';
import type { StoreSubscription, SubscriptionFinder } from './storeSubscriptions';

const ACCESS_TOKEN = 'local-play-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases` as const;

const PLAY_STATES: Record<StoreSubscription['state'], string> = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  billingRetry: 'SUBSCRIPTION_STATE_ON_HOLD',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
  pending: 'SUBSCRIPTION_STATE_PENDING',
};

function sendError(response: Response, code: number, message: string) {
  return response.status(code).json({ error: { code, message } });
}

function formatPurchase({
  state,
  productId,
  accountToken,
  expiresAtMs,
  isAcknowledged,
}: StoreSubscription): androidpublisher_v3.Schema$SubscriptionPurchaseV2 {
  const expiryTime = state === 'pending' ? undefined : new Date(expiresAtMs).toISOString();
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: PLAY_STATES[state],
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountToken
      ? { obfuscatedExternalAccountId: accountToken }
      : undefined,
    lineItems: [
      { productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: state !== 'cancelled' } },
    ],
  };
}

/** Google's token endpoint, `subscriptionsv2.get` and `subscriptions.acknowledge`. */
export function createPlayStoreRoutes(findSubscription: SubscriptionFinder): Router {
  const router = Router();

  router.post('/token', urlencoded(), (request, response) =>
    request.body?.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer'
      ? response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3599 })
      : response.status(400).json({ error: 'unsupported_grant_type' }),
  );

  router.use(PURCHASES_PATH, (request, response, next) =>
    request.headers.authorization === `Bearer ${ACCESS_TOKEN}`
      ? next()
      : sendError(response, 401, 'Request had invalid authentication credentials.'),
  );

  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const subscription = findSubscription(request.params.token);
    if (!subscription) return sendError(response, 400, 'Invalid Value');
    if (subscription.outage === 'lookup') return sendError(response, 503, 'Backend Error');
    return response.json(formatPurchase(subscription));
  });

  router.post<{ productId: string; token: string }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request, response) => {
      const subscription = findSubscription(request.params.token);
      if (subscription?.productId !== request.params.productId) {
        return sendError(response, 400, 'Invalid Value');
      }
      if (subscription.outage !== 'none') return sendError(response, 503, 'Backend Error');
      subscription.isAcknowledged = true;
      return response.sendStatus(204);
    },
  );

  return router;
}
