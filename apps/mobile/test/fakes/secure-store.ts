// expo-secure-store as its source behaves: small values, plain keys, and no access while locked.
// A guarded value needs a scan to read, on Android also to write, and reads as null once the
// enrolment has changed.
import { Platform } from 'react-native';
import { sensor } from './biometrics';

export const keychain = { values: new Map(), locked: false };
const enrolmentOf = new Map();

function entryFor(key, { keychainService } = {}) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (keychain.locked) throw new Error('User interaction is not allowed');
  return keychainService ? `${keychainService}:${key}` : key;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_PASSCODE_SET_THIS_DEVICE_ONLY = 2;

export const canUseBiometricAuthentication = () =>
  sensor.enrolment !== null && sensor.isStrong && sensor.answer !== 'lockout';

export async function getItemAsync(key, options) {
  const entry = entryFor(key, options);
  if (keychain.values.has(entry) && enrolmentOf.has(entry)) {
    if (sensor.enrolment !== null && sensor.enrolment !== enrolmentOf.get(entry)) return null;
    await sensor.prompt();
  }
  return keychain.values.get(entry) ?? null;
}

export async function setItemAsync(key, value, options) {
  const entry = entryFor(key, options);
  if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large');
  if (options?.requireAuthentication) {
    if (Platform.OS === 'android') await sensor.prompt();
    enrolmentOf.set(entry, sensor.enrolment);
  } else enrolmentOf.delete(entry);
  keychain.values.set(entry, value);
}

export async function deleteItemAsync(key, options) {
  keychain.values.delete(entryFor(key, options));
}
