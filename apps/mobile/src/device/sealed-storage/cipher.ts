import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { secrets } from '../secrets';
import type { Bytes } from './types';

const secretOf = (store: string) => `key.${store}`;

/** Null if the store has no key. A locked phone throws instead, since its key is not lost. */
export async function readKey(store: string) {
  const stored = await secrets.read(secretOf(store));
  if (stored.status !== 'ok') throw new Error('Secure storage cannot be read');
  return stored.value ? AESEncryptionKey.import(stored.value, 'hex') : null;
}

export async function createKey(store: string) {
  const key = await AESEncryptionKey.generate();
  const written = await secrets.write(secretOf(store), await key.encoded('hex'), { lasting: true });
  if (written.status !== 'ok') throw new Error('Secure storage cannot be written');
  return key;
}

export const removeKey = (store: string) => secrets.remove(secretOf(store));

/** Content is bound to its name, so that one entry cannot pass for another. */
export function cipherOf(key: AESEncryptionKey) {
  const boundTo = (name: string) => ({ additionalData: new TextEncoder().encode(name) });
  return {
    seal: (name: string, content: Uint8Array) => aesEncryptAsync(content, key, boundTo(name)),
    /** Takes bytes or Base64. */
    async unseal(name: string, sealed: Uint8Array | string) {
      try {
        const data = AESSealedData.fromCombined(sealed);
        return (await aesDecryptAsync(data, key, boundTo(name))) as Bytes;
      } catch {
        return undefined;
      }
    },
  };
}

export type Cipher = ReturnType<typeof cipherOf>;
