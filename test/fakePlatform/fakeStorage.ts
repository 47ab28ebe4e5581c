export function createFakeKeyValueStore() {
  const entries = new Map();

  const store = {
    entries,
    /** Makes `setItem` reject, as a full disk does. */
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),

    async setItem(key, value) {
      if (store.isFull) {
        throw new Error('database or disk is full');
      }
      entries.set(key, value);
    },
  };
  return store;
}

export function createFakeTokenStore() {
  const store = {
    credentials: null,
    readCredentials: async () => store.credentials,

    async writeCredentials(credentials) {
      store.credentials = credentials;
    },

    async clearCredentials() {
      store.credentials = null;
    },
  };
  return store;
}
