import type { PublicSlide } from '@cuelight/domain/decks';
import { mdiFullscreenExit, mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import createPanzoom, { type PanzoomObject } from '@panzoom/panzoom';
import type { ComponentChildren, RefObject, TargetedKeyboardEvent } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { IconButton } from '../../shared/components/Button';
import { useModalDialogRef } from '../../shared/components/Dialog';
import { SlideImage } from '../../shared/components/SlideImage';
import { t } from '../translations';
import { BlankScreen, getSlideLabel } from './SlideFrame';

const MAX_SCALE = 6;
const KEYBOARD_PAN_STEP_PX = 40;
const PAN_DIRECTIONS: Record<string, [number, number]> = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

/** Asks for the browser's full screen, which iPhones lack: there the dialog fills the page. */
function useBrowserFullScreen(elementRef: RefObject<HTMLElement | null>, onExit: () => void) {
  useEffect(() => {
    if (!document.fullscreenEnabled) return;
    elementRef.current
      ?.requestFullscreen()
      .catch((error: unknown) => console.warn('The browser refused full screen', error));
  }, [elementRef]);

  useEffect(() => {
    const handleChange = () => !document.fullscreenElement && onExit();
    document.addEventListener('fullscreenchange', handleChange);
    return () => document.removeEventListener('fullscreenchange', handleChange);
  }, [onExit]);
}

interface FullScreenViewerProps {
  slide: PublicSlide;
  pageCount: number;
  isBlank?: boolean;
  onClose: () => void;
  /** Replaces the slide's label in the toolbar. */
  children?: ComponentChildren;
}

export function FullScreenViewer(props: FullScreenViewerProps) {
  const { slide, isBlank, onClose } = props;
  const dialogRef = useModalDialogRef();
  const contentRef = useRef<HTMLDivElement>(null);
  const zoomedRef = useRef<HTMLDivElement>(null);
  const panzoomRef = useRef<PanzoomObject | null>(null);
  const label = getSlideLabel(slide, props.pageCount);
  useBrowserFullScreen(contentRef, onClose);

  useEffect(() => {
    if (!zoomedRef.current) return undefined;
    const options = { minScale: 1, maxScale: MAX_SCALE, step: 0.5, contain: 'outside' } as const;
    const panzoom = createPanzoom(zoomedRef.current, options);
    panzoomRef.current = panzoom;
    return () => panzoom.destroy();
  }, []);
  useEffect(() => void panzoomRef.current?.reset({ animate: false }), [slide.index]);

  // The page is inert until full screen has ended, so closing first could not return the focus.
  function exitViewer() {
    if (document.fullscreenElement) void document.exitFullscreen();
    else onClose();
  }

  function panWithArrowKey(event: TargetedKeyboardEvent<HTMLDialogElement>) {
    const direction = PAN_DIRECTIONS[event.key];
    if (!direction) return;
    const [x, y] = direction;
    panzoomRef.current?.pan(x * KEYBOARD_PAN_STEP_PX, y * KEYBOARD_PAN_STEP_PX, { relative: true });
  }

  return (
    <dialog
      ref={dialogRef}
      class="viewer"
      data-color-scheme="dark"
      aria-label={t('slides.fullScreen')}
      onClose={onClose}
      onKeyDown={panWithArrowKey}
    >
      <div ref={contentRef} class="viewer__content">
        <div class="viewer__viewport" onWheel={(event) => panzoomRef.current?.zoomWithWheel(event)}>
          <div ref={zoomedRef} class="viewer__slide">
            {isBlank ? (
              <BlankScreen />
            ) : (
              <SlideImage imagePath={slide.imagePath} alt={label} sizes="1920px" />
            )}
          </div>
        </div>
        <div class="slide-toolbar">
          {props.children ?? <span class="slide-toolbar__label">{label}</span>}
          <IconButton
            label={t('slides.zoomOut')}
            iconPath={mdiMagnifyMinusOutline}
            onClick={() => panzoomRef.current?.zoomOut()}
          />
          <IconButton
            label={t('slides.zoomIn')}
            iconPath={mdiMagnifyPlusOutline}
            onClick={() => panzoomRef.current?.zoomIn()}
          />
          <IconButton
            label={t('slides.exitFullScreen')}
            iconPath={mdiFullscreenExit}
            onClick={exitViewer}
          />
        </div>
      </div>
    </dialog>
  );
}
