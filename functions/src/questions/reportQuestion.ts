import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { reportQuestionOperation } from '@cuelight/domain/operations/questions';
import { questionSchema } from '@cuelight/domain/questions';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument, ignoreAlreadyExists } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { getPresentParticipant } from '../sessions/presence';

export const reportQuestion = implementOperation(
  reportQuestionOperation,
  async ({ sessionId, questionId }, caller) => {
    const firestore = getAdminFirestore();
    const question = firestore.doc(getSessionDocumentPath(sessionId, 'questions', questionId));
    await getPresentParticipant(sessionId, caller.uid);
    await getDocument(questionSchema, question.path);
    await firestore
      .batch()
      .create(question.collection('reports').doc(caller.uid), {})
      .update(question, { reportCount: FieldValue.increment(1) })
      .commit()
      .catch(ignoreAlreadyExists);
    return {};
  },
);
