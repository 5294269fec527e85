import { OperationError } from '@cuelight/domain/errors';
import { describe, expect, it, vi } from 'vitest';

import type { Billing, StorePurchase } from './Billing';
import { PurchaseService, type PurchaseServer } from './PurchaseService';

const PURCHASE: StorePurchase = { store: 'appStore', productId: 'pro', purchaseToken: '1001' };
const OUTAGE = new OperationError('storeUnavailable', 'The store returned status 503');

function createFixture() {
  const billing = {
    getPlan: vi.fn(),
    getProducts: vi.fn(),
    purchase: vi.fn<Billing['purchase']>(async () => ({ status: 'purchased', purchase: PURCHASE })),
    restore: vi.fn(async () => [PURCHASE]),
    getUnverifiedPurchases: vi.fn(async () => [PURCHASE]),
    finishPurchase: vi.fn(),
    openSubscriptionManagement: vi.fn(),
    subscribe: vi.fn<Billing['subscribe']>(),
  };
  const verifyPurchase = vi.fn<PurchaseServer['verifyPurchase']>(async () => 'active');
  const service = new PurchaseService(billing, {
    getAccountToken: async () => 'account-1',
    verifyPurchase,
  });
  return { billing, verifyPurchase, service };
}

describe('PurchaseService', () => {
  it("binds a purchase to the server's account token", async () => {
    const { billing, service } = createFixture();
    await service.purchaseProduct('pro');
    expect(billing.purchase).toHaveBeenCalledWith('pro', 'account-1');
  });

  it('finishes a purchase that the server has verified', async () => {
    const { billing, service } = createFixture();
    expect(await service.purchaseProduct('pro')).toBe('active');
    expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  it('leaves a purchase unfinished when verification fails', async () => {
    const { billing, verifyPurchase, service } = createFixture();
    verifyPurchase.mockRejectedValue(OUTAGE);
    expect(await service.purchaseProduct('pro')).toBe('unverified');
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it('rejects a purchase that the server refuses', async () => {
    const { verifyPurchase, service } = createFixture();
    const refusal = new OperationError('purchaseInvalid', 'The store does not know the token');
    verifyPurchase.mockRejectedValue(refusal);
    await expect(service.purchaseProduct('pro')).rejects.toBe(refusal);
  });

  it('leaves a purchase unfinished while the server reports it as pending', async () => {
    const { billing, verifyPurchase, service } = createFixture();
    verifyPurchase.mockResolvedValue('pending');
    expect(await service.purchaseProduct('pro')).toBe('pending');
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it.each(['cancelled', 'pending'] as const)('does not verify a %s purchase', async (status) => {
    const { billing, verifyPurchase, service } = createFixture();
    billing.purchase.mockResolvedValue({ status });
    expect(await service.purchaseProduct('pro')).toBe(status);
    expect(verifyPurchase).not.toHaveBeenCalled();
  });

  it('finishes an unverified purchase on retry', async () => {
    const { billing, service } = createFixture();
    await service.retryUnverifiedPurchases();
    expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  it('restores nothing from an expired purchase', async () => {
    const { verifyPurchase, service } = createFixture();
    verifyPurchase.mockResolvedValue('inactive');
    expect(await service.restorePurchases()).toBe(false);
  });

  it('restores an active purchase although another one fails verification', async () => {
    const { billing, verifyPurchase, service } = createFixture();
    billing.restore.mockResolvedValue([PURCHASE, { ...PURCHASE, purchaseToken: '1002' }]);
    verifyPurchase.mockRejectedValueOnce(OUTAGE);
    expect(await service.restorePurchases()).toBe(true);
  });

  it('rejects a restore whose only purchase fails verification', async () => {
    const { verifyPurchase, service } = createFixture();
    verifyPurchase.mockRejectedValue(OUTAGE);
    await expect(service.restorePurchases()).rejects.toBe(OUTAGE);
  });

  it('finishes a purchase that completes outside the purchase flow', async () => {
    const { billing, service } = createFixture();
    service.subscribeToPurchases(vi.fn());
    billing.subscribe.mock.lastCall?.[0](PURCHASE);
    await vi.waitFor(() => expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE));
  });

  it('reports a failed verification of a purchase update', async () => {
    const { billing, verifyPurchase, service } = createFixture();
    const onError = vi.fn();
    verifyPurchase.mockRejectedValue(OUTAGE);
    service.subscribeToPurchases(onError);
    billing.subscribe.mock.lastCall?.[0](PURCHASE);
    await vi.waitFor(() => expect(onError).toHaveBeenCalledWith(OUTAGE));
  });
});
