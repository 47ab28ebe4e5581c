import { chromium } from 'playwright-core';
import type { Browser } from 'playwright-core';
import which from 'which';

import { SetupError } from '../stack/SetupError';

export async function launchBrowser(): Promise<Browser> {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = await which(command, { nothrow: true });
  if (!executablePath) {
    throw new SetupError(
      `The executable "${command}" was not found.`,
      'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }

  // Pages are composited in software; only the map's WebGL goes through SwiftShader.
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
    // Playwright's handler exits before the throwaway database is dropped.
    handleSIGINT: false,
  });
}
