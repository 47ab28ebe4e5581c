import type { Credentials, KeyValueStore, TokenStore } from '../../../mobile/src/platform/storage';
import { APP_STORAGE_KEY_PREFIX, CREDENTIALS_STORAGE_KEY } from '../device/storageKeys';

export const keyValueStore: KeyValueStore = {
  getAllKeys: async () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(APP_STORAGE_KEY_PREFIX))
      .map(key => key.slice(APP_STORAGE_KEY_PREFIX.length)),
  getMany: async keys =>
    Object.fromEntries(
      keys.map(key => [key, sessionStorage.getItem(APP_STORAGE_KEY_PREFIX + key)]),
    ),
  setItem: async (key, value) => sessionStorage.setItem(APP_STORAGE_KEY_PREFIX + key, value),
  removeMany: async keys =>
    keys.forEach(key => sessionStorage.removeItem(APP_STORAGE_KEY_PREFIX + key)),
};

export const tokenStore: TokenStore = {
  readCredentials: async () =>
    JSON.parse(sessionStorage.getItem(CREDENTIALS_STORAGE_KEY) ?? 'null') as Credentials | null,
  writeCredentials: async credentials =>
    sessionStorage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => sessionStorage.removeItem(CREDENTIALS_STORAGE_KEY),
};
