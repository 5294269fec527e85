import { getFailureCode } from '../../../../src/services/errorCodes';
import { getErrorCodeMessage } from '../errorMessages';
import { t } from './translations';

/** Like `getErrorMessage`, and also explains the failures of Firebase Auth. */
export function getSignInErrorMessage(error: unknown): string {
  const code = getFailureCode(error);
  switch (code) {
    case 'wrongCredentials':
    case 'accountDisabled':
      return t(code);
    case 'emailInUse':
    case 'emailRefused':
    case 'weakPassword':
      return getErrorCodeMessage('invalidInput');
    default:
      return getErrorCodeMessage(code);
  }
}
