import { useEffect, useMemo, useState } from 'react';

const BATCH_SIZE = 20;

/**
 * Returns a prefix of `items` that grows by one batch a frame until it is whole. A sortable list
 * is not virtualized, and mounting hundreds of rows at once would hold up the screen's opening.
 */
export function useBatchedItems(items) {
  const [maxCount, setMaxCount] = useState(BATCH_SIZE);
  const hasMore = maxCount < items.length;

  useEffect(() => {
    if (hasMore) {
      const frame = requestAnimationFrame(() =>
        setMaxCount(maxCount + BATCH_SIZE),
      );
      return () => cancelAnimationFrame(frame);
    }
  }, [hasMore, maxCount]);

  return useMemo(() => items.slice(0, maxCount), [items, maxCount]);
}
