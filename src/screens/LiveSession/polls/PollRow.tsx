import { getPollKind, type Poll } from '@cuelight/domain/polls';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { getPollIcon } from '../../../components/library/pollTypeIcons';
import { Touchable } from '../../../components/Touchable';
import { sizes, space, type Palette } from '../../../styles/designTokens';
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

/**
 * A poll that is not on the room's screens. The list reaches down to Next, so a first tap only
 * expands the row, to its options or latest results and the button that opens it.
 */
export function PollRow({ sessionId, poll, latestRunId, controls }: PollRowProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const details = [
    poll.afterSlideIndex !== null &&
      t('polls.afterSlide', { slideNumber: poll.afterSlideIndex + 1 }),
    t(`polls.kinds.${getPollKind(poll)}`),
    latestRunId && t('polls.hasRun'),
  ];
  const openButton = (
    <OpenPollButton
      poll={poll}
      label={t(latestRunId ? 'polls.runAgain' : 'polls.openPoll')}
      variant="tinted"
      controls={controls}
    />
  );

  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Icon
          name={latestRunId ? 'check-circle-outline' : getPollIcon(poll)}
          size={22}
          color={latestRunId ? 'success' : 'accent'}
        />
        <View style={styles.text}>
          <AppText numberOfLines={isExpanded ? undefined : 2}>{poll.question}</AppText>
          <AppText variant="caption" color="mutedText">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="mutedText" />
      </Touchable>
      {isExpanded && latestRunId && (
        <RunResults sessionId={sessionId} runId={latestRunId}>
          {openButton}
        </RunResults>
      )}
      {isExpanded && !latestRunId && (
        <View style={styles.preview}>
          <AppText variant="caption" color="mutedText" style={styles.text}>
            {poll.type === 'multi' && poll.options.join(' · ')}
          </AppText>
          {openButton}
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: sizes.minTouchTarget,
      paddingVertical: space.sm,
    },
    text: { flex: 1, gap: 2 },
    preview: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  });
