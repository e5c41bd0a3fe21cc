import * as SecureStore from 'expo-secure-store';
import { preferences } from '../preferences';
import { attempt } from '../result';
import type { Secrets } from './types';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain when the app is deleted. This marker goes with the app, so a value
// without one was left by an earlier installation.
const markerOf = (key: string) => `has-secret.${key}`;

export const secrets: Secrets = {
  mayBeShared: false,
  read: (key) =>
    attempt(async () => {
      if (await preferences.getItem(markerOf(key))) return SecureStore.getItemAsync(key, options);
      await SecureStore.deleteItemAsync(key, options);
      return null;
    }),
  write: (key, value) =>
    attempt(async () => {
      await SecureStore.setItemAsync(key, value, options);
      await preferences.setItem(markerOf(key), 'yes');
    }),
  remove: (key) =>
    attempt(async () => {
      await preferences.removeItem(markerOf(key));
      await SecureStore.deleteItemAsync(key, options);
    }),
};
