import type { AudienceMetrics, Session } from '@cuelight/domain/sessions';
import type { Firestore } from 'firebase/firestore';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

export interface ProjectedSession {
  firestore: Firestore;
  session: Session;
  metrics: AudienceMetrics | null;
  clockOffsetMs: number | null;
}

export const ProjectorContext = createContext<ProjectedSession | null>(null);

export function useProjectedSession(): ProjectedSession {
  const value = useContext(ProjectorContext);
  if (!value) throw new Error('useProjectedSession was called outside ProjectorContext');
  return value;
}
