import { getStreetPosition } from '../../dev/neighbourhood/streets';
import { PROJECTS } from '../../dev/seed/projects';
import { getSeedId } from '../../dev/seed/seedIds';
import { setUpPreview } from './support/preview';
import {
  centerMapOnDevice,
  expectRole,
  expectText,
  postIdeaWithPhotos,
  signUpWithMailedCode,
} from './support/steps';

jest.setTimeout(120_000);

const preview = setUpPreview();

test('a new user signs in, joins a project and posts an idea to the Feed and the Map', async () => {
  const title = 'Wild flowers by the bus stop';
  const phone = await preview.launchPhone(null, {
    locationPermission: 'undecided',
    position: getStreetPosition('Meidoornstraat', 5.5),
  });
  await signUpWithMailedCode(preview, phone, 'robin@example.org');

  await phone.tapControl('Join a project nearby');
  await phone.tapControl(PROJECTS.stationSquare.title);
  await phone.tapControl('Join');
  await phone.waitForText(/^Member$/);
  await phone.tapControl('Back');

  await postIdeaWithPhotos(phone, title);
  await expectRole(phone, 'button', 'Photo 2 of 2');

  await phone.tapControl('Back');
  await phone.tapControl('Feed');
  await expectText(phone, title);

  await centerMapOnDevice(phone);
  await phone.page.getByRole('group', { name: 'Map of the neighbourhood' }).click();
  await expectRole(phone, 'heading', title);
  expect(phone.errors).toEqual([]);
});

test('an idea posted offline reaches a neighbour after reconnecting', async () => {
  const title = 'A drinking fountain';
  const author = await preview.launchPhone('resident');
  await author.setDeviceState({ isOnline: false });
  await postIdeaWithPhotos(author, title);
  await expectText(author, 'Waiting to send');

  const creation = author.page.waitForResponse('**/api/contributions');
  await author.setDeviceState({ isOnline: true });
  await creation;

  await expectText(await preview.launchPhone('surveyor'), title);
});

describe('two phones that show the same contribution', () => {
  async function openContribution(login) {
    const phone = await preview.launchPhone(login);
    await phone.openLink(`nabura://contribution/${getSeedId('Playground De Wiek')}`);
    await phone.waitUntilIdle();
    return phone;
  }

  test('see each other’s likes', async () => {
    const observer = await openContribution('organiser');
    const sender = await openContribution('surveyor');

    await sender.tapControl('Like, 11 likes');

    await expectRole(observer, 'button', 'Like, 12 likes');
  });

  test('see each other’s comments', async () => {
    const observer = await openContribution('organiser');
    const sender = await openContribution('surveyor');

    await sender.fillField('Add a comment', 'The new swing is up.');
    await sender.tapControl('Send');

    await expectText(observer, 'The new swing is up.');
  });
});

describe('the preview frame', () => {
  test('signs in with a test login', async () => {
    const page = await preview.openFrame();

    await page.getByRole('button', { name: 'Resident' }).click();

    const selectedTab = page.frameLocator('iframe').getByRole('tab', { selected: true });
    expect(await selectedTab.textContent()).toContain('Feed');
  });

  test('shows the mailed code in the inbox', async () => {
    const page = await preview.openFrame();
    const app = page.frameLocator('iframe');

    await app.getByRole('textbox', { name: 'E-mail address' }).fill('alex@example.org');
    await app.getByRole('button', { name: 'Send me a code' }).click();

    const mail = page.locator('details', { hasText: 'alex@example.org' });
    expect(await mail.textContent()).toContain(await preview.readMailedCode('alex@example.org'));
  });
});
