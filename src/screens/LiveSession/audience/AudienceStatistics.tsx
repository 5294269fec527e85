import { getPercentage } from '@cuelight/domain/pollStatistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAudienceMetrics } from '../../../hooks/useAudienceMetrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { radius, space } from '../../../styles/designTokens';

export function AudienceStatistics({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('remote');
  const { formatNumber, formatPercentage } = useFormatters();
  const metrics = useAudienceMetrics(sessionId);
  const statistics = [
    { name: 'connected', text: metrics && formatNumber(metrics.audienceCount) },
    {
      name: 'tookPart',
      text: metrics && formatPercentage(getPercentage(metrics.engagedCount, metrics.joinedCount)),
    },
    { name: 'answered', text: metrics && formatNumber(metrics.answeredCount) },
    { name: 'asked', text: metrics && formatNumber(metrics.askedCount) },
  ] as const;

  return (
    <View style={styles.tiles}>
      {statistics.map(({ name, text }) => {
        const label = t(`audience.statistics.${name}`);
        return (
          <Card
            key={name}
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, padding: space.sm + 1, borderRadius: radius.md },
  label: { fontWeight: '500' },
});
