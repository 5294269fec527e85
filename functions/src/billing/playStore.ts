import { APPLICATION_ID } from '@cuelight/domain/application';
import { OperationError } from '@cuelight/domain/errors';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import jwt from 'jsonwebtoken';
import * as z from 'zod';
import { getPlayStoreConfiguration } from './storeConfiguration';
import {
  createStoreOutageError,
  getAccess,
  isProProduct,
  STORE_TIMEOUT_MS,
  type Subscription,
} from './subscriptions';

type PlayStoreConfiguration = NonNullable<ReturnType<typeof getPlayStoreConfiguration>>;

// A cancelled subscription runs until its expiry.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const accessTokenSchema = z.object({ access_token: z.string() });

// 410 is the reply for a subscription that expired more than 60 days ago.
const unknownTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

// The library's own service account client ignores the key's token_uri, so it could not be tested.
async function requestAccessToken({ serviceAccountKey: key }: PlayStoreConfiguration) {
  const assertion = jwt.sign(
    { scope: 'https://www.googleapis.com/auth/androidpublisher' },
    key.private_key,
    { algorithm: 'RS256', issuer: key.client_email, audience: key.token_uri, expiresIn: '5m' },
  );
  const response = await fetch(key.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`POST ${key.token_uri} returned status ${response.status}`);
  return accessTokenSchema.parse(await response.json()).access_token;
}

function throwOutage(error: unknown): never {
  throw createStoreOutageError('playStore', error);
}

async function createPurchasesClient() {
  const configuration = getPlayStoreConfiguration();
  if (!configuration) throw new OperationError('storeUnavailable', 'PLAY_API_URL is not set');

  const authClient = new auth.OAuth2();
  authClient.setCredentials({
    access_token: await requestAccessToken(configuration).catch(throwOutage),
  });
  return androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl: configuration.apiUrl,
    timeout: STORE_TIMEOUT_MS,
    // The app, Pub/Sub and the schedule each repeat a failed lookup.
    retry: false,
  }).purchases;
}

/** Null if the store knows no Pro subscription with this token. */
export async function findSubscription(purchaseToken: string): Promise<Subscription | null> {
  const purchases = await createPurchasesClient();
  const request = { packageName: APPLICATION_ID, token: purchaseToken };
  const purchase = await purchases.subscriptionsv2.get(request).then(
    (response) => response.data,
    (error: unknown) =>
      unknownTokenErrorSchema.safeParse(error).success ? null : throwOutage(error),
  );
  const lineItem = purchase?.lineItems?.find(({ productId }) => isProProduct(productId));
  if (!purchase || !lineItem?.productId) return null;

  const { productId, expiryTime } = lineItem;
  const identity = {
    id: purchaseToken,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
  };
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    return { ...identity, status: 'pending', endsAtMs: null };
  }
  if (!expiryTime) return { ...identity, status: 'inactive', endsAtMs: null };

  const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState ?? '');
  const access = getAccess(isEntitled, Date.parse(expiryTime));
  const needsAcknowledgement =
    access.status === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const acknowledge = async () => {
    await purchases.subscriptions
      .acknowledge({ ...request, subscriptionId: productId, requestBody: {} })
      .catch(throwOutage);
  };
  return { ...identity, ...access, acknowledge: needsAcknowledgement ? acknowledge : undefined };
}
