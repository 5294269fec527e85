import type { PublicRun } from '@cuelight/domain/pollRuns';
import type { Poll } from '@cuelight/domain/polls';
import type { Session } from '@cuelight/domain/sessions';

/** The run on the room's screens during a talk, open or closed. */
export function getShownRun(session: Pick<Session, 'mode' | 'runs'>): PublicRun | null {
  return session.mode === 'live' ? (session.runs[0] ?? null) : null;
}

/** Closed and, for a quiz, revealed: nothing is left to do with it. */
function isRunFinished(run: PublicRun): boolean {
  return run.state === 'closed' && (!run.isQuiz || run.correctChoices !== null);
}

/** The shown run, if it is finished. It covers the slides, so a slide change dismisses it. */
export function findFinishedRun(session: Pick<Session, 'mode' | 'runs'>): PublicRun | null {
  const run = getShownRun(session);
  return run && isRunFinished(run) ? run : null;
}

interface PollOfferContext {
  /** In running order. */
  polls: readonly Poll[];
  latestRunIds: Record<string, string>;
  shownRun: PublicRun | null;
  /** `null` in a session without slides, where every poll is offered in turn. */
  slideIndex: number | null;
}

/** The slide's first poll that has not been run, unless another of its polls is in progress. */
export function findOfferedPoll({
  polls,
  latestRunIds,
  shownRun,
  slideIndex,
}: PollOfferContext): Poll | undefined {
  const slidePolls = polls.filter(
    (poll) => slideIndex === null || poll.afterSlideIndex === slideIndex,
  );
  if (slidePolls.some((poll) => poll.id === shownRun?.pollId && !isRunFinished(shownRun))) {
    return undefined;
  }
  return slidePolls.find((poll) => !(poll.id in latestRunIds) && poll.id !== shownRun?.pollId);
}
