import { startSessionOperation } from '@cuelight/domain/operations/sessions';
import type { Session } from '@cuelight/domain/sessions';
import { callOperation } from '../../../../src/services/callOperation';
import { LinkButton } from '../../shared/components/Button';
import { ActionButton } from '../components/ActionButton';
import { usePresenter } from '../PresenterContext';
import { getSessionHref } from '../routes';
import { t } from '../translations';

interface StartButtonProps {
  /** A deck, whose id is also that of its poll set, or a poll set. */
  item: { id: string; title: string };
  mode: Session['mode'];
}

export function StartButton({ item, mode }: StartButtonProps) {
  const { functions } = usePresenter();
  const text = t(mode === 'live' ? 'library.start' : 'library.openSurvey');

  async function startSession() {
    const input = { pollSetId: item.id, mode };
    const { sessionId } = await callOperation(functions, startSessionOperation, input);
    location.assign(getSessionHref(sessionId));
  }

  return (
    <ActionButton
      variant={mode === 'live' ? 'tinted' : 'plain'}
      label={`${text}: ${item.title}`}
      action={startSession}
    >
      {text}
    </ActionButton>
  );
}

export function ResumeButton({ session }: { session: Session }) {
  const text = t(session.mode === 'live' ? 'library.resume' : 'library.results');
  return (
    <LinkButton size="small" href={getSessionHref(session.id)} label={`${text}: ${session.title}`}>
      {text}
    </LinkButton>
  );
}
