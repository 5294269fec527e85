import { useLayoutEffect, useRef } from 'preact/hooks';

/** Calls `onKeyDown` for keys pressed anywhere on the page, except browser shortcuts. */
export function useKeyDown(onKeyDown: (event: KeyboardEvent) => void): void {
  const handlerRef = useRef(onKeyDown);
  handlerRef.current = onKeyDown;

  useLayoutEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      if (!event.altKey && !event.ctrlKey && !event.metaKey) handlerRef.current(event);
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, []);
}
