import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import { sortQuestions, type Question } from '@cuelight/domain/questions';
import { mdiCommentQuestionOutline } from '@mdi/js';
import { useMemo, useState } from 'preact/hooks';
import { callOperation } from '../../../../src/services/callOperation';
import {
  QUESTION_FILTERS,
  type QuestionFilter,
} from '../../../../src/services/live/questionFilters';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { StatusMessage } from '../../shared/components/StatusMessage';
import { useStableOrder } from '../../shared/hooks/useStableOrder';
import { formatNumber } from '../../shared/localization';
import { ConfirmationDialog } from '../components/ConfirmationDialog';
import { LoadingOrError } from '../components/LoadingOrError';
import { showToast } from '../components/toasts';
import { usePagination } from '../components/usePagination';
import { usePresenter } from '../PresenterContext';
import { t } from '../translations';
import type { LiveQueryState } from '../useLiveQuery';
import { QuestionRow } from './QuestionRow';
import './questions.css';

const PAGE_SIZE = 50;
const MODERATION_FILTERS = ['held', 'reported', 'hidden'] as const;

/** A moderation filter is listed only while it has questions, or is selected. */
function getFilterOptions(questions: Question[], selectedFilter: QuestionFilter) {
  const moderationOptions = MODERATION_FILTERS.flatMap((value) => {
    const count = questions.filter(QUESTION_FILTERS[value].matches).length;
    const label = `${t(`questions.filters.${value}`)} · ${formatNumber(count)}`;
    return count > 0 || value === selectedFilter ? [{ value, label }] : [];
  });
  return [
    { value: 'top' as const, label: t('questions.filters.top') },
    { value: 'newest' as const, label: t('questions.filters.newest') },
    ...moderationOptions,
  ];
}

interface QuestionsPanelProps {
  sessionId: string;
  questions: LiveQueryState<Question>;
  isOffline?: boolean;
  /** Leaves out the moderation buttons, for a session that has ended. */
  isReadOnly?: boolean;
}

export function QuestionsPanel(props: QuestionsPanelProps) {
  const { sessionId, isOffline = false, isReadOnly = false } = props;
  const { data: questions, error } = props.questions;
  const { functions } = usePresenter();
  const [filter, setFilter] = useState<QuestionFilter>('top');
  const [blockedAuthorId, setBlockedAuthorId] = useState<string | null>(null);
  const { maxRowCount, moreButton } = usePagination(PAGE_SIZE);
  const matchingQuestions = useMemo(() => {
    const { matches, order } = QUESTION_FILTERS[filter];
    return sortQuestions(questions?.filter(matches) ?? [], order);
  }, [questions, filter]);
  const { orderedItems, eventHandlers } = useStableOrder(matchingQuestions.slice(0, maxRowCount));

  async function blockAuthor(participantId: string) {
    const setBlocked = (isBlocked: boolean) =>
      callOperation(functions, setParticipantBlockedOperation, {
        sessionId,
        participantId,
        isBlocked,
      });
    await setBlocked(true);
    showToast({
      message: t('block.blockedToast'),
      action: { label: t('block.unblockAction'), run: () => setBlocked(false) },
    });
  }

  if (!questions) return <LoadingOrError error={error} />;
  const emptyKind = filter === 'top' || filter === 'newest' ? 'public' : filter;
  return (
    <div class="questions-panel">
      <SegmentedControl<QuestionFilter>
        label={t('questions.filterLabel')}
        options={getFilterOptions(questions, filter)}
        value={filter}
        onChange={setFilter}
      />
      {matchingQuestions.length === 0 && (
        <StatusMessage
          iconPath={mdiCommentQuestionOutline}
          title={t(`questions.empty.${emptyKind}.title`)}
          description={t(`questions.empty.${emptyKind}.message`)}
        />
      )}
      <ul class="plain-list" aria-label={t('tabs.questions')} {...eventHandlers}>
        {orderedItems.map((question) => (
          <QuestionRow
            key={question.id}
            sessionId={sessionId}
            question={question}
            isOffline={isOffline}
            isReadOnly={isReadOnly}
            onBlockAuthor={() => setBlockedAuthorId(question.participantId)}
          />
        ))}
      </ul>
      {matchingQuestions.length > maxRowCount && moreButton}
      {blockedAuthorId !== null && (
        <ConfirmationDialog
          title={t('block.title')}
          message={t('block.message')}
          confirmLabel={t('block.confirm')}
          action={() => blockAuthor(blockedAuthorId)}
          onClose={() => setBlockedAuthorId(null)}
        />
      )}
    </div>
  );
}
