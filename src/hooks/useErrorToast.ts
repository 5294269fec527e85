import { useCallback } from 'react';

import { useToast } from '../contexts/ToastProvider';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that reports a failure in a toast. It fits a mutation's `onError`. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), isError: true }),
    [showToast, getErrorMessage],
  );
}
