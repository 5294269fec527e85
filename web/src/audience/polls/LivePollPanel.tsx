import { formatJoinCode } from '@cuelight/domain/joinCodes';
import { mdiClockAlertOutline, mdiClose, mdiPoll } from '@mdi/js';
import { Banner } from '../../shared/components/Banner';
import { IconButton } from '../../shared/components/Button';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { tCommon } from '../../shared/localization';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';
import { PollCard } from './PollCard';

/** Late answers to polls that have left the screen, and with them their own notice. */
function LateAnswerNotices({ shownRunId }: { shownRunId: string | undefined }) {
  const { answers } = useLiveSession().participant;
  const lateAnswers = [...answers.entries.value].filter(
    ([runId, { status }]) => status === 'late' && runId !== shownRunId,
  );
  return (
    <>
      {lateAnswers.map(([runId, { question }]) => (
        <div key={runId} class="late-notice tone-warning">
          <Banner tone="warning" iconPath={mdiClockAlertOutline} isFullWidth>
            {t('poll.lateNotice', { question })}
          </Banner>
          <IconButton
            label={tCommon('close')}
            iconPath={mdiClose}
            onClick={() => answers.remove(runId)}
          />
        </div>
      ))}
    </>
  );
}

function NoPollMessage() {
  const { session } = useLiveSession();
  if (session.slide) {
    return (
      <StatusMessage
        iconPath={mdiPoll}
        title={t('poll.emptyTitle')}
        description={t('poll.emptyDescription')}
      />
    );
  }
  return (
    <StatusMessage
      iconPath={mdiPoll}
      title={session.title}
      description={t('poll.waitingDescription')}
    >
      <p class="join-code-tile">
        <span class="caption">{t('join.codeLabel')}</span>
        <strong translate={false}>{formatJoinCode(session.code)}</strong>
      </p>
    </StatusMessage>
  );
}

export function LivePollPanel() {
  const run = useLiveSession().session.runs[0];
  return (
    <>
      <LateAnswerNotices shownRunId={run?.id} />
      {run ? <PollCard key={run.id} run={run} /> : <NoPollMessage />}
    </>
  );
}
