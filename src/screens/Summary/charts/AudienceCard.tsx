import { getPercentage } from '@cuelight/domain/pollStatistics';
import type { SessionSummary } from '@cuelight/domain/summaries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { usePalette } from '../../../contexts/ColorSchemeProvider';
import { useFormatters } from '../../../hooks/useFormatters';
import { AxisLabels } from './AxisLabels';
import { ChartCard } from './ChartCard';

const CHART_WIDTH = 320;
const CHART_HEIGHT = 72;
const LINE_WIDTH = 2;

export function AudienceCard({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('summary');
  const palette = usePalette();
  const { formatTime, formatPercentage } = useFormatters();
  const { startedAt, durationMs, peakAudience, audienceSamples, joinedCount, engagedCount } =
    summary;

  const endedAt = startedAt + durationMs;
  const points = [
    { sampledAt: startedAt, audienceCount: 0 },
    ...audienceSamples,
    {
      sampledAt: endedAt,
      audienceCount: audienceSamples[audienceSamples.length - 1]?.audienceCount ?? 0,
    },
  ]
    .map(({ sampledAt, audienceCount }) => {
      const x = Math.min(1, (sampledAt - startedAt) / Math.max(1, durationMs)) * CHART_WIDTH;
      const height = (audienceCount / Math.max(1, peakAudience)) * (CHART_HEIGHT - 2 * LINE_WIDTH);
      return `${x},${CHART_HEIGHT - LINE_WIDTH - height}`;
    })
    .join(' ');

  return (
    <ChartCard
      title={t('audience.title')}
      subtitle={t('audience.subtitle', {
        count: joinedCount,
        percentage: formatPercentage(getPercentage(engagedCount, joinedCount)),
      })}
    >
      <View accessible role="img" aria-label={t('audience.chartLabel', { count: peakAudience })}>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Polygon
            points={`0,${CHART_HEIGHT} ${points} ${CHART_WIDTH},${CHART_HEIGHT}`}
            fill={palette.accentTint}
          />
          <Polyline
            points={points}
            fill="none"
            stroke={palette.accent}
            strokeWidth={LINE_WIDTH}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      <AxisLabels start={formatTime(startedAt)} end={formatTime(endedAt)} />
    </ChartCard>
  );
}
