import { getPercentage } from '@cuelight/domain/pollStatistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAudienceMetrics } from '../../../hooks/useAudienceMetrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius, space } from '../../../styles/designTokens';

interface StatisticTileProps {
  name: 'connected' | 'tookPart' | 'answered' | 'asked';
  /** Null while loading. */
  text: string | null;
}

function StatisticTile({ name, text }: StatisticTileProps) {
  const { t } = useTranslation('remote');
  const label = t(`audience.statistics.${name}`);
  return (
    <Card
      variant="filled"
      accessible
      role="group"
      aria-label={text === null ? label : `${label}: ${text}`}
      style={styles.tile}
    >
      <AppText variant="title" isTabular>
        {text ?? '–'}
      </AppText>
      <AppText variant="label" color="mutedText" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

/** The tiles wrap in pairs, so that long labels give two even rows. */
export function AudienceStatistics({ sessionId }: { sessionId: string }) {
  const { formatNumber, formatPercentage } = useFormatters();
  const metrics = useAudienceMetrics(sessionId);
  const engagementText =
    metrics && formatPercentage(getPercentage(metrics.engagedCount, metrics.joinedCount));

  return (
    <View style={styles.tiles}>
      <View style={[styles.tiles, styles.pair]}>
        <StatisticTile name="connected" text={metrics && formatNumber(metrics.audienceCount)} />
        <StatisticTile name="tookPart" text={engagementText} />
      </View>
      <View style={[styles.tiles, styles.pair]}>
        <StatisticTile name="answered" text={metrics && formatNumber(metrics.answeredCount)} />
        <StatisticTile name="asked" text={metrics && formatNumber(metrics.askedCount)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pair: { flexGrow: 1, maxWidth: '100%' },
  tile: { flexGrow: 1, padding: space.sm + 1, borderRadius: radius.md },
  label: { fontWeight: '500' },
});
