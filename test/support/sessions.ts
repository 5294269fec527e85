import { publicSlideSchema, slideSchema } from '@cuelight/domain/decks';
import {
  getSessionDocumentPath,
  getSessionPath,
  getSlidesPath,
} from '@cuelight/domain/firestorePaths';
import { openPollOperation } from '@cuelight/domain/operations/polls';
import { endSessionOperation, startSessionOperation } from '@cuelight/domain/operations/sessions';
import { sessionSchema, type Session } from '@cuelight/domain/sessions';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import type * as z from 'zod';
import { findDocument, getDocument } from '../../functions/src/core/documents';
import { createId } from './clients';
import type { Presenter } from './presenters';

export interface StartedSession {
  sessionId: string;
  code: string;
}

type SessionOptions = Omit<z.input<typeof startSessionOperation.input>, 'pollSetId'>;

/** A deck's `pollSetId` is the deck's id. */
export function startSession(
  presenter: Presenter,
  pollSetId: string,
  options: SessionOptions = {},
): Promise<StartedSession> {
  return presenter.call(startSessionOperation, { pollSetId, ...options });
}

export function getSession({ sessionId }: StartedSession): Promise<Session> {
  return getDocument(sessionSchema, getSessionPath(sessionId));
}

/** Returns the new run's id. */
export async function openPoll(
  presenter: Presenter,
  { sessionId }: StartedSession,
  pollId: string,
): Promise<string> {
  const runId = createId();
  await presenter.call(openPollOperation, { sessionId, runId, pollId });
  return runId;
}

/** Moves the room to `slideIndex`, as a second device of the presenter would. */
export async function showSlide(
  { firestore }: Presenter,
  startedSession: StartedSession,
  slideIndex: number,
): Promise<void> {
  const { id, deckId, revisionId, slideVersion } = await getSession(startedSession);
  if (deckId === null || revisionId === null) {
    throw new Error(`Session ${id} has no deck`);
  }
  const slidesPath = getSlidesPath(deckId, revisionId);
  const slide = await getDocument(publicSlideSchema, `${slidesPath}/${slideIndex}`);
  const nextSlide = await findDocument(slideSchema, `${slidesPath}/${slideIndex + 1}`);
  await writeBatch(firestore)
    .update(doc(firestore, getSessionPath(id)), {
      currentSlide: slideIndex,
      slide,
      nextImagePath: nextSlide?.imagePath ?? null,
      slideVersion: slideVersion + 1,
      slideChangedByDeviceId: 'test-device',
      lastActiveAt: serverTimestamp(),
    })
    .set(doc(firestore, getSessionDocumentPath(id, 'shownSlides', slideIndex)), slide)
    .set(doc(firestore, getSessionDocumentPath(id, 'slideVisits', createId())), {
      slideIndex,
      shownAt: serverTimestamp(),
    })
    .commit();
}

export async function endSession(
  presenter: Presenter,
  { sessionId }: StartedSession,
): Promise<void> {
  await presenter.call(endSessionOperation, { sessionId, hasPendingRecording: false });
}
