import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import type { Browser } from 'playwright-core';

import { createTranslator } from '../../mobile/src/i18n/translations';
import { createPhone } from '../browser/phone';
import type { PhoneOptions } from '../browser/phone';
import { findAccessibilityViolations } from './accessibility';
import type { Screenshot } from './contactSheets';
import type { Scenario } from './scenario';

export interface RunOptions extends Omit<PhoneOptions, 'login' | 'deviceState'> {
  outputDirectory: string;
  isAxeEnabled: boolean;
}

/** Resolves with the screenshots and problems. A failure adds a screenshot of where it happened. */
export async function runScenario(browser: Browser, scenario: Scenario, options: RunOptions) {
  const { login, deviceState } = scenario;
  const { outputDirectory, variant } = options;
  const phone = await createPhone(browser, { ...options, login, deviceState });
  const screenshots: Screenshot[] = [];
  const problems: string[] = [];

  async function saveScreenshot(name: string) {
    const fileName = `${name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-')}.png`;
    const png = await phone.page.screenshot({ path: path.join(outputDirectory, fileName) });
    screenshots.push({ name, png, width: variant.viewport.width });
  }

  async function captureScreen(name: string) {
    await phone.waitUntilIdle();
    await saveScreenshot(name);
    if (options.isAxeEnabled) {
      problems.push(...(await findAccessibilityViolations(phone.page)));
    }
  }

  const context = { ...phone, t: createTranslator(variant.language).t, capture: captureScreen };
  try {
    await scenario.prepare?.(context);
    await phone.launchApp();
    await scenario.run(context);
  } catch (error) {
    problems.push(stripVTControlCharacters(String(error)));
    await saveScreenshot(`FAILED ${scenario.name}`);
  }

  await phone.page.close();
  return { screenshots, problems: [...new Set([...problems, ...phone.errors])] };
}
