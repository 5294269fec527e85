import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

/** Newest first. Without `maxCount`, every lead of the owner. */
export function createLeadsQuery(firestore: Firestore, ownerId: string, maxCount?: number): Query {
  const leads = query(
    collection(firestore, 'leads'),
    where('ownerId', '==', ownerId),
    orderBy('createdAt', 'desc'),
  );
  return maxCount === undefined ? leads : query(leads, limit(maxCount));
}
