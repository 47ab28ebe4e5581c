import { openSession } from '../../mobile/src/store/session';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { createFakeClock } from '../fakePlatform/fakeClock';
import { startFakeNetwork } from '../fakePlatform/fakeNetwork';
import { startFakeServer } from '../fakeServer/startFakeServer';

const teardownSteps = [];

afterEach(async () => {
  for (const runStep of teardownSteps.splice(0).reverse()) {
    await runStep();
  }
});

export function runAfterTest(step) {
  teardownSteps.push(step);
}

/** Starts an empty fake server and a device with a fresh install. Both stop after the test. */
export async function startEnvironment() {
  const clock = createFakeClock();
  const server = await startFakeServer({ clock });
  const network = await startFakeNetwork(server);
  runAfterTest(server.stop);
  runAfterTest(network.stop);

  return { clock, server, platform: createFakePlatform(server, network) };
}

/** Leaves the device as it is after `account` has signed in and answered the location prompt. */
export async function storeSignIn(platform, account, settings = {}) {
  const { locationPermission = 'granted' } = settings;
  platform.location.permission.status = locationPermission;

  const session = await openSession(platform);
  await session.deviceSettings.updateSettings({ locationPermission });
  await session.signIn(account);
  await session.deviceSettings.updateSettings(settings);
  session.close();
}
