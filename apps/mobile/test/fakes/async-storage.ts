// AsyncStorage with Android's limits: 6 MB in all, and a row of over 2 MB fails only when read.
const megabyte = 1024 * 1024;
export const rows = new Map();

async function getItem(key) {
  const value = rows.get(key) ?? null;
  if (value?.length > 2 * megabyte) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export default {
  getItem,
  async setItem(key, value) {
    let total = value.length - (rows.get(key)?.length ?? 0);
    for (const row of rows.values()) total += row.length;
    if (total > 6 * megabyte) throw new Error('database or disk is full');
    rows.set(key, value);
  },
  removeItem: async (key) => void rows.delete(key),
  getAllKeys: async () => [...rows.keys()],
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  clear: async () => rows.clear(),
};
