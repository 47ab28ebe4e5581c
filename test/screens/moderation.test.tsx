import { screen, waitFor } from '@testing-library/react-native';

import { readAllPages, readBody } from '../factories/clients';
import {
  createComment,
  createContribution,
  createProjectWithContribution,
  hideComment,
  readContribution,
  reviewContribution,
} from '../factories/contributions';
import { createFlag } from '../factories/flags';
import { createResident } from '../factories/users';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { launchOnContribution } from '../support/contributionSteps';
import { startEnvironment } from '../support/environment';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { openUnsentItemForm, submitWithLostResponse } from '../support/creationSteps';

function readFlaggedItems({ organiser, project }) {
  return readAllPages(organiser.client, `/projects/${project.id}/flags`);
}

/** Launches the app for the organiser, on `page` of a project with one contribution. */
async function launchAsOrganiser(page, prepareProject) {
  const { server, platform } = await startEnvironment();
  const fixture = await createProjectWithContribution(server);
  await prepareProject({ ...fixture, server, reporter: await createResident(server) });

  const url = `nabura://project/${fixture.project.id}/${page}`;
  await launchApp(platform, { account: fixture.organiser, url });
  return fixture;
}

function flagContribution({ reporter, contribution }) {
  return createFlag(reporter, 'contribution', contribution);
}

describe('official replies', () => {
  test('adds the status and reply to the timeline', async () => {
    await launchOnContribution('organiser');

    await pressButton('Reply as organiser');
    await pressControl('radio', 'Planned');
    await enterText('Your reply', 'Four trees go in this autumn.');
    await pressButton('Publish reply');

    await screen.findByText('Reply as organiser');
    expect(await screen.findByText('Planned · reply from the organiser')).toBeOnTheScreen();
    expect(screen.getByText('Four trees go in this autumn.')).toBeOnTheScreen();
  });

  test('keeps a half-written reply when the app is killed', async () => {
    const { platform, contribution } = await launchOnContribution('organiser');
    await pressButton('Reply as organiser');
    await enterText('Your reply', 'We are looking');

    await restartApp(platform, { url: `nabura://contribution/${contribution.id}` });
    await pressButton('Reply as organiser');

    expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue('We are looking');
  });

  test('keeps the reply when the request fails', async () => {
    const { platform } = await launchOnContribution('organiser');
    await pressButton('Reply as organiser');
    await enterText('Your reply', 'We are looking into it.');
    platform.network.interceptRequests(() => 503);

    await pressButton('Publish reply');

    await screen.findByText('Nabura isn’t available right now.');
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('We are looking into it.');
  });
});

describe('flags', () => {
  async function openFlagForm() {
    await pressButton('More options');
    await pressButton('Flag as inappropriate');
  }

  test('requires a reason', async () => {
    await launchOnContribution();
    await openFlagForm();

    await pressButton('Send');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  });

  test('keeps an edit that follows a lost response', async () => {
    const { platform, ...fixture } = await launchOnContribution();
    await openFlagForm();
    await pressControl('radio', 'Spam or advertising');
    await submitWithLostResponse(platform, 'Send');

    await changeDevice(() => platform.links.emitUrl('nabura://unsent'));
    await openUnsentItemForm();
    await enterText('Anything to add?', 'It is an advert.');
    await pressButton('Send');

    await screen.findByText('Thanks for letting us know');
    expect(await readFlaggedItems(fixture)).toMatchObject([
      { reporterCount: 1, notes: ['It is an advert.'] },
    ]);
  });

  test('sends a flag that was queued offline', async () => {
    const { platform, ...fixture } = await launchOnContribution();
    await changeDevice(() => platform.network.setOnline(false));
    await openFlagForm();

    await pressControl('radio', 'Spam or advertising');
    await enterText('Anything to add?', 'It is an advert.');
    await pressButton('Send');
    await screen.findByText(/^Saved on your phone/);
    await changeDevice(() => platform.network.setOnline(true));

    await waitFor(async () =>
      expect(await readFlaggedItems(fixture)).toMatchObject([
        { targetId: fixture.contribution.id, reasons: ['spam'], notes: ['It is an advert.'] },
      ]),
    );
  });
});

describe('blocks', () => {
  test('removes the contributions of a blocked person from the Feed', async () => {
    await launchOnContribution();
    await pressButton('Sanne');
    await screen.findByRole('heading', { name: 'Sanne' });

    await pressButton('More options');
    await pressButton('Block');
    await screen.findByText('Block Sanne?');
    await pressButton('Block');
    await screen.findAllByText('You blocked Sanne');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('returns the contributions of an unblocked person to the Feed', async () => {
    const { server, platform } = await startEnvironment();
    const { organiser, member, contribution } = await createProjectWithContribution(server);
    await readBody(organiser.client.put(`/users/${member.user.id}/block`));
    await launchApp(platform, { account: organiser, url: 'nabura://settings' });

    await pressButton('Blocked people');
    await pressButton('Unblock');
    await screen.findByText('You haven’t blocked anyone');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText(contribution.title)).toBeOnTheScreen();
  });
});

describe('the overview', () => {
  test('counts the contributions and comments of the current week', async () => {
    await launchAsOrganiser('overview', async ({ reporter, contribution }) => {
      await createComment(reporter, contribution);
      await createComment(reporter, contribution);
    });

    const bars = await screen.findAllByRole('img', { name: /^Week of/ });

    expect(bars.at(-1)).toHaveAccessibleName('Week of 11 Jan · 1 contribution · 2 comments');
  });

  test('leads to the contributions that await a reply', async () => {
    const { contribution } = await launchAsOrganiser(
      'overview',
      async ({ member, organiser, project }) => {
        const answeredIdea = await createContribution(member, project, { title: 'More benches' });
        await reviewContribution(organiser, answeredIdea, 'planned');
      },
    );

    await pressButton('Awaiting a reply');

    expect(await screen.findByText(contribution.title)).toBeOnTheScreen();
    expect(screen.queryByText('More benches')).toBeNull();
  });

  test('shows no backlog after the last flag is dismissed', async () => {
    await launchAsOrganiser('overview', flagContribution);

    await pressButton('Flagged by neighbours');
    await pressButton('Dismiss');
    await screen.findByText('All clear');
    await pressButton('Back');

    expect(await screen.findByText('Nothing is flagged')).toBeOnTheScreen();
  });
});

describe('the moderation queue', () => {
  test('moves hidden content to the hidden list, with its reason', async () => {
    await launchAsOrganiser('moderation', flagContribution);

    await pressButton('Hide');
    await enterText('Reason', 'No adverts, please.');
    await pressButton('Hide');
    await screen.findByText('All clear');
    await pressControl('radio', 'Hidden');

    expect(await screen.findByText('No adverts, please.')).toBeOnTheScreen();
  });

  test('bans the author and hides the flagged contribution', async () => {
    const { member, contribution } = await launchAsOrganiser('moderation', flagContribution);

    await pressButton('Ban');
    await screen.findByText('Ban Robin Visser from this project?');
    await pressButton('Ban');

    await screen.findByText('All clear');
    expect(await readContribution(member, contribution)).toMatchObject({
      status: 'hidden',
      moderationReason: 'Spam or advertising',
      projectAccess: { isBanned: true },
    });
  });

  test('offers no Hide for a flagged person', async () => {
    await launchAsOrganiser('moderation', ({ reporter, member }) =>
      createFlag(reporter, 'person', member.user),
    );

    await screen.findByRole('button', { name: 'Ban' });

    expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
  });

  test('offers no Ban for a comment by an organiser', async () => {
    await launchAsOrganiser('moderation', async ({ reporter, organiser, contribution }) =>
      createFlag(reporter, 'comment', await createComment(organiser, contribution)),
    );

    await screen.findByRole('button', { name: 'Hide' });

    expect(screen.queryByRole('button', { name: 'Ban' })).toBeNull();
  });

  test('restores a hidden comment', async () => {
    const { member, contribution } = await launchAsOrganiser('moderation', async fixture =>
      hideComment(fixture.organiser, await createComment(fixture.reporter, fixture.contribution)),
    );

    await pressControl('radio', 'Hidden');
    await pressButton('Restore');

    await screen.findByText('Nothing is hidden');
    expect((await readContribution(member, contribution)).commentCount).toBe(1);
  });
});
