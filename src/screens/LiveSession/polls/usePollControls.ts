import {
  closePollOperation,
  dismissPollOperation,
  openPollOperation,
  revealQuizOperation,
  setResultsShownOperation,
} from '@cuelight/domain/operations/polls';
import type { Session } from '@cuelight/domain/sessions';

import { useDependencies } from '../../../contexts/DependenciesProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useOperationMutation } from '../../../hooks/useOperationMutation';
import { createDocumentId } from '../../../services/createDocumentId';
import { LIVE_OPERATION_TIMEOUT_MS } from '../../../services/live/operationTimeout';
import { findFinishedRun } from '../../../services/live/pollSelection';

export type PollControls = ReturnType<typeof usePollControls>;

/** The presenter's poll commands. A failure shows a toast. */
export function usePollControls(session: Session, isReconnecting: boolean) {
  const { firebase, haptics } = useDependencies();
  const options = { onError: useErrorToast(), timeoutMs: LIVE_OPERATION_TIMEOUT_MS };
  const open = useOperationMutation(openPollOperation, {
    ...options,
    onSuccess: () => haptics.play('success'),
  });
  const close = useOperationMutation(closePollOperation, options);
  const dismiss = useOperationMutation(dismissPollOperation, options);
  const reveal = useOperationMutation(revealQuizOperation, options);
  const setResultsShown = useOperationMutation(setResultsShownOperation, options);
  const sessionId = session.id;

  return {
    isOffline: isReconnecting,
    openingPollId: open.isPending ? open.variables.pollId : null,
    isClosing: close.isPending,
    isDismissing: dismiss.isPending,
    isRevealing: reveal.isPending,
    resultsChangingRunId: setResultsShown.isPending ? setResultsShown.variables.runId : null,

    openPoll: (pollId: string) =>
      open.mutate({ sessionId, pollId, runId: createDocumentId(firebase.firestore) }),
    closeRun: (runId: string) => close.mutate({ sessionId, runId }),
    dismissRun: (runId: string) => dismiss.mutate({ sessionId, runId }),
    revealQuiz: (runId: string) => reveal.mutate({ sessionId, runId }),
    setResultsShown: (runId: string, areResultsShown: boolean) =>
      setResultsShown.mutate({ sessionId, runId, areResultsShown }),
    dismissFinishedRun: () => {
      const run = findFinishedRun(session);
      if (run && !isReconnecting && !dismiss.isPending) {
        dismiss.mutate({ sessionId, runId: run.id });
      }
    },
  };
}
