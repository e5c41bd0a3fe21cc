import { useCallback, useState } from 'react';
import { readPages } from './pages.ts';
import { useLive } from './use-live.ts';

/** A list that grows by a page on request. `readPage` must be memoised. */
export function usePages<Node extends { id: string }>(
  readPage: Parameters<typeof readPages<Node>>[1],
) {
  const [count, setCount] = useState(1);
  const live = useLive(
    useCallback(() => readPages({ count, after: null }, readPage), [count, readPage]),
  );
  return { ...live, showMore: () => setCount(count + 1) };
}
