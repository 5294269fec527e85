import { OperationError } from '@cuelight/domain/errors';
import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { joinSessionOperation } from '@cuelight/domain/operations/sessions';
import {
  meetsIdentityRequirement,
  participantSchema,
  sessionSchema,
  type Identity,
  type Participant,
  type Session,
} from '@cuelight/domain/sessions';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { coalesceRecount } from '../core/coalesceRecount';
import { countDocuments, parseSnapshot } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { countPresentParticipants, recountAudience } from './audienceCounts';
import { isPresent, queryRecentlySeen } from './presence';
import {
  assertSessionIsLive,
  createUnknownCodeError,
  findSessionIdByCode,
  getSessionCollection,
} from './sessionLookup';

interface Joiner {
  session: Session;
  reference: DocumentReference;
  participant: Participant | null;
  /** The commit time of the admission write, until a ping or a rejoin has followed it. */
  admissionWriteTime: Timestamp | undefined;
  waitingReference: DocumentReference;
  isWaiting: boolean;
}

// Only a hint: it spares a room with free seats the count before the write.
const fullSessionIds = new LRUCache<string, true>({ max: 1_000, ttl: 60_000 });

function getAdmissionWriteTime(participant: DocumentSnapshot): Timestamp | undefined {
  const isLatestWrite = isDeepStrictEqual(
    participant.get('admittedAt'),
    participant.get('lastSeenAt'),
  );
  return isLatestWrite ? participant.updateTime : undefined;
}

function countPresentAt(sessionId: string, readTime: Timestamp): Promise<number> {
  return getAdminFirestore().runTransaction(
    (transaction) => countDocuments(queryRecentlySeen(sessionId, 'participants'), transaction),
    { readOnly: true, readTime },
  );
}

async function readJoiner(code: string | null, participantId: string): Promise<Joiner> {
  const sessionId = await findSessionIdByCode(code);
  if (sessionId === null) throw createUnknownCodeError(code);

  const firestore = getAdminFirestore();
  const reference = getSessionCollection(sessionId, 'participants').doc(participantId);
  const waitingReference = getSessionCollection(sessionId, 'waitingParticipants').doc(
    participantId,
  );
  const [session, participant, waiting] = await firestore.getAll(
    firestore.doc(getSessionPath(sessionId)),
    reference,
    waitingReference,
  );
  if (!session?.exists) throw createUnknownCodeError(code);
  return {
    session: parseSnapshot(sessionSchema, session),
    reference,
    participant: participant?.exists ? parseSnapshot(participantSchema, participant) : null,
    admissionWriteTime: participant && getAdmissionWriteTime(participant),
    waitingReference,
    isWaiting: waiting?.exists === true,
  };
}

/**
 * Writes the participant, counts the room as of that write, and undoes the write if the count is
 * past the limit. Each joiner sees a different count, so no counter or lock is needed.
 */
async function tryToAdmit(
  { session, reference, participant }: Joiner,
  identity: Identity,
): Promise<boolean> {
  const { id: sessionId, audienceLimit } = session;
  if (
    fullSessionIds.has(sessionId) &&
    (await countPresentParticipants(sessionId)) >= audienceLimit
  ) {
    return false;
  }

  const now = FieldValue.serverTimestamp();
  const { writeTime } = await (participant
    ? reference.update({ ...identity, admittedAt: now, lastSeenAt: now })
    : reference.set({
        ...identity,
        isBlocked: false,
        joinedAt: now,
        admittedAt: now,
        lastSeenAt: now,
      }));
  const presentCount = await countPresentAt(sessionId, writeTime);
  if (presentCount >= audienceLimit) fullSessionIds.set(sessionId, true);
  if (presentCount <= audienceLimit) return true;

  await (participant
    ? reference.update({
        lastSeenAt: Timestamp.fromMillis(isPresent(participant) ? 0 : participant.lastSeenAt),
      })
    : reference.delete());
  return false;
}

/** An instance can die between the admission write and its undo, so that write is checked again. */
async function hasSeat({ session, participant, admissionWriteTime }: Joiner): Promise<boolean> {
  if (participant === null || !isPresent(participant)) return false;
  return (
    !admissionWriteTime ||
    (await countPresentAt(session.id, admissionWriteTime)) <= session.audienceLimit
  );
}

async function admitOrRefuse(joiner: Joiner, identity: Identity): Promise<void> {
  const { session, waitingReference, isWaiting } = joiner;
  const isAdmitted = await tryToAdmit(joiner, identity);
  if (!isAdmitted) await waitingReference.set({ lastSeenAt: FieldValue.serverTimestamp() });
  else if (isWaiting) await waitingReference.delete();

  if (isAdmitted || !isWaiting) {
    // The seat is decided, so a failure must not reach the joiner. The remote recounts every 10 s.
    await coalesceRecount({
      counterId: `audience/${session.id}`,
      eventId: randomUUID(),
      commitTimeMs: Date.now(),
      recount: () => recountAudience(session),
    }).catch((error: unknown) => {
      logger.warn(`recountAudience failed for sessionId ${session.id}`, error);
    });
  }
  if (!isAdmitted) {
    throw new OperationError('sessionFull', `audienceLimit ${session.audienceLimit} is reached`);
  }
}

/** Keeps the stored identity if `enteredName` is null or the participant is blocked. */
function getIdentity({ session, participant }: Joiner, enteredName: string | null): Identity {
  if (enteredName !== null && !participant?.isBlocked) {
    return { displayName: enteredName, isStudentId: session.identityRequirement === 'studentId' };
  }
  return {
    displayName: participant?.displayName ?? null,
    isStudentId: participant?.isStudentId ?? false,
  };
}

export const joinSession = implementOperation(joinSessionOperation, async (input, caller) => {
  const joiner = await readJoiner(input.code, caller.uid);
  const { session, participant, reference } = joiner;
  assertSessionIsLive(session);

  const isBlocked = participant?.isBlocked ?? false;
  const identity = getIdentity(joiner, input.displayName);

  if (!isBlocked) {
    if (!meetsIdentityRequirement(identity, session.identityRequirement)) {
      const message = `identityRequirement ${session.identityRequirement} is not met`;
      throw new OperationError('identityRequired', message);
    }
    // Someone who is still present keeps their seat, so a reload works in a full room.
    await ((await hasSeat(joiner))
      ? reference.update({ ...identity, lastSeenAt: FieldValue.serverTimestamp() })
      : admitOrRefuse(joiner, identity));
  }
  return { sessionId: session.id, ...identity, isBlocked, serverTimeMs: Date.now() };
});
