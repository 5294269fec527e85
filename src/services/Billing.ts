export type StoreName = 'appStore' | 'playStore';

export interface SubscriptionProduct {
  productId: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

/** What the server needs to look a subscription up at the store. It proves nothing by itself. */
export interface StorePurchase {
  store: StoreName;
  productId: string;
  /** The App Store transaction id, or the Play purchase token. */
  purchaseToken: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** Waiting for a parent's approval or a deferred payment; the listener reports the outcome. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app stores' own billing. Store failures reject; a cancellation does not. */
export interface Billing {
  /**
   * The plan that the device's store account is subscribed to. Features follow the user document
   * instead, which the server writes after verification.
   */
  getPlan(): Promise<'free' | 'pro'>;
  /** Leaves out ids that the store does not know. */
  getProducts(productIds: readonly string[]): Promise<SubscriptionProduct[]>;
  /** `accountToken` is the UUID that binds the purchase to one Cuelight account. */
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  /** Synchronises with the store and resolves to its active subscriptions. */
  restore(): Promise<StorePurchase[]>;
  /** Purchases that were paid but not yet finished, such as when the app was killed in between. */
  getUnverifiedPurchases(): Promise<StorePurchase[]>;
  /** Call once the server has verified `purchase`. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /**
   * Reports purchases that complete outside `purchase()`, such as renewals and approvals. Returns
   * the unsubscribe function.
   */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
}
