import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { projectorResultsSchema, type PublicRun } from '@cuelight/domain/pollRuns';
import { mdiAccountMultiple } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { Icon } from '../../shared/components/Icon';
import { useDocumentSnapshot } from '../../shared/hooks/useSnapshots';
import { describeResponseCount } from '../../shared/pollResults/describeResponseCount';
import { PollResultsView } from '../../shared/pollResults/PollResultsView';
import { RunStatus } from '../../shared/pollResults/RunStatus';
import { JoinLine, JoinPanel } from '../session/JoinInstructions';
import { useProjectedSession } from '../session/ProjectorContext';
import { useFittedFontSize } from '../useFittedFontSize';
import { LeaderboardPanel } from './LeaderboardPanel';
import { PollOptions } from './PollOptions';
import './polls.css';

const LEADERBOARD_SIZE = 6;
const LONG_QUESTION_LENGTH = 90;
const MAX_SINGLE_COLUMN_OPTION_COUNT = 5;
/** Above this many characters in all options, they get the QR code's space too. */
const DENSE_OPTIONS_LENGTH = 240;

interface PollViewProps {
  run: PublicRun;
  /** Shown in the footer. */
  children?: ComponentChildren;
}

export function PollView({ run, children }: PollViewProps) {
  const projected = useProjectedSession();
  const { firestore, session, metrics } = projected;
  const resultsPath = getSessionDocumentPath(session.id, 'projectorResults', run.id);
  const { data } = useDocumentSnapshot(firestore, resultsPath, projectorResultsSchema);
  const isAwaitingFirstText = run.type === 'open' && data?.responseCount === 0;
  const results = run.areResultsShown && !isAwaitingFirstText ? data?.results : null;
  const contentRef = useFittedFontSize<HTMLDivElement>(JSON.stringify([run, results?.counts]));

  const leaders = run.correctChoices ? session.leaderboard.slice(0, LEADERBOARD_SIZE) : [];
  const isDense = run.options.join('').length > DENSE_OPTIONS_LENGTH;
  const hasJoinPanel = leaders.length === 0 && !isDense;
  // Until the first snapshot it is unknown whether results show, so options would only flash.
  const isLoading = run.areResultsShown && data === undefined;

  return (
    <div class="split-view poll-view" data-dense={isDense}>
      <div class="split-view__main">
        <div ref={contentRef} class="split-view__content">
          <h1 dir="auto" data-long={run.question.length > LONG_QUESTION_LENGTH}>
            {run.question}
          </h1>
          <div
            class="poll-view__body"
            data-type={run.type}
            data-two-columns={run.options.length > MAX_SINGLE_COLUMN_OPTION_COUNT}
          >
            {results && (
              <PollResultsView
                poll={run}
                results={results}
                correctChoices={run.correctChoices}
                hidesCounts
              />
            )}
            {!results && !isLoading && <PollOptions run={run} />}
          </div>
        </div>
        <div class="split-view__footer">
          <p class="audience-count">
            <Icon path={mdiAccountMultiple} size="1.2em" />
            {data && describeResponseCount(data.responseCount, session.mode, metrics)}
          </p>
          {session.mode === 'live' && <RunStatus run={run} clock={projected} />}
          {children}
          {!hasJoinPanel && leaders.length === 0 && <JoinLine />}
        </div>
      </div>
      {hasJoinPanel && <JoinPanel />}
      {leaders.length > 0 && <LeaderboardPanel entries={leaders} />}
    </div>
  );
}
