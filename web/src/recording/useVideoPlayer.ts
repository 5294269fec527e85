import type { SharedRecording } from '@cuelight/domain/recordings';
import { useRef, useState } from 'preact/hooks';
import { useAsyncAction } from '../shared/hooks/useAsyncAction';
import { parseMomentMs } from './momentLinks';

/** A second failure this soon after a renewal has another cause than an expired URL. */
const MIN_RENEWAL_INTERVAL_MS = 30_000;

export type RenewVideoUrl = (shareSlug: string) => Promise<string | null>;
export type VideoPlayer = ReturnType<typeof useVideoPlayer>;

/** The state of the page's video element, and the props that connect the element to it. */
export function useVideoPlayer(recording: SharedRecording, renewVideoUrl: RenewVideoUrl) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const renewedAtMs = useRef(-Infinity);
  const isPlaybackRequested = useRef(false);
  const [positionMs, setPositionMs] = useState(() =>
    parseMomentMs(location.search, recording.durationMs),
  );
  const [rate, setRate] = useState(1);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasVideoFailed, setHasVideoFailed] = useState(false);

  function startPlayback() {
    videoRef.current?.play().catch((error: unknown) => {
      // The element's own controls and its error event already show each cause.
      console.warn('Playback did not start', error);
    });
  }

  const reload = useAsyncAction(async () => {
    renewedAtMs.current = performance.now();
    setHasVideoFailed(false);
    const videoUrl = await renewVideoUrl(recording.shareSlug);
    if (videoRef.current && videoUrl) videoRef.current.src = videoUrl;
  });

  const videoProps = {
    ref: videoRef,
    src: recording.videoUrl,
    onLoadedMetadata: ({ currentTarget }: { currentTarget: HTMLVideoElement }) => {
      if (positionMs > 0) currentTarget.currentTime = positionMs / 1000;
      if (isPlaybackRequested.current) startPlayback();
    },
    onTimeUpdate: ({ currentTarget }: { currentTarget: HTMLVideoElement }) => {
      // Loading a renewed URL resets the element's time, which must not replace the position.
      if (currentTarget.readyState === HTMLMediaElement.HAVE_NOTHING) return;
      setPositionMs(Math.round(currentTarget.currentTime * 1000));
    },
    onRateChange: ({ currentTarget }: { currentTarget: HTMLVideoElement }) =>
      setRate(currentTarget.playbackRate),
    onPlay: () => {
      isPlaybackRequested.current = true;
      setHasStarted(true);
    },
    onPause: ({ currentTarget }: { currentTarget: HTMLVideoElement }) => {
      if (!currentTarget.error) isPlaybackRequested.current = false;
    },
    onError: () => {
      if (performance.now() - renewedAtMs.current < MIN_RENEWAL_INTERVAL_MS)
        setHasVideoFailed(true);
      else void reload.run();
    },
  };

  return {
    videoProps,
    positionMs,
    rate,
    hasStarted,
    hasFailed: hasVideoFailed || reload.status === 'failed',
    reload: () => void reload.run(),
    startPlayback,
    playFrom(targetMs: number) {
      setPositionMs(targetMs);
      if (videoRef.current) videoRef.current.currentTime = targetMs / 1000;
      videoRef.current?.scrollIntoView({ block: 'nearest' });
      startPlayback();
    },
    selectRate(playbackRate: number) {
      // The default rate is the one that a renewed URL starts with.
      const rates = { playbackRate, defaultPlaybackRate: playbackRate };
      if (videoRef.current) Object.assign(videoRef.current, rates);
    },
  };
}
