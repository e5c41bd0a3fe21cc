import { createContext, use, useSyncExternalStore } from 'react';
import type { Shelf } from './shelf';
import type { Vault } from './vault';

export const VaultContext = createContext<Vault | null>(null);

/** Outside React, the vault is part of the signed-in session. */
export function useVault() {
  const vault = use(VaultContext);
  if (!vault) throw new Error('useVault needs a signed-in customer');
  return vault;
}

/** A record, kept up to date. */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- the key's owner knows its type
export function useRecord<Value>(shelf: Shelf, key: string) {
  return useSyncExternalStore(
    (changed) => shelf.subscribe(changed),
    () => shelf.get<Value>(key),
  );
}
