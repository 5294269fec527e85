import { getSessionDocumentPath, getSessionPath } from '@cuelight/domain/firestorePaths';
import {
  setQuestionPinnedOperation,
  setQuestionStateOperation,
} from '@cuelight/domain/operations/questions';
import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import { questionSchema, type Question, type QuestionState } from '@cuelight/domain/questions';
import { participantSchema, type Session } from '@cuelight/domain/sessions';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { getDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { getOwnedSession, getSessionCollection } from '../sessions/sessionLookup';

/** Writes a question's state and pin, and keeps `session.pinnedQuestion` equal to the pin. */
function writeModeration(
  transaction: Transaction,
  session: Session,
  question: Question,
  change: { state: QuestionState; pinned: boolean },
): void {
  const questions = getSessionCollection(session.id, 'questions');
  transaction.update(questions.doc(question.id), change);
  if (change.pinned === question.pinned) return;

  if (change.pinned && session.pinnedQuestion) {
    transaction.update(questions.doc(session.pinnedQuestion.id), { pinned: false });
  }
  transaction.update(getAdminFirestore().doc(getSessionPath(session.id)), {
    pinnedQuestion: change.pinned ? { id: question.id, text: question.text } : null,
    lastActiveAt: Timestamp.now(),
  });
}

async function moderateQuestion(
  { sessionId, questionId }: { sessionId: string; questionId: string },
  ownerId: string,
  getChange: (question: Question) => { state: QuestionState; pinned: boolean },
) {
  const questionPath = getSessionDocumentPath(sessionId, 'questions', questionId);
  await getAdminFirestore().runTransaction(async (transaction) => {
    const session = await getOwnedSession(sessionId, ownerId, transaction);
    const question = await getDocument(questionSchema, questionPath, transaction);
    writeModeration(transaction, session, question, getChange(question));
  });
  return {};
}

export const setQuestionState = implementOperation(setQuestionStateOperation, (input, caller) =>
  moderateQuestion(input, caller.uid, (question) => ({
    state: input.state,
    pinned: question.pinned && input.state === 'visible',
  })),
);

export const setQuestionPinned = implementOperation(setQuestionPinnedOperation, (input, caller) =>
  moderateQuestion(input, caller.uid, (question) => ({
    state: input.pinned ? 'visible' : question.state,
    pinned: input.pinned,
  })),
);

export const setParticipantBlocked = implementOperation(
  setParticipantBlockedOperation,
  async ({ sessionId, participantId, isBlocked }, caller) => {
    const participant = getSessionCollection(sessionId, 'participants').doc(participantId);
    const questionsQuery = getSessionCollection(sessionId, 'questions').where(
      'participantId',
      '==',
      participantId,
    );
    await getAdminFirestore().runTransaction(async (transaction) => {
      const session = await getOwnedSession(sessionId, caller.uid, transaction);
      await getDocument(participantSchema, participant.path, transaction);
      const questions = isBlocked
        ? await queryDocuments(questionSchema, questionsQuery, transaction)
        : [];
      transaction.update(participant, { isBlocked });
      for (const question of questions) {
        writeModeration(transaction, session, question, { state: 'hidden', pinned: false });
      }
    });
    return {};
  },
);
