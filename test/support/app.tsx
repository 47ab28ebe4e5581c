import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../mobile/src/App';
import { runAfterTest, storeSignIn } from './environment';

/**
 * Renders the whole app. `account` comes from a user factory, `url` is the link that starts the
 * app, and the other options are device settings such as `locationPermission` or `theme`.
 */
export async function launchApp(platform, { account = null, url = null, ...settings } = {}) {
  if (account) {
    await storeSignIn(platform, account, settings);
  }
  platform.links.initialUrl = url;
  platform.system.hideSplashScreen.mockClear();

  const { unmountAsync } = await renderAsync(<App platform={platform} />);
  runAfterTest(unmountAsync);
  await waitFor(() => expect(platform.system.hideSplashScreen).toHaveBeenCalled());
}

/** Ends the app and starts it again with the same storage. */
export async function restartApp(platform, { url = null } = {}) {
  await screen.unmountAsync();
  await launchApp(platform, { url });
}

/** Runs a change of the device, such as `platform.network.setOnline`, and the renders it causes. */
export async function changeDevice(change) {
  await act(async () => change());
}
