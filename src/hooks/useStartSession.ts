import { startSessionOperation } from '@cuelight/domain/operations/sessions';

import { useAppNavigation } from '../navigation/routes';
import { useErrorToast } from './useErrorToast';
import { useOperationMutation } from './useOperationMutation';

/** `mutate({ pollSetId })` starts a session, or finds the running one, and opens the remote. */
export function useStartSession() {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  return useOperationMutation(startSessionOperation, {
    onSuccess: ({ sessionId }) => navigation.navigate('LiveSession', { sessionId }),
    onError: showError,
  });
}
