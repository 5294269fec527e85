import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { OnPlaybackStateChangedData, OnProgressData, VideoRef } from 'react-native-video';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];

export type Playback = ReturnType<typeof usePlayback>;

/** The state of one video player, and the props that connect a `Video` to it. */
export function usePlayback(durationMs: number) {
  const videoRef = useRef<VideoRef>(null);
  const isNativePlayerPlaying = useRef(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [rateIndex, setRateIndex] = useState(0);
  const rate = PLAYBACK_RATES[rateIndex] ?? 1;

  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  const seekTo = useCallback(
    (targetMs: number) => {
      const boundedMs = Math.min(Math.max(targetMs, 0), durationMs);
      setPositionMs(boundedMs);
      // Without tolerance iOS may land on the keyframe of the previous slide.
      videoRef.current?.seek(boundedMs / 1000, 0);
    },
    [durationMs],
  );

  const playFrom = useCallback(
    (targetMs: number) => {
      seekTo(targetMs);
      setIsPlaying(true);
    },
    [seekTo],
  );

  function togglePlaying() {
    if (!isPlaying && positionMs >= durationMs) playFrom(0);
    else setIsPlaying(!isPlaying);
  }

  const videoProps = {
    ref: videoRef,
    paused: !isPlaying,
    rate,
    onLoadStart: () => setIsLoaded(false),
    onLoad: () => {
      setIsLoaded(true);
      // A renewed URL loads from the start.
      if (positionMs > 0) seekTo(positionMs);
    },
    onProgress: ({ currentTime }: OnProgressData) => {
      if (isLoaded) setPositionMs(Math.min(currentTime * 1000, durationMs));
    },
    onEnd: () => {
      setIsPlaying(false);
      setPositionMs(durationMs);
    },
    onAudioBecomingNoisy: () => setIsPlaying(false),
    onPlaybackStateChanged: (state: OnPlaybackStateChangedData) => {
      isNativePlayerPlaying.current = state.isPlaying;
    },
    // In full screen the system's own controls play and pause.
    onFullscreenPlayerDidDismiss: () => setIsPlaying(isNativePlayerPlaying.current),
  };

  return {
    videoProps,
    isLoaded,
    isPlaying,
    positionMs,
    durationMs,
    rate,
    seekTo,
    playFrom,
    togglePlaying,
    selectNextRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
    enterFullscreen: () => videoRef.current?.setFullScreen(true),
  };
}
