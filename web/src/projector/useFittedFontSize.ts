import { useLayoutEffect, useRef } from 'preact/hooks';

const MIN_FONT_SCALE = 0.4;
const SEARCH_STEP_COUNT = 7;

function fitFontSize(element: HTMLElement): void {
  function applyScaleAndCheckFit(scale: number): boolean {
    element.style.fontSize = `${scale}em`;
    return element.scrollHeight <= element.clientHeight;
  }

  if (applyScaleAndCheckFit(1)) return;
  let fittingScale = MIN_FONT_SCALE;
  let overflowingScale = 1;
  for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
    const scale = (fittingScale + overflowingScale) / 2;
    if (applyScaleAndCheckFit(scale)) fittingScale = scale;
    else overflowingScale = scale;
  }
  applyScaleAndCheckFit(fittingScale);
}

/**
 * Shrinks the font of the element that gets the ref until its content fits, since a room cannot
 * scroll. The element's size must not depend on its content. It fits again when it is resized and
 * when `content` changes.
 */
export function useFittedFontSize<Element extends HTMLElement>(content: unknown) {
  const elementRef = useRef<Element>(null);
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return undefined;
    // An observer reports the current size before the next paint, so this also fits new content.
    const observer = new ResizeObserver(() => fitFontSize(element));
    observer.observe(element);
    return () => observer.disconnect();
  }, [content]);
  return elementRef;
}
