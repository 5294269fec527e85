import type { AccessLevel, Operation } from '@cuelight/domain/operations/defineOperation';
import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type * as z from 'zod';

import { useDependencies } from '../contexts/DependenciesProvider';
import { callOperation } from '../services/callOperation';

type OperationMutationOptions<Input, Output> = Omit<
  UseMutationOptions<Output, Error, Input>,
  'mutationFn'
> & { timeoutMs?: number };

export function useOperationMutation<Input extends z.ZodType, Output extends z.ZodType>(
  operation: Operation<AccessLevel, Input, Output>,
  {
    timeoutMs,
    ...mutationOptions
  }: OperationMutationOptions<z.input<Input>, z.output<Output>> = {},
) {
  const { functions } = useDependencies().firebase;
  return useMutation({
    ...mutationOptions,
    mutationFn: (input: z.input<Input>) =>
      callOperation(functions, operation, input, { timeoutMs }),
  });
}
