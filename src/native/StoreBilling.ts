import { OperationError } from '@cuelight/domain/errors';

import type {
  Billing,
  PurchaseResult,
  StoreName,
  StorePurchase,
  SubscriptionProduct,
} from '../services/Billing';
import type { NativePurchase, Spec } from './specs/NativeStoreBilling';

type Period = SubscriptionProduct['period'];

const PERIOD_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function parseBillingPeriod(billingPeriod: string): Period {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    throw new Error(`billingPeriod is "${billingPeriod}", expected a duration such as P1M`);
  }
  return { unit, count: Number(count) };
}

function throwStoreError(error: unknown): never {
  throw new OperationError('storeUnavailable', `Store request failed: ${String(error)}`, {
    cause: error,
  });
}

/** `Billing` over the app's Turbo Native Module. `PurchaseService` adds server verification. */
export class StoreBilling implements Billing {
  constructor(
    private readonly nativeModule: Spec,
    private readonly store: StoreName,
  ) {}

  async getPlan(): Promise<'free' | 'pro'> {
    const purchases = await this.nativeModule.getCurrentPurchases().catch(throwStoreError);
    return purchases.length > 0 ? 'pro' : 'free';
  }

  async getProducts(productIds: readonly string[]): Promise<SubscriptionProduct[]> {
    const products = await Promise.all(
      productIds.map((productId) => this.nativeModule.getProduct(productId)),
    ).catch(throwStoreError);
    // iOS delivers a native null as undefined.
    return products
      .filter((product) => product !== null && product !== undefined)
      .map(({ productId, displayPrice, billingPeriod }) => ({
        productId,
        displayPrice,
        period: parseBillingPeriod(billingPeriod),
      }));
  }

  async purchase(productId: string, accountToken: string): Promise<PurchaseResult> {
    const { status, purchase } = await this.nativeModule
      .purchase(productId, accountToken)
      .catch(throwStoreError);
    if (status !== 'purchased') {
      return { status };
    }
    if (!purchase) {
      throw new Error(`The result for productId ${productId} is "purchased" but has no purchase`);
    }
    return { status, purchase: this.toStorePurchase(purchase) };
  }

  async restore(): Promise<StorePurchase[]> {
    const purchases = await this.nativeModule.restorePurchases().catch(throwStoreError);
    return purchases.map((purchase) => this.toStorePurchase(purchase));
  }

  async getUnverifiedPurchases(): Promise<StorePurchase[]> {
    const purchases = await this.nativeModule.getUnfinishedPurchases().catch(throwStoreError);
    return purchases.map((purchase) => this.toStorePurchase(purchase));
  }

  finishPurchase({ purchaseToken }: StorePurchase): Promise<void> {
    return this.nativeModule.finishPurchase(purchaseToken).catch(throwStoreError);
  }

  openSubscriptionManagement(): Promise<void> {
    return this.nativeModule.showSubscriptionManagement().catch(throwStoreError);
  }

  subscribe(listener: (purchase: StorePurchase) => void): () => void {
    const subscription = this.nativeModule.onPurchaseUpdated((purchase) =>
      listener(this.toStorePurchase(purchase)),
    );
    return () => subscription.remove();
  }

  private toStorePurchase({ productId, purchaseToken }: NativePurchase): StorePurchase {
    return { store: this.store, productId, purchaseToken };
  }
}
