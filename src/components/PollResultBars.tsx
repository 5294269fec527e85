import { getPercentage } from '@cuelight/domain/pollStatistics';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { space } from '../styles/designTokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';

interface PollResultBarsProps {
  /** The options as the user reads them. */
  labels: readonly string[];
  counts: readonly number[];
  responseCount: number;
  /** For a quiz: these options are highlighted in place of the leading one. */
  correctChoices?: readonly number[] | null;
}

export const PollResultBars = memo(
  ({ labels, counts, responseCount, correctChoices }: PollResultBarsProps) => {
    const highestCount = Math.max(...counts, 1);
    const isQuiz = !!correctChoices?.length;

    return (
      <View style={styles.list}>
        {labels.map((label, index) => {
          const count = counts[index] ?? 0;
          return (
            <ResultBar
              key={index}
              label={label}
              count={count}
              percentage={getPercentage(count, responseCount)}
              isLeading={!isQuiz && count === highestCount}
              isCorrect={correctChoices?.includes(index) ?? false}
            />
          );
        })}
      </View>
    );
  },
);

interface ResultBarProps {
  label: string;
  count: number;
  percentage: number;
  isLeading: boolean;
  isCorrect: boolean;
}

const ResultBar = memo(({ label, count, percentage, isLeading, isCorrect }: ResultBarProps) => {
  const { t } = useTranslation();
  const { formatNumber, formatPercentage } = useFormatters();
  const isHighlighted = isLeading || isCorrect;
  const highlightColor = isCorrect ? 'success' : 'accent';
  const figures = `${formatNumber(count)} (${formatPercentage(percentage)})`;

  return (
    <View
      accessible
      role="group"
      aria-label={t(isCorrect ? 'correctResultBar' : 'resultBar', { label, figures })}
      style={styles.bar}
    >
      <View style={styles.labelRow}>
        {isCorrect && <Icon name="check-circle" size={18} color="success" />}
        <AppText variant={isHighlighted ? 'bodyBold' : 'body'} style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant={isHighlighted ? 'captionBold' : 'caption'}
          color={isHighlighted ? highlightColor : 'mutedText'}
          isTabular
        >
          {figures}
        </AppText>
      </View>
      <ProgressBar
        fraction={percentage / 100}
        color={isHighlighted ? highlightColor : 'mutedBar'}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.md },
  bar: { gap: 5 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
