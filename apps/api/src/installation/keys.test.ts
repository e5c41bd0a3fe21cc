import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { folderForTest } from '../../test/spawning.ts';
import { tokenKind } from '../signed-tokens.ts';
import { rotateKeys } from './key-file.ts';
import { keyedHash, loadKeys, seal, unseal } from './keys.ts';

const day = 86_400;
const kind = tokenKind('test');
const claims = { sub: 'someone' };
const clock = () => new Date();
const advance = (seconds) => vi.setSystemTime(Date.now() + seconds * 1000);
const keyOf = (token) => JSON.parse(Buffer.from(token.split('.')[0], 'base64url')).kid;

let folder;
let server;
const start = async () => ({ keys: await loadKeys(folder), clock });
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  folder = await folderForTest();
  server = await start();
});
afterEach(() => vi.useRealTimers());

test('a running server moves to a new key only when all know it, and nothing stops working', async () => {
  const token = await kind.sign(server, claims, 90 * day);
  const sealed = seal(server.keys, clock(), 'row', Buffer.from('geheim'));
  const hash = keyedHash(server.keys, '4K7Q9M2A');
  await rotateKeys(folder, clock());

  const startedSince = await start();
  expect(keyOf(await kind.sign(startedSince, claims, 60))).toBe(keyOf(token));
  advance(60);
  const later = await kind.sign(startedSince, claims, 60);
  expect(keyOf(later)).not.toBe(keyOf(token));
  expect(keyOf(await kind.sign(server, claims, 60))).toBe(keyOf(later));
  expect(await kind.verify(server, later)).toMatchObject(claims);

  await rotateKeys(folder, clock());
  advance(89 * day);
  for (const each of [server, await start()]) {
    expect(await kind.verify(each, token)).toMatchObject(claims);
    expect(unseal(each.keys, 'row', sealed).toString()).toBe('geheim');
    expect(keyedHash(each.keys, '4K7Q9M2A')).toBe(hash);
  }
});

test('a replaced key vouches for nothing after 90 days, whatever the token says', async () => {
  const forged = await kind.sign(server, claims, 1000 * day);
  await rotateKeys(folder, clock());
  advance(90 * day + 61);
  expect(await kind.verify(server, forged)).toBeNull();
});

test('revoking refuses earlier tokens and keeps what is stored readable', async () => {
  const token = await kind.sign(server, claims, day);
  const sealed = seal(server.keys, clock(), 'row', Buffer.from('geheim'));
  await rotateKeys(folder, clock(), { revoke: true });
  advance(5);
  expect(await kind.verify(server, token)).toBeNull();
  expect(await kind.verify(server, await kind.sign(server, claims, 60))).toMatchObject(claims);
  expect(unseal(server.keys, 'row', sealed).toString()).toBe('geheim');
});

test('a sealed value does not open in another row', () => {
  const sealed = seal(server.keys, clock(), 'row', Buffer.from('geheim'));
  expect(() => unseal(server.keys, 'another row', sealed)).toThrow(/authenticate/);
});

test('a damaged file is named, and not replaced', async () => {
  await writeFile(join(folder, 'keys.json'), '{ "secrets": [] }');
  await expect(rotateKeys(folder, clock())).rejects.toThrow(/keys\.json is damaged/);
});
