import { setOpenAnswerHiddenOperation } from '@cuelight/domain/operations/polls';
import { openAnswerSchema } from '@cuelight/domain/pollRuns';
import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { callOperation } from '../../../../src/services/callOperation';
import { createOpenAnswersQuery } from '../../../../src/services/live/sessionQueries';
import { useStableOrder } from '../../shared/hooks/useStableOrder';
import { ActionIconButton } from '../components/ActionButton';
import { LoadingOrError } from '../components/LoadingOrError';
import { usePagination } from '../components/usePagination';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import { useLiveQuery } from '../useLiveQuery';

const PAGE_SIZE = 25;

/** Newest first. Each answer can be hidden from the room. */
export function OpenAnswerList({ sessionId, runId }: { sessionId: string; runId: string }) {
  const { firestore, functions } = usePresenter();
  const { maxRowCount, moreButton } = usePagination(PAGE_SIZE);
  const { data: answers, error } = useLiveQuery(
    createOpenAnswersQuery(firestore, { sessionId, runId, maxCount: maxRowCount }),
    openAnswerSchema,
  );
  const { orderedItems, eventHandlers } = useStableOrder(answers ?? []);

  function setAnswerHidden(answerId: string, isHidden: boolean) {
    const input = { sessionId, runId, answerId, isHidden };
    return callOperation(functions, setOpenAnswerHiddenOperation, input);
  }

  if (!answers) return <LoadingOrError error={error} />;
  if (answers.length === 0) return <p class="muted">{t('results.noAnswers')}</p>;
  return (
    <div class="answer-list" {...eventHandlers}>
      <ul class="plain-list">
        {orderedItems.map(({ id, text, displayName, isHidden }) => (
          <li key={id} data-hidden={isHidden}>
            <div>
              <p dir="auto">{text}</p>
              {displayName !== null && <bdi class="caption">{displayName}</bdi>}
              {isHidden && <p class="caption">{t('answers.hidden')}</p>}
            </div>
            <ActionIconButton
              label={t(isHidden ? 'answers.show' : 'answers.hide')}
              iconPath={isHidden ? mdiEyeOutline : mdiEyeOffOutline}
              action={() => setAnswerHidden(id, !isHidden)}
            />
          </li>
        ))}
      </ul>
      {answers.length === maxRowCount && moreButton}
    </div>
  );
}
