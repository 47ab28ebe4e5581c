import { fork } from 'node:child_process';
import { once } from 'node:events';

import { launchBrowser } from '../../../dev/browser/launchBrowser';
import { createPhone } from '../../../dev/browser/phone';
import { VARIANTS } from '../../../dev/browser/variants';
import { findSignInCode } from '../../../dev/stack/signIn';
import { listMails } from '../../../dev/stack/toolsClient';

const STACK_START_TIMEOUT_MS = 180_000;

/** Runs the real server, a seeded database, the preview and Chromium for the tests of one file. */
export function setUpPreview() {
  let stackProcess, stackExit, previewOrigin, browser;

  beforeAll(async () => {
    stackProcess = fork(require.resolve('./stackProcess'), {
      execArgv: ['--import', 'tsx'],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    stackExit = once(stackProcess, 'exit');
    previewOrigin = await new Promise((resolve, reject) => {
      stackProcess.once('message', resolve);
      stackProcess.once('exit', code => reject(new Error(`The stack exited with code ${code}`)));
    });
    browser = await launchBrowser();
  }, STACK_START_TIMEOUT_MS);

  afterEach(() => Promise.all(browser.contexts().map(context => context.close())));

  afterAll(async () => {
    await browser?.close();
    stackProcess.kill();
    await stackExit;
  });

  return {
    async launchPhone(login, deviceState?) {
      const phone = await createPhone(browser, {
        previewOrigin,
        login,
        deviceState,
        variant: VARIANTS.en,
      });
      await phone.launchApp();
      return phone;
    },

    async openFrame() {
      const page = await browser.newPage({ viewport: { width: 1200, height: 900 } });
      await page.goto(`${previewOrigin}/frame/`);
      return page;
    },

    readMailedCode: async email => findSignInCode(await listMails(previewOrigin), email),
  };
}
