import { mdiFullscreen, mdiFullscreenExit, mdiWifiOff } from '@mdi/js';
import type { ComponentChildren } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Banner } from '../shared/components/Banner';
import { IconButton, Spinner } from '../shared/components/Button';
import { useKeyDown } from '../shared/hooks/useKeyDown';
import { tCommon } from '../shared/localization';
import { t } from './translations';
import './ProjectorFrame.css';

const POINTER_IDLE_TIMEOUT_MS = 3_000;

function usePointerActivity() {
  const [isActive, setIsActive] = useState(false);
  const timerIdRef = useRef<number | undefined>(undefined);
  useEffect(() => () => clearTimeout(timerIdRef.current), []);

  function reportActivity() {
    setIsActive(true);
    clearTimeout(timerIdRef.current);
    timerIdRef.current = window.setTimeout(() => setIsActive(false), POINTER_IDLE_TIMEOUT_MS);
  }
  return { isActive, reportActivity };
}

function toggleFullScreen(): void {
  const change = document.fullscreenElement
    ? document.exitFullscreen()
    : document.documentElement.requestFullscreen();
  change.catch((error: unknown) => console.warn('The browser refused full screen', error));
}

function FullScreenButton() {
  const [isFullScreen, setIsFullScreen] = useState(document.fullscreenElement !== null);
  useEffect(() => {
    const updateState = () => setIsFullScreen(document.fullscreenElement !== null);
    document.addEventListener('fullscreenchange', updateState);
    return () => document.removeEventListener('fullscreenchange', updateState);
  }, []);
  useKeyDown((event) => {
    const isTyping = event.target instanceof HTMLInputElement;
    if (event.key.toLowerCase() === 'f' && !isTyping) toggleFullScreen();
  });

  return (
    <IconButton
      label={t(isFullScreen ? 'controls.exitFullScreen' : 'controls.fullScreen')}
      iconPath={isFullScreen ? mdiFullscreenExit : mdiFullscreen}
      onClick={toggleFullScreen}
    />
  );
}

interface ProjectorFrameProps {
  isConnectionLost?: boolean;
  /** Hides the controls and the pointer until the pointer moves or a control has the focus. */
  isPresenting?: boolean;
  /** Buttons beside the one for full screen. */
  controls?: ComponentChildren;
  children: ComponentChildren;
}

/** Fills the window. Its font size follows the window's size, so content is sized in em. */
export function ProjectorFrame(props: ProjectorFrameProps) {
  const pointer = usePointerActivity();
  return (
    <div
      class="projector"
      data-idle={props.isPresenting && !pointer.isActive}
      onPointerMove={pointer.reportActivity}
      onPointerDown={pointer.reportActivity}
      onFocusIn={pointer.reportActivity}
    >
      <div class="projector__controls" role="group" aria-label={t('controls.label')}>
        {props.controls}
        {document.fullscreenEnabled && <FullScreenButton />}
      </div>
      <main class="projector__content">{props.children}</main>
      {props.isConnectionLost && (
        <Banner tone="warning" iconPath={mdiWifiOff}>
          {tCommon('connectionLost')}
        </Banner>
      )}
    </div>
  );
}

export function LoadingScreen({ isConnectionLost }: { isConnectionLost: boolean }) {
  return (
    <ProjectorFrame isConnectionLost={isConnectionLost}>
      <div class="projector__loading" role="status" aria-label={tCommon('loading')}>
        <Spinner />
      </div>
    </ProjectorFrame>
  );
}
