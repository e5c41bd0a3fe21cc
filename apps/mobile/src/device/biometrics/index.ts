import { isEnrolledAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { randomUUID } from '../random';
import { attempt } from '../result';
import type { Biometrics } from './types';

// expo-local-authentication cannot see a changed enrolment, but a guarded value in secure storage
// does not survive one. The value is a sentinel, since guarding the refresh token would ask for a
// scan at each rotation.
const sentinel = 'lock-sentinel';
const service = { keychainService: 'app-lock' };

const guarded = (authenticationPrompt: string) => ({
  ...service,
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt,
});

export const biometrics: Biometrics = {
  async available() {
    // Secure storage wants strong biometrics, which a face on many Android phones is not.
    const usable = await attempt(
      async () => (await isEnrolledAsync()) && SecureStore.canUseBiometricAuthentication(),
    );
    return usable.status === 'ok' && usable.value;
  },

  async enrol(prompt) {
    const handle = randomUUID();
    const stored = await attempt(async () => {
      await SecureStore.deleteItemAsync(sentinel, service);
      await SecureStore.setItemAsync(sentinel, handle, guarded(prompt));
      // Android has asked for a scan to write. iOS asks only to read.
      return Platform.OS === 'ios' ? SecureStore.getItemAsync(sentinel, guarded(prompt)) : handle;
    });
    if (stored.status !== 'ok' || stored.value !== handle) return { status: 'cancelled' };
    return { status: 'ok', value: handle };
  },

  async scan(handle, prompt) {
    const read = await attempt(() => SecureStore.getItemAsync(sentinel, guarded(prompt)));
    if (read.status === 'ok') {
      return { status: 'ok', value: read.value === handle ? 'recognised' : 'enrolmentChanged' };
    }
    // A cancel, a lock-out and having nothing enrolled any more all reject alike.
    const enrolled = await attempt(isEnrolledAsync);
    const isGone = enrolled.status === 'ok' && !enrolled.value;
    return isGone ? { status: 'ok', value: 'enrolmentChanged' } : { status: 'cancelled' };
  },

  forget: () => attempt(() => SecureStore.deleteItemAsync(sentinel, service)),
};
