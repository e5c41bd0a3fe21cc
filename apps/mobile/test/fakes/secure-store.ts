// expo-secure-store as its source behaves: small values, plain keys, and no access while locked.
export const keychain = { values: new Map(), locked: false };

function check(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (keychain.locked) throw new Error('User interaction is not allowed');
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function getItemAsync(key) {
  check(key);
  return keychain.values.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  check(key);
  if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large');
  keychain.values.set(key, value);
}

export async function deleteItemAsync(key) {
  check(key);
  keychain.values.delete(key);
}
