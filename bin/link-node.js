// npm puts node_modules/.bin first on the path, so this link moves every script onto a supported Node.
import { rmSync, symlinkSync } from 'node:fs';
import { privateNode, runsOnSupportedNode } from './node-runtime.js';

if (!runsOnSupportedNode) {
  const link = new URL('../node_modules/.bin/node', import.meta.url);
  rmSync(link, { force: true });
  symlinkSync(privateNode(), link);
}
