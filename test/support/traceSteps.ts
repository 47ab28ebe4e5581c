import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { openAccountStorage } from '../../mobile/src/store/accountStorage';
import { PRIVACY_ZONE_COLLECTION } from '../../mobile/src/store/traces/privacyZoneStorage';
import { PROJECT_CENTER } from '../factories/projects';
import { movePosition } from '../factories/traces';
import { createResident } from '../factories/users';
import { changeDevice, launchApp } from './app';
import { startEnvironment } from './environment';
import { pressButton, pressControl } from './interactions';

/** The fake device's initial position. */
export const HOME = PROJECT_CENTER;

export function buildPrivacyZone(overrides = {}) {
  const offset = { bearingDegrees: 0, distanceM: 50 };
  return {
    id: randomUUID(),
    label: 'Home',
    center: HOME,
    radiusM: 200,
    offset,
    backlog: null,
    ...overrides,
  };
}

/** Call this before the app starts. */
export async function storePrivacyZone(platform, account, overrides = {}) {
  const zone = buildPrivacyZone(overrides);
  const storage = await openAccountStorage(platform, account.user.id);
  await storage.getCollection(PRIVACY_ZONE_COLLECTION).putRecord(zone.id, zone);
}

export async function readPrivacyZones(platform, account) {
  const storage = await openAccountStorage(platform, account.user.id);
  return storage.getCollection(PRIVACY_ZONE_COLLECTION).listRecords();
}

/** Returns everything that the app has stored on the device, as one text. */
export function readDeviceStorage(platform) {
  return [...platform.keyValueStore.entries.values()].join('\n');
}

/** Adds a resident, and `launchAt`, which starts the app at a path, signed in as that resident. */
export async function startResidentEnvironment() {
  const environment = await startEnvironment();
  const account = await createResident(environment.server);
  const launchAt = (path, settings = {}) =>
    launchApp(environment.platform, { account, url: `nabura://${path}`, ...settings });
  return { ...environment, account, launchAt };
}

export async function startWalk() {
  await pressButton('Start walk');
  await screen.findByText('Recording stops if you leave the app');
}

/** Starts recording a walk at HOME, inside a 200 m privacy zone. */
export async function startWalkAtHome() {
  const environment = await startResidentEnvironment();
  await storePrivacyZone(environment.platform, environment.account);
  await environment.launchAt('traces');
  await startWalk();
  return environment;
}

/** Moves the device north, with a sample every 10 s. */
export function walkNorth({ clock, location }, distanceM, durationSeconds) {
  const stepCount = durationSeconds / 10;

  return changeDevice(() => {
    for (let index = 0; index < stepCount; index += 1) {
      clock.advanceTime(10_000);
      location.emitSample(movePosition(location.position, distanceM / stepCount));
    }
  });
}

export async function answerTripQuestions() {
  await pressControl('radio', 'School');
  await pressControl('radio', 'Pleasant');
  await pressButton('Save trip');
  await screen.findByText('Trip saved');
}
