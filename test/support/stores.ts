import { randomInt } from 'node:crypto';
import { getUserPath } from '@cuelight/domain/firestorePaths';
import { PRO_PRODUCT_IDS } from '@cuelight/domain/operations/billing';
import { userSchema, type User } from '@cuelight/domain/users';
import {
  storeSubscriptionSchema,
  type StoreSubscription,
} from '../../dev/stores/storeSubscriptions';
import { getPurchaseAccountToken } from '../../functions/src/billing/purchaseAccounts';
import type { StoreName } from '../../functions/src/billing/subscriptions';
import { getDocument } from '../../functions/src/core/documents';
import type { StorePurchase } from '../../src/services/Billing';
import type { Account } from './presenters';
import { testStack } from './testStack';

const DAY_MS = 24 * 60 * 60_000;

export function getTimeInDays(dayCount: number): number {
  return Date.now() + dayCount * DAY_MS;
}

function getSubscriptionUrl({ purchaseToken }: StorePurchase): string {
  return `${testStack.storeUrl}/subscriptions/${encodeURIComponent(purchaseToken)}`;
}

async function putSubscription(purchase: StorePurchase, subscription: Partial<StoreSubscription>) {
  const response = await fetch(getSubscriptionUrl(purchase), {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(subscription),
  });
  if (!response.ok) throw new Error(`The store stand-in returned status ${response.status}`);
}

export async function getStoreSubscription(purchase: StorePurchase): Promise<StoreSubscription> {
  const response = await fetch(getSubscriptionUrl(purchase));
  return storeSubscriptionSchema.parse(await response.json());
}

/** Changes what the store reports. The server learns of it only at its next lookup. */
export async function updateStoreSubscription(
  purchase: StorePurchase,
  changes: Partial<StoreSubscription>,
): Promise<void> {
  await putSubscription(purchase, { ...(await getStoreSubscription(purchase)), ...changes });
}

export async function getAccountToken({ uid, email }: Account): Promise<string> {
  const caller = { uid, email, ipAddress: '127.0.0.1', signedInAtMs: Date.now() };
  return (await getPurchaseAccountToken.run({}, caller)).accountToken;
}

/** A subscription that `account` has paid for at the store, and that is not verified yet. */
export async function createStorePurchase(
  store: StoreName,
  account: Account,
  fields: Partial<StoreSubscription> = {},
): Promise<StorePurchase> {
  const [productId] = PRO_PRODUCT_IDS;
  const purchase = { store, productId, purchaseToken: String(randomInt(2 ** 47)) };
  await putSubscription(purchase, {
    productId,
    accountToken: await getAccountToken(account),
    state: 'active',
    expiresAtMs: getTimeInDays(30),
    ...fields,
  });
  return purchase;
}

export function getProfile({ uid }: Account): Promise<User> {
  return getDocument(userSchema, getUserPath(uid));
}
