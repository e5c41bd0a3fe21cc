import { sha256 } from '../device/digest';
import { randomUUID } from '../device/random';
import { sealedStorage } from '../device/sealed-storage';
import type { Bytes, SealedStore } from '../device/sealed-storage/types';

/** Where a shelf keeps things, and the records that were there when it was opened. */
export interface Backing extends Pick<
  SealedStore,
  'listFiles' | 'readFile' | 'writeFile' | 'removeFile'
> {
  records: Map<string, unknown>;
  /** Undefined removes the record. */
  writeRecord(key: string, value: unknown): Promise<void>;
}

export function inMemory(): Backing {
  const files = new Map<string, Bytes>();
  return {
    records: new Map(),
    writeRecord: () => Promise.resolve(),
    listFiles: () => Promise.resolve([...files.keys()]),
    // Copies, because a reader may hand its bytes over to a worker.
    readFile: (name) => Promise.resolve(files.get(name)?.slice()),
    writeFile: (name, content) => Promise.resolve(void files.set(name, content.slice())),
    removeFile: (name) => Promise.resolve(void files.delete(name)),
  };
}

interface Label {
  customerId: string;
  /** Records are filed under a salted hash, so a key may be as personal as its value. */
  salt: string;
}

/** Opens a store for a customer. Whatever another customer left in it is destroyed. */
export async function onDevice(name: string, customerId: string): Promise<Backing> {
  const store = await sealedStorage.open(name);
  const stored = await store.readRecords();
  const found = stored.get('label');
  const label = found ? (JSON.parse(found) as Label) : { customerId, salt: randomUUID() };
  if (label.customerId !== customerId || (!found && stored.size > 0)) {
    await sealedStorage.destroy(name);
    return onDevice(name, customerId);
  }
  if (!found) await store.writeRecord('label', JSON.stringify(label));
  stored.delete('label');

  return {
    ...store,
    records: new Map([...stored.values()].map((text) => JSON.parse(text) as [string, unknown])),
    async writeRecord(key, value) {
      const row = await sha256(label.salt + key);
      if (value === undefined) await store.removeRecord(row);
      else await store.writeRecord(row, JSON.stringify([key, value]));
    },
  };
}
