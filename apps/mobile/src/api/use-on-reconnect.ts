import { useEffect, useEffectEvent } from 'react';
import { useConnection } from './transport';

export function useOnReconnect(listener: () => void) {
  const call = useEffectEvent(listener);
  useEffect(
    () =>
      useConnection.subscribe((now, before) => {
        if (now.online && !before.online) call();
      }),
    [],
  );
}
