import { createRecountTrigger } from '../core/createRecountTrigger';
import { recountReactions } from './recountReactions';

export const onReactionCreated = createRecountTrigger(
  'sessions/{sessionId}/reactions/{reactionId}',
  ({ sessionId, reactionId }) => {
    // Rules require the id that getReactionId gives, which starts with the slide index.
    const slideIndex = Number.parseInt(reactionId, 10);
    return {
      counterId: `reactions/${sessionId}/${slideIndex}`,
      recount: () => recountReactions(sessionId, slideIndex),
    };
  },
);
