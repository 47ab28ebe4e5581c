import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@nabura/domain/time';

import { getTimestamp } from '../../server/src/clock';
import { readBody } from './clients';
import { createProjectWithMember, PROJECT_CENTER } from './projects';

/** Returns a period that starts `offsetMs` after the server's current time. */
export function buildPeriod(server, offsetMs, durationMs = 2 * HOUR_MS) {
  const { clock } = server.dependencies;
  return {
    startsAt: getTimestamp(clock, offsetMs),
    endsAt: getTimestamp(clock, offsetMs + durationMs),
  };
}

/** The event starts in five days. */
export function buildEventInput(server, project, overrides = {}) {
  return {
    id: randomUUID(),
    projectId: project.id,
    title: 'Street breakfast',
    description: 'Bring something to share.',
    placeName: 'Molenplein',
    ...PROJECT_CENTER,
    ...buildPeriod(server, 5 * DAY_MS),
    ...overrides,
  };
}

export function createEvent(server, { project, organiser }, overrides = {}) {
  return readBody(organiser.client.post('/events', buildEventInput(server, project, overrides)));
}

/** Returns `{ project, organiser, member, event, path }`. */
export async function createProjectWithEvent(server, overrides = {}) {
  const fixture = await createProjectWithMember(server);
  const event = await createEvent(server, fixture, overrides);
  return { ...fixture, event, path: `/events/${event.id}` };
}

export function sendRsvp(account, event, answer = 'going') {
  return readBody(account.client.put(`/events/${event.id}/rsvp`, { answer }));
}

/** The challenge started a day ago and ends in six days. */
export function buildChallengeInput(server, project, overrides = {}) {
  return {
    id: randomUUID(),
    projectId: project.id,
    title: 'Map your favourite places',
    metric: 'places',
    target: 2,
    ...buildPeriod(server, -DAY_MS, 7 * DAY_MS),
    ...overrides,
  };
}

/** Returns `{ project, organiser, member, challenge, path }`. */
export async function createProjectWithChallenge(server, overrides = {}) {
  const fixture = await createProjectWithMember(server);
  const input = buildChallengeInput(server, fixture.project, overrides);
  const challenge = await readBody(fixture.organiser.client.post('/challenges', input));
  return { ...fixture, challenge, path: `/challenges/${challenge.id}` };
}

export function joinChallenge(account, challenge) {
  return readBody(account.client.put(`/challenges/${challenge.id}/participation`));
}

export function setProjectStatus({ project, organiser }, status) {
  return readBody(organiser.client.patch(`/projects/${project.id}`, { status }));
}
