import type { PublicRun } from '@cuelight/domain/pollRuns';
import { isRunOpen } from '@cuelight/domain/pollStatistics';
import { Pill } from '../components/Banner';
import { useServerTime, type ServerClock } from '../hooks/useServerTime';
import { tCommon } from '../localization';
import { QuizCountdown } from './QuizCountdown';

const COUNTDOWN_INTERVAL_MS = 250;

/** The countdown of a timed quiz, or a note that the run is closed. */
export function RunStatus({ run, clock }: { run: PublicRun; clock: ServerClock }) {
  const { openedAt, closesAt } = run;
  const isTimed = run.state === 'open' && closesAt !== null;
  const serverTimeMs = useServerTime(clock, isTimed ? COUNTDOWN_INTERVAL_MS : null);

  if (!isRunOpen(run, serverTimeMs)) {
    return <Pill>{tCommon(isTimed ? 'poll.timeIsUp' : 'poll.closed')}</Pill>;
  }
  if (closesAt === null) return null;
  return <QuizCountdown openedAt={openedAt} closesAt={closesAt} serverTimeMs={serverTimeMs} />;
}
