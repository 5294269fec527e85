import type { SlideVideo as Video } from '@cuelight/domain/decks';
import {
  getVideoEmbedUrl,
  parseVideoLink,
  type HostedVideoLink,
} from '@cuelight/domain/videoLinks';
import { mdiClose, mdiPlay, mdiVideoOffOutline } from '@mdi/js';
import { useEffect, useRef, useState } from 'preact/hooks';
import { tCommon } from '../localization';
import { IconButton, Spinner } from './Button';
import { parsePlayerStatus, PLAYER_SUBSCRIPTION_MESSAGES } from './embeddedPlayerEvents';
import { Icon } from './Icon';
import './SlideVideo.css';

const LOAD_TIMEOUT_MS = 15_000;
const SUBSCRIPTION_INTERVAL_MS = 250;

type PlaybackStatus = 'idle' | 'loading' | 'ready' | 'failed';

interface EmbeddedPlayerProps {
  link: HostedVideoLink;
  title: string;
  onStatusChange: (status: PlaybackStatus) => void;
}

function EmbeddedPlayer({ link, title, onStatusChange }: EmbeddedPlayerProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const embedUrl = getVideoEmbedUrl(link);
  const { provider } = link;

  useEffect(() => {
    const playerWindow = frameRef.current?.contentWindow;
    const subscribeToPlayer = () =>
      PLAYER_SUBSCRIPTION_MESSAGES[provider].forEach((message) =>
        playerWindow?.postMessage(JSON.stringify(message), new URL(embedUrl).origin),
      );
    // The player ignores messages until its script has loaded.
    const timerId = setInterval(subscribeToPlayer, SUBSCRIPTION_INTERVAL_MS);
    let hasPlayerReplied = false;
    const handleMessage = (event: MessageEvent<unknown>) => {
      const status = event.source === playerWindow ? parsePlayerStatus(event.data) : null;
      if (!status) return;
      clearInterval(timerId);
      // Vimeo announces itself unasked, possibly before it has received a subscription.
      if (!hasPlayerReplied) subscribeToPlayer();
      hasPlayerReplied = true;
      // A progress message that follows an error must not undo the failure.
      if (status === 'failed') removeEventListener('message', handleMessage);
      onStatusChange(status);
    };
    addEventListener('message', handleMessage);
    return () => {
      clearInterval(timerId);
      removeEventListener('message', handleMessage);
    };
  }, [embedUrl, provider, onStatusChange]);

  return (
    <iframe
      ref={frameRef}
      src={embedUrl}
      title={title}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      referrerpolicy="strict-origin-when-cross-origin"
    />
  );
}

interface SlideVideoProps {
  video: Video;
  /** Starts without a press, as a projector needs. */
  autoPlay?: boolean;
}

/**
 * Plays over a slide image, inside the same positioned parent. The image stays visible until the
 * player is ready and if it fails. Give it a `key` per slide.
 */
export function SlideVideo({ video, autoPlay = false }: SlideVideoProps) {
  const [playbackStatus, setStatus] = useState<PlaybackStatus>(autoPlay ? 'loading' : 'idle');
  const link = parseVideoLink(video.url);
  const status = link ? playbackStatus : 'failed';

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timerId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [status]);

  if (!link || status === 'idle' || status === 'failed') {
    const hasFailed = status === 'failed';
    return (
      <button class="slide-video__play" type="button" onClick={() => setStatus('loading')}>
        <Icon path={hasFailed ? mdiVideoOffOutline : mdiPlay} />
        <span aria-live="polite">
          {hasFailed ? tCommon('errors.videoNotAvailable') : tCommon('slide.playVideo', video)}
        </span>
      </button>
    );
  }

  return (
    <div class={`slide-video slide-video--${status}`}>
      {link.provider === 'file' ? (
        <video
          src={link.url}
          aria-label={video.title}
          controls
          autoplay
          playsinline
          onLoadedMetadata={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
      ) : (
        <EmbeddedPlayer link={link} title={video.title} onStatusChange={setStatus} />
      )}
      {status === 'loading' && (
        <p class="slide-video__play" role="status">
          <Spinner />
          {tCommon('loading')}
        </p>
      )}
      <IconButton
        label={tCommon('slide.closeVideo')}
        iconPath={mdiClose}
        onClick={() => setStatus('idle')}
      />
    </div>
  );
}
