import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

import { setOperatingSystem } from '../../../test/native/fakes/operatingSystem';

// The library's own JavaScript runs over this native module.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
const { locationProvider } = require('./geolocation');

const POSITION = { coords: { latitude: 52.09, longitude: 5.12, accuracy: 8 }, timestamp: 1000.4 };
const SAMPLE = { lat: 52.09, lng: 5.12, accuracyM: 8, timestampMs: 1000 };

function startWatch() {
  const listeners = { onSample: jest.fn(), onError: jest.fn() };
  return {
    ...listeners,
    stopWatch: locationProvider.startWatch({ accuracy: 'high', ...listeners }),
  };
}

test.each([
  ['granted', 'granted'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
  ['disabled', 'blocked'],
])('maps the iOS when-in-use status %s to %s', async (status, expectedResult) => {
  nativeModule.requestAuthorization.mockResolvedValue(status);

  expect(await locationProvider.requestPermission()).toBe(expectedResult);
  expect(nativeModule.requestAuthorization).toHaveBeenLastCalledWith('whenInUse');
});

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'blocked'],
])(
  'maps the Android statuses fine %s and coarse %s to %s',
  async (fine, coarse, expectedResult) => {
    setOperatingSystem('android');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    });

    expect(await locationProvider.requestPermission()).toBe(expectedResult);
  },
);

test('resolves with the current position as a sample', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) => onSuccess(POSITION));

  expect(await locationProvider.getCurrentSample()).toEqual(SAMPLE);
});

test.each([
  ['android', 1, 'Location permission not granted.', 'denied'],
  ['android', 2, 'No location provider available.', 'disabled'],
  ['android', 5, 'Location settings are not satisfied.', 'unavailable'],
  ['ios', 2, 'Location service is turned off', 'disabled'],
  ['ios', 2, 'Unable to retrieve location due to a network failure', 'unavailable'],
  ['ios', 3, 'Location request timed out', 'timeout'],
])('maps the %s error %d "%s" to %s', async (operatingSystem, code, message, expectedCode) => {
  setOperatingSystem(operatingSystem);
  nativeModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({ code, message }),
  );

  await expect(locationProvider.getCurrentSample()).rejects.toMatchObject({ code: expectedCode });
});

test('watches every second with the provider that opens no dialog', () => {
  startWatch().stopWatch();

  expect(nativeModule.startObserving).toHaveBeenLastCalledWith({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    forceLocationManager: true,
  });
});

test('delivers samples until the watch is stopped', () => {
  const { onSample, stopWatch } = startWatch();

  DeviceEventEmitter.emit('geolocationDidChange', POSITION);
  stopWatch();
  DeviceEventEmitter.emit('geolocationDidChange', POSITION);

  expect(onSample.mock.calls).toEqual([[SAMPLE]]);
});

test('stopping an earlier watch again does not stop the current watch', () => {
  const earlierWatch = startWatch();
  earlierWatch.stopWatch();
  const currentWatch = startWatch();

  earlierWatch.stopWatch();
  DeviceEventEmitter.emit('geolocationDidChange', POSITION);
  currentWatch.stopWatch();

  expect(currentWatch.onSample).toHaveBeenCalledTimes(1);
});
