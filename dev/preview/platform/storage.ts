import type { Credentials, KeyValueStore, TokenStore } from '../../../mobile/src/platform/storage';
import { APP_STORAGE_KEY_PREFIX, CREDENTIALS_STORAGE_KEY } from '../device/storageKeys';

export function readStoredJson<Value>(key: string): Value | null {
  return JSON.parse(sessionStorage.getItem(key) ?? 'null') as Value | null;
}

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
  readCredentials: async () => readStoredJson<Credentials>(CREDENTIALS_STORAGE_KEY),
  writeCredentials: async credentials =>
    sessionStorage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => {
    sessionStorage.removeItem(CREDENTIALS_STORAGE_KEY);
    // In a browser, React Navigation would reopen the last screen after the next sign-in.
    window.history.replaceState(null, '', '/');
  },
};
