import { OperationError } from '@cuelight/domain/errors';
import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { PRESENCE_TIMEOUT_MS } from '@cuelight/domain/limits';
import { participantSchema, type Participant } from '@cuelight/domain/sessions';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { findDocument } from '../core/documents';
import { getSessionCollection } from './sessionLookup';

export function isPresent(participant: Participant): boolean {
  return participant.lastSeenAt > Date.now() - PRESENCE_TIMEOUT_MS;
}

export function queryRecentlySeen(
  sessionId: string,
  collection: 'participants' | 'waitingParticipants',
): Query {
  const expiryTime = Timestamp.fromMillis(Date.now() - PRESENCE_TIMEOUT_MS);
  return getSessionCollection(sessionId, collection).where('lastSeenAt', '>', expiryTime);
}

export function findParticipant(
  sessionId: string,
  participantId: string,
): Promise<Participant | null> {
  const path = getSessionDocumentPath(sessionId, 'participants', participantId);
  return findDocument(participantSchema, path);
}

export function assertIsNotBlocked(participant: Participant | null): void {
  if (participant?.isBlocked) {
    throw new OperationError('participantBlocked', `Participant ${participant.id} is blocked`);
  }
}

export async function getPresentParticipant(
  sessionId: string,
  participantId: string,
): Promise<Participant> {
  const participant = await findParticipant(sessionId, participantId);
  assertIsNotBlocked(participant);
  if (participant === null || !isPresent(participant)) {
    throw new OperationError('presenceExpired', `Participant ${participantId} is not present`);
  }
  return participant;
}
