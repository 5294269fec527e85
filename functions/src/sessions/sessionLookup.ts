import { OperationError } from '@cuelight/domain/errors';
import {
  getSessionCollectionPath,
  getSessionPath,
  type SessionCollection,
} from '@cuelight/domain/firestorePaths';
import { hasSessionEnded, sessionSchema, type Session } from '@cuelight/domain/sessions';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { findDocument, getOwnedDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';

const joinCodeSchema = z.object({ sessionId: z.string() });

// Join codes are never reused, so an entry cannot become stale.
const sessionIdByCode = new LRUCache<string, string>({ max: 10_000 });

export const getJoinCodePath = (code: string) => `joinCodes/${code}`;

export function getSessionCollection(
  sessionId: string,
  collection: SessionCollection,
): CollectionReference {
  return getAdminFirestore().collection(getSessionCollectionPath(sessionId, collection));
}

export async function findSessionIdByCode(code: string | null): Promise<string | null> {
  if (code === null) return null;
  const sessionId =
    sessionIdByCode.get(code) ??
    (await findDocument(joinCodeSchema, getJoinCodePath(code)))?.sessionId;
  if (sessionId === undefined) return null;
  sessionIdByCode.set(code, sessionId);
  return sessionId;
}

/** The session of `code`, live or ended. */
export async function findSessionByCode(code: string | null): Promise<Session | null> {
  const sessionId = await findSessionIdByCode(code);
  return sessionId === null ? null : findDocument(sessionSchema, getSessionPath(sessionId));
}

export function createUnknownCodeError(code: string | null): OperationError {
  return new OperationError('unknownCode', `No session has the code ${code}`);
}

/** The session of `code`, live or ended. Fails with `unknownCode`. */
export async function getSessionByCode(code: string | null): Promise<Session> {
  const session = await findSessionByCode(code);
  if (session === null) throw createUnknownCodeError(code);
  return session;
}

export async function findLiveSession(pollSetId: string): Promise<Session | null> {
  const query = getAdminFirestore()
    .collection('sessions')
    .where('pollSetId', '==', pollSetId)
    .where('status', '==', 'live')
    .limit(1);
  const [session] = await queryDocuments(sessionSchema, query);
  return session ?? null;
}

export function getOwnedSession(
  sessionId: string,
  ownerId: string,
  transaction?: Transaction,
): Promise<Session> {
  return getOwnedDocument(sessionSchema, getSessionPath(sessionId), ownerId, transaction);
}

/** The phones that opened the session's remote. Any of them can record, also while offline. */
export async function listPhoneIds(sessionId: string): Promise<string[]> {
  const { docs } = await getSessionCollection(sessionId, 'phones').get();
  return docs.map(({ id }) => id);
}

export function assertSessionIsLive(session: Session): void {
  if (hasSessionEnded(session, Date.now())) {
    throw new OperationError('sessionEnded', `Session ${session.id} has ended`);
  }
}
