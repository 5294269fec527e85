import {
  getDeckPath,
  getPollSetPath,
  getSessionCollectionPath,
  getSessionPath,
} from '@cuelight/domain/firestorePaths';
import { participantSchema } from '@cuelight/domain/sessions';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { queryDocuments } from '../../functions/src/core/documents';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';

const SAMPLE_INTERVAL_MS = 60_000;

/** A period of the seed's run, and the period of the past talk that it stands for. */
export interface TimeMapping {
  actualStartMs: number;
  actualEndMs: number;
  pastStartMs: number;
  pastEndMs: number;
}

function toPastTime(actualMs: number, mappings: TimeMapping[]): number {
  const mapping = mappings.find(({ actualEndMs }) => actualMs <= actualEndMs) ?? mappings.at(-1);
  if (!mapping) {
    throw new Error('mappings is empty');
  }
  const { actualStartMs, actualEndMs, pastStartMs, pastEndMs } = mapping;
  const fraction = Math.min((actualMs - actualStartMs) / (actualEndMs - actualStartMs), 1);
  return Math.round(pastStartMs + fraction * (pastEndMs - pastStartMs));
}

async function backdateDocument(reference: DocumentReference, mappings: TimeMapping[]) {
  const fields = Object.entries((await reference.get()).data() ?? {}).flatMap(([name, value]) =>
    value instanceof Timestamp && name.endsWith('At')
      ? [[name, Timestamp.fromMillis(toPastTime(value.toMillis(), mappings))]]
      : [],
  );
  if (fields.length > 0) {
    await reference.update(Object.fromEntries(fields));
  }
}

/** The server samples the audience every few seconds, which is too seldom for a run this short. */
async function resampleAudience(sessionId: string, mappings: TimeMapping[]): Promise<void> {
  const firestore = getAdminFirestore();
  const samples = firestore.collection(getSessionCollectionPath(sessionId, 'audienceSamples'));
  await firestore.recursiveDelete(samples);
  const participants = await queryDocuments(
    participantSchema,
    firestore.collection(getSessionCollectionPath(sessionId, 'participants')),
  );
  const batch = firestore.batch();
  for (const { pastStartMs, pastEndMs } of mappings) {
    for (
      let timeMs = pastStartMs + SAMPLE_INTERVAL_MS / 2;
      timeMs < pastEndMs;
      timeMs += SAMPLE_INTERVAL_MS
    ) {
      const audienceCount = participants.filter(({ joinedAt }) => joinedAt <= timeMs).length;
      batch.create(samples.doc(), { sampledAt: Timestamp.fromMillis(timeMs), audienceCount });
    }
  }
  await batch.commit();
}

/** Moves an ended session that took seconds into the past, stretched to the length of a talk. */
export async function backdateSession(
  sessionId: string,
  deckId: string,
  mappings: TimeMapping[],
): Promise<void> {
  const firestore = getAdminFirestore();
  const collections = (
    ['participants', 'pollRuns', 'questions', 'slideVisits', 'feedback'] as const
  ).map((name) => firestore.collection(getSessionCollectionPath(sessionId, name)));
  const leads = firestore.collection('leads').where('sessionId', '==', sessionId);
  const snapshots = await Promise.all([...collections, leads].map((query) => query.get()));
  const references = snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
  for (const path of [getSessionPath(sessionId), getDeckPath(deckId), getPollSetPath(deckId)]) {
    references.push(firestore.doc(path));
  }
  await Promise.all(references.map((reference) => backdateDocument(reference, mappings)));
  await resampleAudience(sessionId, mappings);
}
