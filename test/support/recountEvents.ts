import { Timestamp } from 'firebase-admin/firestore';

export interface RecountEvent {
  id: string;
  params: Record<string, string>;
  commitTimeMs: number;
}

/** The fields of a Firestore event that a recount trigger reads. */
export function toFirestoreEvent({ id, params, commitTimeMs }: RecountEvent) {
  return { id, params, data: { createTime: Timestamp.fromMillis(commitTimeMs) } };
}
