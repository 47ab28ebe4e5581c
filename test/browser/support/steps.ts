import { tapMap } from '../../../dev/browser/mapActions';

export async function expectText(phone, text) {
  await expect(phone.waitForText(text)).resolves.toBeUndefined();
}

export async function expectTextWithoutScrolling(phone, text) {
  await phone.waitForText(text);
  await phone.waitUntilIdle();

  const isInViewport = await phone.page
    .getByText(text)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.some(element => {
        const { x, y } = element.getBoundingClientRect();
        return element.ownerDocument.elementsFromPoint(x + 1, y + 1).includes(element);
      }),
    );
  expect(isInViewport).toBe(true);
}

export async function expectRole(phone, role, name) {
  await expect(phone.page.getByRole(role, { name }).waitFor()).resolves.toBeUndefined();
}

/** Ends on the Location permission screen. */
export async function signUpWithMailedCode(preview, phone, email) {
  await phone.fillField('E-mail address', email);
  await phone.tapControl('Send me a code');
  await phone.waitForText('Check your e-mail');
  await phone.fillField('Six-digit code', await preview.readMailedCode(email));

  await phone.fillField('Your name', 'Robin');
  await phone.tapControl('I accept the community rules');
  await phone.tapControl('Continue');
}

export async function centerMapOnDevice(phone) {
  await phone.tapControl('Map');
  await phone.tapControl('Show my position');
  await phone.waitUntilIdle();
}

/** Posts at the device's position, with one photo from the camera and one from the picker. */
export async function postIdeaWithPhotos(phone, title) {
  await centerMapOnDevice(phone);
  await phone.tapControl('Add to the map');

  await phone.tapControl('Take a photo');
  await phone.tapControl('Take the photo');
  await phone.waitForText('1 of 5');
  await phone.pickPhotos('Choose', ['flowers']);
  await phone.waitForText('2 of 5');

  await phone.fillField('Title', title);
  await phone.tapControl('Greenery');
  await phone.tapControl('Save');
}

export async function postReport(phone, title) {
  await phone.tapControl('Map');
  await phone.tapControl('Add to the map');
  await phone.tapControl('Report');
  await phone.fillField('Title', title);
  await phone.tapControl('Save');
  await phone.waitForText('No comments yet.');
  await phone.tapControl('Back');
}

export async function publishReview(phone, { status, reply }) {
  await phone.tapControl('Reply as organiser');
  await phone.tapControl(status);
  await phone.fillField('Your reply', reply);
  await phone.tapControl('Publish reply');
  await phone.waitForText('Reply as organiser');
}

export async function publishProject(phone, title) {
  await phone.tapControl('Projects');
  await phone.tapControl('Create project');
  await phone.fillField('Project name', title);
  await phone.tapControl('Draw it on the map');
  await tapMap(phone, [0.2, 0.3], [0.7, 0.3], [0.7, 0.7], [0.2, 0.7]);
  await phone.tapControl('Done');
  await phone.tapControl('Create project');
  await phone.tapControl('Publish project');
  await phone.waitForText('Open the project to everyone?');
  await phone.tapControl('Publish project');
}
