import { attempt } from '../device/result';
import { sealedStorage } from '../device/sealed-storage';
import { inMemory, onDevice } from './backing';
import { copyShelf, createShelf, type Shelf } from './shelf';

/** All that the device keeps of the signed-in customer, encrypted. */
export interface Vault {
  customerId: string;
  /** False in a browser that is not the customer's own: nothing outlives the page. */
  lasting: boolean;
  /** Drafts and unsent work. It waits through an expired sign-in, for the same customer. */
  work: Shelf;
  /** Copies of what the server has. It goes when the sign-in ends, however that happens. */
  cache: Shelf;
}

type Area = 'work' | 'cache';
const areas: Area[] = ['work', 'cache'];

let held: ({ vault: Vault } & Record<Area, { close: () => Promise<void> }>) | undefined;

async function close(area: Area) {
  await held?.[area].close();
}

const destroy = (area: Area) => attempt(() => sealedStorage.destroy(area));

/** Someone who now says that the browser is not theirs takes their unsent work into memory. */
async function takeWorkOffDevice(customerId: string, into: Shelf) {
  if (!(await sealedStorage.exists('work'))) return;
  await copyShelf(createShelf(await onDevice('work', customerId)).shelf, into);
}

/** Throws while the device's storage or its keychain cannot be read; nothing is lost by that. */
export async function openVault(customerId: string, { lasting }: { lasting: boolean }) {
  const before = held?.vault;
  if (before?.lasting) await Promise.all(areas.map(close));
  const open = async (area: Area) =>
    createShelf(lasting ? await onDevice(area, customerId) : inMemory());
  const [work, cache] = await Promise.all([open('work'), open('cache')]);

  if (before?.customerId === customerId && !before.lasting) {
    await copyShelf(before.work, work.shelf);
  }
  if (!lasting) {
    // Work that could not be read stays where it is, or a passing fault would lose it.
    const taken = await attempt(() => takeWorkOffDevice(customerId, work.shelf));
    await Promise.all([taken.status === 'ok' && destroy('work'), destroy('cache')]);
  }
  const vault: Vault = { customerId, lasting, work: work.shelf, cache: cache.shelf };
  held = { vault, work, cache };
  return vault;
}

/** For a sign-in that the server has ended. */
export async function wipeCache() {
  await close('cache');
  await destroy('cache');
}

export async function wipeVault() {
  await Promise.all(areas.map(close));
  held = undefined;
  await Promise.all(areas.map(destroy));
}
