import { getRecordingPath, recordingSchema, type Recording } from '@cuelight/domain/recordings';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { findDocument, getOwnedDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';

export type RecordingFields = Omit<Recording, 'id' | 'recordedAt' | 'updatedAt'>;

export const getRecordingCollection = () => getAdminFirestore().collection('recordings');

export function findRecording(
  recordingId: string,
  transaction?: Transaction,
): Promise<Recording | null> {
  return findDocument(recordingSchema, getRecordingPath(recordingId), transaction);
}

export function getOwnedRecording(
  recordingId: string,
  ownerId: string,
  transaction?: Transaction,
): Promise<Recording> {
  return getOwnedDocument(recordingSchema, getRecordingPath(recordingId), ownerId, transaction);
}

export function updateRecording(
  transaction: Transaction,
  recordingId: string,
  fields: Partial<RecordingFields>,
): void {
  transaction.update(getRecordingCollection().doc(recordingId), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
