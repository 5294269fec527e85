import { getSessionDocumentPath, getSessionPath } from '@cuelight/domain/firestorePaths';
import { MAX_QUESTIONS_PER_MINUTE } from '@cuelight/domain/limits';
import { askQuestionOperation } from '@cuelight/domain/operations/questions';
import { questionSchema, type QuestionState } from '@cuelight/domain/questions';
import { sessionSchema } from '@cuelight/domain/sessions';
import { FieldValue } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../core/consumeRateLimit';
import {
  deriveDocumentId,
  findDocument,
  getDocument,
  ignoreAlreadyExists,
} from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { hasAbusiveWords } from '../core/hasAbusiveWords';
import { implementOperation } from '../core/implementOperation';
import { hasStudentId } from '../sessions/participantNames';
import { getPresentParticipant } from '../sessions/presence';
import { assertSessionIsLive, getSessionCollection } from '../sessions/sessionLookup';

export const askQuestion = implementOperation(
  askQuestionOperation,
  async ({ sessionId, idempotencyKey, text }, caller) => {
    const questionId = deriveDocumentId(caller.uid, idempotencyKey);
    const questionPath = getSessionDocumentPath(sessionId, 'questions', questionId);
    const [storedQuestion, session] = await Promise.all([
      findDocument(questionSchema, questionPath),
      getDocument(sessionSchema, getSessionPath(sessionId)),
    ]);
    if (storedQuestion) return { questionId, state: storedQuestion.state };

    assertSessionIsLive(session);
    const participant = await getPresentParticipant(sessionId, caller.uid);
    await consumeRateLimit({
      key: `askQuestion/${sessionId}/${caller.uid}`,
      maxRequestCount: MAX_QUESTIONS_PER_MINUTE,
      windowMs: 60_000,
      requestId: questionId,
    });

    const authorName = hasStudentId(participant, session) ? null : participant.displayName;
    const isAbusive = hasAbusiveWords(text) || hasAbusiveWords(authorName ?? '');
    const state: QuestionState =
      isAbusive || session.requiresQuestionApproval ? 'pending' : 'visible';

    const firestore = getAdminFirestore();
    await firestore
      .batch()
      .create(firestore.doc(questionPath), {
        participantId: caller.uid,
        authorName,
        text,
        state,
        hasAbusiveWords: isAbusive,
        pinned: false,
        upvotes: 0,
        reportCount: 0,
        slideIndex: session.slide?.index ?? null,
        createdAt: FieldValue.serverTimestamp(),
      })
      .set(
        getSessionCollection(sessionId, 'activity').doc(caller.uid),
        { hasAsked: true },
        { merge: true },
      )
      .commit()
      .catch(ignoreAlreadyExists);
    return { questionId, state };
  },
);
