import type { Session } from '@cuelight/domain/sessions';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import type { Participant } from '../participant/connectParticipant';
import type { Admission } from '../participant/Presence';

interface LiveSessionValue {
  participant: Participant;
  admission: Admission;
  session: Session;
}

export const LiveSessionContext = createContext<LiveSessionValue | null>(null);

export function useLiveSession(): LiveSessionValue {
  const value = useContext(LiveSessionContext);
  if (!value) throw new Error('useLiveSession was called outside LiveSessionContext');
  return value;
}

/** The server's time, whatever the device's clock says. See `useCurrentTime` for `intervalMs`. */
export function useServerTime(intervalMs: number | null): number {
  return useCurrentTime(intervalMs) + useLiveSession().admission.clockOffsetMs;
}

/** The name that the room sees. A student id is shown to the presenter only. */
export function usePublicName(): string | null {
  const { admission } = useLiveSession();
  return admission.isStudentId ? null : admission.displayName;
}
