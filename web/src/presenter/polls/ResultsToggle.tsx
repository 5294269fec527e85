import type { PollRun } from '@cuelight/domain/pollRuns';
import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { ActionButton } from '../components/ActionButton';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';
import { useRunOperations } from './useRunOperations';

/** Shows a run's results to the room, or hides them. */
export function ResultsToggle({ run }: { run: Pick<PollRun, 'id' | 'areResultsShown'> }) {
  const { isReconnecting } = useLiveSession();
  const { setResultsShown } = useRunOperations();
  return (
    <ActionButton
      variant="secondary"
      iconPath={run.areResultsShown ? mdiEyeOffOutline : mdiEyeOutline}
      disabled={isReconnecting}
      action={() => setResultsShown(run.id, !run.areResultsShown)}
    >
      {t(run.areResultsShown ? 'polls.hideResults' : 'polls.showResults')}
    </ActionButton>
  );
}
