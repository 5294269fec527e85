import { pollRunSchema } from '@cuelight/domain/pollRuns';
import { comparePolls, pollSchema } from '@cuelight/domain/polls';
import { mdiPoll } from '@mdi/js';
import { createPollsQuery } from '../../../../src/services/library/libraryQueries';
import { findOfferedPoll, getShownRun } from '../../../../src/services/live/pollSelection';
import { createPollRunsQuery } from '../../../../src/services/live/sessionQueries';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { describeResponseCount } from '../../shared/pollResults/describeResponseCount';
import { LoadingOrError } from '../components/LoadingOrError';
import { useLiveSession } from '../live/LiveSessionContext';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';
import { LeaderboardCard } from './LeaderboardCard';
import { PollRow } from './PollRow';
import { ResultCard } from './ResultCard';
import { RunControls } from './RunControls';

/** The run that the room sees, then the polls to open, then the results of earlier runs. */
export function PollsPanel() {
  const { firestore } = usePresenter();
  const { session, slideIndex, metrics } = useLiveSession();
  const pollsState = useLiveQuery(createPollsQuery(firestore, session.pollSetId), pollSchema);
  const runsState = useLiveQuery(createPollRunsQuery(firestore, session.id), pollRunSchema);
  if (!pollsState.data || !runsState.data) {
    return <LoadingOrError error={pollsState.error ?? runsState.error} />;
  }

  const polls = [...pollsState.data].sort(comparePolls);
  const runs = runsState.data;
  if (polls.length === 0 && runs.length === 0) {
    return (
      <StatusMessage
        iconPath={mdiPoll}
        title={t('polls.emptyTitle')}
        description={t('polls.emptyMessage')}
      />
    );
  }

  const shownRun = getShownRun(session);
  const shownResults = runs.find((run) => run.id === shownRun?.id);
  const earlierRuns = runs.filter((run) => run !== shownResults).reverse();
  const latestRunIds = Object.fromEntries(runs.map((run) => [run.pollId, run.id]));
  const offeredPoll = findOfferedPoll({
    polls,
    latestRunIds,
    shownRun,
    slideIndex: session.slide ? slideIndex : null,
  });
  const otherPolls = polls.filter(
    (poll) => poll !== offeredPoll && poll.id !== session.activePollId,
  );

  return (
    <>
      {shownRun && shownResults && (
        <ResultCard
          key={shownRun.id}
          sessionId={session.id}
          run={shownResults}
          responseSummary={describeResponseCount(shownResults.responseCount, 'live', metrics)}
        >
          <RunControls run={shownRun} />
        </ResultCard>
      )}
      {offeredPoll && <PollRow key={offeredPoll.id} poll={offeredPoll} hasRun={false} isOffered />}
      {otherPolls.length > 0 && (
        <section>
          <h2 class="section-title">{t('polls.all')}</h2>
          {otherPolls.map((poll) => (
            <PollRow key={poll.id} poll={poll} hasRun={poll.id in latestRunIds} />
          ))}
        </section>
      )}
      <LeaderboardCard entries={session.leaderboard} />
      {earlierRuns.length > 0 && <h2 class="section-title">{t('polls.earlier')}</h2>}
      {earlierRuns.map((run) => (
        <ResultCard
          key={run.id}
          sessionId={session.id}
          run={run}
          responseSummary={describeResponseCount(run.responseCount, 'live', null)}
        />
      ))}
    </>
  );
}
