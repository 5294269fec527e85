import type { PublicRun } from '@cuelight/domain/pollRuns';
import type { Session } from '@cuelight/domain/sessions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StatusPill } from '../../../components/StatusPill';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasDeadlinePassed, useSecondsSince } from '../../../hooks/useServerTime';
import { space, type Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { OpenPollButton } from './OpenPollButton';
import { RunResults } from './RunResults';
import type { PollControls } from './usePollControls';

const COUNTDOWN_WARNING_SECONDS = 5;
/** In a shorter window, or with more options, a button below the results is out of view. */
const MIN_TALL_WINDOW_HEIGHT = 750;
const MAX_SHORT_POLL_OPTION_COUNT = 4;

interface RunCardProps {
  session: Session;
  run: PublicRun;
  controls: PollControls;
}

/** A run that the room can see, with its controls. Votes change `RunResults` only. */
export function RunCard({ session, run, controls }: RunCardProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const isSurvey = session.mode === 'survey';
  const hasTimedOut = useHasDeadlinePassed(run.closesAt);
  const isOpen = run.state === 'open' && !hasTimedOut;
  const canReveal = run.isQuiz && run.correctChoices === null;
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const isMainActionFirst = isWindowShort || run.options.length > MAX_SHORT_POLL_OPTION_COUNT;
  const buttonProps = { size: 'small', isDisabled: controls.isOffline } as const;

  const resultsButton = (
    <Button
      {...buttonProps}
      variant="text"
      icon={run.areResultsShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(run.areResultsShown ? 'polls.hideResults' : 'polls.showResults')}
      isLoading={controls.resultsChangingRunId === run.id}
      onPress={() => controls.setResultsShown(run.id, !run.areResultsShown)}
    />
  );
  const revealButton = (
    <Button
      {...buttonProps}
      variant={isOpen ? 'text' : 'primary'}
      label={t('polls.reveal')}
      isLoading={controls.isRevealing}
      onPress={() => controls.revealQuiz(run.id)}
    />
  );
  const closeButton = (
    <Button
      {...buttonProps}
      variant="tinted"
      label={t('polls.closePoll')}
      isLoading={controls.isClosing}
      onPress={() => controls.closeRun(run.id)}
    />
  );
  const dismissButton = (
    <Button
      {...buttonProps}
      variant={canReveal ? 'text' : 'tinted'}
      label={t(session.pageCount > 0 ? 'polls.backToSlides' : 'polls.dismiss')}
      isLoading={controls.isDismissing}
      onPress={() => controls.dismissRun(run.id)}
    />
  );

  function getMainAction() {
    if (isSurvey) {
      return resultsButton;
    }
    if (isOpen) {
      return closeButton;
    }
    return canReveal ? revealButton : dismissButton;
  }

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="bodyBold"
          numberOfLines={isWindowShort && !isSurvey ? 2 : undefined}
          style={styles.question}
        >
          {run.question}
        </AppText>
        {!isOpen && <StatusPill label={t('polls.closed')} />}
        {isOpen && !isSurvey && run.closesAt !== null && <Countdown closesAt={run.closesAt} />}
      </View>
      <RunResults
        sessionId={session.id}
        runId={run.id}
        audienceKind={isSurvey ? 'joined' : 'connected'}
        isSummaryFirst={isMainActionFirst && !isSurvey}
      >
        {getMainAction()}
      </RunResults>
      {!isSurvey && (
        <View style={styles.actions}>
          {resultsButton}
          {canReveal && (isOpen ? revealButton : dismissButton)}
          {!isOpen && (
            <OpenPollButton
              poll={{ id: run.pollId, question: run.question }}
              label={t('polls.runAgain')}
              variant="text"
              controls={controls}
            />
          )}
        </View>
      )}
    </View>
  );
}

function Countdown({ closesAt }: { closesAt: number }) {
  const { t } = useTranslation('remote');
  const { formatClock } = useFormatters();
  const secondsSinceClose = useSecondsSince(closesAt);
  if (secondsSinceClose === null) {
    return null;
  }
  const remainingSeconds = Math.max(0, -secondsSinceClose);
  return (
    <View accessible role="timer" aria-label={t('polls.secondsLeft', { count: remainingSeconds })}>
      <StatusPill
        icon="timer-sand"
        tone={remainingSeconds <= COUNTDOWN_WARNING_SECONDS ? 'warning' : 'accent'}
        label={formatClock(remainingSeconds * 1000)}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: space.lg,
      paddingTop: space.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    titleRow: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
    question: { flex: 1 },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginHorizontal: -space.sm,
    },
  });
