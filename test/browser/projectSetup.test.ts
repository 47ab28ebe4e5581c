import { tapMap } from '../../dev/browser/mapActions';
import { setUpPreview } from './support/preview';

const TITLE = 'Quiet streets by the mill';
const EMAIL = 'nina@example.org';
const JOURNEY_TIMEOUT_MS = 180_000;

const preview = setUpPreview();

async function publishProject(phone) {
  await phone.tapControl('Projects');
  await phone.tapControl('Create project');
  await phone.fillField('Project name', TITLE);
  await phone.tapControl('Draw it on the map');
  await tapMap(phone, [0.2, 0.3], [0.7, 0.3], [0.7, 0.7], [0.2, 0.7]);
  await phone.tapControl('Done');
  await phone.tapControl('Create project');
  await phone.tapControl('Publish project');
  await phone.waitForText('Open the project to everyone?');
  await phone.tapControl('Publish project');
}

async function signUp(phone) {
  await phone.fillField('E-mail address', EMAIL);
  await phone.tapControl('Send me a code');
  await phone.waitForText('Check your e-mail');
  await phone.fillField('Six-digit code', await preview.readMailedCode(EMAIL));
  await phone.fillField('Your name', 'Nina Bakker');
  await phone.tapControl(/^I accept/);
  await phone.tapControl('Continue');
  await phone.tapControl('Not now');
}

test(
  'an organiser sets up a project from nothing and a new user joins it by invite link',
  async () => {
    const organiserPhone = await preview.launchPhone('organiser');
    await publishProject(organiserPhone);
    await organiserPhone.tapControl('Invite');
    const inviteUrl = await organiserPhone.locateText('/invite/').textContent();

    const newUserPhone = await preview.launchPhone(null, { locationPermission: 'undecided' });
    await newUserPhone.openLink(inviteUrl);
    await signUp(newUserPhone);
    await newUserPhone.waitForText('Leave project');

    await organiserPhone.tapControl('Back');
    await organiserPhone.tapControl('Manage project');
    await organiserPhone.tapControl('Members');
    await organiserPhone.waitForText('Nina Bakker');
    expect(await newUserPhone.page.getByRole('heading', { name: TITLE }).isVisible()).toBe(true);
    expect([...organiserPhone.errors, ...newUserPhone.errors]).toEqual([]);
  },
  JOURNEY_TIMEOUT_MS,
);
