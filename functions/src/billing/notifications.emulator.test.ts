import { APPLICATION_ID } from '@cuelight/domain/application';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { PROJECT_ID } from '../../../dev/stack/addresses';
import { createAppStoreSigner } from '../../../dev/stores/appStoreSigner';
import { createStoreEnvironment } from '../../../dev/stores/storeEnvironment';
import type { StorePurchase } from '../../../src/services/Billing';
import { createAccount, type Account } from '../../../test/support/presenters';
import {
  createStorePurchase,
  getProfile,
  getStoreSubscription,
  getTimeInDays,
  updateStoreSubscription,
} from '../../../test/support/stores';
import { testStack } from '../../../test/support/testStack';
import { handlePlayNotification } from './notifications';
import { getPurchaseCollection } from './purchaseDocuments';
import { recheckPurchases } from './recheckPurchases';
import type { StoreName } from './subscriptions';
import { synchronizeSubscription } from './synchronizeSubscription';

Object.assign(process.env, createStoreEnvironment(testStack.storeUrl));

async function createSubscriber(store: StoreName) {
  const account = await createAccount();
  const purchase = await createStorePurchase(store, account);
  await synchronizeSubscription(store, purchase.purchaseToken);
  return { account, purchase };
}

describe('App Store notifications', () => {
  const appStoreSigner = createAppStoreSigner();
  const app = { bundleId: APPLICATION_ID, environment: 'Sandbox' };

  async function postBody(body: object): Promise<number> {
    const url = `${testStack.functionsUrl}/${PROJECT_ID}/us-central1/receiveAppStoreNotification`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.status;
  }

  function postNotification(
    notificationType: string,
    { purchaseToken }: StorePurchase,
    { signPayload } = appStoreSigner,
  ) {
    const signedTransactionInfo = signPayload({ ...app, originalTransactionId: purchaseToken });
    const data = { ...app, signedTransactionInfo };
    return postBody({ signedPayload: signPayload({ notificationType, version: '2.0', data }) });
  }

  it('extends the plan on a renewal', async () => {
    const { account, purchase } = await createSubscriber('appStore');
    const expiresAtMs = getTimeInDays(60);
    await updateStoreSubscription(purchase, { expiresAtMs });
    expect(await postNotification('DID_RENEW', purchase)).toBe(200);
    expect((await getProfile(account)).planExpiresAt).toBe(expiresAtMs);
  });

  it('follows the store, not a replayed renewal, after a refund', async () => {
    const { account, purchase } = await createSubscriber('appStore');
    await updateStoreSubscription(purchase, { state: 'refunded' });
    await postNotification('DID_RENEW', purchase);
    expect((await getProfile(account)).plan).toBe('free');
  });

  it('refuses a notification that another authority signed', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase('appStore', account);
    expect(await postNotification('SUBSCRIBED', purchase, createAppStoreSigner('Other'))).toBe(401);
    expect((await getProfile(account)).plan).toBe('free');
  });

  it('asks for a redelivery during an outage', async () => {
    const { purchase } = await createSubscriber('appStore');
    await updateStoreSubscription(purchase, { outage: 'lookup' });
    expect(await postNotification('EXPIRED', purchase)).toBe(503);
  });

  it('accepts a test notification', async () => {
    const signedPayload = appStoreSigner.signPayload({ notificationType: 'TEST', data: app });
    expect(await postBody({ signedPayload })).toBe(200);
  });

  it('refuses a body without a signed payload', async () => {
    expect(await postBody({ notificationType: 'DID_RENEW' })).toBe(400);
  });
});

describe('Google Play notifications', () => {
  function publishNotification(
    { purchaseToken }: StorePurchase,
    kind = 'subscriptionNotification',
    packageName = APPLICATION_ID,
  ) {
    return handlePlayNotification({ version: '1.0', packageName, [kind]: { purchaseToken } });
  }

  it('grants and acknowledges a purchase that the app never reported', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase('playStore', account);
    await publishNotification(purchase);
    expect((await getProfile(account)).plan).toBe('pro');
    expect((await getStoreSubscription(purchase)).isAcknowledged).toBe(true);
  });

  it('ends Pro when a purchase is voided', async () => {
    const { account, purchase } = await createSubscriber('playStore');
    await updateStoreSubscription(purchase, { state: 'refunded' });
    await publishNotification(purchase, 'voidedPurchaseNotification');
    expect((await getProfile(account)).plan).toBe('free');
  });

  it('does not acknowledge a purchase that has no account', async () => {
    const purchase = await createStorePurchase('playStore', await createAccount(), {
      accountToken: null,
    });
    await publishNotification(purchase);
    expect((await getStoreSubscription(purchase)).isAcknowledged).toBe(false);
  });

  it('ignores a notification for another app', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase('playStore', account);
    await publishNotification(purchase, 'subscriptionNotification', 'com.example.other');
    expect((await getProfile(account)).plan).toBe('free');
  });

  it('rejects during an outage, so that Pub/Sub delivers it again', async () => {
    const { purchase } = await createSubscriber('playStore');
    await updateStoreSubscription(purchase, { outage: 'lookup' });
    await expect(publishNotification(purchase)).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('recheckPurchases', () => {
  async function makeCheckDue({ uid }: Account) {
    const { docs } = await getPurchaseCollection().where('ownerId', '==', uid).get();
    await Promise.all(docs.map(({ ref }) => ref.update({ nextCheckAt: Timestamp.now() })));
  }

  it('applies a renewal whose notification was lost, although another lookup fails', async () => {
    const failing = await createSubscriber('playStore');
    const renewed = await createSubscriber('playStore');
    const expiresAtMs = getTimeInDays(60);
    await updateStoreSubscription(failing.purchase, { outage: 'lookup' });
    await updateStoreSubscription(renewed.purchase, { expiresAtMs });
    await Promise.all([failing.account, renewed.account].map(makeCheckDue));

    await recheckPurchases();

    expect((await getProfile(renewed.account)).planExpiresAt).toBe(expiresAtMs);
  });
});
