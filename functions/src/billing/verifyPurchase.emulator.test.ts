import { randomUUID } from 'node:crypto';
import { verifyPurchaseOperation } from '@cuelight/domain/operations/billing';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createStoreEnvironment } from '../../../dev/stores/storeEnvironment';
import type { StorePurchase } from '../../../src/services/Billing';
import { getCaller } from '../../../test/support/deckImports';
import { createPollSet } from '../../../test/support/polls';
import { createAccount, createPresenter, type Account } from '../../../test/support/presenters';
import { storeRateLimitRequests } from '../../../test/support/rateLimits';
import { getSession, startSession } from '../../../test/support/sessions';
import {
  createStorePurchase,
  getAccountToken,
  getProfile,
  getStoreSubscription,
  getTimeInDays,
  updateStoreSubscription,
} from '../../../test/support/stores';
import { testStack } from '../../../test/support/testStack';
import { saveSubscription } from './purchaseDocuments';
import { STORE_NAMES } from './subscriptions';
import { VERIFICATION_LIMIT, verifyPurchase } from './verifyPurchase';

Object.assign(process.env, createStoreEnvironment(testStack.storeUrl));
afterEach(() => vi.unstubAllEnvs());

async function submitPurchase(account: Account, purchase: StorePurchase) {
  return (await verifyPurchase.run(purchase, getCaller(account))).status;
}

describe.each(STORE_NAMES)('verifyPurchase with %s', (store) => {
  async function createSubscriber() {
    const account = await createAccount();
    const purchase = await createStorePurchase(store, account);
    await submitPurchase(account, purchase);
    return { account, purchase };
  }

  it('grants Pro through the callable function', async () => {
    const presenter = await createPresenter();
    const purchase = await createStorePurchase(store, presenter);
    expect(await presenter.call(verifyPurchaseOperation, purchase)).toEqual({ status: 'active' });
    expect((await getProfile(presenter)).plan).toBe('pro');
  });

  it.each(['active', 'gracePeriod', 'cancelled'] as const)(
    'grants Pro until the store’s end date in the state %s',
    async (state) => {
      const account = await createAccount();
      const expiresAtMs = getTimeInDays(12);
      await submitPurchase(
        account,
        await createStorePurchase(store, account, { state, expiresAtMs }),
      );
      expect(await getProfile(account)).toMatchObject({ plan: 'pro', planExpiresAt: expiresAtMs });
    },
  );

  it('extends the plan after a renewal', async () => {
    const { account, purchase } = await createSubscriber();
    const expiresAtMs = getTimeInDays(60);
    await updateStoreSubscription(purchase, { expiresAtMs });
    await submitPurchase(account, purchase);
    expect((await getProfile(account)).planExpiresAt).toBe(expiresAtMs);
  });

  it.each([
    { state: 'expired', expiresAtMs: getTimeInDays(-1) },
    { state: 'billingRetry', expiresAtMs: getTimeInDays(-1) },
    { state: 'refunded', expiresAtMs: getTimeInDays(20) },
  ] as const)('ends Pro in the state $state', async (changes) => {
    const { account, purchase } = await createSubscriber();
    await updateStoreSubscription(purchase, changes);
    expect(await submitPurchase(account, purchase)).toBe('inactive');
    expect((await getProfile(account)).plan).toBe('free');
  });

  it('refuses a purchase that was made for another account', async () => {
    const [buyer, otherAccount] = await Promise.all([createAccount(), createAccount()]);
    const purchase = await createStorePurchase(store, buyer);
    await expect(submitPurchase(otherAccount, purchase)).rejects.toMatchObject({
      code: 'purchaseBelongsToAnotherAccount',
    });
    expect((await getProfile(otherAccount)).plan).toBe('free');
  });

  it('adds no time when a purchase is replayed', async () => {
    const { account, purchase } = await createSubscriber();
    const profile = await getProfile(account);
    await submitPurchase(account, purchase);
    expect(await getProfile(account)).toEqual(profile);
  });

  it('fails with storeUnavailable and keeps the plan during an outage', async () => {
    const { account, purchase } = await createSubscriber();
    await updateStoreSubscription(purchase, { outage: 'lookup' });
    await expect(submitPurchase(account, purchase)).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
    expect((await getProfile(account)).plan).toBe('pro');
  });

  it.each(['404', '../history/1'])('refuses the unknown token %s', async (purchaseToken) => {
    const purchase = { store, productId: 'cuelight.pro.monthly', purchaseToken };
    await expect(submitPurchase(await createAccount(), purchase)).rejects.toMatchObject({
      code: 'purchaseInvalid',
    });
  });

  it('refuses a subscription to another product, whatever the client calls it', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase(store, account, { productId: 'other.product' });
    await expect(submitPurchase(account, purchase)).rejects.toMatchObject({
      code: 'purchaseInvalid',
    });
  });
});

describe('verifyPurchase with Google Play', () => {
  it('acknowledges an active purchase', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase('playStore', account);
    await submitPurchase(account, purchase);
    expect((await getStoreSubscription(purchase)).isAcknowledged).toBe(true);
  });

  it('neither grants nor acknowledges a pending purchase', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase('playStore', account, { state: 'pending' });
    expect(await submitPurchase(account, purchase)).toBe('pending');
    expect(await getProfile(account)).toMatchObject({ plan: 'free', planExpiresAt: null });
    expect((await getStoreSubscription(purchase)).isAcknowledged).toBe(false);
  });

  it('grants Pro and asks for a retry when only the acknowledgement fails', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase('playStore', account, { outage: 'acknowledgement' });
    await expect(submitPurchase(account, purchase)).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
    expect((await getProfile(account)).plan).toBe('pro');
  });

  it('fails with storeUnavailable where the store is not configured', async () => {
    vi.stubEnv('PLAY_API_URL', undefined);
    const account = await createAccount();
    const purchase = await createStorePurchase('playStore', account);
    await expect(submitPurchase(account, purchase)).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });
});

describe('verifyPurchase with the App Store', () => {
  it.each([
    ['does not know the transaction', '/production'],
    ['refuses an unreleased app', '/unreleased'],
  ])('looks in the sandbox when production %s', async (_reason, urlPath) => {
    vi.stubEnv('APP_STORE_PRODUCTION_API_URL', `${testStack.storeUrl}${urlPath}`);
    const account = await createAccount();
    const purchase = await createStorePurchase('appStore', account);
    expect(await submitPurchase(account, purchase)).toBe('active');
  });

  it('moves a subscription that was bought again for another account', async () => {
    const [firstAccount, secondAccount] = await Promise.all([createAccount(), createAccount()]);
    const purchase = await createStorePurchase('appStore', firstAccount);
    await submitPurchase(firstAccount, purchase);
    await updateStoreSubscription(purchase, { accountToken: await getAccountToken(secondAccount) });
    await submitPurchase(secondAccount, purchase);
    expect((await getProfile(firstAccount)).plan).toBe('free');
    expect((await getProfile(secondAccount)).plan).toBe('pro');
  });
});

it('verifyPurchase refuses a valid purchase past the rate limit', async () => {
  const account = await createAccount();
  const purchase = await createStorePurchase('appStore', account);
  await storeRateLimitRequests(`verifyPurchase/${account.uid}`, VERIFICATION_LIMIT.maxRequestCount);
  await expect(submitPurchase(account, purchase)).rejects.toMatchObject({ code: 'rateLimited' });
});

describe('the plan of a subscriber', () => {
  it('raises the limits of a running talk', async () => {
    const presenter = await createPresenter();
    const session = await startSession(presenter, await createPollSet(presenter));
    await submitPurchase(presenter, await createStorePurchase('playStore', presenter));
    expect(await getSession(session)).toMatchObject({ audienceLimit: 1_000, canRecord: true });
  });

  it('leaves a running talk its limits when Pro ends', async () => {
    const presenter = await createPresenter();
    const purchase = await createStorePurchase('playStore', presenter);
    await submitPurchase(presenter, purchase);
    const session = await startSession(presenter, await createPollSet(presenter));
    await updateStoreSubscription(purchase, { state: 'refunded' });
    await submitPurchase(presenter, purchase);
    expect(await getSession(session)).toMatchObject({ status: 'live', audienceLimit: 1_000 });
  });

  it('stays Pro when a subscription in the other store expires', async () => {
    const account = await createAccount();
    await submitPurchase(account, await createStorePurchase('playStore', account));
    const expired = { state: 'expired', expiresAtMs: getTimeInDays(-1) } as const;
    await submitPurchase(account, await createStorePurchase('appStore', account, expired));
    expect((await getProfile(account)).plan).toBe('pro');
  });

  it('gives the subscription of a deleted account to only one of two callers', async () => {
    const accounts = await Promise.all([createAccount(), createAccount()]);
    const purchase = await createStorePurchase('playStore', accounts[0], {
      accountToken: randomUUID(),
    });
    await Promise.allSettled(accounts.map((account) => submitPurchase(account, purchase)));
    const profiles = await Promise.all(accounts.map(getProfile));
    expect(profiles.map(({ plan }) => plan).sort()).toEqual(['free', 'pro']);
  });

  it('ignores a lookup that is older than the stored one', async () => {
    const account = await createAccount();
    const purchase = await createStorePurchase('playStore', account, { state: 'refunded' });
    await submitPurchase(account, purchase);
    await saveSubscription({
      store: 'playStore',
      subscription: {
        id: purchase.purchaseToken,
        status: 'active',
        endsAtMs: getTimeInDays(30),
        accountToken: null,
      },
      checkedAtMs: getTimeInDays(-1),
      callerId: null,
    });
    expect((await getProfile(account)).plan).toBe('free');
  });

  it('keeps one account token', async () => {
    const account = await createAccount();
    expect(await getAccountToken(account)).toBe(await getAccountToken(account));
  });
});
