import { getStreetPosition } from '../../dev/neighbourhood/streets';
import { PROJECTS } from '../../dev/seed/projects';
import { getSeedId } from '../../dev/seed/seedIds';
import { setUpPreview } from './support/preview';
import {
  centerMapOnDevice,
  expectRole,
  expectText,
  expectTextWithoutScrolling,
  postIdeaWithPhotos,
  postReport,
  publishProject,
  publishReview,
  signUpWithMailedCode,
} from './support/steps';

jest.setTimeout(240_000);

const preview = setUpPreview();

test('a new user signs in, joins a project and posts an idea to the Feed and the Map', async () => {
  const title = 'Wild flowers by the bus stop';
  const phone = await preview.launchPhone(null, {
    locationPermission: 'undecided',
    position: getStreetPosition('Meidoornstraat', 5.5),
  });
  await signUpWithMailedCode(preview, phone, 'robin@example.org');
  await phone.tapControl('Allow location');

  await phone.tapControl(/^Join a project nearby/);
  await phone.tapControl(PROJECTS.stationSquare.title);
  await phone.tapControl('Join');
  await phone.waitForText(/^Member$/);
  await phone.tapControl('Back');

  await postIdeaWithPhotos(phone, title);
  await expectRole(phone, 'button', 'Photo 2 of 2');

  await phone.tapControl('Back');
  await phone.tapControl('Feed');
  await expectTextWithoutScrolling(phone, title);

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
  await author.tapControl('Back');
  await author.tapControl('Feed');
  await expectTextWithoutScrolling(author, title);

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

describe('an organiser', () => {
  const REVIEWS = [
    { status: 'Under review', reply: 'The parks team is having a look.' },
    { status: 'Planned', reply: 'A new swing arrives on Thursday.' },
    { status: 'Done', reply: 'The new swing is up.' },
  ];

  test('sets up a project from nothing, and a new user joins it by invite link', async () => {
    const title = 'Quiet streets by the mill';
    const organiser = await preview.launchPhone('organiser');
    await publishProject(organiser, title);
    await organiser.tapControl('Invite');
    const inviteUrl = await organiser.locateText('/invite/').textContent();

    const newUser = await preview.launchPhone(null, { locationPermission: 'undecided' });
    await newUser.openLink(inviteUrl);
    await signUpWithMailedCode(preview, newUser, 'invited@example.org');
    await newUser.tapControl('Not now');

    await expectRole(newUser, 'heading', title);
    await expectText(newUser, 'Leave project');
    expect([...organiser.errors, ...newUser.errors]).toEqual([]);
  });

  test('takes a report from posted to completed, and its author sees each step', async () => {
    const title = 'Broken swing in the playground';
    const author = await preview.launchPhone('resident');
    await postReport(author, title);
    await author.tapControl('Feed');
    const organiser = await preview.launchPhone('organiser');
    await organiser.tapControl(title);

    for (const review of REVIEWS) {
      await publishReview(organiser, review);

      await author.tapControl('Updates');
      await author.tapControl(review.reply);
      await expectText(author, `${review.status} · reply from the organiser`);
      await expectText(author, review.reply);

      await author.tapControl('Back');
      await author.tapControl('Back');
    }
  });
});
