/** AsyncStorage in memory. Writes past `capacity` characters are refused, as a browser refuses them. */
export function createMemoryStorage(entries = {}) {
  const items = new Map(Object.entries(entries));
  const storage = {
    items,
    capacity: Infinity,
    size: () => [...items].reduce((sum, [key, text]) => sum + key.length + text.length, 0),
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    async setItem(key, text) {
      const growth = text.length - (items.get(key)?.length ?? -key.length);
      if (growth > 0 && storage.capacity !== Infinity && storage.size() + growth > storage.capacity) {
        throw new Error('QuotaExceededError');
      }
      items.set(key, text);
    },
  };
  return storage;
}
