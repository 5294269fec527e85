import { OperationError } from '@cuelight/domain/errors';
import { PRO_PRODUCT_IDS, type PurchaseStatus } from '@cuelight/domain/operations/billing';

export const STORE_NAMES = ['appStore', 'playStore'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export const STORE_TIMEOUT_MS = 10_000;

/** A Pro subscription as its store reports it now. */
export interface Subscription {
  /** The same across renewals: the original transaction id, or the Play purchase token. */
  id: string;
  status: PurchaseStatus;
  /** When access ends or ended, including a grace period. Null if it was never paid for. */
  endsAtMs: number | null;
  /** Null for a purchase made outside the app, such as an offer code. */
  accountToken: string | null;
  /** Set while the store waits for confirmation that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export function isProProduct(productId: string | null | undefined): productId is string {
  return PRO_PRODUCT_IDS.some((proProductId) => proProductId === productId);
}

/** A store can still call a subscription active after its expiry, or revoke it before. */
export function getAccess(
  isEntitled: boolean,
  expiresAtMs: number,
): Pick<Subscription, 'status' | 'endsAtMs'> {
  const nowMs = Date.now();
  return isEntitled && expiresAtMs > nowMs
    ? { status: 'active', endsAtMs: expiresAtMs }
    : { status: 'inactive', endsAtMs: Math.min(expiresAtMs, nowMs) };
}

export function createStoreOutageError(store: StoreName, cause: unknown): OperationError {
  return new OperationError('storeUnavailable', `The request to ${store} failed`, { cause });
}
