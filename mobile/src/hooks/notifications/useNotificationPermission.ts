import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import type { CollectionDefinition } from '../../offline/recordStorage';
import type { PermissionResult } from '../../platform/permissions';
import { SINGLETON_RECORD_ID } from '../../store/accountStorage';
import { findRecording } from '../../store/traces/recordingStorage';
import { useCurrentUser } from '../useCurrentUser';
import { useCollection, useStoredRecord } from '../useStoredRecords';

/** The last known answer. It has no record until the permission is requested or found granted. */
const PERMISSION_COLLECTION: CollectionDefinition<PermissionResult> = {
  name: 'notificationPermission',
  isKeptAfterSignOut: true,
};

export function useStoredPermission(): PermissionResult | undefined {
  return useStoredRecord(PERMISSION_COLLECTION, SINGLETON_RECORD_ID);
}

export function useNotificationPermission() {
  const { notifications, system } = usePlatform();
  const collection = useCollection(PERMISSION_COLLECTION);
  const permission = useStoredPermission();
  // Android reports a permission dialog as leaving the app, which stops a trace.
  const canRequest = !findRecording(useAccount().storage);

  /** Opens the system settings when the system no longer prompts. */
  async function requestPermission(): Promise<void> {
    if (permission === 'blocked') {
      system.openAppSettings();
    } else {
      await collection.putRecord(SINGLETON_RECORD_ID, await notifications.requestPermission());
    }
  }

  return { permission, canRequest, requestPermission };
}

/**
 * Returns a function to call after an action that makes notifications of `category` useful. It
 * prompts only the first time.
 */
export function useOfferNotifications(): (category: 'reminders' | 'zoneAlerts') => void {
  const { crashReporter } = usePlatform();
  const { mutedNotificationCategories } = useCurrentUser();
  const { permission, canRequest, requestPermission } = useNotificationPermission();

  return function offerNotifications(category) {
    if (!permission && canRequest && !mutedNotificationCategories.includes(category)) {
      requestPermission().catch(crashReporter.recordError);
    }
  };
}

/** Picks up a change that the user makes in the system settings. */
export function useNotificationPermissionSync(): void {
  const { crashReporter, lifecycle, notifications } = usePlatform();
  const collection = useCollection(PERMISSION_COLLECTION);

  useEffect(() => {
    async function storePermission() {
      const isGranted = await notifications.hasPermission();
      if (isGranted !== (collection.getRecord(SINGLETON_RECORD_ID) === 'granted')) {
        await collection.putRecord(SINGLETON_RECORD_ID, isGranted ? 'granted' : 'blocked');
      }
    }

    function refreshPermission() {
      storePermission().catch(crashReporter.recordError);
    }

    refreshPermission();
    return lifecycle.subscribe(refreshPermission);
  }, [collection, crashReporter, lifecycle, notifications]);
}
