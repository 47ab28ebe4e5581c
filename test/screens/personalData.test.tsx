import { screen, waitFor } from '@testing-library/react-native';

import { createComment } from '../factories/contributions';
import {
  launchOnSettings,
  openSettings,
  sendSupportMessage,
  signOutInApp,
} from '../support/accountSteps';
import { changeDevice, launchApp } from '../support/app';
import { launchAsMember, postContribution } from '../support/contributionSteps';
import { enterText, openTab, pressButton, pressControl } from '../support/interactions';
import { signInInApp } from '../support/onboardingSteps';

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

function listStorageKeys(platform, account) {
  return [...platform.keyValueStore.entries.keys()].filter(key => key.includes(account.user.id));
}

test('"Download my data" shares the zip export', async () => {
  const { platform } = await launchOnSettings();

  await pressButton('Download my data');

  await waitFor(() =>
    expect(platform.sharing.shareDownload).toHaveBeenCalledWith(
      { fileName: 'nabura-data.zip', mimeType: 'application/zip' },
      `${platform.config.apiUrl}/me/export?format=zip`,
      platform.tokenStore.credentials.accessToken,
    ),
  );
});

describe('account deletion', () => {
  test('sends no request when the confirmation is cancelled', async () => {
    const { platform } = await launchOnSettings();
    await pressButton('Request data deletion');

    await pressButton('Delete my account');
    await pressButton('Cancel');

    expect(platform.network.listRequests('POST', '/me/deletion-request')).toEqual([]);
  });

  test('erases the data that a sign-out keeps on the phone', async () => {
    const { platform, member } = await launchOnSettings();
    platform.network.interceptRequests(({ path }) =>
      path === '/support-messages' ? 503 : undefined,
    );
    await sendSupportMessage('Where is the map?');

    await pressButton('Request data deletion');
    await confirmDeletion();

    await screen.findByText(/^Your account is closed/);
    expect(listStorageKeys(platform, member)).toEqual([]);
    expect(platform.tokenStore.credentials).toBeNull();
  });

  test('completes on a retry after the response was lost', async () => {
    const { platform, member } = await launchOnSettings();
    await pressButton('Request data deletion');
    platform.network.interceptRequests(({ method }) =>
      method === 'POST' ? 'dropResponse' : undefined,
    );
    await confirmDeletion();
    await screen.findByText(/^We couldn’t reach Nabura/);

    platform.network.interceptRequests();
    await confirmDeletion();

    await screen.findByText('This account is being deleted.');
    await waitFor(() => expect(listStorageKeys(platform, member)).toEqual([]));
  });

  test('erases the data on the phone when the deletion was requested elsewhere', async () => {
    const { platform, member } = await launchOnSettings();
    await member.client.post('/me/deletion-request', { shouldDeleteContent: false });

    await pressControl('radio', 'Dark');

    await screen.findByText('This account is being deleted.');
    await waitFor(() => expect(listStorageKeys(platform, member)).toEqual([]));
    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  });

  test('shows "former member" on the contribution and comment to another user', async () => {
    const { platform, member, organiser, contribution } = await launchOnSettings();
    await createComment(member, contribution, 'I can help plant them.');
    await pressButton('Request data deletion');
    await confirmDeletion();
    await screen.findByText(/^Your account is closed/);
    await screen.unmountAsync();

    await launchApp(platform, {
      account: organiser,
      url: `nabura://contribution/${contribution.id}`,
    });

    await screen.findByText('I can help plant them.');
    expect(screen.getAllByText(/former member/)).toHaveLength(2);
    expect(screen.queryByText(/Robin/)).toBeNull();
  });

  test('deletes the contributions when the user chooses so', async () => {
    const { organiser, contribution } = await launchOnSettings();
    await pressButton('Request data deletion');

    await pressControl('checkbox', 'Also delete my contributions and comments');
    await confirmDeletion();

    await screen.findByText(/^Your account is closed/);
    const response = await organiser.client.get(`/contributions/${contribution.id}`);
    expect(response.status).toBe(404);
  });
});

describe('sign-out', () => {
  test('says what happens to an unsent item', async () => {
    const { platform } = await launchOnSettings();
    await changeDevice(() => platform.network.setOnline(false));
    await sendSupportMessage('Where is the map?');

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 item hasn’t been sent. It waits here/)).toBeOnTheScreen();
  });
});

describe('another account on the same phone', () => {
  const ZONE_LABEL = 'Allotment';
  const REPORT_TITLE = 'Losse stoeptegel';

  /** The member sets a privacy zone, queues a report offline and signs out. The organiser signs in. */
  async function switchToOrganiser() {
    const fixture = await launchAsMember();
    const { server, platform, organiser } = fixture;

    await changeDevice(() => platform.network.setOnline(false));
    await postContribution('Report', REPORT_TITLE);
    await pressButton('Back');

    await openSettings();
    await pressButton('Privacy zones');
    await pressButton('Add a privacy zone');
    await enterText('Name', ZONE_LABEL);
    await pressButton('Save');
    await screen.findByText('Privacy zone saved');
    await pressButton('Back');
    await signOutInApp();

    await changeDevice(() => platform.network.setOnline(true));
    await signInInApp(server, organiser.user.email);
    await screen.findByText('Nothing here yet');
    return fixture;
  }

  test('sees no profile, unsent item or privacy zone of the previous account', async () => {
    await switchToOrganiser();

    await openTab('Me');
    await screen.findByText('Everything has been sent');
    expect(screen.queryByText('Robin Visser')).toBeNull();
    expect(screen.queryByText(REPORT_TITLE)).toBeNull();

    await pressButton('Settings');
    await pressButton('Privacy zones');
    await screen.findByText('Keep your home off the map');
    expect(screen.queryByText(ZONE_LABEL)).toBeNull();
  });

  test('leaves the queued report to be sent by its author', async () => {
    const { server, platform, member } = await switchToOrganiser();
    await openSettings();
    await signOutInApp();
    expect(platform.network.listRequests('POST', '/contributions')).toEqual([]);

    await signInInApp(server, member.user.email);

    await waitFor(() =>
      expect(server.tables.contributions).toMatchObject([
        { title: REPORT_TITLE, authorId: member.user.id },
      ]),
    );
  });
});
