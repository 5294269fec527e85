import type { SessionSummary } from '@cuelight/domain/summaries';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LoadingOrError } from '../../components/LoadingOrError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Leaderboard } from '../../components/pollResults/Leaderboard';
import { SessionRecordings } from '../../components/recording/SessionRecordings';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionSummaryQuery } from '../../hooks/useSessionSummary';
import type { AppScreenProps } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { AudienceCard } from './charts/AudienceCard';
import { ChartCard } from './charts/ChartCard';
import { FeedbackCard } from './charts/FeedbackCard';
import { PollCard } from './charts/PollCard';
import { SlideEngagementCard } from './charts/SlideEngagementCard';
import { ExportButton } from './ExportButton';
import { SlideSharingCard } from './SlideSharingCard';
import { SummaryTotals } from './SummaryTotals';

function SummaryContent({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('summary');
  const { formatDateTime, formatDuration } = useFormatters();
  const { sessionId, slides, runs, leaderboard } = summary;
  const hasAudience = summary.joinedCount > 0;
  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {summary.title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {`${formatDateTime(summary.startedAt)} · ${formatDuration(summary.durationMs)}`}
        </AppText>
      </View>
      <SummaryTotals summary={summary} />
      <SessionRecordings sessionId={sessionId} />
      {!hasAudience && (
        <Card variant="tinted">
          <AppText variant="bodyBold">{t('noAudience.title')}</AppText>
          <AppText>{t('noAudience.message')}</AppText>
        </Card>
      )}
      {slides.length > 0 && <SlideEngagementCard slides={slides} />}
      {runs.map((run) => (
        <PollCard key={run.id} sessionId={sessionId} run={run} />
      ))}
      {leaderboard.length > 0 && (
        <ChartCard title={t('leaderboard')}>
          <Leaderboard entries={leaderboard} />
        </ChartCard>
      )}
      {hasAudience && summary.mode === 'live' && <AudienceCard summary={summary} />}
      <FeedbackCard feedback={summary.feedback} />
      {slides.length > 0 && <SlideSharingCard sessionId={sessionId} />}
    </>
  );
}

export function SummaryScreen({ route }: AppScreenProps<'Summary'>) {
  const { t } = useTranslation('summary');
  const showErrorToast = useErrorToast();
  const {
    data: summary,
    error,
    refetch,
  } = useSessionSummaryQuery(route.params.sessionId, useIsFocused());
  // Apart from the query's own state, so that a background refetch shows no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshSummary() {
    setIsRefreshing(true);
    void refetch({ throwOnError: true })
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={summary && <ExportButton summary={summary} />}
      testID="summary-screen"
    >
      {summary ? (
        <>
          <OfflineBanner />
          <ScrollView
            contentContainerStyle={styles.content}
            refreshControl={
              <ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshSummary} />
            }
          >
            <SummaryContent summary={summary} />
          </ScrollView>
        </>
      ) : (
        <LoadingOrError error={error} onRetry={() => void refetch()} layout="summary" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
});
