import { getAverageRating } from '@cuelight/domain/pollStatistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PollResultBars } from '../PollResultBars';

function getStarIcon(starNumber: number, average: number): IconName {
  const roundedAverage = Math.round(average * 2) / 2;
  if (roundedAverage >= starNumber) {
    return 'star';
  }
  return roundedAverage > starNumber - 1 ? 'star-half-full' : 'star-outline';
}

/** The average and the distribution, highest rating first. `counts[i]` people gave `i + 1`. */
export function RatingResults({ counts }: { counts: readonly number[] }) {
  const { t } = useTranslation('remote');
  const { formatNumber } = useFormatters();
  const average = getAverageRating(counts);
  const label =
    average === null
      ? t('results.noRatings')
      : t('results.averageRating', { average: formatNumber(average), maxRating: counts.length });

  return (
    <View style={styles.results}>
      <View accessible role="group" aria-label={label} style={styles.average}>
        <AppText variant="display" isTabular>
          {average === null ? '–' : formatNumber(average)}
        </AppText>
        <View style={styles.stars}>
          {counts.map((_, index) => (
            <Icon
              key={index}
              name={getStarIcon(index + 1, average ?? 0)}
              size={22}
              color={average === null ? 'mutedBar' : 'accent'}
            />
          ))}
        </View>
      </View>
      <PollResultBars
        labels={counts.map((_, index) => t('results.stars', { count: counts.length - index }))}
        counts={[...counts].reverse()}
        responseCount={counts.reduce((sum, count) => sum + count, 0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: space.md },
  average: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stars: { flexDirection: 'row' },
});
