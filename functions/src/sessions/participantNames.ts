import { participantSchema, type Participant, type Session } from '@cuelight/domain/sessions';
import { parseSnapshot } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { getSessionCollection } from './sessionLookup';

/** By participant id. A missing participant has no entry. */
export async function getParticipants(
  sessionId: string,
  participantIds: string[],
): Promise<Map<string, Participant>> {
  if (participantIds.length === 0) return new Map();
  const participants = getSessionCollection(sessionId, 'participants');
  const snapshots = await getAdminFirestore().getAll(
    ...participantIds.map((participantId) => participants.doc(participantId)),
  );
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, parseSnapshot(participantSchema, snapshot)]),
  );
}

export async function getDisplayNames(
  sessionId: string,
  participantIds: string[],
): Promise<Map<string, string | null>> {
  const participants = await getParticipants(sessionId, participantIds);
  return new Map([...participants].map(([id, { displayName }]) => [id, displayName]));
}

/** The session decides too, because a stored participant may lack `isStudentId`. */
export function hasStudentId(participant: Participant, session: Session): boolean {
  return participant.isStudentId || session.identityRequirement === 'studentId';
}
