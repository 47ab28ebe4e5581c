import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createEmitter } from '../../mobile/src/platform/subscriptions';
import { createFakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePhotos } from './fakePhotos';
import { createFakeKeyValueStore, createFakeTokenStore } from './fakeStorage';

function createFakeLifecycle() {
  const changes = createEmitter();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setInForeground(value) {
      isInForeground = value;
      changes.emit(value);
    },
  };
}

function createFakeLinks() {
  const { emit, subscribe } = createEmitter();
  const links = {
    initialUrl: null,
    getInitialUrl: async () => links.initialUrl,
    emitUrl: emit,
    subscribe,
    openUrl: jest.fn(async () => {}),
  };
  return links;
}

/** Returns a `Platform` whose members also have the controls and records that tests use. */
export function createFakePlatform(server, network) {
  const { clock } = server;

  return {
    ...createFakePhotos(),
    config: { apiUrl: network.url, linkHost: 'nabura.example', appVersion: '1.0.0' },
    AuthenticatedImage: props => <View testID="image" {...props} />,
    clock,
    crashReporter: { setCollectionEnabled: jest.fn(), recordError: jest.fn() },
    createSocket: server.sockets.createSocket,
    datePicker: { presentation: 'dialog', openDialog: jest.fn(async () => null) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    location: createFakeLocation(clock),
    maps: { MapView: FakeMapView, setTelemetryEnabled: jest.fn() },
    network,
    notifications: createFakeNotifications(clock),
    random: { createUuid: randomUUID, getFraction: jest.fn(() => 0.5) },
    sharing: {
      shareMessage: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
    },
    system: {
      getPreferredLocales: jest.fn(() => ['en-GB']),
      applyThemePreference: jest.fn(),
      hideSplashScreen: jest.fn(),
      openAppSettings: jest.fn(),
      setKeepAwake: jest.fn(),
    },
    tokenStore: createFakeTokenStore(),
  };
}
