import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusPill } from '../../components/StatusPill';
import { useUserProfile } from '../../hooks/useCurrentUser';
import { useDecks } from '../../hooks/useDecks';
import { useEffectivePlan } from '../../hooks/useEffectivePlan';
import { useFormatters } from '../../hooks/useFormatters';
import { space } from '../../styles/designTokens';

export function PlanCard({ onUpgrade }: { onUpgrade: () => void }) {
  const { t } = useTranslation('account');
  const { formatDate, formatFileSize, formatNumber } = useFormatters();
  const { plan, limits } = useEffectivePlan();
  const { planExpiresAt } = useUserProfile();
  const deckCount = useDecks().data?.length;
  const { maxDeckCount } = limits;
  const hasDeckLimit = Number.isFinite(maxDeckCount);

  function describeDeckUsage(): string {
    if (deckCount === undefined) {
      return hasDeckLimit
        ? t('settings.upTo', { limit: formatNumber(maxDeckCount) })
        : t('paywall.unlimited');
    }
    return t(hasDeckLimit ? 'settings.deckUsage' : 'settings.unlimitedDeckUsage', {
      deckCount,
      maxDeckCount,
    });
  }

  return (
    <Card variant={plan === 'pro' ? 'tinted' : 'outline'} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.row}>
          <AppText role="heading" variant="title">
            {t(`settings.planTitle.${plan}`)}
          </AppText>
          {plan === 'pro' && (
            <StatusPill tone="success" icon="check" label={t('settings.active')} />
          )}
        </View>
        {planExpiresAt !== null && (
          <AppText variant="caption" color="mutedText">
            {t(`settings.planExpiry.${plan}`, { date: formatDate(planExpiresAt) })}
          </AppText>
        )}
      </View>
      <View style={styles.usage}>
        <UsageRow label={t('paywall.features.deckLimit')} value={describeDeckUsage()} />
        {hasDeckLimit && (
          <ProgressBar
            fraction={(deckCount ?? 0) / maxDeckCount}
            color={(deckCount ?? 0) >= maxDeckCount ? 'warning' : 'accent'}
          />
        )}
      </View>
      <UsageRow
        label={t('paywall.features.audienceLimit')}
        value={t('settings.upTo', { limit: formatNumber(limits.audienceLimit) })}
      />
      <UsageRow
        label={t('paywall.features.fileSize')}
        value={t('settings.upTo', { limit: formatFileSize(limits.maxUploadBytes) })}
      />
      {plan === 'free' && <Button label={t('settings.upgrade')} onPress={onUpgrade} />}
    </Card>
  );
}

function UsageRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="mutedText">{label}</AppText>
      <AppText variant="bodyBold" isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginHorizontal: space.lg, marginVertical: space.sm },
  heading: { gap: space.xs },
  usage: { gap: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
