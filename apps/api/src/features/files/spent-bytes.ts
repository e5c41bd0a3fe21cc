import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const collectEveryBytes = 4 * 1024 * 1024;
let spent = 0;
let collect: NodeJS.GCFunction | undefined;

function garbageCollector() {
  setFlagsFromString('--expose-gc');
  const gc = runInNewContext('gc') as NodeJS.GCFunction;
  setFlagsFromString('--no-expose-gc');
  return gc;
}

/**
 * Hands on a chunk of a file that is passing through.
 *
 * Streaming makes buffers but hardly any objects, so V8 lets some 60 MB of spent ones pile up and
 * then collects the whole heap. Collecting the young objects in between is far cheaper.
 */
export function spend(chunk: Buffer) {
  spent += chunk.length;
  if (spent >= collectEveryBytes) {
    spent = 0;
    (collect ??= garbageCollector())({ type: 'minor' });
  }
  return chunk;
}
