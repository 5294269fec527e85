import { useEffect, useRef, useState } from 'preact/hooks';
import { keepPreviousOrder } from './keepPreviousOrder';

const RELEASE_DELAY_MS = 2_500;

/** Holds the order of `items` while the element that gets `eventHandlers` is in use. */
export function useStableOrder<Item extends { id: string }>(items: Item[]) {
  const [isHeld, setIsHeld] = useState(false);
  const shownIdsRef = useRef<string[]>([]);
  const timerIdRef = useRef<number | undefined>(undefined);
  useEffect(() => () => clearTimeout(timerIdRef.current), []);

  function holdOrder() {
    clearTimeout(timerIdRef.current);
    setIsHeld(true);
  }

  function holdOrderBriefly() {
    holdOrder();
    timerIdRef.current = window.setTimeout(() => setIsHeld(false), RELEASE_DELAY_MS);
  }

  const orderedItems = isHeld ? keepPreviousOrder(items, shownIdsRef.current) : items;
  shownIdsRef.current = orderedItems.map(({ id }) => id);

  return {
    orderedItems,
    eventHandlers: {
      onTouchStart: holdOrder,
      onTouchEnd: holdOrderBriefly,
      onTouchCancel: holdOrderBriefly,
      onMouseMove: holdOrderBriefly,
      onKeyDown: holdOrderBriefly,
    },
  };
}
