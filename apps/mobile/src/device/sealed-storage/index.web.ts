import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { attempt } from '../result';
import type { Bytes, SealedStorage } from './types';

interface Sealed {
  name: string;
  iv: Bytes;
  content: ArrayBuffer;
}

interface Schema extends DBSchema {
  key: { key: 'key'; value: CryptoKey };
  records: { key: string; value: Sealed };
  files: { key: string; value: Sealed };
}

const databaseOf = (store: string) => `sealed.${store}`;

async function connect(store: string) {
  const database = await openDB<Schema>(databaseOf(store), 1, {
    upgrade(created) {
      created.createObjectStore('key');
      created.createObjectStore('records', { keyPath: 'name' });
      created.createObjectStore('files', { keyPath: 'name' });
    },
    // The store is being destroyed, perhaps by another tab. Writes from here on fail.
    blocking: () => database.close(),
  });
  return database;
}

/** Scripts can use the key but not read it. Of two tabs that start at once, the first one's counts. */
async function keyOf(database: IDBPDatabase<Schema>) {
  const algorithm = { name: 'AES-GCM', length: 256 };
  const fresh = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
  const { store } = database.transaction('key', 'readwrite');
  const stored = await store.get('key');
  if (!stored) await store.add(fresh, 'key');
  return stored ?? fresh;
}

export const sealedStorage: SealedStorage = {
  async open(store) {
    const database = await connect(store);
    const key = await keyOf(database);
    // A browser that is short of room clears other sites first, if it grants this.
    void attempt(() => navigator.storage.persist());
    const gcm = (name: string, iv: Bytes) => ({
      name: 'AES-GCM',
      iv,
      additionalData: new TextEncoder().encode(name),
    });

    async function write(shelf: 'records' | 'files', name: string, plain: Bytes) {
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const content = await crypto.subtle.encrypt(gcm(name, iv), key, plain);
      await database.put(shelf, { name, iv, content });
    }
    const unseal = ({ name, iv, content }: Sealed) =>
      crypto.subtle.decrypt(gcm(name, iv), key, content).then(
        (plain) => new Uint8Array(plain),
        () => undefined,
      );
    async function readRecord(sealed: Sealed) {
      const plain = await unseal(sealed);
      return plain ? [[sealed.name, new TextDecoder().decode(plain)] as const] : [];
    }

    return {
      async readRecords() {
        const records = await Promise.all((await database.getAll('records')).map(readRecord));
        return new Map(records.flat());
      },
      writeRecord: (name, text) => write('records', name, new TextEncoder().encode(text)),
      removeRecord: (name) => database.delete('records', name),
      listFiles: () => database.getAllKeys('files'),
      async readFile(name) {
        const sealed = await database.get('files', name);
        return sealed && unseal(sealed);
      },
      writeFile: (name, content) => write('files', name, content),
      removeFile: (name) => database.delete('files', name),
    };
  },
  exists: async (store) =>
    (await indexedDB.databases()).some(({ name }) => name === databaseOf(store)),
  destroy: (store) => deleteDB(databaseOf(store)),
};
