import type { OperationHandlers } from '../core/implementOperation';
import { ensureUserProfile } from './ensureUserProfile';
import { redeemSignInCode } from './redeemSignInCode';
import { sendSignInCode } from './sendSignInCode';

export const operations: OperationHandlers = {
  presenter: [ensureUserProfile],
  public: [sendSignInCode, redeemSignInCode],
};
