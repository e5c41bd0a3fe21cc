// Plain JavaScript, because it has to run on the older Node that it replaces.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

const requiredMajor = 24;

export const runsOnSupportedNode = Number.parseInt(process.versions.node, 10) >= requiredMajor;

/** The path of a private Node that is new enough, installed from conda-forge on first use. */
export function privateNode() {
  const cache = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'insurance-service');
  const prefix = join(cache, `node-${requiredMajor}`);
  const node = join(prefix, 'bin', 'node');
  if (existsSync(node)) return node;

  // Installed aside and then moved, so that an interrupted install is never taken for a whole one.
  mkdirSync(cache, { recursive: true });
  const scratch = mkdtempSync(join(cache, 'install-'));
  const staged = join(scratch, 'node');
  const install = spawnSync(
    'micromamba',
    ['create', '-y', '-q', '-p', staged, '-c', 'conda-forge', `nodejs=${requiredMajor}`],
    { stdio: ['ignore', 2, 2] },
  );
  if (install.status === 0 && !existsSync(node)) renameSync(staged, prefix);
  rmSync(scratch, { recursive: true });
  if (install.status === 0) return node;

  console.error(`Install Node ${requiredMajor} or later; this is Node ${process.versions.node}.`);
  process.exit(1);
}
