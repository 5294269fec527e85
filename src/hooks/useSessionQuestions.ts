import { questionSchema } from '@cuelight/domain/questions';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createQuestionsQuery } from '../services/live/sessionQueries';
import { useLiveQuery } from './useLiveQuery';

/** Every question of the session, whatever its state, unsorted. */
export function useSessionQuestions(sessionId: string) {
  const { firestore } = useDependencies().firebase;
  return useLiveQuery(createQuestionsQuery(firestore, sessionId), questionSchema);
}
