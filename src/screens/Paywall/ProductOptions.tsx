import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import type { SubscriptionProduct } from '../../services/Billing';
import { radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

const OPTION_HEIGHT = 60;

interface ProductOptionsProps {
  products: SubscriptionProduct[];
  selectedProductId: string | undefined;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function ProductOptions({
  products,
  selectedProductId,
  isDisabled,
  onSelect,
}: ProductOptionsProps) {
  const { t } = useTranslation('account');
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={t('paywall.billingPeriod')} style={styles.options}>
      {products.map(({ productId, displayPrice, period: { unit, count } }) => {
        const isSelected = productId === selectedProductId;
        return (
          <Touchable
            key={productId}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(productId)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'accent' : 'mutedText'}
            />
            <AppText variant="bodyBold" style={styles.period}>
              {t(`paywall.periodName.${unit}`, { count })}
            </AppText>
            <View style={styles.price}>
              <AppText variant="heading" align="right" isTabular>
                {displayPrice}
              </AppText>
              <AppText variant="caption" color="mutedText" align="right">
                {t(`paywall.perPeriod.${unit}`, { count })}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ProductOptionsSkeleton() {
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup style={styles.options}>
      <SkeletonBlock style={styles.skeleton} />
      <SkeletonBlock style={styles.skeleton} />
    </SkeletonGroup>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    options: { gap: space.sm },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: OPTION_HEIGHT,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderWidth: 2,
      borderColor: palette.line,
      borderRadius: radius.lg,
    },
    selectedOption: { borderColor: palette.accent },
    period: { flexGrow: 1, flexShrink: 1 },
    price: { flexShrink: 1 },
    skeleton: { height: OPTION_HEIGHT, borderRadius: radius.lg },
  });
