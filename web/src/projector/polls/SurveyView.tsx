import { mdiPause, mdiPlay } from '@mdi/js';
import { useEffect, useState } from 'preact/hooks';
import { IconButton } from '../../shared/components/Button';
import { useKeyDown } from '../../shared/hooks/useKeyDown';
import { useProjectedSession } from '../session/ProjectorContext';
import { WaitingView } from '../session/TitleViews';
import { t } from '../translations';
import { PollView } from './PollView';

const ROTATION_INTERVAL_MS = 15_000;
const STEPS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  PageUp: -1,
  ArrowRight: 1,
  PageDown: 1,
};

/** Shows a survey's polls in turn. Arrow and Page keys pick one and stop the rotation. */
export function SurveyView() {
  const { runs } = useProjectedSession().session;
  const [runIndex, setRunIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const runCount = runs.length;

  useEffect(() => {
    if (isPaused) return undefined;
    const showNextRun = () => setRunIndex((index) => (index + 1) % runCount);
    const timerId = setInterval(showNextRun, ROTATION_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isPaused, runCount]);

  useKeyDown((event) => {
    const step = STEPS_BY_KEY[event.key];
    if (step === undefined) return;
    setIsPaused(true);
    setRunIndex((index) => (index + step + runCount) % runCount);
  });

  const run = runs[runIndex];
  if (!run) return <WaitingView />;
  return (
    <PollView run={run}>
      {runCount > 1 && (
        <div class="survey-position">
          {t('survey.position', { number: runIndex + 1, total: runCount })}
          <IconButton
            label={t(isPaused ? 'survey.resume' : 'survey.pause')}
            iconPath={isPaused ? mdiPlay : mdiPause}
            onClick={() => setIsPaused(!isPaused)}
          />
        </div>
      )}
    </PollView>
  );
}
