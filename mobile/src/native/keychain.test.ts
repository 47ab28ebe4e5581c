import { setGenericPassword } from 'react-native-keychain';

import { tokenStore } from './keychain';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

const CREDENTIALS = {
  userId: 'user',
  accessToken: 'access',
  refreshToken: 'refresh',
  accessTokenExpiresAtMs: 1000,
};

beforeEach(() => tokenStore.writeCredentials(CREDENTIALS));

test('reads the credentials that were written', async () => {
  expect(await tokenStore.readCredentials()).toEqual(CREDENTIALS);
});

test('returns null after the credentials are cleared', async () => {
  await tokenStore.clearCredentials();

  expect(await tokenStore.readCredentials()).toBeNull();
});

test('binds the entry to this device without biometrics', () => {
  const [, , options] = setGenericPassword.mock.lastCall;

  expect(options).toMatchObject({ accessible: 'thisDeviceOnly', storage: 'noAuthentication' });
});
