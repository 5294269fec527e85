import type { Poll } from '@cuelight/domain/polls';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { SubscriptionResult } from '../../hooks/useSubscription';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/designTokens';
import { Button } from '../Button';
import { LoadingOrError } from '../LoadingOrError';
import { StatusPlaceholder } from '../StatusPlaceholder';
import { PollList } from './PollList';

interface PollSetContentProps {
  pollSetId: string;
  polls: SubscriptionResult<Poll[]>;
  isSortedBySlide?: boolean;
}

/** All the polls of a poll set or deck, in each loading state. */
export function PollSetContent({ pollSetId, polls, isSortedBySlide }: PollSetContentProps) {
  const { t } = useTranslation('prepare');
  const navigation = useAppNavigation();
  const addPoll = () => navigation.navigate('PollEditor', { pollSetId });

  if (!polls.data) {
    return <LoadingOrError error={polls.error} onRetry={polls.retry} />;
  }
  const isEmpty = polls.data.length === 0;
  // The list stays mounted when it empties, so that its delete dialog can finish closing.
  return (
    <>
      {isEmpty && (
        <StatusPlaceholder
          status="empty"
          icon="poll"
          title={t('pollSet.emptyTitle')}
          message={t('pollSet.emptyMessage')}
          primaryAction={{ label: t('poll.add'), icon: 'plus', onPress: addPoll }}
        />
      )}
      <ScrollView style={isEmpty && styles.collapsed}>
        <PollList pollSetId={pollSetId} polls={polls.data} isSortedBySlide={isSortedBySlide} />
        {!isEmpty && (
          <Button
            variant="tinted"
            size="small"
            icon="plus"
            label={t('poll.add')}
            onPress={addPoll}
            style={styles.addButton}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  collapsed: { flexGrow: 0 },
  addButton: { alignSelf: 'flex-start', marginHorizontal: space.lg, marginVertical: space.md },
});
