import type { SessionSettings } from '@cuelight/domain/sessions';
import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesProvider';
import { updateSessionSettings } from '../services/live/sessionWrites';

/** The session's listener shows a change at once, and reverts it if the server refuses. */
export function useSessionSettingsMutation(sessionId: string, onError?: (error: unknown) => void) {
  const { firestore } = useDependencies().firebase;
  return useMutation({
    mutationFn: (settings: Partial<SessionSettings>) =>
      updateSessionSettings(firestore, sessionId, settings),
    onError,
  });
}
