import { OperationError } from '@cuelight/domain/errors';
import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Resolves only when the server has stored the writes. A plain write would wait in the SDK's memory
 * queue while offline: lost at the next restart, or applied after the user has discarded it.
 *
 * A commit can succeed although this rejects, so `addWrites` must be safe to repeat.
 */
export function commitTransaction(
  firestore: Firestore,
  addWrites: (transaction: Transaction) => unknown,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let timeoutError: OperationError | null = null;
    const timer = setTimeout(() => {
      timeoutError = new OperationError('unavailable', `No commit within timeoutMs ${timeoutMs}`);
      reject(timeoutError);
    }, timeoutMs);

    async function runAttempt(transaction: Transaction) {
      await addWrites(transaction);
      // A late attempt could overwrite what the user has saved since.
      if (timeoutError) {
        throw timeoutError;
      }
    }
    runTransaction(firestore, runAttempt, { maxAttempts: MAX_ATTEMPT_COUNT })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
