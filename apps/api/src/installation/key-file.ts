import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { link, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { z } from 'zod';
import { Mistake } from '../mistake.ts';

const storedSecret = z.object({
  id: z.base64url().min(1),
  secret: z.base64url().min(43),
  /** In milliseconds since 1970. */
  inUseFrom: z.int(),
  revoked: z.boolean(),
});
export type StoredSecret = z.output<typeof storedSecret>;

/** Oldest first. */
const keyFile = z.object({ secrets: z.tuple([storedSecret], storedSecret) });

/** Every server reads the file this often, so all know a new secret before the first one uses it. */
export const rereadSeconds = 5;
export const noticeSeconds = 60;

const pathIn = (dataFolder: string) => join(dataFolder, 'keys.json');

const newSecret = (inUseFrom: number): StoredSecret => ({
  id: randomBytes(6).toString('base64url'),
  secret: randomBytes(32).toString('base64url'),
  inUseFrom,
  revoked: false,
});

export function readSecrets(dataFolder: string) {
  const content = readFileSync(pathIn(dataFolder), 'utf8');
  try {
    return keyFile.parse(JSON.parse(content)).secrets;
  } catch {
    throw new Mistake(`${pathIn(dataFolder)} is damaged. Put it back from a backup.`);
  }
}

async function writeDraft(dataFolder: string, secrets: StoredSecret[]) {
  const draft = `${pathIn(dataFolder)}.${randomUUID()}`;
  await writeFile(draft, JSON.stringify({ secrets }), { mode: 0o600, flush: true });
  return draft;
}

export async function ensureKeyFile(dataFolder: string) {
  if (existsSync(pathIn(dataFolder))) return;
  const draft = await writeDraft(dataFolder, [newSecret(0)]);
  // Linking fails if the file exists, so servers that start together all end up with one key.
  await link(draft, pathIn(dataFolder)).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  });
  await rm(draft);
}

/** Adds a secret. With `revoke`, it is in use at once and the others no longer vouch for a token. */
export async function rotateKeys(dataFolder: string, now: Date, { revoke = false } = {}) {
  // Of two rotations at once, one would lose its secret and all that was encrypted with it.
  await using lock = await open(join(dataFolder, 'keys.lock'), 'a');
  if (!tryLock(lock.fd)) throw new Mistake('The keys are being rotated already.');

  const earlier = readSecrets(dataFolder).map((each) => ({
    ...each,
    revoked: each.revoked || revoke,
  }));
  const added = newSecret(revoke ? 0 : now.getTime() + noticeSeconds * 1000);
  await rename(await writeDraft(dataFolder, [...earlier, added]), pathIn(dataFolder));
  await using folder = await open(dataFolder);
  await folder.sync();
}
