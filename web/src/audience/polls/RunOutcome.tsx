import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { publicResultsSchema, type PublicRun } from '@cuelight/domain/pollRuns';
import { LoadingSkeleton } from '../../shared/components/StatusMessage';
import { useDocumentSnapshot } from '../../shared/hooks/useSnapshots';
import { language, tCommon } from '../../shared/localization';
import { getOptionLabels } from '../../shared/pollResults/optionLabels';
import { PollResultsView } from '../../shared/pollResults/PollResultsView';
import { useLiveSession } from '../live/LiveSessionContext';
import { isAnswerCounted, type AnswerEntry } from '../participant/outboxEntries';
import { t } from '../translations';
import { QuizOutcome } from './QuizOutcome';

function describeAnswer(run: PublicRun, { choices, text }: AnswerEntry): string {
  if (text !== null || choices === null) return text ?? '';
  if (run.type === 'rating') return tCommon('poll.stars', { count: (choices[0] ?? 0) + 1 });
  const labels = getOptionLabels(run).filter((_, index) => choices.includes(index));
  return new Intl.ListFormat(language).format(labels);
}

interface RunOutcomeProps {
  run: PublicRun;
  answer: AnswerEntry | undefined;
}

function OwnAnswer({ run, answer }: RunOutcomeProps) {
  if (!answer) return null;
  return (
    <div class="own-answer">
      <p class="caption">{tCommon('poll.ownAnswer')}</p>
      <p dir="auto">{describeAnswer(run, answer)}</p>
    </div>
  );
}

function RoomResults({ run, answer }: RunOutcomeProps) {
  const { session, participant } = useLiveSession();
  const { data } = useDocumentSnapshot(
    participant.firebase.firestore,
    getSessionDocumentPath(session.id, 'publicResults', run.id),
    publicResultsSchema,
  );
  const results = data?.results;
  if (!results) return <LoadingSkeleton rowCount={2} />;
  return (
    <>
      <PollResultsView
        poll={run}
        results={results}
        ownChoices={isAnswerCounted(answer) ? answer?.choices : null}
        correctChoices={run.correctChoices}
      />
      <p class="caption tabular">{tCommon('poll.answerCount', { count: results.responseCount })}</p>
    </>
  );
}

/** What a participant sees of a run that they have answered or that is closed. */
export function RunOutcome({ run, answer }: RunOutcomeProps) {
  if (answer?.status === 'pending') return <OwnAnswer run={run} answer={answer} />;

  const roomResults = run.areResultsShown && <RoomResults run={run} answer={answer} />;
  if (run.correctChoices) {
    return (
      <QuizOutcome
        run={run}
        correctChoices={run.correctChoices}
        isAnswered={isAnswerCounted(answer)}
      >
        {roomResults || <OwnAnswer run={run} answer={answer} />}
      </QuizOutcome>
    );
  }
  return (
    roomResults || (
      <>
        <OwnAnswer run={run} answer={answer} />
        <p class="muted">{t(run.isQuiz ? 'quiz.awaitingReveal' : 'poll.resultsHidden')}</p>
      </>
    )
  );
}
