import { getSessionCollectionPath } from '@cuelight/domain/firestorePaths';
import {
  PUBLIC_QUESTION_STATES,
  questionSchema,
  sortQuestions,
  type Question,
  type QuestionOrder,
} from '@cuelight/domain/questions';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useEffect, useMemo, useRef, useState } from 'preact/hooks';
import { useQuerySnapshot, type SnapshotState } from '../../shared/hooks/useSnapshots';
import { useLiveSession } from '../live/LiveSessionContext';

const PAGE_SIZE = 25;
/** firestore.rules denies a larger limit. */
const MAX_QUESTION_COUNT = 200;

function useIsDocumentVisible(): boolean {
  const [isVisible, setIsVisible] = useState(!document.hidden);
  useEffect(() => {
    const updateState = () => setIsVisible(!document.hidden);
    document.addEventListener('visibilitychange', updateState);
    return () => document.removeEventListener('visibilitychange', updateState);
  }, []);
  return isVisible;
}

/** Keeps the last list from the server while a new query loads or the device is offline. */
function useLatestServerData({ data, isFromCache }: SnapshotState<Question[]>) {
  const latestRef = useRef<Question[] | undefined>(undefined);
  if (data && !isFromCache) latestRef.current = data;
  return latestRef.current;
}

/**
 * The public questions and the participant's own. Every upvote is a read for each listener, so
 * the listeners are bounded and run only while the list is on screen.
 */
export function useQuestions(order: QuestionOrder, isSelected: boolean) {
  const { participant, admission } = useLiveSession();
  const { firestore } = participant.firebase;
  const { sessionId, participantId } = admission;
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const isOnScreen = useIsDocumentVisible() && isSelected;

  const questionsReference = useMemo(
    () => collection(firestore, getSessionCollectionPath(sessionId, 'questions')),
    [firestore, sessionId],
  );
  const publicQuery = useMemo(
    () =>
      query(
        questionsReference,
        where('state', 'in', PUBLIC_QUESTION_STATES),
        orderBy('pinned', 'desc'),
        ...(order === 'top' ? [orderBy('upvotes', 'desc')] : []),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      ),
    [questionsReference, order, maxCount],
  );
  const ownQuery = useMemo(
    () =>
      query(
        questionsReference,
        where('participantId', '==', participantId),
        orderBy('createdAt', 'desc'),
        limit(PAGE_SIZE),
      ),
    [questionsReference, participantId],
  );
  const publicSnapshot = useQuerySnapshot(isOnScreen ? publicQuery : null, questionSchema);
  const ownSnapshot = useQuerySnapshot(isOnScreen ? ownQuery : null, questionSchema);
  const publicQuestions = useLatestServerData(publicSnapshot);
  const ownQuestions = useLatestServerData(ownSnapshot) ?? [];

  const publicIds = new Set(publicQuestions?.map(({ id }) => id));
  const otherOwnQuestions = ownQuestions.filter(
    ({ id, state }) => state !== 'hidden' && !publicIds.has(id),
  );
  return {
    /** undefined while loading. */
    questions: publicQuestions && sortQuestions([...publicQuestions, ...otherOwnQuestions], order),
    hasFailed: publicSnapshot.error !== null,
    hasMore: publicQuestions?.length === maxCount && maxCount < MAX_QUESTION_COUNT,
    showMore: () => setMaxCount(maxCount + PAGE_SIZE),
  };
}
