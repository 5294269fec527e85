import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { LegalLinks } from '../../components/LegalLinks';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProProductsQuery } from '../../hooks/usePurchases';
import type { PaywallReason } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { PlanComparison } from './PlanComparison';
import { ProductOptions, ProductOptionsSkeleton } from './ProductOptions';
import { useCheckout } from './useCheckout';

export function ProOffer({ reason }: { reason: PaywallReason | undefined }) {
  const { t } = useTranslation(['account', 'common']);
  const checkout = useCheckout();
  const products = useProProductsQuery();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const product =
    products.data?.find(({ productId }) => productId === selectedProductId) ?? products.data?.[0];

  function renderPrimaryAction() {
    if (checkout.outcome === 'unverified') {
      return (
        <>
          <Banner isRounded icon="clock-outline" message={t('paywall.unverified')} />
          <Button
            label={t('paywall.verifyAgain')}
            isLoading={checkout.isPurchasing}
            onPress={checkout.retryVerification}
          />
        </>
      );
    }
    if (checkout.outcome === 'pending') {
      return <Banner isRounded tone="accent" icon="clock-outline" message={t('paywall.pending')} />;
    }
    if (product) {
      const { displayPrice: price, period } = product;
      return (
        <Button
          label={t('paywall.subscribe', {
            price,
            period: t(`paywall.perPeriod.${period.unit}`, { count: period.count }),
          })}
          isLoading={checkout.isPurchasing}
          isDisabled={checkout.isRestoring}
          onPress={() => checkout.purchaseProduct(product.productId)}
        />
      );
    }
    return (
      <>
        <InlineError message={products.isError ? t('paywall.pricesUnavailable') : null} />
        <Button
          label={t(products.isFetching ? 'paywall.loadingPrices' : 'common:tryAgain')}
          isLoading={products.isFetching}
          onPress={() => void products.refetch()}
        />
      </>
    );
  }

  return (
    <Screen
      isScrollable
      isPadded
      width="form"
      testID="paywall-screen"
      header={
        <ScreenHeader
          variant="close"
          actions={
            <Button
              variant="text"
              size="small"
              label={t('restorePurchases')}
              isLoading={checkout.isRestoring}
              isDisabled={checkout.isPurchasing}
              onPress={checkout.restorePurchases}
            />
          }
        />
      }
      footer={
        <>
          <InlineError message={checkout.failureMessage} />
          {renderPrimaryAction()}
        </>
      }
    >
      <View style={styles.heading}>
        <View style={styles.brand}>
          <Logo size={32} />
          <AppText variant="heading" color="accent">
            {t('paywall.title')}
          </AppText>
        </View>
        <AppText role="heading" variant="display">
          {t(`paywall.headline.${reason ?? 'general'}`)}
        </AppText>
        <AppText color="mutedText">{t('paywall.subtitle')}</AppText>
      </View>
      <PlanComparison highlightedFeature={reason} />
      <View style={styles.spacer} />
      {products.isPending && <ProductOptionsSkeleton />}
      {products.data && (
        <ProductOptions
          products={products.data}
          selectedProductId={product?.productId}
          isDisabled={checkout.isPurchasing}
          onSelect={setSelectedProductId}
        />
      )}
      <LegalLinks notice={t('paywall.renewalTerms')} getLabel={(page) => t(page)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.md },
  // Keeps the prices beside the button on a tall screen, and adds no gap on a short one.
  spacer: { flexGrow: 1, marginTop: -space.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
