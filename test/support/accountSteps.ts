import { screen } from '@testing-library/react-native';

import { createProjectWithContribution } from '../factories/contributions';
import { launchApp } from './app';
import { startEnvironment } from './environment';
import { enterText, openTab, pressButton } from './interactions';

/** Launches the app on Settings for the author of one contribution. */
export async function launchOnSettings() {
  const environment = await startEnvironment();
  const fixture = await createProjectWithContribution(environment.server);
  await launchApp(environment.platform, { account: fixture.member, url: 'nabura://settings' });
  await screen.findByRole('heading', { name: 'Settings' });
  return { ...environment, ...fixture };
}

export async function openSettings() {
  await openTab('Me');
  await pressButton('Settings');
}

/** Starts on Settings. */
export async function signOutInApp() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Send me a code');
}

/** Starts and ends on Settings. */
export async function sendSupportMessage(body) {
  await pressButton('Contact support');
  await enterText('Your message', body);
  await pressButton('Send');
  await screen.findByRole('heading', { name: 'Settings' });
}
