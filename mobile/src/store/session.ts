import type { SignInResult } from '@nabura/domain/auth';
import { hasCompletedProfile } from '@nabura/domain/users';
import type { User } from '@nabura/domain/users';

import { createAuthClient } from '../api/authClient';
import { createCredentials } from '../api/tokenManager';
import { createDeviceSettingsStore, DEFAULT_DEVICE_SETTINGS } from '../offline/deviceSettings';
import { openLinkQueue } from '../offline/linkQueue';
import { openRecordStorage } from '../offline/recordStorage';
import type { RecordStorage } from '../offline/recordStorage';
import type { Platform } from '../platform/platform';
import type { Credentials } from '../platform/storage';
import { createEmitter } from '../platform/subscriptions';
import { openAccount } from './account';
import type { Account } from './account';
import { openAccountStorage, SINGLETON_RECORD_ID, USER_COLLECTION } from './accountStorage';

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Loads the device's state and tracks which account, if any, is signed in. */
export async function openSession(platform: Platform) {
  const { clock, config, crashReporter, keyValueStore, notifications, tokenStore } = platform;
  const authClient = createAuthClient(config.apiUrl);
  const deviceStorage = await openRecordStorage(keyValueStore, 'device');
  const deviceSettings = createDeviceSettingsStore(deviceStorage);
  const linkQueue = await openLinkQueue(platform, deviceStorage);
  const accountChanges = createEmitter();
  let account: Account | null = null;

  function activateAccount(user: User, credentials: Credentials, storage: RecordStorage) {
    account = openAccount(platform, { user, credentials, storage, deviceSettings });
    account.tokens.subscribeToRevocation(({ isAccountDeleted }) =>
      signOut({ shouldEraseData: isAccountDeleted }).catch(crashReporter.recordError),
    );
    accountChanges.emit();
  }

  async function restoreAccount(): Promise<void> {
    // The iOS keychain outlives an uninstall; the app's other storage does not.
    if (!deviceSettings.hasStoredSettings()) {
      await tokenStore.clearCredentials();
      await deviceSettings.updateSettings(DEFAULT_DEVICE_SETTINGS);
    }

    // Android can lose the keystore's key. Signing in again then replaces the unreadable entry.
    const credentials = await tokenStore.readCredentials().catch(crashReporter.recordError);
    if (!credentials) {
      return;
    }

    const storage = await openAccountStorage(platform, credentials.userId);
    const user = storage.getCollection(USER_COLLECTION).getRecord(SINGLETON_RECORD_ID);
    if (user) {
      activateAccount(user, credentials, storage);
    }
  }

  async function signIn({ user, ...tokens }: SignInResult): Promise<void> {
    const credentials = createCredentials(user.id, tokens, clock);
    const storage = await openAccountStorage(platform, user.id);
    await storage.getCollection(USER_COLLECTION).putRecord(SINGLETON_RECORD_ID, user);
    await tokenStore.writeCredentials(credentials);

    if (hasCompletedProfile(user)) {
      const language = deviceSettings.getSettings().language ?? user.language;
      await deviceSettings.updateSettings({ language, theme: user.theme });
    }
    activateAccount(user, credentials, storage);
  }

  /** Keeps the account's privacy zones, drafts and outbox unless `shouldEraseData` is set. */
  async function signOut({ shouldEraseData = false } = {}): Promise<void> {
    if (!account) {
      return;
    }

    const { photoLibrary, storage, tokens, close } = account;
    account = null;
    accountChanges.emit();
    close();

    // Sign-out also works offline. The phone forgets the token, which then expires on the server.
    authClient.revokeToken(tokens.getRefreshToken()).catch(() => undefined);
    await tokenStore.clearCredentials();

    if (shouldEraseData) {
      await photoLibrary.deleteAllPhotos();
      await storage.removeAllRecords();
    } else {
      await storage.removeSessionRecords();
    }
    await notifications.cancelAllNotifications();

    // Consent belongs to the person who gave it.
    await deviceSettings.updateSettings({
      isCrashReportingEnabled: false,
      isMapTelemetryEnabled: false,
    });
  }

  function closeSession() {
    linkQueue.close();
    account?.close();
  }

  await restoreAccount();

  return {
    authClient,
    deviceSettings,
    linkQueue,
    getAccount: () => account,
    subscribeToAccount: accountChanges.subscribe,
    signIn,
    signOut,
    close: closeSession,
  };
}
