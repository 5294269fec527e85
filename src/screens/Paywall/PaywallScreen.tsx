import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useToast } from '../../contexts/ToastProvider';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import type { AppScreenProps } from '../../navigation/routes';
import { ProOffer } from './ProOffer';

export function PaywallScreen({ navigation, route }: AppScreenProps<'Paywall'>) {
  const { t } = useTranslation(['account', 'common']);
  const showToast = useToast();
  const { plan } = useEffectivePlan();
  const [initialPlan] = useState(plan);
  const hasUpgraded = initialPlan === 'free' && plan === 'pro';

  // Leaving on the profile's change means that the previous screen already has the new limits.
  useEffect(() => {
    if (hasUpgraded) {
      showToast({ message: t('paywall.upgraded') });
      navigation.goBack();
    }
  }, [hasUpgraded, navigation, showToast, t]);

  if (initialPlan === 'free') {
    return <ProOffer reason={route.params?.reason} />;
  }
  // Google Play would sell the other period as a second subscription.
  return (
    <Screen header={<ScreenHeader variant="close" />} width="form">
      <StatusPlaceholder
        status="empty"
        icon="check-decagram"
        title={t('paywall.alreadyPro.title')}
        message={t('paywall.alreadyPro.message')}
        primaryAction={{ label: t('common:done'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
