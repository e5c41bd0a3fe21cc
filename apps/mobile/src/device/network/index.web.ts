import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (listener) => {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) {
    addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
  }
  return () => watching.abort();
};
