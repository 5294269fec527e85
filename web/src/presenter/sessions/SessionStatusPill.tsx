import type { Session } from '@cuelight/domain/sessions';
import { Pill } from '../../shared/components/Banner';
import { t } from '../translations';

/** Marks a session that is in progress. */
export function SessionStatusPill({ session }: { session: Session }) {
  return (
    <Pill tone="success" hasDot>
      {t(session.mode === 'live' ? 'sessions.live' : 'sessions.surveyOpen')}
    </Pill>
  );
}
