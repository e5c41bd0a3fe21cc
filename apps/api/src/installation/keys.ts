import { createHmac, hkdfSync, randomBytes, randomUUID, type webcrypto } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { Mistake } from '../mistake.ts';

export interface Keys {
  signing: webcrypto.CryptoKey;
  hashing: Buffer;
}

const keyFile = z.object({ secret: z.base64url().min(43) });

function secretIn(path: string, content: string) {
  try {
    return Buffer.from(keyFile.parse(JSON.parse(content)).secret, 'base64url');
  } catch {
    throw new Mistake(`${path} is damaged. Put it back from a backup.`);
  }
}

async function keysFrom(secret: Uint8Array): Promise<Keys> {
  const derive = (use: string) => Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const uses = ['sign', 'verify'] as const;
  return {
    signing: await crypto.subtle.importKey('raw', derive('signing'), algorithm, false, [...uses]),
    hashing: derive('hashing'),
  };
}

/** The installation's keys, made at the first start. */
export async function loadKeys(dataFolder: string): Promise<Keys> {
  const path = join(dataFolder, 'keys.json');
  if (!existsSync(path)) {
    // Linking fails if the file exists, so servers that start together all end up with one key.
    const draft = `${path}.${randomUUID()}`;
    const secret = randomBytes(32).toString('base64url');
    await writeFile(draft, JSON.stringify({ secret }), { mode: 0o600, flush: true });
    await link(draft, path).catch((error: unknown) => {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return keysFrom(secretIn(path, await readFile(path, 'utf8')));
}

/** For short secrets and personal values, which a plain hash would not hide from guessing. */
export const keyedHash = (keys: Keys, ...parts: string[]) =>
  createHmac('sha256', keys.hashing).update(JSON.stringify(parts)).digest('base64url');
