import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './netInfo';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(isConnected, isInternetReachable) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable });
}

test('probes the API instead of the default third-party URL', () => {
  createNetwork('https://example.org');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://example.org/health',
  });
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s with isInternetReachable %s is online: %s',
  (isConnected, isReachable, expected) => {
    const network = createNetwork('https://example.org');

    emitState(isConnected, isReachable);

    expect(network.isOnline()).toBe(expected);
  },
);

test('reports a reconnection once', () => {
  const listener = jest.fn();
  createNetwork('https://example.org').subscribe(listener);

  emitState(false, false);
  emitState(true, null);
  emitState(true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
