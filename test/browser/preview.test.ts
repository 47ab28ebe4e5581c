import { setUpPreview } from './support/preview';

const preview = setUpPreview();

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
