import {
  getOpenAnswersPath,
  getSessionCollectionPath,
  type SessionCollection,
} from '@cuelight/domain/firestorePaths';
import { pollRunSchema } from '@cuelight/domain/pollRuns';
import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

import { subscribeToQuery, type SubscriptionObserver } from '../subscriptions';

function getChildCollection(firestore: Firestore, sessionId: string, name: SessionCollection) {
  return collection(firestore, getSessionCollectionPath(sessionId, name));
}

export function createLiveSessionsQuery(firestore: Firestore, ownerId: string): Query {
  return query(
    collection(firestore, 'sessions'),
    where('ownerId', '==', ownerId),
    where('status', '==', 'live'),
  );
}

export function createPollRunsQuery(firestore: Firestore, sessionId: string): Query {
  return query(getChildCollection(firestore, sessionId, 'pollRuns'), orderBy('order'));
}

/** Newest first, hidden answers included. */
export function createOpenAnswersQuery(
  firestore: Firestore,
  { sessionId, runId, maxCount }: { sessionId: string; runId: string; maxCount: number },
): Query {
  return query(
    collection(firestore, getOpenAnswersPath(sessionId, runId)),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}

/** Every state, unsorted: use `sortQuestions`. */
export function createQuestionsQuery(firestore: Firestore, sessionId: string): Query {
  return getChildCollection(firestore, sessionId, 'questions');
}

/** Each listed participant's ping is a read, so the page is bounded by `maxCount`. */
export function createNamedParticipantsQuery(
  firestore: Firestore,
  sessionId: string,
  maxCount: number,
): Query {
  return query(
    getChildCollection(firestore, sessionId, 'participants'),
    where('displayName', '>', ''),
    orderBy('displayName'),
    limit(maxCount),
  );
}

export function createBlockedParticipantsQuery(firestore: Firestore, sessionId: string): Query {
  return query(
    getChildCollection(firestore, sessionId, 'participants'),
    where('isBlocked', '==', true),
  );
}

/** Unsorted. */
export function createSessionLeadsQuery(
  firestore: Firestore,
  ownerId: string,
  sessionId: string,
): Query {
  return query(
    collection(firestore, 'leads'),
    where('ownerId', '==', ownerId),
    where('sessionId', '==', sessionId),
  );
}

const runReferenceSchema = pollRunSchema.pick({ id: true, pollId: true });

/** The id of each poll's latest run, by poll id. Delivers when a run is added, not on a vote. */
export function subscribeToLatestRunIds(
  firestore: Firestore,
  sessionId: string,
  observer: SubscriptionObserver<Record<string, string>>,
): Unsubscribe {
  let deliveredRunCount: number | null = null;
  return subscribeToQuery(createPollRunsQuery(firestore, sessionId), runReferenceSchema, {
    onData(runs, isFromCache) {
      if (runs.length !== deliveredRunCount) {
        deliveredRunCount = runs.length;
        observer.onData(Object.fromEntries(runs.map((run) => [run.pollId, run.id])), isFromCache);
      }
    },
    onError: (error) => observer.onError(error),
  });
}
