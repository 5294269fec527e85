import { reportQuestionOperation } from '@cuelight/domain/operations/questions';
import type { Question } from '@cuelight/domain/questions';
import { mdiCheckCircle } from '@mdi/js';
import { callOperation } from '../../../../src/services/callOperation';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Dialog } from '../../shared/components/Dialog';
import { FieldError } from '../../shared/components/Fields';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useLiveSession } from '../live/LiveSessionContext';
import { t } from '../translations';

export function ReportDialog({ question, onClose }: { question: Question; onClose: () => void }) {
  const { session, participant } = useLiveSession();
  const report = useAsyncAction(() =>
    callOperation(participant.firebase.functions, reportQuestionOperation, {
      sessionId: session.id,
      questionId: question.id,
    }),
  );

  return (
    <Dialog title={t('questions.reportTitle')} onClose={onClose}>
      <p class="reported-question" dir="auto">
        {question.text}
      </p>
      {report.status === 'succeeded' ? (
        <Banner tone="success" iconPath={mdiCheckCircle}>
          {t('questions.reported')}
        </Banner>
      ) : (
        <>
          <p class="muted">{t('questions.reportDescription')}</p>
          <FieldError message={report.errorMessage} />
          <Button variant="danger" isBusy={report.status === 'running'} onClick={report.run}>
            {t('questions.report')}
          </Button>
        </>
      )}
    </Dialog>
  );
}
