import { getSessionCollectionPath } from '@cuelight/domain/firestorePaths';
import type { Plan } from '@cuelight/domain/plans';
import type { Poll } from '@cuelight/domain/polls';
import type { Question } from '@cuelight/domain/questions';
import { Timestamp } from 'firebase-admin/firestore';
import { waitUntil } from '../../dev/waitUntil';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { createId } from './clients';
import { createReadyDeck } from './decks';
import { createPoll, type PollFields } from './polls';
import { createPresenter } from './presenters';
import { getSession, startSession, type StartedSession } from './sessions';

interface TalkOptions {
  plan?: Plan;
  pageCount?: number;
  polls?: PollFields[];
}

export type Talk = Awaited<ReturnType<typeof startTalk>>;

/** A new presenter's live session with a deck, on its first slide. */
export async function startTalk({ plan, pageCount = 3, polls: pollFields = [] }: TalkOptions = {}) {
  const presenter = await createPresenter({ plan });
  const deck = await createReadyDeck(presenter, { pageCount });
  const polls: Poll[] = [];
  for (const fields of pollFields) {
    polls.push(await createPoll(presenter, deck.deckId, fields));
  }
  return { presenter, deck, polls, ...(await startSession(presenter, deck.deckId)) };
}

export function getRemoteRoute({ sessionId }: StartedSession) {
  return { name: 'LiveSession', params: { sessionId } };
}

export async function waitForRoomSlide(session: StartedSession, slideIndex: number): Promise<void> {
  await waitUntil(async () => (await getSession(session)).currentSlide === slideIndex, {
    description: `currentSlide ${slideIndex}`,
  });
}

/** Stores questions directly, in any state and past the rate limit. Later ones are newer. */
export async function storeQuestions(
  { sessionId }: StartedSession,
  questions: Partial<Omit<Question, 'id' | 'createdAt'>>[],
): Promise<string[]> {
  const firestore = getAdminFirestore();
  const collection = firestore.collection(getSessionCollectionPath(sessionId, 'questions'));
  const batch = firestore.batch();
  const questionIds = questions.map((fields, index) => {
    const reference = collection.doc();
    batch.create(reference, {
      participantId: createId(),
      authorName: null,
      text: `Question ${index + 1}`,
      state: 'visible',
      hasAbusiveWords: false,
      pinned: false,
      upvotes: 0,
      reportCount: 0,
      slideIndex: 0,
      createdAt: Timestamp.fromMillis(Date.now() + index),
      ...fields,
    });
    return reference.id;
  });
  await batch.commit();
  return questionIds;
}

/** Stores present participants directly, past the audience limit. */
export async function storeNamedParticipants(
  { sessionId }: StartedSession,
  participantCount: number,
): Promise<void> {
  const firestore = getAdminFirestore();
  const collection = firestore.collection(getSessionCollectionPath(sessionId, 'participants'));
  const batch = firestore.batch();
  const now = Timestamp.now();
  for (let index = 0; index < participantCount; index += 1) {
    batch.create(collection.doc(), {
      displayName: `Attendee ${index + 1}`,
      isBlocked: false,
      joinedAt: now,
      lastSeenAt: now,
    });
  }
  await batch.commit();
}
