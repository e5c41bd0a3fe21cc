import { randomUUID } from 'node:crypto';
import { glob, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '../ports.ts';

/** Keys are made by the server, never taken from a client. */
export function diskFileStore(root: string): FileStore {
  return {
    async put(key, content) {
      const path = join(root, key);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(draft, content, { mode: 0o600, flush: true });
        await rename(draft, path);
      } finally {
        await rm(draft, { force: true });
      }
      // The new name is safe only once its folder is on disk too.
      await using folder = await open(dirname(path));
      await folder.sync();
    },
    get: async (key) => (await open(join(root, key))).createReadStream(),
    remove: (key) => rm(join(root, key), { force: true }),
    list: (folder) =>
      Array.fromAsync(glob('*', { cwd: join(root, folder) }), (name) => `${folder}/${name}`),
  };
}
