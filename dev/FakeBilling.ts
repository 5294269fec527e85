import { PRO_PRODUCT_IDS } from '@cuelight/domain/operations/billing';
import type { Plan } from '@cuelight/domain/plans';

import type {
  Billing,
  PurchaseResult,
  StorePurchase,
  SubscriptionProduct,
} from '../src/services/Billing';

const [MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID] = PRO_PRODUCT_IDS;

const PRODUCTS: SubscriptionProduct[] = [
  { productId: MONTHLY_PRODUCT_ID, displayPrice: '$9.99', period: { unit: 'month', count: 1 } },
  { productId: YEARLY_PRODUCT_ID, displayPrice: '$79.99', period: { unit: 'year', count: 1 } },
];

/** Stands in for the device's store. The server still verifies each purchase that it reports. */
export class FakeBilling implements Billing {
  /** How the next purchases end. */
  outcome: PurchaseResult['status'] | 'failed' = 'purchased';
  /** Makes every request that needs the store reject. */
  isStoreReachable = true;
  /** Leaves every request for products unanswered. */
  isStoreStalled = false;
  managementOpenCount = 0;

  private readonly purchases: StorePurchase[] = [];
  private readonly finishedTokens = new Set<string>();
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  constructor(private plan: Plan = 'free') {}

  async getPlan(): Promise<Plan> {
    return this.plan;
  }

  async getProducts(productIds: readonly string[]): Promise<SubscriptionProduct[]> {
    this.assertStoreIsReachable();
    if (this.isStoreStalled) {
      return new Promise(() => undefined);
    }
    return PRODUCTS.filter(({ productId }) => productIds.includes(productId));
  }

  async purchase(productId: string, accountToken: string): Promise<PurchaseResult> {
    this.assertStoreIsReachable();
    if (this.outcome === 'failed') {
      throw new Error(`Simulated failure to purchase productId ${productId}`);
    }
    if (this.outcome !== 'purchased') {
      return { status: this.outcome };
    }
    return { status: 'purchased', purchase: this.addPurchase(productId, accountToken) };
  }

  async restore(): Promise<StorePurchase[]> {
    this.assertStoreIsReachable();
    return [...this.purchases];
  }

  async getUnverifiedPurchases(): Promise<StorePurchase[]> {
    return this.purchases.filter(({ purchaseToken }) => !this.finishedTokens.has(purchaseToken));
  }

  async finishPurchase({ purchaseToken }: StorePurchase): Promise<void> {
    this.finishedTokens.add(purchaseToken);
  }

  async openSubscriptionManagement(): Promise<void> {
    this.managementOpenCount += 1;
  }

  subscribe(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a purchase outside `purchase()`, as the store does after an approval. */
  approvePurchase(productId: string, accountToken: string): void {
    const purchase = this.addPurchase(productId, accountToken);
    this.listeners.forEach((listener) => listener(purchase));
  }

  private addPurchase(productId: string, accountToken: string): StorePurchase {
    // The token holds what a stand-in for the store's server needs to answer a lookup.
    const purchaseToken = `fake:${productId}:${accountToken}:${Date.now()}`;
    const purchase: StorePurchase = { store: 'playStore', productId, purchaseToken };
    this.purchases.push(purchase);
    this.plan = 'pro';
    return purchase;
  }

  private assertStoreIsReachable(): void {
    if (!this.isStoreReachable) {
      throw new Error('Simulated store outage');
    }
  }
}
