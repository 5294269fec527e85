import type { Poll } from '@cuelight/domain/polls';
import { useState } from 'react';

import { movePolls } from '../services/library/pollWrites';
import { moveItem } from '../utils/moveItem';
import { useErrorToast } from './useErrorToast';
import { useFirestoreMutation } from './useFirestoreMutation';

/**
 * Shows a new order at once, until the stored `polls` change or the save fails. `polls` must be
 * memoised.
 */
export function usePollOrder(pollSetId: string, polls: readonly Poll[]) {
  const showError = useErrorToast();
  const [preview, setPreview] = useState<{ source: readonly Poll[]; polls: Poll[] } | null>(null);
  const saveOrder = useFirestoreMutation(
    (firestore, reorderedPolls: Poll[]) => movePolls(firestore, pollSetId, reorderedPolls),
    {
      // Mutations of one scope run in turn, so the last move wins.
      scope: { id: `pollOrder:${pollSetId}` },
      onError: (error) => {
        setPreview(null);
        showError(error);
      },
    },
  );
  const isPreviewCurrent = preview !== null && (preview.source === polls || saveOrder.isPending);
  const orderedPolls = isPreviewCurrent ? preview.polls : polls;

  function movePoll(fromIndex: number, toIndex: number) {
    const reorderedPolls = moveItem(orderedPolls, fromIndex, toIndex).map((poll, order) => ({
      ...poll,
      order,
    }));
    setPreview({ source: polls, polls: reorderedPolls });
    saveOrder.mutate(reorderedPolls);
  }

  return { orderedPolls, movePoll };
}
