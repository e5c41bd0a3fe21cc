import { useCallback, useEffect, useState } from 'react';
import { onApiEvent, type Answer, type Failure } from './client.ts';

const refreshMs = 4000;

export interface Live<Data> {
  /** The last good answer. It stays through failures and while a changed `load` runs. */
  data?: Data;
  failure?: Failure;
  /** A changed `load` or a retry has not been answered yet. */
  loading: boolean;
  retry: () => void;
}

/**
 * Runs `load`, which must be memoised, and again after each write and when the window or the
 * network returns. While the page is visible it also repeats: always with `poll`, else until it works.
 */
export function useLive<Data>(
  load: () => Promise<Answer<Data>>,
  { poll = false } = {},
): Live<Data> {
  const [tries, setTries] = useState(0);
  const [last, setLast] = useState<{
    data?: Data;
    failure?: Failure;
    load?: unknown;
    tries?: number;
  }>({});

  useEffect(() => {
    let timer: number | undefined;
    let newestRun = 0;

    async function run() {
      clearTimeout(timer);
      const thisRun = ++newestRun;
      const { data, failure } = await load();
      if (thisRun !== newestRun) return;
      setLast((before) => ({ data: failure ? before.data : data, failure, load, tries }));
      if (poll || failure) timer = window.setTimeout(refresh, refreshMs);
    }
    function refresh() {
      if (!document.hidden) void run();
    }

    void run();
    const listening = new AbortController();
    document.addEventListener('visibilitychange', refresh, listening);
    window.addEventListener('online', refresh, listening);
    window.addEventListener('offline', refresh, listening);
    const stopHearingWrites = onApiEvent('wrote', refresh);
    return () => {
      newestRun++;
      clearTimeout(timer);
      listening.abort();
      stopHearingWrites();
    };
  }, [load, poll, tries]);

  return {
    data: last.data,
    failure: last.failure,
    loading: last.load !== load || last.tries !== tries,
    retry: useCallback(() => setTries((count) => count + 1), []),
  };
}
