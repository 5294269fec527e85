import type { PollResults } from '@cuelight/domain/pollRuns';
import type { PollDefinition } from '@cuelight/domain/polls';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../AppText';
import { PollResultBars } from '../PollResultBars';
import { RatingResults } from './RatingResults';
import { WordCloud } from './WordCloud';

interface PollResultsViewProps {
  poll: Pick<PollDefinition, 'type' | 'options' | 'isWordCloud' | 'quiz'>;
  results: PollResults;
}

/** The results of any poll type, without its question. A `PollRun` fits both props. */
export function PollResultsView({ poll, results }: PollResultsViewProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const { counts, responseCount } = results;

  switch (poll.type) {
    case 'multi':
    case 'truefalse':
      return (
        <PollResultBars
          labels={poll.type === 'multi' ? poll.options : [t('results.true'), t('results.false')]}
          counts={counts}
          responseCount={responseCount}
          correctChoices={poll.quiz?.correctChoices}
        />
      );
    case 'rating':
      return <RatingResults counts={counts} />;
    case 'open':
      if ((poll.isWordCloud ? results.terms : results.recentAnswers).length === 0) {
        return <AppText color="mutedText">{t('results.noAnswers')}</AppText>;
      }
      return poll.isWordCloud ? (
        <WordCloud terms={results.terms} />
      ) : (
        <View role="list" style={styles.answers}>
          {results.recentAnswers.map((answer) => (
            <View key={answer.id} role="listitem" style={styles.answer}>
              <AppText>{answer.text}</AppText>
            </View>
          ))}
        </View>
      );
  }
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    answers: { gap: space.sm },
    answer: {
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
  });
