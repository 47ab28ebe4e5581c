import { formatInviteCode } from '@nabura/domain/invites';
import { DAY_MS } from '@nabura/domain/time';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { readAllIds } from '../factories/contributions';
import { createInvite } from '../factories/invites';
import { banPerson, createProject } from '../factories/projects';
import { createResident } from '../factories/users';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { enterText, pressButton } from '../support/interactions';
import { completeProfileSetup, signInInApp } from '../support/onboardingSteps';

const WELCOME_TEXT = 'Welcome to Greener Canal Street';

async function startWithInvite() {
  const environment = await startEnvironment();
  const { project, organiser } = await createProject(environment.server);
  const invite = await createInvite(organiser, project);
  const account = await createResident(environment.server);
  return { ...environment, project, organiser, invite, account };
}

async function scanCode(text) {
  await pressButton('Scan QR code');
  await fireEventAsync(await screen.findByTestId('code-scanner'), 'codeScanned', text);
}

describe('an invite link', () => {
  test('check 11: a code older than 30 days shows "Invite no longer valid"', async () => {
    const { platform, clock, invite, account } = await startWithInvite();
    clock.advanceTime(30 * DAY_MS + 1);

    await launchApp(platform, { account, url: invite.url });

    expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
    expect(await readAllIds(account, '/me/projects')).toEqual([]);
  });

  test('joins and opens the project while the app runs', async () => {
    const { platform, invite, account } = await startWithInvite();
    await launchApp(platform, { account });
    await screen.findByRole('tab', { name: 'Projects' });

    await changeDevice(() => platform.links.emitUrl(invite.url));

    expect(await screen.findByRole('button', { name: 'Leave project' })).toBeOnTheScreen();
  });

  test('is applied after sign-in and Profile setup, across a restart', async () => {
    const { server, platform, invite } = await startWithInvite();
    await launchApp(platform, { url: invite.url });
    await restartApp(platform);

    await signInInApp(server, 'newcomer@example.org');
    await completeProfileSetup('Nina');
    await pressButton('Not now');

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  test('that is opened offline is applied on reconnection', async () => {
    const { platform, invite, account } = await startWithInvite();
    platform.network.setOnline(false);
    await launchApp(platform, { account, url: invite.url });
    await screen.findByText('You’re offline');

    await changeDevice(() => platform.network.setOnline(true));

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  test('tells a banned person why it does not work', async () => {
    const { platform, project, organiser, invite, account } = await startWithInvite();
    await banPerson(organiser, project, account);

    await launchApp(platform, { account, url: invite.url });

    expect(await screen.findByText(/^You can no longer take part/)).toBeOnTheScreen();
  });
});

describe('"Use an invite"', () => {
  async function openInviteEntry() {
    const context = await startWithInvite();
    await launchApp(context.platform, { account: context.account, url: 'nabura://projects' });
    await pressButton('Use an invite');
    return context;
  }

  test('accepts a code typed in lower case', async () => {
    const { invite } = await openInviteEntry();

    await enterText('Invite code', formatInviteCode(invite.code).toLowerCase());
    await pressButton('Join');

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  test('explains a code that is too short', async () => {
    await openInviteEntry();

    await enterText('Invite code', 'abc');
    await pressButton('Join');

    expect(await screen.findByText('An invite code has 8 letters and digits')).toBeOnTheScreen();
  });

  test('accepts a scanned invite', async () => {
    const { invite } = await openInviteEntry();

    await scanCode(invite.url);

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  test('opens a scanned permanent link without joining', async () => {
    const { project, account } = await openInviteEntry();

    await scanCode(`https://nabura.example/project/${project.id}`);

    expect(await screen.findByText(project.description)).toBeOnTheScreen();
    expect(await readAllIds(account, '/me/projects')).toEqual([]);
  });

  test('points to typing when the camera is blocked', async () => {
    const { platform } = await openInviteEntry();
    platform.camera.permission.status = 'blocked';

    await pressButton('Scan QR code');

    expect(await screen.findByText(/^Camera access is off/)).toBeOnTheScreen();
  });
});

describe('the Invite screen', () => {
  async function openInviteScreen(inviteAgeMs = 0) {
    const context = await startWithInvite();
    const { platform, clock, project, organiser } = context;
    clock.advanceTime(inviteAgeMs);
    await launchApp(platform, { account: organiser, url: `nabura://project/${project.id}/invite` });
    await screen.findByRole('button', { name: 'Share invite' });
    return context;
  }

  test("shares the link of the user's recent invite", async () => {
    const { platform, invite } = await openInviteScreen();

    await pressButton('Share invite');

    expect(platform.sharing.shareMessage).toHaveBeenCalledWith(expect.stringContaining(invite.url));
  });

  test('creates one new invite when the last one expires soon', async () => {
    const { server } = await openInviteScreen(25 * DAY_MS);

    expect(server.tables.invites).toHaveLength(2);
    expect(screen.getByText(formatInviteCode(server.tables.invites[1].code))).toBeOnTheScreen();
  });

  test('replaces a revoked invite', async () => {
    const { server, invite } = await openInviteScreen();

    await pressButton('Revoke and get a new code');
    await pressButton('Revoke');

    const link = await screen.findByText(new RegExp(`/invite/(?!${invite.code})`));
    expect(server.tables.invites).toHaveLength(1);
    expect(link).toHaveTextContent(server.tables.invites[0].code, { exact: false });
  });
});
