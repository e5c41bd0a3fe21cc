import { File, type Directory } from 'expo-file-system';
import { preferences } from '../preferences';
import { randomUUID } from '../random';
import type { Cipher } from './cipher';

// On Android, AsyncStorage holds 6 MB in all, and cannot read back a row of more than about 2 MB.
const rowLimit = 256 * 1024;
const storeLimit = 1.5 * 1024 * 1024;
const pointer = 'file:';

const prefixOf = (store: string) => `sealed.${store}.`;
const rowsOf = async (store: string) =>
  (await preferences.getAllKeys()).filter((row) => row.startsWith(prefixOf(store)));

export const removeRecords = async (store: string) => preferences.multiRemove(await rowsOf(store));

/** Each record is a row of AsyncStorage. Past the limits, the row only points to a file. */
export function recordsOf(store: string, cipher: Cipher, overflow: Directory) {
  const rows = new Map<string, { size: number; file?: File }>();
  const describe = (value: string) => ({
    size: value.length,
    file: value.startsWith(pointer) ? new File(overflow, value.slice(pointer.length)) : undefined,
  });

  function hasRoom(name: string, size: number) {
    let total = size - (rows.get(name)?.size ?? 0);
    for (const row of rows.values()) total += row.size;
    return size <= rowLimit && total <= storeLimit;
  }

  function forget(name: string) {
    const file = rows.get(name)?.file;
    if (file?.exists) file.delete();
    rows.delete(name);
  }

  async function read(row: string, value: string) {
    const name = row.slice(prefixOf(store).length);
    const { file, size } = describe(value);
    rows.set(name, { file, size });
    const content = await cipher.unseal(name, file?.exists ? await file.bytes() : value);
    return content ? [[name, new TextDecoder().decode(content)] as const] : [];
  }

  return {
    async readRecords() {
      const stored = await preferences.multiGet(await rowsOf(store));
      const records = await Promise.all(stored.map(([row, value]) => read(row, value ?? '')));
      const inUse = new Set([...rows.values()].map(({ file }) => file?.name));
      for (const file of overflow.list()) if (!inUse.has(file.name)) file.delete();
      return new Map(records.flat());
    },

    // The row changes last and at once, so an app that is killed keeps the old record or the new.
    async writeRecord(name: string, text: string) {
      const sealed = await cipher.seal(name, new TextEncoder().encode(text));
      const fits = hasRoom(name, Math.ceil(sealed.combinedSize / 3) * 4);
      const value = fits ? await sealed.combined('base64') : pointer + randomUUID();
      const row = describe(value);
      await row.file?.write(await sealed.combined());
      await preferences.setItem(prefixOf(store) + name, value);
      forget(name);
      rows.set(name, row);
    },

    async removeRecord(name: string) {
      await preferences.removeItem(prefixOf(store) + name);
      forget(name);
    },
  };
}
