import { DAY_MS, HOUR_MS } from '@nabura/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import { NOTIFICATION_REFETCH_DELAY_MS } from '../../mobile/src/hooks/notifications/useLiveNotifications';
import { buildPeriod, createProjectWithEvent, sendRsvp } from '../factories/activities';
import { readBody } from '../factories/clients';
import { createComment, createProjectWithContribution } from '../factories/contributions';
import { readUnreadCount } from '../factories/notifications';
import { changeDevice, launchApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { pressButton, pressControl } from '../support/interactions';
import { startWalkAtHome } from '../support/traceSteps';

describe('Updates', () => {
  test('raises the badge for a new comment, whose entry opens the contribution', async () => {
    const { server, platform, clock } = await startEnvironment();
    const { organiser, member, contribution } = await createProjectWithContribution(server);
    await launchApp(platform, { account: member });
    await screen.findByText(contribution.title);

    await changeDevice(() => createComment(organiser, contribution));
    await changeDevice(() => clock.advanceTime(NOTIFICATION_REFETCH_DELAY_MS));
    await pressButton('Updates, 1 new');
    await pressButton(/Olga Smit commented/);

    expect(await screen.findByText(contribution.description)).toBeOnTheScreen();
  });

  test('marks what it shows as read, and keeps it under New until the user leaves', async () => {
    const { server, platform } = await startEnvironment();
    const { member } = await createProjectWithEvent(server);
    await launchApp(platform, { account: member });

    await pressButton('Updates, 1 new');
    await waitFor(async () => expect(await readUnreadCount(member)).toBe(0));
    expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Updates' })).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  async function createFixture() {
    const { server, platform } = await startEnvironment();
    const fixture = await createProjectWithEvent(server);
    const listScheduled = () => [...platform.notifications.scheduled.values()];
    return { ...fixture, server, platform, listScheduled };
  }

  async function openEvent({ platform, member, event }) {
    await launchApp(platform, { account: member, url: `nabura://event/${event.id}` });
    await screen.findByText('No one yet');
  }

  async function launchWithReminders() {
    const fixture = await createFixture();
    await sendRsvp(fixture.member, fixture.event);
    fixture.platform.notifications.permission.status = 'granted';
    await launchApp(fixture.platform, { account: fixture.member });
    await waitFor(() => expect(fixture.listScheduled()).toHaveLength(2));
    return fixture;
  }

  test('ask for the permission at the first "going", and not again after a refusal', async () => {
    const fixture = await createFixture();
    const { permission } = fixture.platform.notifications;
    permission.answer = 'denied';
    await openEvent(fixture);

    const promptCounts = [];
    for (const answer of ['Maybe', 'Going', 'Not going', 'Going']) {
      await pressControl('radio', answer);
      promptCounts.push(permission.promptCount);
    }

    expect(promptCounts).toEqual([0, 1, 1, 1]);
  });

  test('never ask for the permission during a trace', async () => {
    const { server, platform } = await startWalkAtHome();
    const { event } = await createProjectWithEvent(server);

    await changeDevice(() => platform.links.emitUrl(`nabura://event/${event.id}`));
    await pressControl('radio', 'Going');

    await screen.findByText('Robin Visser · You');
    expect(platform.notifications.permission.promptCount).toBe(0);
  });

  test('are scheduled for an RSVP that is still unsent', async () => {
    const fixture = await createFixture();
    await openEvent(fixture);
    await changeDevice(() => fixture.platform.network.setOnline(false));

    await pressControl('radio', 'Going');

    await waitFor(() =>
      expect(fixture.listScheduled().at(-1)).toMatchObject({
        title: 'Street breakfast',
        body: 'Saturday at 10:00 · Molenplein',
        fireAtMs: Date.parse(fixture.event.startsAt) - HOUR_MS,
      }),
    );
  });

  test('are scheduled after the user allows notifications in the system settings', async () => {
    const { platform, member, event, listScheduled } = await createFixture();
    await sendRsvp(member, event);
    await launchApp(platform, { account: member, url: 'nabura://updates' });
    await screen.findByText('Notifications aren’t allowed');

    await changeDevice(() => platform.lifecycle.setInForeground(false));
    platform.notifications.permission.status = 'granted';
    await changeDevice(() => platform.lifecycle.setInForeground(true));

    await waitFor(() => expect(listScheduled()).toHaveLength(2));
    expect(screen.queryByText('Notifications aren’t allowed')).toBeNull();
  });

  test('move with the event', async () => {
    const { server, organiser, path, listScheduled } = await launchWithReminders();
    const expectedTimesMs = listScheduled().map(({ fireAtMs }) => fireAtMs + DAY_MS);

    await changeDevice(() => organiser.client.patch(path, buildPeriod(server, 6 * DAY_MS)));

    await waitFor(() =>
      expect(listScheduled().map(({ fireAtMs }) => fireAtMs)).toEqual(expectedTimesMs),
    );
  });

  test('are cancelled with the event', async () => {
    const { organiser, path, listScheduled } = await launchWithReminders();

    await changeDevice(() => organiser.client.patch(path, { isCancelled: true }));

    await waitFor(() => expect(listScheduled()).toEqual([]));
  });

  test('are cancelled when the user mutes them', async () => {
    const { platform, member, listScheduled } = await launchWithReminders();

    await readBody(member.client.patch('/me', { mutedNotificationCategories: ['reminders'] }));
    await changeDevice(() => platform.lifecycle.setInForeground(true));

    await waitFor(() => expect(listScheduled()).toEqual([]));
  });

  test('open their event when tapped', async () => {
    const { platform, listScheduled } = await launchWithReminders();

    await changeDevice(() => platform.notifications.tapNotification(listScheduled()[0]));

    expect(await screen.findByText('Bring something to share.')).toBeOnTheScreen();
  });
});
