import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { scoreSchema, type PublicRun } from '@cuelight/domain/pollRuns';
import { mdiCheckCircle, mdiCloseCircle, mdiMinusCircle } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { Icon } from '../../shared/components/Icon';
import { useDocumentSnapshot } from '../../shared/hooks/useSnapshots';
import { language, tCommon } from '../../shared/localization';
import { Leaderboard } from '../../shared/pollResults/Leaderboard';
import { getOptionLabels } from '../../shared/pollResults/optionLabels';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';

const VERDICTS = {
  correct: { tone: 'success', iconPath: mdiCheckCircle },
  wrong: { tone: 'danger', iconPath: mdiCloseCircle },
  unanswered: { tone: 'neutral', iconPath: mdiMinusCircle },
} as const;

function Verdict({ points, correctAnswer }: { points: number | undefined; correctAnswer: string }) {
  const verdict = points === undefined ? 'unanswered' : points > 0 ? 'correct' : 'wrong';
  const { tone, iconPath } = VERDICTS[verdict];
  return (
    <div class={`verdict tone-${tone}`} role="status">
      <Icon path={iconPath} size={36} />
      <div>
        <h3>{t(`quiz.${verdict}`)}</h3>
        <p>
          {points
            ? `+${tCommon('poll.points', { count: points })}`
            : t('quiz.correctAnswer', { correctAnswer })}
        </p>
      </div>
    </div>
  );
}

interface QuizOutcomeProps {
  run: PublicRun;
  correctChoices: number[];
  isAnswered: boolean;
  /** The room's results, shown between the participant's own and the leaderboard. */
  children: ComponentChildren;
}

export function QuizOutcome({ run, correctChoices, isAnswered, children }: QuizOutcomeProps) {
  const { session, admission, participant } = useLiveSession();
  const { participantId } = admission;
  const { data: score } = useDocumentSnapshot(
    participant.firebase.firestore,
    getSessionDocumentPath(session.id, 'scores', participantId),
    scoreSchema,
  );
  const points = score?.pointsByRunId[run.id];
  const isLoading = score === undefined || (isAnswered && points === undefined);
  const correctLabels = getOptionLabels(run).filter((_, index) => correctChoices.includes(index));
  const isInTopEntries = session.leaderboard.some(({ id }) => id === participantId);
  const entries = score && !isInTopEntries ? [...session.leaderboard, score] : session.leaderboard;

  return (
    <>
      {isLoading ? (
        <div class="skeleton" />
      ) : (
        <Verdict
          points={points}
          correctAnswer={new Intl.ListFormat(language).format(correctLabels)}
        />
      )}
      {children}
      {entries.length > 0 && (
        <div class="stack stack--tight">
          <h3>{tCommon('poll.leaderboard')}</h3>
          <Leaderboard entries={entries} ownParticipantId={participantId} />
        </div>
      )}
    </>
  );
}
