import type { PollResults } from '@cuelight/domain/pollRuns';
import type { PollDefinition } from '@cuelight/domain/polls';
import { tCommon } from '../localization';
import { getOptionLabels } from './optionLabels';
import { RatingResults } from './RatingResults';
import { ResultBars } from './ResultBars';
import { WordCloud } from './WordCloud';
import './pollResults.css';

function OpenAnswerList({ answers }: { answers: PollResults['recentAnswers'] }) {
  if (answers.length === 0) return <p class="muted">{tCommon('poll.noAnswers')}</p>;
  return (
    <ul class="open-answers plain-list">
      {answers.map(({ id, text }) => (
        <li key={id} dir="auto">
          {text}
        </li>
      ))}
    </ul>
  );
}

interface PollResultsViewProps {
  poll: Pick<PollDefinition, 'type' | 'options' | 'isWordCloud'>;
  results: PollResults;
  ownChoices?: number[] | null;
  correctChoices?: number[] | null;
  hidesCounts?: boolean;
}

/** The results of any poll type. Everything is sized in em, so the parent's font size scales it. */
export function PollResultsView(props: PollResultsViewProps) {
  const { poll, results, ownChoices, correctChoices, hidesCounts } = props;
  const { counts, responseCount } = results;
  const tally = { counts, responseCount, ownChoices, hidesCounts };
  switch (poll.type) {
    case 'multi':
    case 'truefalse':
      return (
        <ResultBars {...tally} labels={getOptionLabels(poll)} correctChoices={correctChoices} />
      );
    case 'rating':
      return <RatingResults {...tally} />;
    case 'open':
      return poll.isWordCloud && results.terms.length > 0 ? (
        <WordCloud terms={results.terms} />
      ) : (
        <OpenAnswerList answers={results.recentAnswers} />
      );
  }
}
