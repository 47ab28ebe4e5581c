import { screen } from '@testing-library/react-native';

import { readBody } from '../factories/clients';
import { createResident, readMailedCode, signIn } from '../factories/users';
import { launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { enterText, pressButton, pressControl, toggleSwitch } from '../support/interactions';
import { completeProfileSetup, requestCodeInApp, signInInApp } from '../support/onboardingSteps';

const EMAIL = 'resident@example.org';

describe('sign-in', () => {
  test('mails the code in the language chosen on Welcome', async () => {
    const { server, platform } = await startEnvironment();
    await launchApp(platform);

    await pressButton('Language, English');
    await pressControl('radio', 'Nederlands');
    await enterText('E-mailadres', EMAIL);
    await pressButton('Stuur mij een code');

    await screen.findByText('Kijk in je mail');
    expect(server.mails[0].html).toContain('lang="nl"');
  });

  test('shows a field error for an invalid address', async () => {
    const { platform } = await startEnvironment();
    await launchApp(platform);

    await enterText('E-mail address', 'resident@');
    await pressButton('Send me a code');

    expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  });

  test('offers "Try again" and keeps the address when the server is unreachable', async () => {
    const { platform } = await startEnvironment();
    platform.network.interceptRequests(() => 'dropRequest');
    await launchApp(platform);

    await enterText('E-mail address', EMAIL);
    await pressButton('Send me a code');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('accepts a pasted code that contains spaces', async () => {
    const { server, platform } = await startEnvironment();
    await launchApp(platform);
    await requestCodeInApp(EMAIL);

    await enterText('Six-digit code', readMailedCode(server, EMAIL).replace(/\d{3}/g, ' $&'));

    expect(await screen.findByText('Nice to meet you')).toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    const { server, platform } = await startEnvironment();
    await launchApp(platform);
    await requestCodeInApp(EMAIL);
    const wrongCode = readMailedCode(server, EMAIL) === '000000' ? '111111' : '000000';

    await enterText('Six-digit code', wrongCode);

    expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  });

  test('sends a new code on request', async () => {
    const { server, platform } = await startEnvironment();
    await launchApp(platform);
    await requestCodeInApp(EMAIL);

    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way');
    expect(server.mails).toHaveLength(2);
  });

  test('takes a returning user to the Feed whatever the letter case of the address', async () => {
    const { server, platform } = await startEnvironment();
    await createResident(server, { email: EMAIL });
    await launchApp(platform);

    await signInInApp(server, ' Resident@Example.org');

    expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
  });

  test('ignores keychain tokens that survived an uninstall', async () => {
    const { server, platform } = await startEnvironment();
    await launchApp(platform, { account: await createResident(server) });

    platform.keyValueStore.entries.clear();
    await restartApp(platform);

    expect(platform.tokenStore.credentials).toBeNull();
  });
});

describe('Profile setup', () => {
  async function launchAsNewUser() {
    const { server, platform } = await startEnvironment();
    const account = await signIn(server);
    await launchApp(platform, { account, locationPermission: 'undetermined' });
    return { account, platform };
  }

  test('refuses a name of one character', async () => {
    await launchAsNewUser();

    await completeProfileSetup('R');

    expect(await screen.findByText('Use at least 2 characters')).toBeOnTheScreen();
  });

  test('requires the community rules to be accepted', async () => {
    await launchAsNewUser();
    await enterText('Your name', 'Robin');
    await pressControl('checkbox', /^I accept/);
    await pressControl('checkbox', /^I accept/);

    await pressButton('Continue');

    expect(await screen.findByText('Accept the rules to continue')).toBeOnTheScreen();
  });

  test('saves the name and the avatar', async () => {
    const { account } = await launchAsNewUser();
    await pressButton('Add a photo');
    await pressButton('Choose a photo');
    await screen.findByText('Change photo');

    await completeProfileSetup('Robin');

    await screen.findByText('Allow location');
    expect(await readBody(account.client.get('/me'))).toMatchObject({
      displayName: 'Robin',
      avatarUrl: expect.stringContaining('/media/'),
    });
  });

  test('enables crash reports when the user agrees', async () => {
    const { platform } = await launchAsNewUser();
    await toggleSwitch('Send crash reports');

    await completeProfileSetup('Robin');

    await screen.findByText('Allow location');
    expect(platform.crashReporter.setCollectionEnabled.mock.calls).toEqual([[false], [true]]);
  });

  test.each([
    ['Allow location', 1],
    ['Not now', 0],
  ])('reaches the Feed through "%s" with %d location prompts', async (label, promptCount) => {
    const { platform } = await launchAsNewUser();
    await completeProfileSetup('Robin');

    await pressButton(label);

    await screen.findByRole('tab', { name: 'Feed', selected: true });
    expect(platform.location.permission.promptCount).toBe(promptCount);
  });
});
