import { mdiCheck, mdiChevronLeft, mdiClockOutline } from '@mdi/js';
import { useRef, useState } from 'preact/hooks';
import { Button, IconButton } from '../../shared/components/Button';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { formatDateTime } from '../../shared/localization';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';
import { PollCard } from './PollCard';

function SurveyEnd({ onSelectRun }: { onSelectRun: (index: number) => void }) {
  const { session, participant } = useLiveSession();
  const answers = participant.answers.entries.value;
  const skippedCount = session.runs.filter(({ id }) => !answers.has(id)).length;
  const isSending = [...answers.values()].some(({ status }) => status === 'pending');
  const closingNote =
    session.closesAt && t('survey.closes', { date: formatDateTime(session.closesAt) });

  return (
    <StatusMessage
      tone={isSending ? 'warning' : 'success'}
      iconPath={isSending ? mdiClockOutline : mdiCheck}
      title={t(isSending ? 'survey.sendingTitle' : 'survey.doneTitle')}
      description={t(isSending ? 'survey.sendingDescription' : 'survey.doneDescription')}
    >
      {skippedCount > 0 && (
        <Button onClick={() => onSelectRun(session.runs.findIndex(({ id }) => !answers.has(id)))}>
          {t('survey.answerSkipped', { count: skippedCount })}
        </Button>
      )}
      <Button variant="plain" onClick={() => onSelectRun(0)}>
        {t('survey.review')}
      </Button>
      {closingNote && <p class="caption">{closingNote}</p>}
    </StatusMessage>
  );
}

export function SurveyPanel() {
  const { session, participant } = useLiveSession();
  const { runs } = session;
  const answers = participant.answers.entries.value;
  const answeredCount = runs.filter(({ id }) => answers.has(id)).length;
  const positionRef = useRef<HTMLParagraphElement>(null);
  // `runs.length` stands for the end of the survey. A reload continues at the first gap.
  const [runIndex, setRunIndex] = useState(() => {
    const unansweredIndex = runs.findIndex(({ id }) => !answers.has(id));
    return unansweredIndex === -1 ? runs.length : unansweredIndex;
  });
  const run = runs[runIndex];

  function selectRun(index: number) {
    setRunIndex(index);
    positionRef.current?.focus();
  }

  return (
    <>
      <div class="survey-progress">
        <IconButton
          label={t('survey.previous')}
          iconPath={mdiChevronLeft}
          disabled={runIndex === 0}
          onClick={() => selectRun(runIndex - 1)}
        />
        <span
          class="progress-track"
          role="progressbar"
          aria-label={t('survey.progress')}
          aria-valuenow={answeredCount}
          aria-valuemax={runs.length}
        >
          <span style={{ width: `${(answeredCount / runs.length) * 100}%` }} />
        </span>
        <p ref={positionRef} class="caption tabular focus-target" tabIndex={-1}>
          {run
            ? t('survey.position', { number: runIndex + 1, total: runs.length })
            : t('survey.answered', { number: answeredCount, total: runs.length })}
        </p>
      </div>
      {run ? (
        <PollCard
          key={run.id}
          run={run}
          secondaryAction={
            <Button variant="secondary" onClick={() => selectRun(runIndex + 1)}>
              {t('survey.skip')}
            </Button>
          }
          nextAction={
            <Button onClick={() => selectRun(runIndex + 1)}>
              {t(runIndex === runs.length - 1 ? 'survey.finish' : 'survey.next')}
            </Button>
          }
        />
      ) : (
        <SurveyEnd onSelectRun={selectRun} />
      )}
    </>
  );
}
