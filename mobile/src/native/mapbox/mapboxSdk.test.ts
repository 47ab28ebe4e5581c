import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import { createMapboxSdk } from './mapboxSdk';

jest.mock('@rnmapbox/maps', () => require('../../../../test/native/fakes/mapbox'));

const store = createAsyncStorage('mapbox');

async function launchSdk({ hasOptedIn = false } = {}) {
  jest.clearAllMocks();
  const sdk = createMapboxSdk('pk.token', store);
  if (hasOptedIn) {
    sdk.setTelemetryEnabled(true);
  }

  sdk.initializeSdk();
  await new Promise(setImmediate);
  return sdk;
}

beforeEach(() => store.clear());

test('is not ready, and does not set telemetry, until the token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  const sdk = await launchSdk({ hasOptedIn: true });

  expect(sdk.isReady()).toBe(false);
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('switches telemetry off by default', async () => {
  await launchSdk();

  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('applies a change of the setting at once', async () => {
  const sdk = await launchSdk({ hasOptedIn: true });

  sdk.setTelemetryEnabled(false);

  expect(setTelemetryEnabled.mock.calls).toEqual([[true], [false]]);
});

test('does not repeat an opt-in at the next launch', async () => {
  await launchSdk({ hasOptedIn: true });

  await launchSdk({ hasOptedIn: true });

  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});
