import type { OperationHandlers } from '../core/implementOperation';
import { getPurchaseAccountToken } from './purchaseAccounts';
import { verifyPurchase } from './verifyPurchase';

export const operations: OperationHandlers = {
  presenter: [getPurchaseAccountToken, verifyPurchase],
};
