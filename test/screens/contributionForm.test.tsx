import { screen, waitFor } from '@testing-library/react-native';

import { DEBOUNCE_DELAY_MS } from '../../mobile/src/hooks/useDebouncedValue';
import { createContribution } from '../factories/contributions';
import { createProject, PROJECT_CENTER } from '../factories/projects';
import { createResident } from '../factories/users';
import { changeDevice, launchApp, restartApp } from '../support/app';
import {
  launchAsMember,
  launchOnContribution,
  openContributionForm,
  postContribution,
} from '../support/contributionSteps';
import { startEnvironment } from '../support/environment';
import {
  enterText,
  fireMapEvent,
  getMapSource,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';

const NEARBY_POSITION = { lat: 52.095, lng: 5.125 };

async function openEditForm() {
  await pressButton('More options');
  await pressButton('Edit');
  await screen.findByLabelText('Title');
}

describe('location', () => {
  async function openFormWithAddresses() {
    const { server } = await launchAsMember();
    server.tables.addresses.push(
      { ...PROJECT_CENTER, label: 'Kanaalstraat 1' },
      { ...NEARBY_POSITION, label: 'Sluisweg 3' },
    );
    await openContributionForm();
    await screen.findByDisplayValue('Kanaalstraat 1');
  }

  test('a long press on the Map prefills that position', async () => {
    const { server } = await launchAsMember();
    await openTab('Map');

    await fireMapEvent('longPress', NEARBY_POSITION);
    await enterText('Title', 'A bench here');
    await pressButton('Save');

    await waitFor(() => expect(server.tables.contributions).toMatchObject([NEARBY_POSITION]));
  });

  test('the address follows the pin', async () => {
    await openFormWithAddresses();

    await fireMapEvent('press', NEARBY_POSITION);

    expect(await screen.findByDisplayValue('Sluisweg 3')).toBeOnTheScreen();
  });

  test('closes without a confirmation when only the address was suggested', async () => {
    await openFormWithAddresses();

    await pressButton('Close');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  test('a typed address is not overwritten when the pin moves', async () => {
    await openFormWithAddresses();
    await fireMapEvent('press', NEARBY_POSITION);
    await screen.findByDisplayValue('Sluisweg 3');
    await enterText('Address', 'Behind the bakery');

    await fireMapEvent('press', PROJECT_CENTER);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Behind the bakery');
  });

  test('without the location permission, saving needs a manually placed pin', async () => {
    await launchAsMember({ locationPermission: 'denied' });
    await pressButton('Add to the map');
    await enterText('Title', 'A bench here');

    await pressButton('Save');

    expect(await screen.findByText('Place the pin on the map')).toBeOnTheScreen();
  });

  test('notes a pin outside the project zone', async () => {
    await launchAsMember();
    await openContributionForm();

    await fireMapEvent('press', { lat: 52.2, lng: 5.12 });

    expect(screen.getByText(/outside the project area/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('disables Save until a picked photo is stored', async () => {
    const { platform } = await launchAsMember();
    platform.photoFiles.importPhoto = () => new Promise(() => {});
    await openContributionForm();

    await pressButton('Choose');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('offers only the picker after the camera permission is denied', async () => {
    const { platform } = await launchAsMember();
    platform.camera.permission.answer = 'denied';
    await openContributionForm();

    await pressButton('Take a photo');

    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose' })).toBeOnTheScreen();
  });

  test('accepts at most 5 photos from the camera and the picker together', async () => {
    const { platform } = await launchAsMember();
    platform.photoPicker.colors = Array(9).fill('red');
    await openContributionForm();
    await pressButton('Take a photo');
    await pressButton('Take the photo');
    await screen.findByText('1 of 5');

    await pressButton('Choose');

    await screen.findByText('5 of 5');
    expect(screen.queryByRole('button', { name: 'Choose' })).toBeNull();
  });
});

describe('text', () => {
  test('saves a title of 80 code points that ends in an emoji', async () => {
    const { server } = await launchAsMember();
    const title = `${'a'.repeat(79)}🌳`;

    await postContribution('Idea', title);

    await waitFor(() => expect(server.tables.contributions).toMatchObject([{ title }]));
  });

  test.each([
    [`${'a'.repeat(80)}🌳`, 'Use at most 80 characters'],
    ['🌳🌳', 'Use at least 3 characters'],
  ])('refuses the title %s with "%s"', async (title, expected) => {
    await launchAsMember();
    await openContributionForm();
    await enterText('Title', title);

    await pressButton('Save');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('suggests a similar idea nearby', async () => {
    const { clock, organiser, project } = await launchAsMember();
    await createContribution(organiser, project, { title: 'Plant trees along the canal' });
    await openContributionForm();

    await enterText('Title', 'More trees along the canal');
    await changeDevice(() => clock.advanceTime(DEBOUNCE_DELAY_MS));

    await screen.findByText(/^Already posted nearby/);
    expect(screen.getByText('Plant trees along the canal')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  async function writeDraft() {
    const environment = await launchAsMember();
    await openContributionForm();
    await enterText('Title', 'Half an idea');
    await pressButton('Choose');
    await screen.findByText('1 of 5');
    return environment;
  }

  test('a half-written form survives a restart', async () => {
    const { platform } = await writeDraft();

    await restartApp(platform);
    await openContributionForm();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half an idea');
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  test('discarding the form deletes its photo files', async () => {
    const { platform } = await writeDraft();

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(platform.photoFiles.storedFiles.size).toBe(0));
  });

  test.each([
    ['a moved pin', () => fireMapEvent('press', NEARBY_POSITION)],
    ['a typed address', () => enterText('Address', 'Behind the bakery')],
    ['another theme', () => pressControl('radio', 'Heritage')],
  ])('asks before discarding an edit with only %s', async (_change, changeField) => {
    await launchOnContribution('author');
    await openEditForm();
    await changeField();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('an interrupted edit keeps every photo when its contribution is sent meanwhile', async () => {
    const { platform, server } = await writeDraft();
    await changeDevice(() => platform.network.setOnline(false));
    await pressButton('Save');
    await openEditForm();
    await pressButton('Choose');
    await screen.findByText('2 of 5');
    await restartApp(platform);
    await changeDevice(() => platform.network.setOnline(true));
    await waitFor(() => expect(platform.photoFiles.storedFiles.size).toBe(1));

    await pressButton(/Half an idea/);
    await openEditForm();
    await pressButton('Save');

    await waitFor(() => expect(server.tables.contributions[0].photoKeys).toHaveLength(2));
  });

  test('keeps the form open when the device cannot store the contribution', async () => {
    const { platform } = await writeDraft();
    await changeDevice(() => platform.network.setOnline(false));
    platform.keyValueStore.isFull = true;

    await pressButton('Save');

    await screen.findByText(/couldn’t be saved on your phone/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half an idea');
  });
});

test('offers Join to a non-member and then posts', async () => {
  const { server, platform } = await startEnvironment();
  const { project } = await createProject(server);
  await launchApp(platform, { account: await createResident(server), url: 'nabura://map' });
  await waitFor(() => expect(getMapSource('zones').data.features).toHaveLength(1));
  await pressButton('Add to the map');
  await enterText('Title', 'A bench here');

  await pressButton('Save');
  await pressButton('Join');

  await waitFor(() =>
    expect(server.tables.contributions).toMatchObject([{ projectId: project.id }]),
  );
});

test('the author edits a published contribution', async () => {
  const { server } = await launchOnContribution('author');
  await openEditForm();
  await enterText('Title', 'Plant six lime trees');

  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Plant six lime trees' });
  await waitFor(() =>
    expect(server.tables.contributions).toMatchObject([{ title: 'Plant six lime trees' }]),
  );
});
