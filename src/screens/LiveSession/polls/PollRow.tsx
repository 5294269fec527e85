import type { Poll } from '@cuelight/domain/polls';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { OpenPollButton } from './OpenPollButton';
import { RunResults } from './RunResults';
import type { PollControls } from './usePollControls';

interface PollRowProps {
  sessionId: string;
  poll: Poll;
  latestRunId: string | undefined;
  controls: PollControls;
}

/** A poll that is not on the room's screens. Once it has been run, a tap shows its results. */
export function PollRow({ sessionId, poll, latestRunId, controls }: PollRowProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const specialKind = poll.quiz ? 'quiz' : poll.isWordCloud && 'wordCloud';
  const details = [
    poll.afterSlideIndex !== null &&
      t('polls.afterSlide', { slideNumber: poll.afterSlideIndex + 1 }),
    latestRunId
      ? t(isExpanded ? 'polls.tapToCollapse' : 'polls.tapForResults')
      : t(`polls.kinds.${specialKind || poll.type}`),
  ];

  return (
    <View style={styles.row}>
      <ListRow
        title={poll.question}
        subtitle={details.filter(Boolean).join(' · ')}
        hasDivider={false}
        onPress={latestRunId ? () => setIsExpanded(!isExpanded) : undefined}
        trailing={
          <View style={styles.button}>
            <OpenPollButton
              poll={poll}
              label={t(latestRunId ? 'polls.runAgain' : 'polls.open')}
              variant={latestRunId ? 'outline' : 'tinted'}
              controls={controls}
            />
          </View>
        }
      />
      {latestRunId && isExpanded && (
        <View style={styles.results}>
          <RunResults sessionId={sessionId} runId={latestRunId} />
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.line },
    button: { paddingHorizontal: space.sm },
    results: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  });
