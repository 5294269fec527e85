import { leadSchema, type Lead } from '@cuelight/domain/leads';
import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import { parseSnapshot } from '../subscriptions';

/** The SDK blocks the thread while it builds one snapshot, so a long list is read in parts. */
const FETCH_PAGE_SIZE = 2_000;

/** Newest first. */
export function createLeadsQuery(firestore: Firestore, ownerId: string, maxCount: number): Query {
  return query(
    collection(firestore, 'leads'),
    where('ownerId', '==', ownerId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}

/** Newest first. */
export async function fetchAllLeads(firestore: Firestore, ownerId: string): Promise<Lead[]> {
  const firstPageQuery = createLeadsQuery(firestore, ownerId, FETCH_PAGE_SIZE);
  const leads: Lead[] = [];
  for (let pageQuery = firstPageQuery; ;) {
    const { docs } = await getDocsFromServer(pageQuery);
    leads.push(...docs.map((snapshot) => parseSnapshot(leadSchema, snapshot)));
    if (docs.length < FETCH_PAGE_SIZE) return leads;
    pageQuery = query(firstPageQuery, startAfter(docs[docs.length - 1]));
  }
}
