import { screen, waitFor } from '@testing-library/react-native';

import { createContribution } from '../factories/contributions';
import { buildQuestion } from '../factories/questionnaires';
import { changeDevice, restartApp } from '../support/app';
import {
  launchAsMember,
  launchOnContribution,
  openContributionForm,
} from '../support/contributionSteps';
import { runAfterTest } from '../support/environment';
import { enterText, openTab, pressButton } from '../support/interactions';
import { launchOnQuestionnaire } from '../support/questionnaireSteps';

describe('a link while a contribution is open', () => {
  function openContributionLink(platform, contribution) {
    return changeDevice(() => platform.links.emitUrl(`nabura://contribution/${contribution.id}`));
  }

  test('opens another contribution above it', async () => {
    const { platform, author, project, contribution } = await launchOnContribution();
    const otherContribution = await createContribution(author, project, { title: 'A new bench' });
    await openContributionLink(platform, otherContribution);
    await screen.findByRole('heading', { name: 'A new bench' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: contribution.title })).toBeOnTheScreen();
  });

  test('does not open the same contribution twice', async () => {
    const { platform, contribution } = await launchOnContribution();
    await openContributionLink(platform, contribution);

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const renderError = new Error('MapView failed to render');

  async function crashMapScreen() {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    runAfterTest(() => consoleSpy.mockRestore());

    const { platform } = await launchAsMember();
    platform.maps.MapView = () => {
      throw renderError;
    };
    await openTab('Map');
    return platform;
  }

  test('reaches the crash reporter', async () => {
    const platform = await crashMapScreen();

    expect(platform.crashReporter.recordError).toHaveBeenCalledWith(renderError);
  });

  test('offers Restart, which returns to the Feed', async () => {
    await crashMapScreen();

    await pressButton('Restart');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });
});

describe('photo files after a restart', () => {
  async function choosePhoto() {
    await pressButton('Choose');
    await screen.findByText('1 of 5');
  }

  test('an avatar that was never saved is deleted', async () => {
    const { platform } = await launchAsMember();
    await openTab('Me');
    await pressButton(/Edit profile/);
    await pressButton('Add a photo');
    await pressButton('Choose a photo');
    await waitFor(() => expect(platform.photoFiles.storedFiles.size).toBe(1));

    await restartApp(platform);

    await waitFor(() => expect(platform.photoFiles.storedFiles.size).toBe(0));
  });

  test('the photo of a contribution draft stays', async () => {
    const { platform } = await launchAsMember();
    await openContributionForm();
    await choosePhoto();

    await restartApp(platform);

    expect(platform.photoFiles.storedFiles.size).toBe(1);
  });

  test('the photo of a response draft stays', async () => {
    const questions = [buildQuestion('photo')];
    const { platform } = await launchOnQuestionnaire('member', { questions });
    await pressButton('Start');
    await choosePhoto();

    await restartApp(platform);

    expect(platform.photoFiles.storedFiles.size).toBe(1);
  });

  test('the photo of an unsent contribution stays', async () => {
    const { platform } = await launchAsMember();
    await changeDevice(() => platform.network.setOnline(false));
    await openContributionForm();
    await enterText('Title', 'A bench here');
    await choosePhoto();
    await pressButton('Save');

    await restartApp(platform);

    expect(platform.photoFiles.storedFiles.size).toBe(1);
  });
});

test('opening a sheet hides the toast that would cover it', async () => {
  const { organiser, project } = await launchOnContribution();
  await organiser.client.patch(`/projects/${project.id}`, { status: 'closed' });
  await pressButton(/^Like/);
  await screen.findByText('This project is closed.');

  await pressButton('More options');

  expect(screen.queryByText('This project is closed.')).toBeNull();
});
