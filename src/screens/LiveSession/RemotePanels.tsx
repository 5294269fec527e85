import type { Session } from '@cuelight/domain/sessions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { useLatestRunIds } from '../../hooks/usePollRuns';
import { usePolls } from '../../hooks/usePolls';
import { useSessionQuestions } from '../../hooks/useSessionQuestions';
import type { Palette } from '../../styles/designTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AudienceTab } from './audience/AudienceTab';
import { findOfferedPoll, getShownRun } from '../../services/live/pollSelection';
import { PollOffer } from './polls/PollOffer';
import { PollsTab } from './polls/PollsTab';
import { SurveyResults } from './polls/SurveyResults';
import type { PollControls } from './polls/usePollControls';
import { isAwaitingPresenter } from '../../services/live/questionFilters';
import { QuestionsTab } from './questions/QuestionsTab';
import { SpeakerNotes } from './slides/SpeakerNotes';

const MIN_WIDTH_FOR_TWO_BADGES = 375;

/** `notes` has no tab: it opens from the notes under the slide. */
export type PanelName = 'polls' | 'questions' | 'audience' | 'notes';

interface RemotePanelsProps {
  session: Session;
  /** `null` in a session without slides. */
  slideIndex: number | null;
  speakerNotes: string | undefined;
  pollControls: PollControls;
  isReconnecting: boolean;
  panel: PanelName;
  onPanelChange: (panel: PanelName) => void;
  onMenuPress: () => void;
}

export function RemotePanels({
  session,
  slideIndex,
  speakerNotes,
  pollControls,
  isReconnecting,
  panel,
  onPanelChange,
  onMenuPress,
}: RemotePanelsProps) {
  const { t } = useTranslation('remote');
  const styles = useThemedStyles(createStyles);
  const hasWidthForBadges = useWindowDimensions().width >= MIN_WIDTH_FOR_TWO_BADGES;
  const isSurvey = session.mode === 'survey';
  const questions = useSessionQuestions(session.id);
  const polls = usePolls(session.pollSetId);
  const latestRunIds = useLatestRunIds(session.id).data;
  const shownRun = getShownRun(session);
  const offeredPoll =
    !isSurvey &&
    polls.data &&
    latestRunIds &&
    findOfferedPoll({ polls: polls.data, latestRunIds, shownRun, slideIndex });

  return (
    <>
      <View style={styles.tabRow}>
        <View style={styles.tabs}>
          <UnderlinedTabs<PanelName>
            tabs={[
              {
                value: 'polls',
                label: t('tabs.polls'),
                badgeCount: shownRun && panel !== 'polls' && hasWidthForBadges ? 1 : 0,
              },
              {
                value: 'questions',
                label: t('tabs.questions'),
                badgeCount: questions.data?.filter(isAwaitingPresenter).length,
              },
              { value: 'audience', label: t('tabs.audience') },
            ]}
            value={panel}
            onChange={onPanelChange}
          />
        </View>
        <View style={styles.menu}>
          <IconButton
            icon="dots-vertical"
            label={t('menu.title')}
            color="mutedText"
            size={22}
            onPress={onMenuPress}
          />
        </View>
      </View>
      {offeredPoll && (
        <PollOffer
          poll={offeredPoll}
          controls={pollControls}
          onOpen={() => onPanelChange('polls')}
        />
      )}
      {panel === 'polls' && isSurvey && <SurveyResults session={session} controls={pollControls} />}
      {panel === 'polls' && !isSurvey && (
        <PollsTab
          session={session}
          slideIndex={slideIndex}
          polls={polls}
          latestRunIds={latestRunIds}
          offeredPollId={offeredPoll ? offeredPoll.id : null}
          controls={pollControls}
        />
      )}
      {panel === 'questions' && (
        <QuestionsTab session={session} questions={questions} isReconnecting={isReconnecting} />
      )}
      {panel === 'audience' && <AudienceTab sessionId={session.id} />}
      {panel === 'notes' && <SpeakerNotes key={slideIndex} text={speakerNotes} />}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tabRow: { flexDirection: 'row' },
    tabs: { flex: 1 },
    menu: {
      justifyContent: 'center',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
  });
