import { getPercentage } from '@cuelight/domain/pollStatistics';
import { questionSchema } from '@cuelight/domain/questions';
import { useState } from 'preact/hooks';
import { isAwaitingPresenter } from '../../../../src/services/live/questionFilters';
import { createQuestionsQuery } from '../../../../src/services/live/sessionQueries';
import { LoadingSkeleton } from '../../shared/components/StatusMessage';
import { TabPanel, Tabs } from '../../shared/components/Tabs';
import { formatNumber, formatPercentage } from '../../shared/localization';
import { Statistics } from '../components/Statistics';
import { PollsPanel } from '../polls/PollsPanel';
import { SurveyPanel } from '../polls/SurveyPanel';
import { usePresenter } from '../PresenterContext';
import { QuestionsPanel } from '../questions/QuestionsPanel';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';
import { useLiveSession } from './LiveSessionContext';
import { SessionSettings } from './SessionSettings';

type TabId = 'polls' | 'questions' | 'audience';

function AudienceStatistics() {
  const { metrics } = useLiveSession();
  if (!metrics) return <LoadingSkeleton rowCount={1} />;
  const engagedPercentage = getPercentage(metrics.engagedCount, metrics.joinedCount);
  return (
    <Statistics
      items={[
        { label: t('statistics.connected'), value: formatNumber(metrics.audienceCount) },
        { label: t('statistics.tookPart'), value: formatPercentage(engagedPercentage) },
        { label: t('statistics.answered'), value: formatNumber(metrics.answeredCount) },
        { label: t('statistics.asked'), value: formatNumber(metrics.askedCount) },
      ]}
    />
  );
}

export function LiveTabs() {
  const { firestore } = usePresenter();
  const { session, isReconnecting } = useLiveSession();
  const [tabId, setTabId] = useState<TabId>('polls');
  const questions = useLiveQuery(createQuestionsQuery(firestore, session.id), questionSchema);
  const awaitingCount = questions.data?.filter(isAwaitingPresenter).length;

  return (
    <>
      <Tabs
        label={t('tabs.label')}
        tabs={[
          { id: 'polls', label: t('tabs.polls') },
          { id: 'questions', label: t('tabs.questions'), count: awaitingCount },
          { id: 'audience', label: t('tabs.audience') },
        ]}
        selectedId={tabId}
        onSelect={setTabId}
        // Some clickers send arrow keys, which must move the slides.
        usesArrowKeys={session.deckId === null}
      />
      <TabPanel id="polls" isSelected={tabId === 'polls'}>
        {session.mode === 'survey' ? <SurveyPanel /> : <PollsPanel />}
      </TabPanel>
      <TabPanel id="questions" isSelected={tabId === 'questions'}>
        <QuestionsPanel sessionId={session.id} questions={questions} isOffline={isReconnecting} />
      </TabPanel>
      <TabPanel id="audience" isSelected={tabId === 'audience'}>
        <AudienceStatistics />
        <SessionSettings />
      </TabPanel>
    </>
  );
}
