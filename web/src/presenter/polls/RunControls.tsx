import type { PublicRun } from '@cuelight/domain/pollRuns';
import { isRunOpen } from '@cuelight/domain/pollStatistics';
import { useServerTime } from '../../shared/hooks/useServerTime';
import { RunStatus } from '../../shared/pollResults/RunStatus';
import { ActionButton } from '../components/ActionButton';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';
import { ResultsToggle } from './ResultsToggle';
import { useRunOperations } from './useRunOperations';

const DEADLINE_CHECK_INTERVAL_MS = 500;

/** The controls of the run that the room sees. */
export function RunControls({ run }: { run: PublicRun }) {
  const liveSession = useLiveSession();
  const { session, isReconnecting } = liveSession;
  const { closeRun, revealQuiz, dismissRun } = useRunOperations();
  const serverTimeMs = useServerTime(
    liveSession,
    run.closesAt === null ? null : DEADLINE_CHECK_INTERVAL_MS,
  );
  const isOpen = isRunOpen(run, serverTimeMs);
  const canReveal = run.isQuiz && run.correctChoices === null;
  const dismissLabel = t(session.slide ? 'polls.backToSlides' : 'polls.dismiss');

  return (
    <div class="run-controls">
      <RunStatus run={run} clock={liveSession} />
      <div class="action-row">
        <ActionButton
          variant={canReveal ? 'secondary' : 'primary'}
          disabled={isReconnecting}
          action={() => (isOpen ? closeRun(run.id) : dismissRun(run.id))}
        >
          {isOpen ? t('polls.closePoll') : dismissLabel}
        </ActionButton>
        {canReveal && (
          <ActionButton disabled={isReconnecting} action={() => revealQuiz(run.id)}>
            {t('polls.reveal')}
          </ActionButton>
        )}
        <ResultsToggle run={run} />
      </div>
    </div>
  );
}
