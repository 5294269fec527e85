import type { PublicRun } from '@cuelight/domain/pollRuns';
import { isRunOpen } from '@cuelight/domain/pollStatistics';
import { mdiCheckCircle, mdiClockAlertOutline, mdiClockOutline, mdiLockOutline } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { Icon } from '../../shared/components/Icon';
import { QuizCountdown } from '../../shared/pollResults/QuizCountdown';
import { useLiveSession, useServerTime } from '../live/LiveSessionContext';
import { NameNotice } from '../live/NameNotice';
import { t } from '../translations';
import { AnswerForm } from './AnswerForm';
import { RunOutcome } from './RunOutcome';
import './polls.css';

const COUNTDOWN_INTERVAL_MS = 250;

const STATUS_ICON_PATHS = {
  pending: mdiClockOutline,
  accepted: mdiCheckCircle,
  alreadyAnswered: mdiCheckCircle,
  late: mdiClockAlertOutline,
  closed: mdiLockOutline,
};

function Instructions({ run }: { run: PublicRun }) {
  const { displayName, isStudentId } = useLiveSession().admission;
  const instruction = t(`poll.instruction.${getInstructionKey(run)}`);
  if (run.hasAnonymousResults) {
    return <p class="caption">{t('poll.anonymousNotice', { instruction })}</p>;
  }
  if (isStudentId) {
    return <p class="caption">{t('poll.studentIdNotice', { instruction })}</p>;
  }
  const notice = t(run.isQuiz ? 'quiz.namedNotice' : 'poll.namedNotice', { instruction });
  return <NameNotice text={displayName ? `${notice} (${displayName})` : notice} />;
}

function getInstructionKey(run: PublicRun) {
  if (run.type === 'open') return run.isWordCloud ? 'wordCloud' : 'open';
  if (run.type === 'rating') return 'rating';
  return run.allowMultiple ? 'multiple' : 'single';
}

interface PollCardProps {
  run: PublicRun;
  /** A survey's controls: beside the send button, and in its place once the poll is answered. */
  secondaryAction?: ComponentChildren;
  nextAction?: ComponentChildren;
}

/** One run, from its form to its results. Give it a `key` per run. */
export function PollCard({ run, secondaryAction, nextAction }: PollCardProps) {
  const { session, participant } = useLiveSession();
  const cardRef = useRef<HTMLDivElement>(null);
  const headingRef = useRef<HTMLHeadingElement>(null);
  const quizClosesAt = session.mode === 'live' && run.state === 'open' ? run.closesAt : null;
  const serverTimeMs = useServerTime(quizClosesAt === null ? null : COUNTDOWN_INTERVAL_MS);
  const isOpen = isRunOpen(run, serverTimeMs);
  const answer = participant.answers.entries.value.get(run.id);
  const status = answer?.status ?? (isOpen ? null : 'closed');

  // On a short screen the options are below the slide, and a long poll may have been scrolled.
  useEffect(() => {
    cardRef.current?.scrollIntoView({ block: 'nearest' });
    headingRef.current?.scrollIntoView({ block: 'nearest' });
  }, []);

  return (
    <div ref={cardRef} class="poll-body">
      <div class="poll-heading">
        {isOpen && quizClosesAt !== null && (
          <QuizCountdown
            openedAt={run.openedAt}
            closesAt={quizClosesAt}
            serverTimeMs={serverTimeMs}
          />
        )}
        <h2 ref={headingRef} class="focus-target" dir="auto" tabIndex={-1}>
          {run.question}
        </h2>
        {status === null && <Instructions run={run} />}
        <p class="answer-status" role="status" data-status={status}>
          {status && <Icon path={STATUS_ICON_PATHS[status]} size={16} />}
          {status && t(`poll.status.${status}`)}
        </p>
      </div>
      {status === null ? (
        <AnswerForm
          run={run}
          secondaryAction={secondaryAction}
          // The send button disappears, and the focus must not go with it.
          onSent={() => headingRef.current?.focus()}
        />
      ) : (
        <div class="poll-body">
          <div class="panel-content">
            <RunOutcome run={run} answer={answer} />
          </div>
          {nextAction && <div class="panel-footer poll-actions">{nextAction}</div>}
        </div>
      )}
    </div>
  );
}
