import type { SignInResult } from '@nabura/domain/auth';
import { hasCompletedProfile } from '@nabura/domain/users';

import type { Platform } from '../../../mobile/src/platform/platform';
import { openSession } from '../../../mobile/src/store/session';
import { readStoredJson } from '../platform/storage';
import { deviceStore } from './deviceState';
import { PENDING_SIGN_IN_STORAGE_KEY } from './storageKeys';

/** Hands a test login to the app's own session code, as the code entry screen would. */
export async function applyPendingSignIn(platform: Platform): Promise<void> {
  const result = readStoredJson<SignInResult>(PENDING_SIGN_IN_STORAGE_KEY);
  if (!result) {
    return;
  }
  sessionStorage.removeItem(PENDING_SIGN_IN_STORAGE_KEY);

  const session = await openSession(platform);
  await session.signOut();

  // A returning user has already answered the location prompt.
  const { locationPermission } = deviceStore.getState();
  if (hasCompletedProfile(result.user) && locationPermission !== 'undecided') {
    await session.deviceSettings.updateSettings({ locationPermission });
  }
  await session.signIn(result);
  session.close();
}
