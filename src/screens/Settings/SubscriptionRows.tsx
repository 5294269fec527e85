import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useToast } from '../../contexts/ToastProvider';
import { useUserProfile } from '../../hooks/useCurrentUser';
import { useErrorToast } from '../../hooks/useErrorToast';
import {
  useManageSubscriptionMutation,
  useRestorePurchasesMutation,
} from '../../hooks/usePurchases';

export function SubscriptionRows() {
  const { t } = useTranslation('account');
  const { plan, planExpiresAt } = useUserProfile();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const manageSubscription = useManageSubscriptionMutation();
  const restoration = useRestorePurchasesMutation();
  // A subscription that lapsed over a failed payment is repaired in the store too.
  const hasEverSubscribed = plan === 'pro' || planExpiresAt !== null;

  function restorePurchases() {
    restoration.mutate(undefined, {
      onSuccess: (isActive) =>
        showToast({ message: t(isActive ? 'settings.restored' : 'nothingToRestore') }),
      onError: showErrorToast,
    });
  }

  return (
    <>
      {hasEverSubscribed && (
        <ListRow
          icon="credit-card-outline"
          title={t('manageSubscription')}
          onPress={() => manageSubscription.mutate(undefined, { onError: showErrorToast })}
        />
      )}
      <ListRow
        icon="restore"
        title={t('restorePurchases')}
        value={restoration.isPending ? t('settings.restoring') : undefined}
        hasChevron={false}
        isDisabled={restoration.isPending}
        onPress={restorePurchases}
      />
    </>
  );
}
