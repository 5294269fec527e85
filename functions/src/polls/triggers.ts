import { createRecountTrigger } from '../core/createRecountTrigger';
import { recountResponses } from './recountResponses';

export const onResponseCreated = createRecountTrigger(
  'sessions/{sessionId}/pollRuns/{runId}/responses/{participantId}',
  ({ sessionId, runId }) => ({
    counterId: `responses/${sessionId}/${runId}`,
    recount: () => recountResponses(sessionId, runId),
  }),
);
