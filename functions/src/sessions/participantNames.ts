import { participantSchema } from '@cuelight/domain/sessions';
import { parseSnapshot } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { getSessionCollection } from './sessionLookup';

export async function getDisplayNames(
  sessionId: string,
  participantIds: string[],
): Promise<Map<string, string | null>> {
  if (participantIds.length === 0) return new Map();
  const participants = getSessionCollection(sessionId, 'participants');
  const snapshots = await getAdminFirestore().getAll(
    ...participantIds.map((participantId) => participants.doc(participantId)),
  );
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, parseSnapshot(participantSchema, snapshot).displayName]),
  );
}
