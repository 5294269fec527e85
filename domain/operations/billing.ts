import * as z from 'zod';
import { defineOperation, emptySchema } from './defineOperation';

/** The subscriptions that grant Pro. Both stores use the same ids. */
export const PRO_PRODUCT_IDS = ['cuelight.pro.monthly', 'cuelight.pro.yearly'] as const;

const MAX_PRODUCT_ID_LENGTH = 150;
const MAX_PURCHASE_TOKEN_LENGTH = 2_048;

/** Returns the caller's random UUID, which binds a store purchase to the account. It never changes. */
export const getPurchaseAccountTokenOperation = defineOperation({
  name: 'getPurchaseAccountToken',
  access: 'presenter',
  input: emptySchema,
  output: z.object({ accountToken: z.uuid() }),
});

/**
 * Looks the purchase up at the store, acknowledges it on Google Play, and writes the user's plan.
 * Idempotent. An expired or refunded purchase is `inactive`, not an error. Fails with
 * `purchaseInvalid`, `purchaseBelongsToAnotherAccount` or `storeUnavailable`.
 */
export const verifyPurchaseOperation = defineOperation({
  name: 'verifyPurchase',
  access: 'presenter',
  input: z.object({
    store: z.enum(['appStore', 'playStore']),
    productId: z.string().min(1).max(MAX_PRODUCT_ID_LENGTH),
    /** The App Store transaction id or the Google Play purchase token. */
    purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
  }),
  output: z.object({ status: z.enum(['active', 'pending', 'inactive']) }),
});

export type PurchaseStatus = z.infer<typeof verifyPurchaseOperation.output>['status'];
