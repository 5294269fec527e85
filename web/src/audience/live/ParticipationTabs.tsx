import { mdiAccountCancelOutline } from '@mdi/js';
import { useLayoutEffect, useState } from 'preact/hooks';
import { Banner } from '../../shared/components/Banner';
import { TabPanel, Tabs, type Tab } from '../../shared/components/Tabs';
import { getErrorCodeMessage } from '../../shared/errorMessages';
import { LeadForm } from '../forms/LeadForm';
import { LivePollPanel } from '../polls/LivePollPanel';
import { SurveyPanel } from '../polls/SurveyPanel';
import { QuestionsPanel } from '../questions/QuestionsPanel';
import { t } from '../translations';
import { useLiveSession, usePublicName } from './LiveSessionContext';

type TabId = 'poll' | 'questions' | 'contact';

function isUserTyping(): boolean {
  const element = document.activeElement;
  const isTextField = element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
  return isTextField && element.matches('.field__control') && element.value !== '';
}

export function ParticipationTabs() {
  const { session, admission, participant } = useLiveSession();
  const publicName = usePublicName();
  const [selectedId, setSelectedId] = useState<TabId>('poll');
  const isSurvey = session.mode === 'survey';
  const openRunId = isSurvey ? undefined : session.runs.find(({ state }) => state === 'open')?.id;
  const isAnswerAwaited = openRunId && !participant.answers.entries.value.has(openRunId);

  // A new poll comes to the front, unless that would interrupt typing: then its tab gets a dot.
  useLayoutEffect(() => {
    if (openRunId && !isUserTyping()) setSelectedId('poll');
  }, [openRunId]);

  const tabs: Tab<TabId>[] = [
    {
      id: 'poll',
      label: t(isSurvey ? 'tabs.survey' : 'tabs.poll'),
      badgeLabel: isAnswerAwaited && selectedId !== 'poll' ? t('tabs.pollOpen') : undefined,
    },
    { id: 'questions', label: t('tabs.questions') },
    { id: 'contact', label: t('lead.title') },
  ];

  return (
    <>
      <Tabs label={t('tabs.label')} tabs={tabs} selectedId={selectedId} onSelect={setSelectedId} />
      {admission.isBlocked && (
        <Banner tone="neutral" iconPath={mdiAccountCancelOutline} isFullWidth>
          {getErrorCodeMessage('participantBlocked')}
        </Banner>
      )}
      <TabPanel id="poll" isSelected={selectedId === 'poll'}>
        {isSurvey ? <SurveyPanel /> : <LivePollPanel />}
      </TabPanel>
      <TabPanel id="questions" isSelected={selectedId === 'questions'}>
        <QuestionsPanel isSelected={selectedId === 'questions'} />
      </TabPanel>
      <TabPanel id="contact" isSelected={selectedId === 'contact'}>
        <div class="panel-content">
          <LeadForm code={session.code} initialName={publicName ?? ''} />
        </div>
      </TabPanel>
    </>
  );
}
