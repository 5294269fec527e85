import { OperationError } from '@cuelight/domain/errors';
import { timestampSchema } from '@cuelight/domain/fields';
import { submitFeedbackOperation } from '@cuelight/domain/operations/summaries';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { queryDocuments } from '../core/documents';
import { implementOperation } from '../core/implementOperation';
import { assertIsNotBlocked, findParticipant } from '../sessions/presence';
import { getSessionByCode, getSessionCollection } from '../sessions/sessionLookup';

const feedbackSchema = z.object({
  rating: z.int(),
  comment: z.string().nullable(),
  createdAt: timestampSchema,
});

/** Newest first. */
export async function listFeedback(sessionId: string) {
  const feedback = await queryDocuments(
    feedbackSchema,
    getSessionCollection(sessionId, 'feedback'),
  );
  return feedback.sort((first, second) => second.createdAt - first.createdAt);
}

export const submitFeedback = implementOperation(
  submitFeedbackOperation,
  async ({ code, rating, comment }, caller) => {
    const session = await getSessionByCode(code);
    const participant = await findParticipant(session.id, caller.uid);
    if (participant === null) {
      throw new OperationError('permissionDenied', `uid ${caller.uid} did not join the session`);
    }
    assertIsNotBlocked(participant);
    await getSessionCollection(session.id, 'feedback')
      .doc(caller.uid)
      .set({ rating, comment, createdAt: FieldValue.serverTimestamp() });
    return {};
  },
);
