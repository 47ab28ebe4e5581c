import { randomUUID } from 'node:crypto';

import { DEGREE_LENGTH_M, getLongitudeDegreeLengthM } from '@nabura/domain/edges';

import { readBody } from './clients';
import { PROJECT_CENTER } from './projects';
import { createResident } from './users';

const STEP_M = 20;
const STEP_MS = 15_000;

export function movePosition({ lat, lng }, northM, eastM = 0) {
  return { lat: lat + northM / DEGREE_LENGTH_M, lng: lng + eastM / getLongitudeDegreeLengthM(lat) };
}

/** Returns a walk due north, with a point about every 20 m. */
export function buildSegment({
  start = PROJECT_CENTER,
  distanceM = 200,
  startedAt = '2027-01-10T09:00:00.000Z',
} = {}) {
  const stepCount = Math.ceil(distanceM / STEP_M);
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ...movePosition(start, (index * distanceM) / stepCount),
    t: new Date(Date.parse(startedAt) + index * STEP_MS).toISOString(),
  }));
}

/** Takes the options of `buildSegment` and any field of the input. */
export function buildTraceInput({ start, distanceM, startedAt, ...overrides } = {}) {
  const segments = [buildSegment({ start, distanceM, startedAt })];
  return { id: randomUUID(), mode: 'walk', segments, ...overrides };
}

export function createTrace(account, overrides = {}) {
  return readBody(account.client.post('/traces', buildTraceInput(overrides)));
}

/** Creates a new resident with one trace for each item. Returns `{ account, trace }` for each. */
export function createTracesOfNewResidents(server, overrideList) {
  return Promise.all(
    overrideList.map(async overrides => {
      const account = await createResident(server);
      return { account, trace: await createTrace(account, overrides) };
    }),
  );
}
