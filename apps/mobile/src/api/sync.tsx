import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { isInForeground, onForeground } from '../device/foreground';
import type { ResultOf } from './graphql';
import { StartQuery } from './start-query';
import { useConnection } from './transport';
import { useLiveQuery } from './use-live-query';

export type Customer = ResultOf<typeof StartQuery>['me'];

interface Sync {
  /** Undefined until the first sync has succeeded. */
  data: Customer | undefined;
  failed: boolean;
  refresh: () => Promise<unknown>;
  /** Rises with each sync that is started. */
  round: number;
}

const SyncContext = createContext<Sync | null>(null);

const syncSeconds = 20;

/** Fetches the customer's data at the start, on return, on reconnecting and now and then. */
export function SyncProvider({ children }: PropsWithChildren) {
  const { data, failed, refresh: fetchAgain } = useLiveQuery(StartQuery, {});
  const [round, setRound] = useState(0);
  const [refresh] = useState(() => () => {
    setRound((count) => count + 1);
    return fetchAgain();
  });

  useEffect(() => {
    const timer = setInterval(() => {
      if (isInForeground()) void refresh();
    }, syncSeconds * 1000);
    const stops = [
      () => clearInterval(timer),
      onForeground(() => void refresh()),
      useConnection.subscribe((now, before) => {
        if (now.online && !before.online) void refresh();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [refresh]);

  return <SyncContext value={{ data: data?.me, failed, refresh, round }}>{children}</SyncContext>;
}

export function useSync() {
  const sync = use(SyncContext);
  if (!sync) throw new Error('useSync needs a signed-in customer');
  return sync;
}

/** Calls `refresh` when the screen comes into view, and with each sync while it stays there. */
export function useRefreshWithSync(refresh: () => Promise<unknown>) {
  const { round } = useSync();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void refresh();
  }, [isFocused, round, refresh]);
}
