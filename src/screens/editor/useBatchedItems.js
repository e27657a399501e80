import { startTransition, useEffect, useMemo, useState } from 'react';

const BATCH_SIZE = 20;

/**
 * Returns a prefix of `items` that grows by one interruptible render at a time. A sortable list
 * is not virtualized, and mounting hundreds of rows at once would hold up the screen's opening.
 */
export function useBatchedItems(items) {
  const [maxCount, setMaxCount] = useState(BATCH_SIZE);
  const hasMore = maxCount < items.length;

  useEffect(() => {
    if (hasMore) {
      const frame = requestAnimationFrame(() =>
        startTransition(() => setMaxCount(maxCount + BATCH_SIZE)),
      );
      return () => cancelAnimationFrame(frame);
    }
  }, [hasMore, maxCount]);

  return useMemo(() => items.slice(0, maxCount), [items, maxCount]);
}
