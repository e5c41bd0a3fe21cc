import { dayAt } from '@insurance/domain/calendar';
import { useSyncExternalStore } from 'react';
import { onForeground } from '../device/foreground';
import { useInsurer } from './insurer';

function onEachMinute(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    timer = setTimeout(tick, 60_000 - (Date.now() % 60_000));
    listener();
  }
  tick();
  const stopWatching = onForeground(listener);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The insurer's calendar day, wherever the phone is. It turns at midnight on an open screen too. */
export function useToday() {
  const timeZone = useInsurer()?.timeZone ?? 'Europe/Berlin';
  return useSyncExternalStore(onEachMinute, () => dayAt(new Date(), timeZone));
}
