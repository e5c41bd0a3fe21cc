#!/usr/bin/env node
import { fork } from 'node:child_process';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';
import { privateNode, runsOnSupportedNode } from './node-runtime.js';

if (runsOnSupportedNode) {
  // A launcher that was killed outright must not leave this process behind, holding the data.
  process.once('disconnect', () => process.exit(1));
  process.channel?.unref();
  await import('../apps/api/src/main.ts');
} else {
  const child = fork(fileURLToPath(import.meta.url), process.argv.slice(2), {
    execPath: privateNode(),
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code, signal) => {
    process.exit(signal ? 128 + constants.signals[signal] : code);
  });
}
