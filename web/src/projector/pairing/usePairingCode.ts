import { createPairingCodeOperation } from '@cuelight/domain/operations/projector';
import type { Functions } from 'firebase/functions';
import { useEffect, useState } from 'preact/hooks';
import { callOperation } from '../../../../src/services/callOperation';
import { getErrorMessage } from '../../shared/errorMessages';

const RETRY_DELAY_MS = 5_000;

type PairingCodeState =
  | { status: 'missing' }
  | { status: 'valid'; pairingCode: string; lifetimeMs: number }
  | { status: 'failed'; errorMessage: string };

/** A pairing code, replaced when it expires. */
export function usePairingCode(functions: Functions, isConnectionLost: boolean): PairingCodeState {
  const [state, setState] = useState<PairingCodeState>({ status: 'missing' });
  // A new code unpairs the projector, and without a connection a pairing may have gone unseen.
  const shouldRequestCode = state.status === 'missing' && !isConnectionLost;

  useEffect(() => {
    if (!shouldRequestCode) return;
    callOperation(functions, createPairingCodeOperation, {}).then(
      ({ pairingCode, expiresAt, serverTimeMs }) =>
        setState({ status: 'valid', pairingCode, lifetimeMs: expiresAt - serverTimeMs }),
      (error: unknown) => setState({ status: 'failed', errorMessage: getErrorMessage(error) }),
    );
  }, [functions, shouldRequestCode]);

  useEffect(() => {
    if (state.status === 'missing') return undefined;
    const delayMs = state.status === 'valid' ? state.lifetimeMs : RETRY_DELAY_MS;
    const timerId = setTimeout(() => setState({ status: 'missing' }), delayMs);
    return () => clearTimeout(timerId);
  }, [state]);

  return state;
}
