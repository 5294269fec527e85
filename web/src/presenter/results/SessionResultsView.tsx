import { formatClock } from '@cuelight/domain/formatClock';
import { getPercentage } from '@cuelight/domain/pollStatistics';
import { questionSchema } from '@cuelight/domain/questions';
import type { Session } from '@cuelight/domain/sessions';
import type { SessionSummary } from '@cuelight/domain/summaries';
import { mdiPoll } from '@mdi/js';
import { useState } from 'preact/hooks';
import { createQuestionsQuery } from '../../../../src/services/live/sessionQueries';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { TabPanel, Tabs, type Tab } from '../../shared/components/Tabs';
import { formatDateTime, formatNumber, formatPercentage, tCommon } from '../../shared/localization';
import { LoadingOrError } from '../components/LoadingOrError';
import { PageLayout } from '../components/PageLayout';
import { Statistics } from '../components/Statistics';
import { LeaderboardCard } from '../polls/LeaderboardCard';
import { ResultCard } from '../polls/ResultCard';
import { usePresenter } from '../PresenterContext';
import { QuestionsPanel } from '../questions/QuestionsPanel';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';
import { FeedbackResults } from './FeedbackResults';
import { SlideEngagementTable } from './SlideEngagementTable';
import { useSessionSummary } from './useSessionSummary';
import './results.css';

type TabId = 'polls' | 'questions' | 'slides' | 'feedback';

function listStatistics(summary: SessionSummary) {
  const engagedPercentage = getPercentage(summary.engagedCount, summary.joinedCount);
  const attendance =
    summary.mode === 'survey'
      ? [{ label: t('statistics.joined'), value: formatNumber(summary.joinedCount) }]
      : [
          { label: t('statistics.duration'), value: formatClock(summary.durationMs) },
          { label: t('statistics.peakAudience'), value: formatNumber(summary.peakAudience) },
        ];
  return [
    ...attendance,
    { label: t('statistics.tookPart'), value: formatPercentage(engagedPercentage) },
    { label: t('tabs.questions'), value: formatNumber(summary.questionCount) },
    { label: t('statistics.leads'), value: formatNumber(summary.leadCount) },
  ];
}

function PollResults({ summary }: { summary: SessionSummary }) {
  if (summary.runs.length === 0) {
    return <StatusMessage tone="neutral" iconPath={mdiPoll} title={t('results.noPolls')} />;
  }
  return (
    <div class="card-grid">
      {summary.runs.map((run) => (
        <ResultCard
          key={run.id}
          sessionId={summary.sessionId}
          run={run}
          responseSummary={t('results.responseRate', {
            answers: tCommon('poll.answerCount', { count: run.responseCount }),
            rate: formatPercentage(run.responseRatePercent),
          })}
        />
      ))}
      <LeaderboardCard entries={summary.leaderboard} />
    </div>
  );
}

function PastQuestions({ sessionId }: { sessionId: string }) {
  const { firestore } = usePresenter();
  const questions = useLiveQuery(createQuestionsQuery(firestore, sessionId), questionSchema);
  if (questions.data?.length === 0) return <p class="muted">{t('results.noQuestions')}</p>;
  return <QuestionsPanel sessionId={sessionId} questions={questions} isReadOnly />;
}

function ResultTabs({ summary }: { summary: SessionSummary }) {
  const [tabId, setTabId] = useState<TabId>('polls');
  const panels = {
    polls: <PollResults summary={summary} />,
    questions: <PastQuestions sessionId={summary.sessionId} />,
    slides: <SlideEngagementTable slides={summary.slides} />,
    feedback: <FeedbackResults feedback={summary.feedback} />,
  };
  const tabs: Tab<TabId>[] = (['polls', 'questions', 'slides', 'feedback'] as const)
    .filter((id) => id !== 'slides' || summary.slides.length > 0)
    .map((id) => ({ id, label: t(`tabs.${id}`) }));

  return (
    <div class="result-tabs">
      <Tabs label={t('tabs.label')} tabs={tabs} selectedId={tabId} onSelect={setTabId} />
      {tabs.map(({ id }) => (
        <TabPanel key={id} id={id} isSelected={id === tabId}>
          {id === tabId && panels[id]}
        </TabPanel>
      ))}
    </div>
  );
}

export function SessionResultsView({ session }: { session: Session }) {
  const { summary, error, retry } = useSessionSummary(session);
  return (
    <PageLayout section="sessions" title={session.title}>
      <div class="stack stack--tight">
        <h1 dir="auto">{session.title}</h1>
        <p class="muted">
          {t(session.mode === 'survey' ? 'ended.surveyTitle' : 'ended.title')} ·{' '}
          {formatDateTime(session.startedAt)}
        </p>
      </div>
      {summary ? (
        <>
          <Statistics items={listStatistics(summary)} />
          <ResultTabs summary={summary} />
          <p class="caption">{t('results.appHint')}</p>
        </>
      ) : (
        <LoadingOrError error={error} onRetry={retry} />
      )}
    </PageLayout>
  );
}
