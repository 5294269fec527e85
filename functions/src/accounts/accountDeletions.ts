import { timestampSchema } from '@cuelight/domain/fields';
import type { Query } from 'firebase-admin/firestore';
import * as z from 'zod';
import { getAdminFirestore } from '../core/firebaseAdmin';

/** `accountDeletions/{uid}`: written before anything is removed, and removed last. */
export const accountDeletionSchema = z.object({
  id: z.string(),
  requestedAt: timestampSchema,
  isClosed: z.boolean(),
});

export const getAccountDeletionCollection = () =>
  getAdminFirestore().collection('accountDeletions');

export function queryOwnedDocuments(collectionId: string, ownerId: string): Query {
  return getAdminFirestore().collection(collectionId).where('ownerId', '==', ownerId);
}
