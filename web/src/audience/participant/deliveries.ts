import { getErrorCode, OperationError, type ErrorCode } from '@cuelight/domain/errors';
import {
  getResponsesPath,
  getSessionDocumentPath,
  getUpvotesPath,
} from '@cuelight/domain/firestorePaths';
import { askQuestionOperation } from '@cuelight/domain/operations/questions';
import { responseSchema } from '@cuelight/domain/pollRuns';
import { getReactionId } from '@cuelight/domain/reactions';
import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type DocumentData,
  type SetOptions,
} from 'firebase/firestore';
import { callOperation } from '../../../../src/services/callOperation';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { parseSnapshot } from '../../../../src/services/subscriptions';
import type { ConnectionMonitor } from './ConnectionMonitor';
import { isWriteAllowed } from './isWriteAllowed';
import type {
  ActivityEntry,
  AnswerEntry,
  QuestionEntry,
  ReactionEntry,
  UpvoteEntry,
} from './outboxEntries';
import type { Admission, Presence } from './Presence';

const ASK_QUESTION_TIMEOUT_MS = 15_000;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['unavailable', 'presenceExpired'];

export interface DeliveryContext {
  firebase: FirebaseServices;
  presence: Presence;
  connection: ConnectionMonitor;
}

async function getAdmission({ presence }: DeliveryContext): Promise<Admission> {
  if (!presence.admission.value) await presence.renew();
  const admission = presence.admission.value;
  // Until the participant is admitted again, a denial says nothing about the entry.
  if (!admission || presence.isAwaitingAdmission()) {
    throw new OperationError('presenceExpired', 'The participant is not admitted');
  }
  return admission;
}

/** Resolves to false if the rules deny the write even after presence was renewed. */
async function writeAsParticipant(
  context: DeliveryContext,
  getPath: (admission: Admission) => string,
  data: DocumentData,
  options: SetOptions = {},
): Promise<boolean> {
  const attemptWrite = async () => {
    const reference = doc(context.firebase.firestore, getPath(await getAdmission(context)));
    return context.connection.track(isWriteAllowed(setDoc(reference, data, options)));
  };
  if (await attemptWrite()) return true;
  await context.presence.renew();
  return attemptWrite();
}

async function readAsParticipant(
  context: DeliveryContext,
  getPath: (admission: Admission) => string,
) {
  const reference = doc(context.firebase.firestore, getPath(await getAdmission(context)));
  return context.connection.track(getDocFromServer(reference));
}

export async function deliverAnswer(
  context: DeliveryContext,
  runId: string,
  answer: AnswerEntry,
): Promise<AnswerEntry | null> {
  const getPath = ({ sessionId, participantId }: Admission) =>
    `${getResponsesPath(sessionId, runId)}/${participantId}`;
  const { choices, text, idempotencyKey } = answer;
  const response = {
    choices,
    text,
    idempotencyKey,
    isPublished: false,
    createdAt: serverTimestamp(),
  };
  if (await writeAsParticipant(context, getPath, response))
    return { ...answer, status: 'accepted' };

  // A write whose acknowledgement was lost is denied when it is repeated, although it is stored.
  const snapshot = await readAsParticipant(context, getPath);
  if (!snapshot.exists()) {
    // The page tells a blocked participant why; they can answer if they are unblocked.
    return context.presence.admission.value?.isBlocked ? null : { ...answer, status: 'late' };
  }
  const stored = parseSnapshot(responseSchema, snapshot);
  const status = stored.idempotencyKey === idempotencyKey ? 'accepted' : 'alreadyAnswered';
  return { ...answer, status, choices: stored.choices, text: stored.text };
}

export async function deliverQuestion(
  context: DeliveryContext,
  idempotencyKey: string,
  question: QuestionEntry,
): Promise<QuestionEntry | null> {
  const { sessionId } = await getAdmission(context);
  try {
    await context.connection.track(
      callOperation(
        context.firebase.functions,
        askQuestionOperation,
        { sessionId, idempotencyKey, text: question.text },
        { timeoutMs: ASK_QUESTION_TIMEOUT_MS },
      ),
    );
    return null;
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'presenceExpired' || errorCode === 'participantBlocked') {
      await context.presence.renew();
    }
    if (TRANSIENT_ERROR_CODES.includes(errorCode)) throw error;
    return { ...question, status: errorCode };
  }
}

export async function deliverUpvote(
  context: DeliveryContext,
  questionId: string,
  upvote: UpvoteEntry,
): Promise<UpvoteEntry | null> {
  const getPath = ({ sessionId, participantId }: Admission) =>
    `${getUpvotesPath(sessionId, questionId)}/${participantId}`;
  if (await writeAsParticipant(context, getPath, { createdAt: serverTimestamp() })) {
    return { ...upvote, status: 'accepted' };
  }
  // An upvote that was already stored is already in the server's count.
  const isStored = (await readAsParticipant(context, getPath)).exists();
  return isStored ? { status: 'accepted', expectedCount: 1 } : null;
}

/** A denied reaction is a repeat or was turned off meanwhile; neither needs the user's attention. */
export async function deliverReaction(
  context: DeliveryContext,
  { slideIndex, kind }: ReactionEntry,
): Promise<ReactionEntry> {
  const getPath = ({ sessionId, participantId }: Admission) =>
    getSessionDocumentPath(sessionId, 'reactions', getReactionId(slideIndex, kind, participantId));
  await writeAsParticipant(context, getPath, { slideIndex, kind });
  return { slideIndex, kind, status: 'accepted' };
}

export async function deliverActivity(
  context: DeliveryContext,
  fieldName: string,
): Promise<ActivityEntry | null> {
  const getPath = ({ sessionId, participantId }: Admission) =>
    getSessionDocumentPath(sessionId, 'activity', participantId);
  const isWritten = await writeAsParticipant(
    context,
    getPath,
    { [fieldName]: true },
    { merge: true },
  );
  return isWritten ? { status: 'accepted' } : null;
}
