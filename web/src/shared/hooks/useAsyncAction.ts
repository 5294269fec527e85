import { useState } from 'preact/hooks';
import { getErrorMessage } from '../errorMessages';

interface ActionState {
  status: 'idle' | 'running' | 'succeeded' | 'failed';
  errorMessage?: string;
}

/** Tracks an action that the user starts, such as sending a form. `run` never rejects. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  describeError: (error: unknown) => string = getErrorMessage,
) {
  const [state, setState] = useState<ActionState>({ status: 'idle' });

  async function run(...args: Arguments): Promise<void> {
    setState({ status: 'running' });
    try {
      await action(...args);
      setState({ status: 'succeeded' });
    } catch (error) {
      setState({ status: 'failed', errorMessage: describeError(error) });
    }
  }

  return { ...state, run, reset: () => setState({ status: 'idle' }) };
}
