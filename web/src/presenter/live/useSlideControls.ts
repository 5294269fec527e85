import { findFinishedRun } from '../../../../src/services/live/pollSelection';
import type { SessionRemote } from '../../../../src/services/live/SessionRemote';
import { updateSessionSettings } from '../../../../src/services/live/sessionWrites';
import { useKeyDown } from '../../shared/hooks/useKeyDown';
import { showErrorToast } from '../components/toasts';
import { useRunOperations } from '../polls/useRunOperations';
import { usePresenter } from '../PresenterContext';
import { useLiveSession } from './LiveSessionContext';
import { getFocusKind, getSlideCommand } from './slideKeys';

/** Moves and blanks the slides, from buttons and from the keyboard. */
export function useSlideControls(remote: SessionRemote) {
  const { firestore } = usePresenter();
  const { session, isReconnecting } = useLiveSession();
  const { dismissRun } = useRunOperations();

  function dismissFinishedRun() {
    const run = findFinishedRun(session);
    if (run && !isReconnecting) dismissRun(run.id).catch(showErrorToast);
  }

  const controls = {
    next: () => remote.moveBy(1) && dismissFinishedRun(),
    previous: () => remote.moveBy(-1) && dismissFinishedRun(),
    moveTo: (slideIndex: number) => remote.moveTo(slideIndex) && dismissFinishedRun(),
    toggleBlank() {
      // Queued, it would blank the room's screen at some later moment.
      if (isReconnecting) return;
      const settings = { isScreenBlank: !session.isScreenBlank };
      updateSessionSettings(firestore, session.id, settings).catch(showErrorToast);
    },
  };

  useKeyDown((event) => {
    const command = getSlideCommand(event, getFocusKind());
    if (command === null) return;
    event.preventDefault();
    controls[command]();
  });

  return controls;
}
