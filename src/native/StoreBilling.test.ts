import { describe, expect, it, vi } from 'vitest';

import type { NativePurchase, Spec } from './specs/NativeStoreBilling';
import { StoreBilling } from './StoreBilling';

const NATIVE_PURCHASE = { productId: 'pro', purchaseToken: 'token-1' };
const STORE_PURCHASE = { ...NATIVE_PURCHASE, store: 'playStore' } as const;

function createBilling(overrides: Partial<Spec> = {}): StoreBilling {
  const nativeModule: Spec = {
    getProduct: async () => null,
    purchase: async () => ({ status: 'purchased', purchase: NATIVE_PURCHASE }),
    restorePurchases: async () => [],
    getCurrentPurchases: async () => [],
    getUnfinishedPurchases: async () => [],
    finishPurchase: vi.fn(),
    showSubscriptionManagement: vi.fn(),
    onPurchaseUpdated: vi.fn(),
    ...overrides,
  };
  return new StoreBilling(nativeModule, 'playStore');
}

function createBillingWithPeriod(billingPeriod: string): StoreBilling {
  return createBilling({
    getProduct: async (productId) => ({ productId, displayPrice: '9,99 €', billingPeriod }),
  });
}

describe('StoreBilling', () => {
  it.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses the billing period %s', async (billingPeriod, period) => {
    expect(await createBillingWithPeriod(billingPeriod).getProducts(['pro'])).toEqual([
      { productId: 'pro', displayPrice: '9,99 €', period },
    ]);
  });

  it('rejects a billing period that it cannot parse', async () => {
    await expect(createBillingWithPeriod('P1Y6M').getProducts(['pro'])).rejects.toThrow('P1Y6M');
  });

  it('omits a product that the store does not know', async () => {
    expect(await createBilling().getProducts(['unknown'])).toEqual([]);
  });

  it('reports the free plan without a current purchase', async () => {
    expect(await createBilling().getPlan()).toBe('free');
  });

  it('reports the pro plan with a current purchase', async () => {
    const billing = createBilling({ getCurrentPurchases: async () => [NATIVE_PURCHASE] });
    expect(await billing.getPlan()).toBe('pro');
  });

  it('adds the store name to a completed purchase', async () => {
    expect(await createBilling().purchase('pro', 'account-1')).toEqual({
      status: 'purchased',
      purchase: STORE_PURCHASE,
    });
  });

  it.each(['cancelled', 'pending'] as const)('resolves for a %s purchase', async (status) => {
    const billing = createBilling({ purchase: async () => ({ status }) });
    expect(await billing.purchase('pro', 'account-1')).toEqual({ status });
  });

  it('maps a native failure to storeUnavailable', async () => {
    const billing = createBilling({ purchase: () => Promise.reject(new Error('responseCode 3')) });
    await expect(billing.purchase('pro', 'account-1')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  });

  it('returns restored purchases', async () => {
    const billing = createBilling({ restorePurchases: async () => [NATIVE_PURCHASE] });
    expect(await billing.restore()).toEqual([STORE_PURCHASE]);
  });

  it('returns unfinished purchases as unverified', async () => {
    const billing = createBilling({ getUnfinishedPurchases: async () => [NATIVE_PURCHASE] });
    expect(await billing.getUnverifiedPurchases()).toEqual([STORE_PURCHASE]);
  });

  it('finishes a purchase by its token', async () => {
    const finishPurchase = vi.fn(async () => undefined);
    await createBilling({ finishPurchase }).finishPurchase(STORE_PURCHASE);
    expect(finishPurchase).toHaveBeenCalledWith('token-1');
  });

  it('forwards purchase updates until unsubscribed', () => {
    const handlers = new Set<(purchase: NativePurchase) => void>();
    const onPurchaseUpdated = vi.fn().mockImplementation((handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const emitPurchase = () => handlers.forEach((handler) => handler(NATIVE_PURCHASE));
    const listener = vi.fn();

    const unsubscribe = createBilling({ onPurchaseUpdated }).subscribe(listener);
    emitPurchase();
    unsubscribe();
    emitPurchase();

    expect(listener).toHaveBeenCalledExactlyOnceWith(STORE_PURCHASE);
  });
});
