import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePurchaseService } from '../../hooks/usePurchases';

// The store keeps reporting the purchase, so the next attempt loses nothing.
function logVerificationFailure(error: unknown): void {
  console.warn('A purchase could not be verified', error);
}

/** Verifies paid purchases at start, on reconnection and on return to the foreground. */
export function PurchaseWorker() {
  const service = usePurchaseService();
  const isOnline = useIsOnline();

  useEffect(() => service.subscribeToPurchases(logVerificationFailure), [service]);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const retryVerification = () =>
      service.retryUnverifiedPurchases().catch(logVerificationFailure);
    void retryVerification();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void retryVerification();
      }
    });
    return () => subscription.remove();
  }, [service, isOnline]);

  return null;
}
