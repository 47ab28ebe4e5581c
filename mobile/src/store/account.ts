import type { User } from '@nabura/domain/users';
import { shallowEqual } from 'react-redux';

import { createApiClient } from '../api/apiClient';
import { createRealtimeClient } from '../api/realtimeClient';
import { createTokenManager } from '../api/tokenManager';
import { roundPosition } from '../location/coarsePosition';
import { createLocationTracker } from '../location/locationTracker';
import type { DeviceSettingsStore } from '../offline/deviceSettings';
import { createOutbox } from '../offline/outbox';
import { createPhotoLibrary } from '../offline/photoLibrary';
import type { RecordStorage } from '../offline/recordStorage';
import type { Platform } from '../platform/platform';
import type { Credentials } from '../platform/storage';
import { COARSE_POSITION_COLLECTION, SINGLETON_RECORD_ID, USER_COLLECTION } from './accountStorage';
import { baseApi, invalidateAllQueries } from './baseApi';
import { createCachePersistence } from './cachePersistence';
import { sendOutboxItem } from './outbox/kindRegistry';
import { createAccountStore } from './store';

interface AccountSources {
  user: User;
  credentials: Credentials;
  storage: RecordStorage;
  deviceSettings: DeviceSettingsStore;
}

export type Account = ReturnType<typeof openAccount>;

/** Creates and connects everything that belongs to one signed-in account. */
export function openAccount(platform: Platform, sources: AccountSources) {
  const { user, credentials, storage, deviceSettings } = sources;
  const { crashReporter, lifecycle, network } = platform;
  const storedUser = storage.getCollection(USER_COLLECTION);
  const storedPosition = storage.getCollection(COARSE_POSITION_COLLECTION);

  const tokens = createTokenManager(platform, credentials);
  const apiClient = createApiClient(platform, tokens);
  const realtime = createRealtimeClient(platform, tokens);
  const { locationPermission } = deviceSettings.getSettings();
  const locationTracker = createLocationTracker(platform, locationPermission);

  const cache = createCachePersistence(platform, storage);
  const store = createAccountStore(user, { apiClient, getCoarsePosition }, cache.middleware);
  const outbox = createOutbox(platform, storage, {
    uploadPhoto: apiClient.uploadPhoto,
    sendItem: item => sendOutboxItem(item, { dispatch: store.dispatch, storage }),
  });

  function getCoarsePosition() {
    return storedPosition.getRecord(SINGLETON_RECORD_ID) ?? null;
  }

  function saveUser() {
    const currentUser = store.getState().session.user;
    if (currentUser !== storedUser.getRecord(SINGLETON_RECORD_ID)) {
      storedUser.putRecord(SINGLETON_RECORD_ID, currentUser).catch(crashReporter.recordError);
    }
  }

  function saveLocationPermission() {
    const { permission } = locationTracker.getState();
    if (permission !== deviceSettings.getSettings().locationPermission) {
      const changes = { locationPermission: permission };
      deviceSettings.updateSettings(changes).catch(crashReporter.recordError);
    }
  }

  function updateCoarsePosition() {
    const { permission, position } = locationTracker.getState();
    const coarsePosition = position && roundPosition(position);
    const isAwaitingFix = permission === 'granted' && !position;

    if (!isAwaitingFix && !shallowEqual(coarsePosition, getCoarsePosition())) {
      storedPosition
        .putRecord(SINGLETON_RECORD_ID, coarsePosition)
        .catch(crashReporter.recordError);
      store.dispatch(baseApi.util.invalidateTags(['Position']));
    }
  }

  function isActive() {
    return network.isOnline() && lifecycle.isInForeground();
  }

  function handleActivityChange() {
    realtime.setEnabled(isActive());
    outbox.sendAllItems();
    if (isActive()) {
      store.dispatch(invalidateAllQueries());
    }
  }

  const subscriptions = [
    store.subscribe(saveUser),
    locationTracker.subscribe(saveLocationPermission),
    locationTracker.subscribe(updateCoarsePosition),
    network.subscribe(handleActivityChange),
    lifecycle.subscribe(handleActivityChange),
    realtime.subscribeToReconnection(() => store.dispatch(invalidateAllQueries())),
  ];

  store.dispatch(cache.restoreQueries());
  realtime.setEnabled(isActive());
  outbox.sendAllItems();

  function closeAccount() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    outbox.close();
    realtime.setEnabled(false);
    locationTracker.close();
    tokens.close();
    store.dispatch(baseApi.util.resetApiState());
  }

  return {
    userId: user.id,
    apiClient,
    locationTracker,
    outbox,
    photoLibrary: createPhotoLibrary(platform, storage),
    realtime,
    storage,
    store,
    tokens,
    close: closeAccount,
  };
}
