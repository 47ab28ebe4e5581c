import { DAY_MS } from '@nabura/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import { buildPeriod, createProjectWithEvent, sendRsvp } from '../factories/activities';
import { createProject } from '../factories/projects';
import { fillNewEvent, pickDateTime } from '../support/activitySteps';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { MAX_RETRY_DELAY_MS } from '../../mobile/src/api/backoff';
import { openUnsentItemForm, submitWithLostResponse } from '../support/creationSteps';

async function openEvent(role, getOverrides = () => ({})) {
  const { server, platform } = await startEnvironment();
  const fixture = await createProjectWithEvent(server, getOverrides(server));
  await launchApp(platform, { account: fixture[role], url: `nabura://event/${fixture.event.id}` });
  await screen.findByText('No one yet');
  return { ...fixture, server, platform };
}

async function openProjectEvents() {
  const { server, platform } = await startEnvironment();
  const { project, organiser } = await createProject(server);
  const url = `nabura://events?projectId=${project.id}`;
  await launchApp(platform, { account: organiser, url });
  await screen.findByText('Nothing planned yet');
  return { server, platform, url };
}

describe('RSVP', () => {
  test('shows at once while offline and is sent on reconnection', async () => {
    const { server, platform } = await openEvent('member');
    await changeDevice(() => platform.network.setOnline(false));

    await pressControl('radio', 'Maybe');
    expect(await screen.findByText('0 going · 1 maybe')).toBeOnTheScreen();
    await changeDevice(() => platform.network.setOnline(true));

    await waitFor(() => expect(server.tables.rsvps).toMatchObject([{ answer: 'maybe' }]));
  });

  test('is rolled back with a toast when the server refuses it', async () => {
    const { platform, organiser, path } = await openEvent('member');
    await changeDevice(() => platform.network.setOnline(false));
    await pressControl('radio', 'Going');
    await screen.findByText('Robin Visser · You');

    await organiser.client.patch(path, { isCancelled: true });
    await changeDevice(() => platform.network.setOnline(true));

    expect(await screen.findByText('This event is over or was cancelled.')).toBeOnTheScreen();
    expect(screen.getByText('No one yet')).toBeOnTheScreen();
    expect(screen.queryByText('Robin Visser · You')).toBeNull();
  });

  test('of a neighbour updates the counts and the attendees live', async () => {
    const { organiser, event } = await openEvent('member');

    await changeDevice(() => sendRsvp(organiser, event, 'maybe'));

    expect(await screen.findByText('Olga Smit')).toBeOnTheScreen();
    expect(screen.getByText('0 going · 1 maybe')).toBeOnTheScreen();
  });

  test('shows on the card in the Feed', async () => {
    const { server } = await openEvent('member');
    await pressControl('radio', 'Going');
    await waitFor(() => expect(server.tables.rsvps).toHaveLength(1));

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Street breakfast/ })).toHaveTextContent(
      /· 1 going.*You’re going/,
    );
  });

  test('is not offered once the event is over', async () => {
    await openEvent('member', server => buildPeriod(server, -DAY_MS));

    expect(screen.getByText('This event is over')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Going' })).toBeNull();
  });
});

test('"Add to calendar" shares the calendar file', async () => {
  const { platform, path } = await openEvent('member');

  await pressButton('Add to calendar');

  await waitFor(() =>
    expect(platform.sharing.shareDownload).toHaveBeenCalledWith(
      { fileName: 'nabura.ics', mimeType: 'text/calendar' },
      `${platform.config.apiUrl}${path}/calendar`,
      expect.any(String),
    ),
  );
});

describe("the organiser's menu", () => {
  test('is not offered to a member', async () => {
    await openEvent('member');

    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });

  test('edits the event', async () => {
    await openEvent('organiser');

    await pressButton('More options');
    await pressButton('Edit event');
    await enterText('Meeting point', 'The mill');
    await pressButton('Save');

    expect(await screen.findByText('The mill')).toBeOnTheScreen();
  });

  test('cancels the event after a confirmation', async () => {
    await openEvent('organiser');

    await pressButton('More options');
    await pressButton('Cancel event');
    await screen.findByText('Cancel this event?');
    await pressButton('Cancel event');

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
  });
});

describe('a new event', () => {
  /** Resolves with the function that lets the POST through. */
  async function publishWithHeldRequest(platform) {
    let releaseRequest;
    const release = new Promise(resolve => (releaseRequest = resolve));
    await fillNewEvent('Night walk');
    platform.network.interceptRequests(({ method }) => (method === 'POST' ? release : undefined));

    await pressButton('Publish');
    await waitFor(() => expect(platform.network.listRequests('POST', '/events')).toHaveLength(1));
    return releaseRequest;
  }

  test('needs a pin', async () => {
    await openProjectEvents();

    await pressButton('New event');
    await pressButton('Publish');

    expect(await screen.findByText('Place the pin where the event is')).toBeOnTheScreen();
  });

  test('is not sent when it ends before it starts', async () => {
    const { platform } = await openProjectEvents();
    await fillNewEvent('Night walk');

    await pickDateTime(platform, 'Ends', '2027-01-12T10:00');
    await pressButton('Publish');

    expect(screen.getByText('Choose an end after the start')).toBeOnTheScreen();
    expect(platform.network.listRequests('POST', '/events')).toEqual([]);
  });

  test('keeps its half-written form across a restart', async () => {
    const { platform, url } = await openProjectEvents();
    await fillNewEvent('Night walk');

    await restartApp(platform, { url });
    await pressButton('New event');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Night walk');
  });

  test('keeps an edit that follows a lost response', async () => {
    const { server, platform } = await openProjectEvents();
    await fillNewEvent('Night walk');
    await submitWithLostResponse(platform, 'Publish');

    await openUnsentItemForm();
    await enterText('Title', 'Evening walk');
    await pressButton('Publish');

    await waitFor(() => expect(server.tables.events).toMatchObject([{ title: 'Evening walk' }]));
  });

  test("does not undo another organiser's edit when it is sent again", async () => {
    const { server, platform } = await openProjectEvents();
    await fillNewEvent('Night walk');
    await submitWithLostResponse(platform, 'Publish');
    server.tables.events[0].title = 'Evening walk';

    await changeDevice(() => platform.clock.advanceTime(MAX_RETRY_DELAY_MS));

    await waitFor(() => expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen());
    expect(server.tables.events).toMatchObject([{ title: 'Evening walk' }]);
  });

  test('is created once when the app is killed while sending it', async () => {
    const { server, platform, url } = await openProjectEvents();
    const releaseRequest = await publishWithHeldRequest(platform);
    await restartApp(platform, { url });
    releaseRequest();

    await pressButton('New event');
    await pressButton('Publish');

    await screen.findByText('No one yet');
    expect(server.tables.events).toHaveLength(1);
  });

  test('leaves the current screen open when it arrives after the form was closed', async () => {
    const { platform } = await openProjectEvents();
    const releaseRequest = await publishWithHeldRequest(platform);
    await pressButton('Close');
    await pressButton('Discard');

    releaseRequest();

    await waitFor(() => expect(screen.queryByText('Sending…')).not.toBeOnTheScreen());
    expect(await screen.findByRole('button', { name: /Night walk/ })).toBeOnTheScreen();
  });

  test('is queued offline and listed after reconnection', async () => {
    const { platform } = await openProjectEvents();
    await fillNewEvent('Night walk');
    await changeDevice(() => platform.network.setOnline(false));

    await pressButton('Publish');
    await screen.findByText('Waiting to send');
    await changeDevice(() => platform.network.setOnline(true));

    expect(await screen.findByRole('button', { name: /Night walk/ })).toBeOnTheScreen();
  });
});
