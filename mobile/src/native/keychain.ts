import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Credentials, TokenStore } from '../platform/storage';

const SERVICE = 'app.nabura.credentials';

/** One entry holds both tokens, so a refresh replaces them atomically. */
export const tokenStore: TokenStore = {
  readCredentials: async () => {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? (JSON.parse(entry.password) as Credentials) : null;
  },

  writeCredentials: async credentials => {
    await setGenericPassword(credentials.userId, JSON.stringify(credentials), {
      service: SERVICE,
      // The iOS default would migrate the entry to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // The other current Android storage types require biometrics.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  clearCredentials: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
};
