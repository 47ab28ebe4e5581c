export async function expectText(phone, text) {
  await expect(phone.waitForText(text)).resolves.toBeUndefined();
}

export async function expectRole(phone, role, name) {
  await expect(phone.page.getByRole(role, { name }).waitFor()).resolves.toBeUndefined();
}

export async function signUpWithMailedCode(preview, phone, email) {
  await phone.fillField('E-mail address', email);
  await phone.tapControl('Send me a code');
  await phone.waitForText('Check your e-mail');
  await phone.fillField('Six-digit code', await preview.readMailedCode(email));

  await phone.fillField('Your name', 'Robin');
  await phone.tapControl('I accept the community rules');
  await phone.tapControl('Continue');
  await phone.tapControl('Allow location');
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
