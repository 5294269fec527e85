import { hasSessionEnded, type Session } from '@cuelight/domain/sessions';
import { mdiLinkVariantOff, mdiQrcode } from '@mdi/js';
import { useEffect, useState } from 'preact/hooks';
import { getShownRun } from '../../../../src/services/live/pollSelection';
import { IconButton } from '../../shared/components/Button';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { useKeyDown } from '../../shared/hooks/useKeyDown';
import { useServerTime } from '../../shared/hooks/useServerTime';
import { tCommon } from '../../shared/localization';
import { PollView } from '../polls/PollView';
import { SurveyView } from '../polls/SurveyView';
import { ProjectorFrame } from '../ProjectorFrame';
import { t } from '../translations';
import { PinnedQuestion } from './PinnedQuestion';
import { useProjectedSession } from './ProjectorContext';
import { SlideView } from './SlideView';
import { EndedView, WaitingView } from './TitleViews';

const DEADLINE_CHECK_INTERVAL_MS = 1_000;
/** Long enough for the room to scan the feedback code. Then the next presenter can pair. */
const ENDED_SCREEN_TIMEOUT_MS = 15 * 60_000;

function getAnnouncement(session: Session): string {
  if (session.isScreenBlank) return t('blank');
  const position = { number: session.currentSlide + 1, total: session.pageCount };
  const slideLabel = session.slide ? tCommon('slide.position', position) : '';
  return getShownRun(session)?.question ?? slideLabel;
}

/** The QR code shows beside the first slide only, unless someone at the projector has chosen. */
function useQrCodeToggle(session: Session) {
  const [choice, setChoice] = useState<boolean | null>(null);
  const isShown = choice ?? session.currentSlide === 0;
  const toggle = () => setChoice(!isShown);
  useKeyDown((event) => event.key.toLowerCase() === 'q' && toggle());
  return { isShown, toggle };
}

/** A video starts by itself when its slide appears, but not again after a poll or a blank screen. */
function useVideoAutoPlay(session: Session): boolean {
  const [coveredSlideVersion, setCoveredSlideVersion] = useState<number | null>(null);
  const isCovered = session.isScreenBlank || getShownRun(session) !== null;
  const [wasCovered, setWasCovered] = useState(isCovered);
  if (isCovered !== wasCovered) {
    setWasCovered(isCovered);
    if (isCovered) setCoveredSlideVersion(session.slideVersion);
  }
  return coveredSlideVersion !== session.slideVersion;
}

interface SessionScreenProps {
  isConnectionLost: boolean;
  onUnpair: () => void;
}

export function SessionScreen({ isConnectionLost, onUnpair }: SessionScreenProps) {
  const projected = useProjectedSession();
  const { session } = projected;
  const endsAt = session.endedAt ?? session.closesAt;
  const serverTimeMs = useServerTime(
    projected,
    endsAt === null ? null : DEADLINE_CHECK_INTERVAL_MS,
  );
  const hasEnded = hasSessionEnded(session, serverTimeMs);
  const qrCode = useQrCodeToggle(session);
  const shouldAutoPlay = useVideoAutoPlay(session);
  useDocumentTitle(session.title);

  const isStale = endsAt !== null && serverTimeMs > endsAt + ENDED_SCREEN_TIMEOUT_MS;
  useEffect(() => {
    if (isStale) onUnpair();
  }, [isStale, onUnpair]);

  function renderView() {
    const run = getShownRun(session);
    if (hasEnded) return <EndedView onUnpair={onUnpair} />;
    if (session.isScreenBlank) return null;
    if (session.mode === 'survey') return <SurveyView />;
    if (run) return <PollView key={run.id} run={run} />;
    if (!session.slide) return <WaitingView />;
    return <SlideView slide={session.slide} hasQrCode={qrCode.isShown} autoPlay={shouldAutoPlay} />;
  }

  const controls = (
    <>
      <IconButton label={t('controls.unpair')} iconPath={mdiLinkVariantOff} onClick={onUnpair} />
      {session.slide && !hasEnded && (
        <IconButton
          label={t('controls.qrCode')}
          iconPath={mdiQrcode}
          isPressed={qrCode.isShown}
          onClick={qrCode.toggle}
        />
      )}
    </>
  );
  const pinnedQuestion = hasEnded || session.isScreenBlank ? null : session.pinnedQuestion;

  return (
    <ProjectorFrame isPresenting isConnectionLost={isConnectionLost} controls={controls}>
      {pinnedQuestion && <PinnedQuestion key={pinnedQuestion.id} text={pinnedQuestion.text} />}
      {renderView()}
      <div class="visually-hidden" aria-live="polite">
        <p>{!hasEnded && getAnnouncement(session)}</p>
        <p>{pinnedQuestion?.text}</p>
      </div>
    </ProjectorFrame>
  );
}
