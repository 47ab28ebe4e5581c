import type { i18n } from 'i18next';

import type { Phone, PhoneOptions } from '../browser/phone';

/** Advancing the clock by this much dismisses a toast. */
export const TOAST_DURATION_MS = 5000;

export interface ScenarioContext extends Phone {
  /** Translates into the variant's language. */
  t: i18n['t'];
  /** Waits until the screen is at rest and saves it. `name` is unique within the scenario file. */
  capture: (name: string) => Promise<void>;
}

/** Each file in `scenarios/` exports `scenarios: Scenario[]`. */
export interface Scenario extends Pick<PhoneOptions, 'login' | 'deviceState'> {
  name: string;
  /** Runs before the app starts, to intercept its first requests. */
  prepare?: (context: ScenarioContext) => Promise<unknown>;
  run: (context: ScenarioContext) => Promise<void>;
}
