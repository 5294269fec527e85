import { getSessionSummaryOperation } from '@cuelight/domain/operations/summaries';
import type { Session } from '@cuelight/domain/sessions';
import type { SessionSummary } from '@cuelight/domain/summaries';
import { useEffect, useState } from 'preact/hooks';
import { callOperation } from '../../../../src/services/callOperation';
import { usePresenter } from '../PresenterContext';

/** Loads again when `session` changes, since the server stores the final counts after it ends. */
export function useSessionSummary(session: Session) {
  const { functions } = usePresenter();
  const [summary, setSummary] = useState<SessionSummary | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setError(null);
    callOperation(functions, getSessionSummaryOperation, { sessionId: session.id }).then(
      (result) => isCurrent && setSummary(result),
      (cause: unknown) => isCurrent && setError(cause),
    );
    return () => {
      isCurrent = false;
    };
  }, [functions, session, attemptCount]);

  return { summary, error, retry: () => setAttemptCount(attemptCount + 1) };
}
