/**
 * AsyncStorage on the Map `values`. As on iOS, an operation on several keys is not atomic.
 * `beforeAccess({ operation, key })` is awaited for each key, and can throw to simulate a fault.
 */
export function createMemoryKeyValueStore(values = new Map(), beforeAccess = () => {}) {
  async function getItem(key) {
    await beforeAccess({ operation: 'get', key });
    return values.get(key) ?? null;
  }
  async function setItem(key, text) {
    await beforeAccess({ operation: 'set', key, text });
    values.set(key, text);
  }
  async function removeItem(key) {
    await beforeAccess({ operation: 'remove', key });
    values.delete(key);
  }
  return {
    getItem,
    setItem,
    removeItem,
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    async multiSet(pairs) {
      for (const [key, text] of pairs) await setItem(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
  };
}
