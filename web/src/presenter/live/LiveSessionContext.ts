import type { AudienceMetrics, Session } from '@cuelight/domain/sessions';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

export interface LiveSession {
  session: Session;
  /** The slide on the presenter's own screen. The room's may be behind while reconnecting. */
  slideIndex: number;
  metrics: AudienceMetrics | null;
  clockOffsetMs: number | null;
  isReconnecting: boolean;
}

export const LiveSessionContext = createContext<LiveSession | null>(null);

export function useLiveSession(): LiveSession {
  const liveSession = useContext(LiveSessionContext);
  if (!liveSession) throw new Error('useLiveSession was called outside LiveSessionContext');
  return liveSession;
}
