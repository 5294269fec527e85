import { participantSchema } from '@cuelight/domain/sessions';

import { useDependencies } from '../contexts/DependenciesProvider';
import {
  createBlockedParticipantsQuery,
  createNamedParticipantsQuery,
} from '../services/live/sessionQueries';
import { useLiveQuery } from './useLiveQuery';
import { useGrowingList } from './useGrowingList';

export const PARTICIPANT_PAGE_SIZE = 50;

/** The participants who gave a name, alphabetically, a page at a time. */
export function useNamedParticipants(sessionId: string) {
  const { firestore } = useDependencies().firebase;
  return useGrowingList(
    (maxCount) => createNamedParticipantsQuery(firestore, sessionId, maxCount),
    participantSchema,
    PARTICIPANT_PAGE_SIZE,
  );
}

export function useBlockedParticipants(sessionId: string) {
  const { firestore } = useDependencies().firebase;
  return useLiveQuery(createBlockedParticipantsQuery(firestore, sessionId), participantSchema);
}
