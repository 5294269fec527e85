import type { SharedRecording } from '@cuelight/domain/recordings';
import { mdiPlay } from '@mdi/js';
import { Button } from '../shared/components/Button';
import { Icon } from '../shared/components/Icon';
import { tCommon } from '../shared/localization';
import { t } from './translations';
import type { VideoPlayer } from './useVideoPlayer';

interface VideoFrameProps {
  recording: SharedRecording;
  player: VideoPlayer;
}

/** The browser's own controls bring seeking, volume, full screen and their keyboard support. */
export function VideoFrame({ recording, player }: VideoFrameProps) {
  function handlePlayClick() {
    player.startPlayback();
    // The button disappears, and the keyboard focus would be lost with it.
    player.videoProps.ref.current?.focus();
  }

  return (
    <div class="video-frame">
      <video
        {...player.videoProps}
        aria-label={recording.title}
        poster={recording.posterUrl}
        preload="metadata"
        tabIndex={player.hasStarted ? 0 : -1}
        controls={player.hasStarted}
        playsInline
      />
      {player.hasFailed && (
        <div class="video-frame__overlay video-frame__failure" role="alert">
          <p>{t('playbackFailed')}</p>
          <Button onClick={player.reload}>{tCommon('retry')}</Button>
        </div>
      )}
      {!player.hasFailed && !player.hasStarted && (
        <button
          class="video-frame__overlay"
          type="button"
          aria-label={t('play')}
          onClick={handlePlayClick}
        >
          <span class="video-frame__play">
            <Icon path={mdiPlay} size={40} />
          </span>
        </button>
      )}
    </div>
  );
}
