/** In-memory storage. `values` is exposed, so that a test can inspect or corrupt it. */
export const createFakeStorage = () => {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (storage.isFull) throw new Error("SQLITE_FULL: database or disk is full");
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
};
