import {
  closePollOperation,
  dismissPollOperation,
  openPollOperation,
  revealQuizOperation,
  setResultsShownOperation,
} from '@cuelight/domain/operations/polls';
import { callOperation } from '../../../../src/services/callOperation';
import { createDocumentId } from '../../../../src/services/createDocumentId';
import { LIVE_OPERATION_TIMEOUT_MS } from '../../../../src/services/live/operationTimeout';
import { useLiveSession } from '../live/LiveSessionContext';
import { usePresenter } from '../PresenterContext';

const OPTIONS = { timeoutMs: LIVE_OPERATION_TIMEOUT_MS };

export function useRunOperations() {
  const { firestore, functions } = usePresenter();
  const sessionId = useLiveSession().session.id;
  return {
    openPoll(pollId: string) {
      const input = { sessionId, pollId, runId: createDocumentId(firestore) };
      return callOperation(functions, openPollOperation, input, OPTIONS);
    },
    closeRun: (runId: string) =>
      callOperation(functions, closePollOperation, { sessionId, runId }, OPTIONS),
    dismissRun: (runId: string) =>
      callOperation(functions, dismissPollOperation, { sessionId, runId }, OPTIONS),
    revealQuiz: (runId: string) =>
      callOperation(functions, revealQuizOperation, { sessionId, runId }, OPTIONS),
    setResultsShown(runId: string, areResultsShown: boolean) {
      const input = { sessionId, runId, areResultsShown };
      return callOperation(functions, setResultsShownOperation, input, OPTIONS);
    },
  };
}
