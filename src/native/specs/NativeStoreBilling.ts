import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  productId: string;
  /** The recurring price, formatted by the store in the user's currency. */
  displayPrice: string;
  /** An ISO 8601 duration such as `P1M`. */
  billingPeriod: string;
};

export type NativePurchase = {
  productId: string;
  /** The App Store transaction id or the Google Play purchase token. */
  purchaseToken: string;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  purchase?: NativePurchase;
};

/** Subscriptions through StoreKit 2 on iOS and the Play Billing Library on Android. */
export interface Spec extends TurboModule {
  /** Resolves to null if the store has no such subscription. */
  getProduct(productId: string): Promise<NativeProduct | null>;
  /** `accountToken` is a UUID, stored as `appAccountToken` or `obfuscatedAccountId`. */
  purchase(productId: string, accountToken: string): Promise<NativePurchaseResult>;
  /** Refreshes the store's purchase history, which can prompt for the store password. */
  restorePurchases(): Promise<NativePurchase[]>;
  /** The subscriptions that the store account is entitled to. Never prompts. */
  getCurrentPurchases(): Promise<NativePurchase[]>;
  /** Paid purchases that are not yet finished (App Store) or acknowledged (Google Play). */
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  /** Call only after the server has verified the purchase. */
  finishPurchase(purchaseToken: string): Promise<void>;
  showSubscriptionManagement(): Promise<void>;
  /** Emits purchases completed outside `purchase()`, such as an approved pending payment. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
