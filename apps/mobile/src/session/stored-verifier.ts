import { attempt } from '../device/result';
import { secrets } from '../device/secrets';
import type { Vault } from '../storage/vault';

/** What lets the lock check a password without a network. */
export interface Verifier {
  salt: string;
  hash: string;
  misses: number;
}

const key = 'verifier';

// A browser's secrets lie in plain storage, so there it goes into the encrypted cache, which also
// ends with the sign-in.
const isInVault = secrets.mayBeShared;

export async function readVerifier({ cache }: Vault) {
  if (isInVault) return cache.get<Verifier>(key);
  const read = await secrets.read(key);
  return read.status === 'ok' && read.value ? (JSON.parse(read.value) as Verifier) : undefined;
}

export const storeVerifier = ({ cache }: Vault, verifier: Verifier) =>
  isInVault
    ? attempt(() => cache.set(key, verifier))
    : secrets.write(key, JSON.stringify(verifier), { lasting: true });

export const forgetVerifier = ({ cache }: Vault) =>
  isInVault ? attempt(() => cache.remove(key)) : secrets.remove(key);
