import type { Question, QuestionOrder } from '@cuelight/domain/questions';
import { mdiAlertCircleOutline, mdiCommentQuestionOutline } from '@mdi/js';
import { useRef, useState } from 'preact/hooks';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { LoadingSkeleton, StatusMessage } from '../../shared/components/StatusMessage';
import { useStableOrder } from '../../shared/hooks/useStableOrder';
import { useLiveSession, useServerTime } from '../live/LiveSessionContext';
import { t } from '../translations';
import { QuestionComposer } from './QuestionComposer';
import { QuestionRow } from './QuestionRow';
import { ReportDialog } from './ReportDialog';
import { UnsentQuestions } from './UnsentQuestions';
import { useQuestions } from './useQuestions';
import './questions.css';

const AGE_REFRESH_INTERVAL_MS = 30_000;
const ORDERS: QuestionOrder[] = ['top', 'newest'];

function QuestionList({ questions }: { questions: Question[] }) {
  const serverTimeMs = useServerTime(AGE_REFRESH_INTERVAL_MS);
  const { orderedItems, eventHandlers } = useStableOrder(questions);
  const [reportedQuestion, setReportedQuestion] = useState<Question | null>(null);
  return (
    <>
      <ul class="plain-list" aria-label={t('tabs.questions')} {...eventHandlers}>
        {orderedItems.map((question) => (
          <QuestionRow
            key={question.id}
            question={question}
            serverTimeMs={serverTimeMs}
            onReport={() => setReportedQuestion(question)}
          />
        ))}
      </ul>
      {reportedQuestion && (
        <ReportDialog question={reportedQuestion} onClose={() => setReportedQuestion(null)} />
      )}
    </>
  );
}

export function QuestionsPanel({ isSelected }: { isSelected: boolean }) {
  const { session, participant, admission } = useLiveSession();
  const [order, setOrder] = useState<QuestionOrder>('top');
  const { questions, hasFailed, hasMore, showMore } = useQuestions(order, isSelected);
  const contentRef = useRef<HTMLDivElement>(null);

  // A question can reach the list before its acknowledgement does.
  const ownTexts = new Set(
    questions
      ?.filter(({ participantId }) => participantId === admission.participantId)
      .map(({ text }) => text),
  );
  const unsentEntries = [...participant.questions.entries.value].filter(
    ([, { status, text }]) => status !== 'pending' || !ownTexts.has(text),
  );

  // In the newest order, the sender sees their question arrive.
  function showSentQuestion() {
    setOrder('newest');
    contentRef.current?.scrollIntoView({ block: 'start' });
  }

  return (
    <>
      <div ref={contentRef} class="questions">
        {hasFailed && (
          <Banner tone="danger" iconPath={mdiAlertCircleOutline} isFullWidth>
            {t('questions.loadFailed')}
          </Banner>
        )}
        {questions && questions.length > 1 && (
          <SegmentedControl
            label={t('questions.order')}
            options={ORDERS.map((value) => ({ value, label: t(`questions.${value}`) }))}
            value={order}
            onChange={setOrder}
          />
        )}
        <UnsentQuestions entries={unsentEntries} />
        {!questions && (
          <div class="panel-content">
            <LoadingSkeleton />
          </div>
        )}
        {questions?.length === 0 && unsentEntries.length === 0 && (
          <StatusMessage
            iconPath={mdiCommentQuestionOutline}
            title={t('questions.emptyTitle')}
            description={t(
              session.requiresQuestionApproval
                ? 'questions.approvalDescription'
                : 'questions.emptyDescription',
            )}
          />
        )}
        {questions && questions.length > 0 && <QuestionList key={order} questions={questions} />}
        {hasMore && (
          <Button variant="plain" onClick={showMore}>
            {t('questions.showMore')}
          </Button>
        )}
      </div>
      {!admission.isBlocked && <QuestionComposer onSent={showSentQuestion} />}
    </>
  );
}
