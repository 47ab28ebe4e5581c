import { screen, waitFor } from '@testing-library/react-native';

import { readBody } from '../factories/clients';
import {
  createComment,
  createProjectWithContribution,
  reviewContribution,
} from '../factories/contributions';
import { launchOnSettings, sendSupportMessage } from '../support/accountSteps';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  toggleSwitch,
} from '../support/interactions';

function readUser(account) {
  return readBody(account.client.get('/me'));
}

describe('the Me tab', () => {
  test('shows the official status of an own contribution', async () => {
    const { server, platform } = await startEnvironment();
    const { organiser, member, contribution } = await createProjectWithContribution(server);
    await reviewContribution(organiser, contribution, 'planned');

    await launchApp(platform, { account: member, url: 'nabura://me' });

    expect(await screen.findByRole('button', { name: contribution.title })).toHaveTextContent(
      /Planned · 0 likes/,
    );
  });

  test('shows a contribution that the user commented on', async () => {
    const { server, platform } = await startEnvironment();
    const { organiser, contribution } = await createProjectWithContribution(server);
    await createComment(organiser, contribution);

    await launchApp(platform, { account: organiser, url: 'nabura://me' });

    expect(await screen.findByRole('button', { name: contribution.title })).toHaveTextContent(
      /1 comment/,
    );
  });

  test('counts an unsent item as failed after the server refuses it', async () => {
    const { platform } = await launchOnSettings();
    await changeDevice(() => platform.network.setOnline(false));
    await sendSupportMessage('Where is the map?');
    await pressButton('Back');
    await openTab('Me');
    await screen.findByText('1 item waiting to send');

    platform.network.interceptRequests(({ path }) =>
      path === '/support-messages' ? 400 : undefined,
    );
    await changeDevice(() => platform.network.setOnline(true));

    expect(await screen.findByText('1 item couldn’t be sent')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('saves a new name and photo', async () => {
    const { member } = await launchOnSettings();

    await pressButton('Edit profile');
    await enterText('Your name', 'Robin de Boer');
    await pressButton('Add a photo');
    await pressButton('Choose a photo');
    await screen.findByText('Change photo');
    await pressButton('Save');

    await screen.findByText('Your profile is saved');
    expect(await readUser(member)).toMatchObject({
      displayName: 'Robin de Boer',
      avatarUrl: expect.any(String),
    });
  });

  test('applies a language offline and sends it after reconnecting', async () => {
    const { platform, member } = await launchOnSettings();
    await changeDevice(() => platform.network.setOnline(false));

    await pressButton('Language');
    await pressControl('radio', 'Deutsch');
    await screen.findByRole('heading', { name: 'Einstellungen' });
    await changeDevice(() => platform.network.setOnline(true));

    await waitFor(async () => expect((await readUser(member)).language).toBe('de'));
  });

  test('applies only the chosen theme after a restart', async () => {
    const { platform } = await launchOnSettings();
    await pressControl('radio', 'Dark');
    await screen.findByRole('radio', { name: 'Dark', checked: true });
    platform.system.applyThemePreference.mockClear();

    await restartApp(platform);

    expect(platform.system.applyThemePreference.mock.calls).toEqual([['dark']]);
  });

  test('mutes the categories whose switches are off', async () => {
    const { member } = await launchOnSettings();
    await pressButton('Notifications');

    await toggleSwitch('Likes');
    await toggleSwitch('Reminders');
    await toggleSwitch('Likes');

    await waitFor(async () =>
      expect((await readUser(member)).mutedNotificationCategories).toEqual(['reminders']),
    );
  });

  test('enables crash reports only after consent', async () => {
    const { platform } = await launchOnSettings();

    await toggleSwitch('Send crash reports');

    expect(platform.crashReporter.setCollectionEnabled.mock.calls).toEqual([[false], [true]]);
  });

  test('enables map telemetry only after consent', async () => {
    const { platform } = await launchOnSettings();

    await toggleSwitch('Share map usage');

    expect(platform.maps.setTelemetryEnabled.mock.calls).toEqual([[false], [true]]);
  });

  test('shows the license text of a dependency', async () => {
    await launchOnSettings();

    await pressButton('About Nabura');
    await pressButton('Licences');
    await pressButton('@babel/runtime');

    expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('support', () => {
  async function editMessageAndReconnect(platform, body) {
    await changeDevice(() => platform.links.emitUrl('nabura://unsent'));
    await pressButton(/^More options/);
    await pressButton('Edit');
    await enterText('Your message', body);
    await pressButton('Send');
    await screen.findByText(body);
    await changeDevice(() => platform.network.setOnline(true));
    await screen.findByText('Everything has been sent');
  }

  test('mails a message that was written offline, with Reply-To set', async () => {
    const { server, platform, member } = await launchOnSettings();
    await changeDevice(() => platform.network.setOnline(false));
    await sendSupportMessage('Where is the map?');

    await changeDevice(() => platform.network.setOnline(true));
    await waitFor(() => expect(server.tables.supportMessages).toHaveLength(1));
    await server.runQueuedJobs();

    expect(server.mails.at(-1)).toMatchObject({
      replyTo: member.user.email,
      text: expect.stringContaining('Where is the map?'),
    });
  });

  test('restores a half-written message after a restart', async () => {
    const { platform } = await launchOnSettings();
    await pressButton('Contact support');
    await enterText('Your message', 'Where is');

    await restartApp(platform, { url: 'nabura://settings' });
    await pressButton('Contact support');

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Where is');
  });

  test('sends only the edited version of an unsent message', async () => {
    const { server, platform } = await launchOnSettings();
    await changeDevice(() => platform.network.setOnline(false));
    await sendSupportMessage('Where is the mop?');

    await editMessageAndReconnect(platform, 'Where is the map?');

    expect(server.tables.supportMessages).toMatchObject([{ body: 'Where is the map?' }]);
  });

  test('delivers the edit of a message whose response was lost', async () => {
    const { server, platform } = await launchOnSettings();
    platform.network.interceptRequests(({ path }) =>
      path === '/support-messages' ? 'dropResponse' : undefined,
    );
    await sendSupportMessage('Where is the mop?');
    await changeDevice(() => platform.network.setOnline(false));
    platform.network.interceptRequests();

    await editMessageAndReconnect(platform, 'Where is the map?');

    expect(server.tables.supportMessages.at(-1).body).toBe('Where is the map?');
  });
});
