import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  usePurchaseMutation,
  useRestorePurchasesMutation,
  useRetryVerificationMutation,
} from '../../hooks/usePurchases';
import { getFailureCode } from '../../services/errorCodes';

/** The paywall's store requests, of which only the latest one's result is shown. */
export function useCheckout() {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const purchase = usePurchaseMutation();
  const verification = useRetryVerificationMutation();
  const restoration = useRestorePurchasesMutation();

  function getFailureMessage(): string | null {
    const error = restoration.error ?? verification.error;
    if (error) {
      return getErrorMessage(error);
    }
    if (purchase.error) {
      return getFailureCode(purchase.error) === 'internal'
        ? t('paywall.failed')
        : getErrorMessage(purchase.error);
    }
    if (purchase.data === 'inactive') {
      return t('paywall.failed');
    }
    return restoration.data === false ? t('nothingToRestore') : null;
  }

  return {
    outcome: purchase.data,
    failureMessage: getFailureMessage(),
    // After `active` the screen closes as soon as the profile arrives.
    isPurchasing: purchase.isPending || verification.isPending || purchase.data === 'active',
    isRestoring: restoration.isPending || restoration.data === true,
    purchaseProduct(productId: string) {
      restoration.reset();
      verification.reset();
      purchase.mutate(productId);
    },
    retryVerification() {
      restoration.reset();
      verification.mutate();
    },
    restorePurchases() {
      if (purchase.data !== 'unverified') {
        purchase.reset();
      }
      verification.reset();
      restoration.mutate();
    },
  };
}
