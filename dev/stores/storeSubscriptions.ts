import * as z from 'zod';

/** What the stand-in knows of one subscription. Each store's routes put it into their own format. */
export const storeSubscriptionSchema = z.object({
  productId: z.string(),
  accountToken: z.string().nullable(),
  state: z.enum([
    'active',
    'cancelled',
    'gracePeriod',
    'billingRetry',
    'expired',
    'refunded',
    'pending',
  ]),
  /** In a grace period, the end of that period. */
  expiresAtMs: z.number(),
  isAcknowledged: z.boolean().default(false),
  /** The requests for this subscription that fail with status 5xx. */
  outage: z.enum(['none', 'lookup', 'acknowledgement']).default('none'),
});

export type StoreSubscription = z.infer<typeof storeSubscriptionSchema>;

export type SubscriptionFinder = (purchaseToken: string) => StoreSubscription | undefined;

const DAY_MS = 24 * 60 * 60_000;

/** The subscription behind a token of `FakeBilling`. It runs for one period and does not renew. */
export function parseFakePurchaseToken(purchaseToken: string): StoreSubscription | undefined {
  const [prefix, productId, accountToken, purchasedAtMs] = purchaseToken.split(':');
  if (prefix !== 'fake' || !productId) return undefined;
  const expiresAtMs = Number(purchasedAtMs) + (productId.endsWith('yearly') ? 365 : 30) * DAY_MS;
  const state = expiresAtMs > Date.now() ? 'active' : 'expired';
  return storeSubscriptionSchema.safeParse({ productId, accountToken, state, expiresAtMs }).data;
}
