import type { Language } from '@nabura/domain/users';
import type { Browser, Page } from 'playwright-core';

import type { DeviceState } from '../preview/device/deviceState';
import {
  PENDING_SIGN_IN_STORAGE_KEY,
  DEVICE_STATE_STORAGE_KEY,
} from '../preview/device/storageKeys';
import { requestTestSignIn } from '../stack/toolsClient';
import type { TestLogin } from '../testLogins';
import { createApiRequestControls } from './apiRequests';
import { createDeviceActions } from './deviceActions';
import { createUserActions } from './userActions';
import { waitUntilIdle } from './waitUntilIdle';

const ACTION_TIMEOUT_MS = 15_000;
const LAUNCH_TIMEOUT_MS = 90_000;
const LOCALE_BY_LANGUAGE = { nl: 'nl-NL', de: 'de-DE', fr: 'fr-FR', en: 'en-GB' };

export interface PhoneVariant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  hasLargeText?: boolean;
}

export interface PhoneOptions {
  previewOrigin: string;
  variant: PhoneVariant;
  /** Null leaves the app signed out. */
  login: TestLogin | null;
  deviceState?: Partial<DeviceState>;
  deviceScaleFactor?: number;
}

/** Collects uncaught and logged errors, except the browser's line for each failed request. */
function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Runs in the page before each launch, and writes `items` before the first one only. */
function initializeStorage(items: Record<string, unknown>): void {
  if (window.origin !== 'null' && sessionStorage.length === 0) {
    Object.entries(items).forEach(([key, value]) =>
      sessionStorage.setItem(key, JSON.stringify(value)),
    );
  }
}

/** Creates a separate device in `browser`. Call `launchApp` to start the app on it. */
export async function createPhone(browser: Browser, options: PhoneOptions) {
  const { previewOrigin, login, deviceState = {}, deviceScaleFactor } = options;
  const { language, colorScheme, viewport, hasLargeText } = options.variant;

  const signInResult = login && (await requestTestSignIn(previewOrigin, login, language));
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor,
    locale: LOCALE_BY_LANGUAGE[language],
    timezoneId: 'Europe/Amsterdam',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(initializeStorage, {
    [DEVICE_STATE_STORAGE_KEY]: { state: { hasLargeText, ...deviceState } },
    [PENDING_SIGN_IN_STORAGE_KEY]: signInResult,
  });

  const { hasPendingRequests, ...requestControls } = createApiRequestControls(page);

  return {
    ...createUserActions(page),
    ...createDeviceActions(page),
    ...requestControls,
    page,
    errors: collectErrors(page),
    waitUntilIdle: () => waitUntilIdle(page, hasPendingRequests),
    /** A second call is equivalent to killing the app and starting it again. */
    launchApp: async () => {
      await page.goto(previewOrigin, { timeout: LAUNCH_TIMEOUT_MS });
      await page.locator('#splash').waitFor({ state: 'detached' });
      await waitUntilIdle(page, hasPendingRequests);
    },
  };
}
export type Phone = Awaited<ReturnType<typeof createPhone>>;
