import { useEffect, useMemo, useState } from 'react';

/** Long enough for a second tap to land on the row that was aimed at. */
const ORDER_RELEASE_DELAY_MS = 1_500;

/**
 * Keeps a live list from moving under a finger. While it is touched, and briefly afterwards, items
 * stay in their order and new ones wait, but their contents still update. Spread `touchProps` on
 * the list's container and `dragProps` on its scroll view.
 */
export function useStableOrder<Item extends { id: string }>(items: readonly Item[]) {
  const [heldItems, setHeldItems] = useState<readonly Item[] | null>(null);
  const [isTouching, setIsTouching] = useState(false);
  // A native scroll cancels the touch, although the finger is still down.
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (heldItems === null || isTouching || isDragging) {
      return;
    }
    const timer = setTimeout(() => setHeldItems(null), ORDER_RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [heldItems, isTouching, isDragging]);

  const stableItems = useMemo(() => {
    if (heldItems === null) {
      return items;
    }
    const itemsById = new Map(items.map((item) => [item.id, item]));
    return heldItems.map((item) => itemsById.get(item.id) ?? item);
  }, [items, heldItems]);

  const holdOrder = () => setHeldItems(heldItems ?? items);
  return {
    items: stableItems,
    touchProps: {
      onTouchStart: () => {
        holdOrder();
        setIsTouching(true);
      },
      onTouchEnd: () => setIsTouching(false),
      onTouchCancel: () => setIsTouching(false),
    },
    dragProps: {
      onScrollBeginDrag: () => {
        holdOrder();
        setIsDragging(true);
      },
      onScrollEndDrag: () => setIsDragging(false),
    },
  };
}
