import {
  getResponsesPath,
  getSessionDocumentPath,
  getUpvotesPath,
} from '@cuelight/domain/firestorePaths';
import { submitLeadOperation } from '@cuelight/domain/operations/leads';
import { askQuestionOperation } from '@cuelight/domain/operations/questions';
import { joinSessionOperation } from '@cuelight/domain/operations/sessions';
import { getReactionId, type CountedReactionKind } from '@cuelight/domain/reactions';
import { signInAnonymously } from 'firebase/auth';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createClient, createId, type Client } from './clients';
import type { StartedSession } from './sessions';

export type AudienceClient = Client & { uid: string };

/** It sends no pings, so its presence expires 60 s after joining unless it calls `rejoinSession`. */
export type Participant = AudienceClient & StartedSession;

/** An anonymous identity that has joined no session. */
export async function createAudienceClient(): Promise<AudienceClient> {
  const client = createClient();
  const { user } = await signInAnonymously(client.auth);
  return { ...client, uid: user.uid };
}

export async function joinSession(
  { code }: StartedSession,
  displayName?: string,
): Promise<Participant> {
  const client = await createAudienceClient();
  const { sessionId } = await client.call(joinSessionOperation, { code, displayName });
  return { ...client, sessionId, code };
}

export async function rejoinSession(participant: Participant): Promise<void> {
  await participant.call(joinSessionOperation, { code: participant.code });
}

function recordActivity(
  { firestore, sessionId, uid }: Participant,
  field: 'hasAnswered' | 'hasReacted',
): Promise<void> {
  const reference = doc(firestore, getSessionDocumentPath(sessionId, 'activity', uid));
  return setDoc(reference, { [field]: true }, { merge: true });
}

/** `answer` is the chosen option indexes, or the text for an open poll. */
export async function answerPoll(
  participant: Participant,
  runId: string,
  answer: number[] | string,
): Promise<void> {
  const { firestore, sessionId, uid } = participant;
  await setDoc(doc(firestore, getResponsesPath(sessionId, runId), uid), {
    choices: typeof answer === 'string' ? null : answer,
    text: typeof answer === 'string' ? answer : null,
    idempotencyKey: createId(),
    isPublished: false,
    createdAt: serverTimestamp(),
  });
  await recordActivity(participant, 'hasAnswered');
}

/** Returns the question's id. */
export async function askQuestion(participant: Participant, text: string): Promise<string> {
  const { questionId } = await participant.call(askQuestionOperation, {
    sessionId: participant.sessionId,
    idempotencyKey: createId(),
    text,
  });
  return questionId;
}

export function upvoteQuestion(
  { firestore, sessionId, uid }: Participant,
  questionId: string,
): Promise<void> {
  const reference = doc(firestore, getUpvotesPath(sessionId, questionId), uid);
  return setDoc(reference, { createdAt: serverTimestamp() });
}

export async function reactToSlide(
  participant: Participant,
  slideIndex: number,
  kind: CountedReactionKind,
): Promise<void> {
  const { firestore, sessionId, uid } = participant;
  const path = getSessionDocumentPath(sessionId, 'reactions', getReactionId(slideIndex, kind, uid));
  await setDoc(doc(firestore, path), { slideIndex, kind });
  await recordActivity(participant, 'hasReacted');
}

export async function submitLead(
  participant: Participant,
  lead: { name: string; email?: string; phone?: string },
): Promise<void> {
  await participant.call(submitLeadOperation, {
    code: participant.code,
    language: 'en',
    lead: { email: '', phone: '', consent: true, ...lead },
  });
}
