import type { PollResults } from '@cuelight/domain/pollRuns';
import type { PollDefinition } from '@cuelight/domain/polls';
import type { ComponentChildren } from 'preact';
import { useId, useState } from 'preact/hooks';
import { Button } from '../../shared/components/Button';
import { PollResultsView } from '../../shared/pollResults/PollResultsView';
import { t } from '../translations';
import { describePollKind } from './describePollKind';
import { OpenAnswerList } from './OpenAnswerList';
import './polls.css';

interface ResultCardProps {
  sessionId: string;
  run: PollDefinition & PollResults & { id: string };
  /** How many people answered. */
  responseSummary: string;
  /** The run's status and controls, shown above its results. */
  children?: ComponentChildren;
}

/** A run's results as only the presenter sees them: exact, and whether or not the room does. */
export function ResultCard({ sessionId, run, responseSummary, children }: ResultCardProps) {
  const headingId = useId();
  const [isListRequested, setIsListRequested] = useState(false);
  const showsList = run.type === 'open' && (!run.isWordCloud || isListRequested);

  return (
    <section class="card" aria-labelledby={headingId}>
      <div class="stack stack--tight">
        <h2 id={headingId} class="list-row__title" dir="auto">
          {run.question}
        </h2>
        <p class="caption tabular">
          {describePollKind(run)} · {responseSummary}
        </p>
      </div>
      {children}
      {showsList ? (
        <OpenAnswerList sessionId={sessionId} runId={run.id} />
      ) : (
        <PollResultsView poll={run} results={run} correctChoices={run.quiz?.correctChoices} />
      )}
      {run.isWordCloud && run.responseCount > 0 && (
        <Button variant="plain" onClick={() => setIsListRequested(!isListRequested)}>
          {t(isListRequested ? 'polls.kinds.wordCloud' : 'answers.viewAll')}
        </Button>
      )}
    </section>
  );
}
