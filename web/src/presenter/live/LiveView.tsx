import { mdiAccountAlertOutline, mdiWifiOff } from '@mdi/js';
import type { TargetedMouseEvent } from 'preact';
import type { SessionRemote } from '../../../../src/services/live/SessionRemote';
import { Banner } from '../../shared/components/Banner';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { useWakeLock } from '../../shared/hooks/useWakeLock';
import { t } from '../translations';
import { LiveHeader } from './LiveHeader';
import { useLiveSession } from './LiveSessionContext';
import { LiveTabs } from './LiveTabs';
import { SlideConsole } from './SlideConsole';
import './live.css';

/** A control that kept the focus after a mouse click would take the clicker's next key. */
function releaseFocusAfterMouseClick(event: TargetedMouseEvent<HTMLElement>): void {
  const isFromKeyboard = event.detail === 0;
  const isInDialog = event.composedPath().some((node) => node instanceof HTMLDialogElement);
  if (!isFromKeyboard && !isInDialog) event.currentTarget.focus({ preventScroll: true });
}

function LiveBanners({ roomSlideIndex }: { roomSlideIndex: number }) {
  const { session, metrics, isReconnecting } = useLiveSession();
  const waitingCount = metrics?.waitingCount ?? 0;
  if (isReconnecting) {
    return (
      <Banner tone="warning" iconPath={mdiWifiOff}>
        {t('banner.reconnecting')} ·{' '}
        {session.slide
          ? t('banner.roomSeesSlide', { slideNumber: roomSlideIndex + 1 })
          : t('banner.resultsMayBeStale')}
      </Banner>
    );
  }
  if (waitingCount === 0) return null;
  return (
    <Banner tone="warning" iconPath={mdiAccountAlertOutline}>
      {t('banner.full')} · {t('banner.waiting', { count: waitingCount })}
    </Banner>
  );
}

/** Screen readers read the line when its text changes, also for a poll opened on the phone. */
function PollAnnouncement() {
  const { session } = useLiveSession();
  const openRun = session.mode === 'live' && session.runs.find(({ state }) => state === 'open');
  return (
    <p class="visually-hidden" aria-live="polite">
      {openRun && t('polls.announcement', { question: openRun.question })}
    </p>
  );
}

interface LiveViewProps {
  remote: SessionRemote;
  roomSlideIndex: number;
}

export function LiveView({ remote, roomSlideIndex }: LiveViewProps) {
  const { session } = useLiveSession();
  const { deckId, revisionId } = session;
  const hasSlides = deckId !== null && revisionId !== null;
  useDocumentTitle(session.title);
  useWakeLock();

  return (
    <div class="live focus-target" tabIndex={-1} onClick={releaseFocusAfterMouseClick}>
      <LiveHeader />
      <PollAnnouncement />
      <main class="live__body" data-has-slides={hasSlides}>
        {hasSlides && <SlideConsole remote={remote} deckId={deckId} revisionId={revisionId} />}
        <div class="live__panels">
          <LiveTabs />
        </div>
        <div class="live__banner">
          <LiveBanners roomSlideIndex={roomSlideIndex} />
        </div>
      </main>
    </div>
  );
}
