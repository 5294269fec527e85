import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

/** Live and ended sessions, newest first. */
export function createSessionsQuery(
  firestore: Firestore,
  ownerId: string,
  maxCount: number,
): Query {
  return query(
    collection(firestore, 'sessions'),
    where('ownerId', '==', ownerId),
    orderBy('startedAt', 'desc'),
    limit(maxCount),
  );
}
