import { getResponseTotal } from '@cuelight/domain/pollStatistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { InlineError } from '../../../components/InlineError';
import { PollResultsView } from '../../../components/pollResults/PollResultsView';
import { SkeletonBlock, SkeletonGroup } from '../../../components/Skeleton';
import { useAudienceMetrics } from '../../../hooks/useAudienceMetrics';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePollRun } from '../../../hooks/usePollRuns';
import { sizes, space } from '../../../styles/designTokens';
import { AllAnswersButton, NewestAnswers } from './OpenAnswers';

interface RunResultsProps {
  sessionId: string;
  runId: string;
  /** Whom to compare the number of answers with. Absent for a past run. */
  audienceKind?: 'connected' | 'joined';
  /** Puts the number of answers and `children` above the results instead of below them. */
  isSummaryFirst?: boolean;
  /** Shown beside the number of answers. */
  children?: ReactNode;
}

export function RunResults({
  sessionId,
  runId,
  audienceKind,
  isSummaryFirst = false,
  children,
}: RunResultsProps) {
  const { t } = useTranslation('remote');
  const getErrorMessage = useErrorMessage();
  const { data: run, error, isLoading } = usePollRun(sessionId, runId);
  const metrics = useAudienceMetrics(sessionId);

  function describeResponses(responseCount: number): string {
    const audienceCount = audienceKind === 'joined' ? metrics?.joinedCount : metrics?.audienceCount;
    const total = audienceKind ? getResponseTotal(responseCount, audienceCount) : null;
    return total === null
      ? t('polls.answerCount', { count: responseCount })
      : t('polls.answeredOf', { responseCount, total });
  }

  const summary = (
    <View style={[styles.summary, isSummaryFirst ? styles.summaryAbove : styles.summaryBelow]}>
      <AppText variant="caption" color="mutedText" isTabular style={styles.responseCount}>
        {run && describeResponses(run.responseCount)}
      </AppText>
      {children}
    </View>
  );

  return (
    <>
      {isSummaryFirst && summary}
      {isLoading && (
        <SkeletonGroup>
          <SkeletonBlock style={styles.skeleton} />
        </SkeletonGroup>
      )}
      {!run && <InlineError message={error ? getErrorMessage(error) : null} />}
      {run &&
        (run.type === 'open' && !run.isWordCloud ? (
          <NewestAnswers sessionId={sessionId} runId={runId} />
        ) : (
          <PollResultsView poll={run} results={run} />
        ))}
      {run?.type === 'open' && run.responseCount > 0 && (
        <AllAnswersButton sessionId={sessionId} runId={runId} question={run.question} />
      )}
      {!isSummaryFirst && summary}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 120 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: sizes.minTouchTarget,
  },
  summaryAbove: { marginTop: -space.sm },
  summaryBelow: { marginTop: space.xs },
  responseCount: { flexGrow: 1 },
});
