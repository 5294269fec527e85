import { OperationError } from '@cuelight/domain/errors';
import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';

import { useDependencies } from '../contexts/DependenciesProvider';

export type FirestoreMutationOptions<Input> = Omit<
  UseMutationOptions<void, Error, Input>,
  'mutationFn'
>;

/** Without a network it fails at once, where the SDK would first use up its retries. */
export function useFirestoreMutation<Input = void>(
  sendRequest: (firestore: Firestore, input: Input) => Promise<void>,
  options?: FirestoreMutationOptions<Input>,
) {
  const { firebase, networkMonitor } = useDependencies();
  return useMutation({
    ...options,
    mutationFn: async (input: Input) => {
      if (!networkMonitor.isOnline()) {
        throw new OperationError('unavailable', 'The device is offline');
      }
      await sendRequest(firebase.firestore, input);
    },
  });
}
