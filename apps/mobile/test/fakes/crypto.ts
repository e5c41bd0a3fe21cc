// expo-crypto on Node's own AES-GCM, with the same layout: nonce, ciphertext, tag.
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const getRandomBytes = (count) => new Uint8Array(randomBytes(count));

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const digestStringAsync = async (algorithm, text) =>
  createHash(algorithm).update(text).digest('hex');

// The library reads every string as Base64.
const toBuffer = (input) => Buffer.from(input, typeof input === 'string' ? 'base64' : undefined);

const keyOf = (bytes) => ({ raw: bytes, encoded: async (encoding) => bytes.toString(encoding) });
export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(input) {
    const raw = toBuffer(input);
    if (raw.length < 28) throw new Error('Invalid sealed data size');
    return {
      raw,
      combinedSize: raw.length,
      combined: async (as) => (as === 'base64' ? raw.toString(as) : new Uint8Array(raw)),
    };
  },
};

export async function aesEncryptAsync(plain, key, { additionalData = '' } = {}) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.raw, nonce).setAAD(toBuffer(additionalData));
  const parts = [nonce, cipher.update(toBuffer(plain)), cipher.final(), cipher.getAuthTag()];
  return AESSealedData.fromCombined(Buffer.concat(parts));
}

export async function aesDecryptAsync({ raw }, key, { additionalData = '' } = {}) {
  const decipher = createDecipheriv('aes-256-gcm', key.raw, raw.subarray(0, 12))
    .setAAD(toBuffer(additionalData))
    .setAuthTag(raw.subarray(-16));
  return new Uint8Array(Buffer.concat([decipher.update(raw.subarray(12, -16)), decipher.final()]));
}
