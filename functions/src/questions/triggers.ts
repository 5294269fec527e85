import { createRecountTrigger } from '../core/createRecountTrigger';
import { recountUpvotes } from './recountUpvotes';

export const onUpvoteCreated = createRecountTrigger(
  'sessions/{sessionId}/questions/{questionId}/upvotes/{participantId}',
  ({ sessionId, questionId }) => ({
    counterId: `upvotes/${sessionId}/${questionId}`,
    recount: () => recountUpvotes(sessionId, questionId),
  }),
);
