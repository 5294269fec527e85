import { MAX_RECORDING_DURATION_MS, PLAN_LIMITS, type PlanLimits } from '@cuelight/domain/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import type { PaywallReason } from '../../navigation/routes';
import { radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';

const FEATURES: PaywallReason[] = [
  'audienceLimit',
  'deckLimit',
  'fileSize',
  'recording',
  'csvExport',
];

export function PlanComparison({ highlightedFeature }: { highlightedFeature?: PaywallReason }) {
  const { t } = useTranslation('account');
  const { formatFileSize, formatNumber } = useFormatters();
  const styles = useThemedStyles(createStyles);

  function describeLimits(limits: PlanLimits): Record<PaywallReason, string> {
    const minutes = MAX_RECORDING_DURATION_MS / 60_000;
    return {
      audienceLimit: formatNumber(limits.audienceLimit),
      deckLimit: Number.isFinite(limits.maxDeckCount)
        ? formatNumber(limits.maxDeckCount)
        : t('paywall.unlimited'),
      fileSize: formatFileSize(limits.maxUploadBytes),
      recording: limits.canRecord ? t('paywall.minutes', { minutes }) : t('paywall.excluded'),
      csvExport: t(limits.canExportCsv ? 'paywall.included' : 'paywall.excluded'),
    };
  }
  const free = describeLimits(PLAN_LIMITS.free);
  const pro = describeLimits(PLAN_LIMITS.pro);

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={styles.feature} />
        <AppText variant="label" color="mutedText" align="center" style={styles.freeValue}>
          {t('plans.free')}
        </AppText>
        <AppText variant="label" color="accent" align="center" style={styles.proValue}>
          {t('plans.pro')}
        </AppText>
      </View>
      {FEATURES.map((feature) => (
        <View
          key={feature}
          accessible
          aria-label={t('paywall.comparison', {
            feature: t(`paywall.features.${feature}`),
            free: free[feature],
            pro: pro[feature],
          })}
          style={[styles.row, feature === highlightedFeature && styles.highlightedRow]}
        >
          <AppText
            variant={feature === highlightedFeature ? 'bodyBold' : 'body'}
            style={styles.feature}
          >
            {t(`paywall.features.${feature}`)}
          </AppText>
          <AppText color="mutedText" align="center" isTabular style={styles.freeValue}>
            {free[feature]}
          </AppText>
          <AppText
            variant="bodyBold"
            color="accent"
            align="center"
            isTabular
            style={styles.proValue}
          >
            {pro[feature]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: -space.sm,
      paddingHorizontal: space.sm,
      paddingVertical: 10,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    headerRow: { paddingTop: 0, paddingBottom: space.sm },
    highlightedRow: { borderRadius: radius.sm, backgroundColor: palette.accentTint },
    feature: { flex: 9 },
    freeValue: { flex: 4 },
    proValue: { flex: 6 },
  });
