import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` of `items` on mount and all of them in a background render, so
 * that rows below the fold do not delay a screen's first frame.
 */
export function useDeferredItems<Item>(items: Item[], initialCount: number): Item[] {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}
