import { requestTestSignIn } from '../../stack/toolsClient';
import type { TestLogin } from '../../testLogins';
import { scannedCodeEmitter } from '../platform/camera';
import { advanceClock } from '../platform/clock';
import { openLink } from '../platform/links';
import { deviceStore } from './deviceState';
import { playRoute, stopRoute } from './routePlayback';
import { PENDING_SIGN_IN_STORAGE_KEY } from './storageKeys';

/** Equivalent to killing the app and starting it again. */
function restartApp(): void {
  deviceStore.setState({ isInForeground: true });
  window.location.replace('/');
}

function reinstallApp(): void {
  sessionStorage.clear();
  restartApp();
}

async function signInAs(login: TestLogin): Promise<void> {
  const result = await requestTestSignIn(window.location.origin, login);
  sessionStorage.setItem(PENDING_SIGN_IN_STORAGE_KEY, JSON.stringify(result));
  restartApp();
}

/** What the frame's controls, the screenshots and the browser tests can do to the device. */
export const deviceControls = {
  store: deviceStore,
  advanceClock,
  openLink,
  playRoute,
  reinstallApp,
  restartApp,
  scanCode: scannedCodeEmitter.emit,
  signInAs,
  stopRoute,
};
export type DeviceControls = typeof deviceControls;

declare global {
  interface Window {
    device: DeviceControls;
  }
}
