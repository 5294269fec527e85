import { OperationError } from '@cuelight/domain/errors';
import { getPollSetPath, getPollsPath } from '@cuelight/domain/firestorePaths';
import type { Poll } from '@cuelight/domain/polls';
import { doc, increment, type Firestore } from 'firebase/firestore';

import { commitTransaction } from './commitTransaction';

export type PollPosition = Pick<Poll, 'id' | 'afterSlideIndex' | 'order'>;

/** The `order` that sorts a poll after all of `polls`. */
export function getNextOrder(polls: readonly Poll[]): number {
  return Math.max(-1, ...polls.map((poll) => poll.order)) + 1;
}

/** Creates or replaces the poll. */
export function savePoll(
  firestore: Firestore,
  pollSetId: string,
  { id, ...fields }: Poll,
): Promise<void> {
  const pollSetReference = doc(firestore, getPollSetPath(pollSetId));
  const pollReference = doc(firestore, getPollsPath(pollSetId), id);
  return commitTransaction(firestore, async (transaction) => {
    if (!(await transaction.get(pollSetReference)).exists()) {
      throw new OperationError('notFound', `pollSetId ${pollSetId} does not exist`);
    }
    if (!(await transaction.get(pollReference)).exists()) {
      transaction.update(pollSetReference, { pollCount: increment(1) });
    }
    transaction.set(pollReference, fields);
  });
}

export function deletePoll(firestore: Firestore, pollSetId: string, pollId: string): Promise<void> {
  const pollReference = doc(firestore, getPollsPath(pollSetId), pollId);
  return commitTransaction(firestore, async (transaction) => {
    if ((await transaction.get(pollReference)).exists()) {
      transaction.delete(pollReference);
      transaction.update(doc(firestore, getPollSetPath(pollSetId)), { pollCount: increment(-1) });
    }
  });
}

export function movePolls(
  firestore: Firestore,
  pollSetId: string,
  positions: readonly PollPosition[],
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    for (const { id, afterSlideIndex, order } of positions) {
      transaction.update(doc(firestore, getPollsPath(pollSetId), id), { afterSlideIndex, order });
    }
  });
}
