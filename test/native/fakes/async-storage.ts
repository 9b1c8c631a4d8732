export const storage = {};

export function resetStorage() {
  Object.assign(storage, {
    entries: {},
    isFull: false,
    isCorrupt: false,
    /** Reading one of these rejects, as a row does that exceeds Android's cursor window. */
    unreadableKeys: [],
    onChange() {},
  });
}

async function openDatabase() {
  if (storage.isCorrupt) throw new Error("database disk image is malformed");
}

async function getItem(key) {
  await openDatabase();
  if (storage.unreadableKeys.includes(key)) throw new Error("Row too big to fit into CursorWindow");
  return storage.entries[key] ?? null;
}

export default {
  getItem,
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  async getAllKeys() {
    await openDatabase();
    return Object.keys(storage.entries).sort();
  },
  async setItem(key, text) {
    await openDatabase();
    if (storage.isFull) throw new Error("database or disk is full");
    storage.entries[key] = text;
    storage.onChange();
  },
  async removeItem(key) {
    await openDatabase();
    delete storage.entries[key];
    storage.onChange();
  },
};
