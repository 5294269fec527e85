import type { Poll } from '@cuelight/domain/polls';
import type { Session } from '@cuelight/domain/sessions';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { Leaderboard } from '../../../components/pollResults/Leaderboard';
import { SectionHeader } from '../../../components/SectionHeader';
import type { SubscriptionResult } from '../../../hooks/useSubscription';
import { useAppNavigation } from '../../../navigation/routes';
import { space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { PanelMessage } from '../PanelMessage';
import { PollRow } from './PollRow';
import { getShownRun } from '../../../services/live/pollSelection';
import { RunCard } from './RunCard';
import type { PollControls } from './usePollControls';

interface PollsTabProps {
  session: Session;
  slideIndex: number | null;
  polls: SubscriptionResult<Poll[]>;
  latestRunIds: Record<string, string> | undefined;
  /** This poll is offered above the tab, so the list leaves it out. */
  offeredPollId: string | null;
  controls: PollControls;
}

export function PollsTab({
  session,
  slideIndex,
  polls,
  latestRunIds,
  offeredPollId,
  controls,
}: PollsTabProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const list = useRef<FlatList<Poll>>(null);
  const shownRun = getShownRun(session);
  const listedPolls = polls.data?.filter(
    (poll) => poll.id !== shownRun?.pollId && poll.id !== offeredPollId,
  );
  const isLeaderboardShown = session.leaderboard.length > 0 && (!shownRun || shownRun.isQuiz);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [shownRun?.id]);

  function renderEmptyList() {
    if (shownRun || offeredPollId) {
      return null;
    }
    if (polls.data || controls.isOffline) {
      const kind = polls.data ? 'empty' : 'offline';
      return (
        <PanelMessage
          icon={polls.data ? 'poll' : 'wifi-off'}
          title={t(`polls.${kind}.title`)}
          message={t(`polls.${kind}.message`)}
        />
      );
    }
    return <LoadingOrError error={polls.error} onRetry={polls.retry} />;
  }

  return (
    <FlatList
      ref={list}
      data={listedPolls}
      keyExtractor={(poll) => poll.id}
      ListHeaderComponent={
        <>
          {shownRun && (
            <RunCard key={shownRun.id} session={session} run={shownRun} controls={controls} />
          )}
          {isLeaderboardShown && (
            <View style={styles.leaderboard}>
              <SectionHeader title={t('results.leaderboard')} isInset={false} />
              <Leaderboard entries={session.leaderboard} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyList()}
      renderItem={({ item: poll }) => (
        <PollRow
          sessionId={session.id}
          poll={poll}
          latestRunId={latestRunIds?.[poll.id]}
          controls={controls}
        />
      )}
      ListFooterComponent={
        polls.data ? (
          <Button
            variant="text"
            icon="plus"
            label={t('polls.newPoll')}
            isDisabled={controls.isOffline}
            onPress={() =>
              navigation.navigate('PollEditor', {
                pollSetId: session.pollSetId,
                afterSlideIndex: slideIndex ?? undefined,
                sessionId: session.id,
              })
            }
            style={styles.newPollButton}
          />
        ) : null
      }
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    leaderboard: {
      gap: space.md,
      padding: space.lg,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    newPollButton: { alignSelf: 'center', marginVertical: space.xs },
  });
