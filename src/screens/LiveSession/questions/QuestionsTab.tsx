import { sortQuestions, type Question } from '@cuelight/domain/questions';
import type { Session } from '@cuelight/domain/sessions';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { ScrollingRow } from '../../../components/ScrollingRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFormatters } from '../../../hooks/useFormatters';
import { useModal } from '../../../hooks/useModal';
import { useSessionSettingsMutation } from '../../../hooks/useSessionSettings';
import type { SubscriptionResult } from '../../../hooks/useSubscription';
import { PanelMessage } from '../PanelMessage';
import { useStableOrder } from '../useStableOrder';
import { QuestionActions } from './QuestionActions';
import { QUESTION_FILTERS, type QuestionFilter } from '../../../services/live/questionFilters';
import { QuestionRow } from './QuestionRow';

interface QuestionsTabProps {
  session: Session;
  questions: SubscriptionResult<Question[]>;
  isReconnecting: boolean;
}

export function QuestionsTab({ session, questions, isReconnecting }: QuestionsTabProps) {
  const { t } = useTranslation('remote');
  const { formatNumber } = useFormatters();
  const [filter, setFilter] = useState<QuestionFilter>('top');
  const allQuestions = questions.data;

  if (!allQuestions) {
    return <LoadingOrError error={questions.error} onRetry={questions.retry} />;
  }

  const moderationOptions = (['held', 'reported', 'hidden'] as const).flatMap((value) => {
    const count = allQuestions.filter(QUESTION_FILTERS[value].matches).length;
    const label = t(`questions.filters.${value}`);
    // The list of held questions has the approval switch, so it is always offered.
    const isOffered = count > 0 || value === filter || value === 'held';
    return isOffered
      ? [{ value, label: count > 0 ? `${label} ${formatNumber(count)}` : label }]
      : [];
  });

  return (
    <>
      <ScrollingRow>
        <ChipGroup<QuestionFilter>
          label={t('questions.filterLabel')}
          size="compact"
          options={[
            { value: 'top', label: t('questions.filters.top') },
            { value: 'newest', label: t('questions.filters.newest') },
            ...moderationOptions,
          ]}
          value={filter}
          onChange={setFilter}
        />
      </ScrollingRow>
      <QuestionList
        key={filter}
        session={session}
        questions={allQuestions}
        filter={filter}
        isReconnecting={isReconnecting}
      />
    </>
  );
}

interface QuestionListProps {
  session: Session;
  questions: Question[];
  filter: QuestionFilter;
  isReconnecting: boolean;
}

function QuestionList({ session, questions, filter, isReconnecting }: QuestionListProps) {
  const { t } = useTranslation('remote');
  const settingsMutation = useSessionSettingsMutation(session.id, useErrorToast());
  const actionSheet = useModal<Question>();
  const { order, matches } = QUESTION_FILTERS[filter];
  const sortedQuestions = useMemo(() => sortQuestions(questions, order), [questions, order]);
  const { items, touchProps, dragProps } = useStableOrder(sortedQuestions);
  // Filtered last, so that a question leaves at once when the presenter hides or approves it.
  const listedQuestions = useMemo(() => items.filter(matches), [items, matches]);
  const emptyKind = filter === 'top' || filter === 'newest' ? 'public' : filter;

  return (
    <>
      <FlatList
        {...touchProps}
        {...dragProps}
        data={listedQuestions}
        keyExtractor={(question) => question.id}
        initialNumToRender={8}
        windowSize={9}
        testID="question-list"
        ListHeaderComponent={
          filter === 'held' ? (
            <SwitchRow
              label={t('settings.approval')}
              value={session.requiresQuestionApproval}
              isDisabled={isReconnecting}
              onValueChange={(requiresQuestionApproval) =>
                settingsMutation.mutate({ requiresQuestionApproval })
              }
            />
          ) : null
        }
        ListEmptyComponent={
          <PanelMessage
            icon="comment-question-outline"
            title={t(`questions.empty.${emptyKind}.title`)}
            message={t(`questions.empty.${emptyKind}.message`)}
          />
        }
        renderItem={({ item }) => (
          <QuestionRow sessionId={session.id} question={item} onMorePress={actionSheet.open} />
        )}
      />
      <QuestionActions sessionId={session.id} sheet={actionSheet} />
    </>
  );
}
