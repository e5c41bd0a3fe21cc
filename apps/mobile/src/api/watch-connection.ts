import { isInForeground } from '../device/foreground';
import { watchNetwork } from '../device/network';
import { asText, send, setOnline, useConnection } from './transport';

const probeSeconds = 5;

const probeConnection = () => send('/healthz', {}, asText).catch(() => undefined);

/** Notices when the API is lost, and when it is back. Gives the function that stops it. */
export function watchConnection() {
  const stopWatching = watchNetwork((connected) => {
    if (!connected) setOnline(false);
    else if (!useConnection.getState().online) void probeConnection();
  });
  const timer = setInterval(() => {
    if (!useConnection.getState().online && isInForeground()) void probeConnection();
  }, probeSeconds * 1000);
  return () => {
    stopWatching();
    clearInterval(timer);
  };
}
