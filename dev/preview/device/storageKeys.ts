export const DEVICE_STATE_STORAGE_KEY = 'device';
export const CREDENTIALS_STORAGE_KEY = 'keychain';
/** Holds a `SignInResult` until the next start of the app applies it. */
export const PENDING_SIGN_IN_STORAGE_KEY = 'pendingSignIn';
export const APP_STORAGE_KEY_PREFIX = 'app:';
