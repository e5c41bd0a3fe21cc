import { useEffect, useState } from 'react';
import { locator } from '../../device/location';
import type { Position } from '../../device/location/types';

type Search =
  | { status: 'idle' | 'locating' | 'slow' | 'denied' | 'unavailable'; position?: undefined }
  | { status: 'found'; position: Position };

const patienceSeconds = 6;

/**
 * Looks for the position when the screen opens: with `ask`, even if the system has to ask first.
 * After a few seconds it says `slow`, and still takes a position that comes later.
 */
export function usePosition({ ask }: { ask: boolean }) {
  const [search, setSearch] = useState<Search>({ status: ask ? 'locating' : 'idle' });
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    const screen = new AbortController();
    const show = (next: Search) => {
      if (!screen.signal.aborted) setSearch(next);
    };
    async function look() {
      if (!ask && retries === 0 && !(await locator.isAllowed())) return;
      show({ status: 'locating' });
      const timer = setTimeout(() => show({ status: 'slow' }), patienceSeconds * 1000);
      screen.signal.addEventListener('abort', () => clearTimeout(timer));
      const result = await locator.locate();
      clearTimeout(timer);
      if (result.status === 'ok') show({ status: 'found', position: result.value });
      else show({ status: result.status === 'denied' ? 'denied' : 'unavailable' });
    }
    void look();
    return () => screen.abort();
  }, [ask, retries]);

  return { ...search, locate: () => setRetries(retries + 1) };
}

export type PositionSearch = ReturnType<typeof usePosition>;
