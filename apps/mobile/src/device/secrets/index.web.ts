import { attempt } from '../result';
import type { Secrets } from './types';

function remove(key: string) {
  sessionStorage.removeItem(key);
  localStorage.removeItem(key);
}

/** A browser has no keychain, and needs none: its refresh token is in an HttpOnly cookie. */
export const secrets: Secrets = {
  mayBeShared: true,
  read: (key) => attempt(() => sessionStorage.getItem(key) ?? localStorage.getItem(key)),
  write: (key, value, { lasting }) =>
    attempt(() => {
      remove(key);
      (lasting ? localStorage : sessionStorage).setItem(key, value);
    }),
  remove: (key) => attempt(() => remove(key)),
};
