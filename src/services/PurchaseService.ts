import { getErrorCode, type ErrorCode } from '@cuelight/domain/errors';
import {
  getPurchaseAccountTokenOperation,
  verifyPurchaseOperation,
  type PurchaseStatus,
} from '@cuelight/domain/operations/billing';
import type { Functions } from 'firebase/functions';

import type { Billing, StorePurchase } from './Billing';
import { callOperation } from './callOperation';

/** `unverified`: the store took the payment, and verification has to be repeated. */
export type PurchaseOutcome = PurchaseStatus | 'cancelled' | 'unverified';

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['unavailable', 'storeUnavailable', 'rateLimited'];

export interface PurchaseServer {
  getAccountToken(): Promise<string>;
  verifyPurchase(purchase: StorePurchase): Promise<PurchaseStatus>;
}

export function createPurchaseServer(functions: Functions): PurchaseServer {
  return {
    getAccountToken: async () =>
      (await callOperation(functions, getPurchaseAccountTokenOperation, {})).accountToken,
    verifyPurchase: async (purchase) =>
      (await callOperation(functions, verifyPurchaseOperation, purchase)).status,
  };
}

/**
 * Connects the store to the server for the signed-in user. A purchase is finished only after the
 * server has verified it, so the store keeps reporting one whose verification failed.
 */
export class PurchaseService {
  constructor(
    private readonly billing: Billing,
    private readonly server: PurchaseServer,
  ) {}

  async purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    const result = await this.billing.purchase(productId, await this.server.getAccountToken());
    if (result.status !== 'purchased') {
      return result.status;
    }
    try {
      return await this.verifyPurchase(result.purchase);
    } catch (error) {
      if (TRANSIENT_ERROR_CODES.includes(getErrorCode(error))) {
        return 'unverified';
      }
      throw error;
    }
  }

  /** Resolves to whether the store account has an active subscription for this user. */
  async restorePurchases(): Promise<boolean> {
    return this.verifyPurchases(await this.billing.restore());
  }

  /** Call at sign-in, at start and on return to the foreground. */
  async retryUnverifiedPurchases(): Promise<void> {
    await this.verifyPurchases(await this.billing.getUnverifiedPurchases());
  }

  /** Verifies purchases that complete outside `purchaseProduct`. Returns the unsubscribe function. */
  subscribeToPurchases(onError: (error: unknown) => void): () => void {
    return this.billing.subscribe((purchase) => {
      this.verifyPurchase(purchase).catch(onError);
    });
  }

  private async verifyPurchase(purchase: StorePurchase): Promise<PurchaseStatus> {
    const status = await this.server.verifyPurchase(purchase);
    if (status !== 'pending') {
      await this.billing.finishPurchase(purchase);
    }
    return status;
  }

  /** Resolves to whether any purchase is active. Rejects only if one failed and none is active. */
  private async verifyPurchases(purchases: StorePurchase[]): Promise<boolean> {
    const results = await Promise.allSettled(
      purchases.map((purchase) => this.verifyPurchase(purchase)),
    );
    if (results.some((result) => result.status === 'fulfilled' && result.value === 'active')) {
      return true;
    }
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    return false;
  }
}
