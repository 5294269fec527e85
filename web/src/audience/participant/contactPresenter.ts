import { submitLeadOperation } from '@cuelight/domain/operations/leads';
import { submitFeedbackOperation } from '@cuelight/domain/operations/summaries';
import type * as z from 'zod';
import { callOperation } from '../../../../src/services/callOperation';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { signInParticipant } from './signInParticipant';

// These take the join code and need no admission, so they also work after the talk.

export async function submitLead(
  firebase: FirebaseServices,
  input: z.input<typeof submitLeadOperation.input>,
): Promise<void> {
  await signInParticipant(firebase, input.code);
  await callOperation(firebase.functions, submitLeadOperation, input);
}

export async function submitFeedback(
  firebase: FirebaseServices,
  input: z.input<typeof submitFeedbackOperation.input>,
): Promise<void> {
  await signInParticipant(firebase, input.code);
  await callOperation(firebase.functions, submitFeedbackOperation, input);
}
