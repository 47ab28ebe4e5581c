import { randomUUID } from 'node:crypto';

import { readAllPages, readBody } from './clients';
import { buildZone, createProjectWithMember, PROJECT_CENTER } from './projects';

export function buildContributionInput(project, overrides = {}) {
  return {
    id: randomUUID(),
    projectId: project.id,
    type: 'idea',
    title: 'Plant trees along the canal',
    description: 'The quay has no shade in summer.',
    ...PROJECT_CENTER,
    ...overrides,
  };
}

/** `author` is an account that has joined `project`. */
export function createContribution(author, project, overrides = {}) {
  return readBody(author.client.post('/contributions', buildContributionInput(project, overrides)));
}

/** Returns `{ project, organiser, member, contribution }`. The member is the author. */
export async function createProjectWithContribution(server, overrides = {}) {
  const { project, organiser, member } = await createProjectWithMember(server);
  const contribution = await createContribution(member, project, overrides);
  return { project, organiser, member, contribution };
}

let isolatedProjectCount = 0;

/**
 * Like `createProjectWithMember`, one degree away from every other project. Also returns its
 * `center`, a `bbox` around it, and `postContribution`, with which the member posts a second later.
 */
export async function createIsolatedProject(server) {
  isolatedProjectCount += 1;
  const center = { lat: 50, lng: isolatedProjectCount - 170 };
  const bbox = [center.lng - 0.1, center.lat - 0.1, center.lng + 0.1, center.lat + 0.1].join();
  const fixture = await createProjectWithMember(server, { zone: buildZone(center) });

  function postContribution(overrides = {}) {
    server.clock.advanceTime(1000);
    return createContribution(fixture.member, fixture.project, { ...center, ...overrides });
  }

  return { ...fixture, center, bbox, postContribution };
}

export function createComment(author, contribution, body = 'Good idea!') {
  const path = `/contributions/${contribution.id}/comments`;
  return readBody(author.client.post(path, { id: randomUUID(), body }));
}

export function likeContribution(account, contribution) {
  return readBody(account.client.put(`/contributions/${contribution.id}/like`));
}

export function readContribution(account, contribution) {
  return readBody(account.client.get(`/contributions/${contribution.id}`));
}

export function hideContribution(organiser, contribution, reason = 'Off topic') {
  const path = `/contributions/${contribution.id}/moderation`;
  return readBody(organiser.client.put(path, { status: 'hidden', reason }));
}

export function hideComment(organiser, comment, reason = 'Off topic') {
  const path = `/comments/${comment.id}/moderation`;
  return readBody(organiser.client.put(path, { status: 'hidden', reason }));
}

export function reviewContribution(organiser, contribution, reviewStatus, reply = 'Thank you.') {
  const path = `/contributions/${contribution.id}/review`;
  return readBody(organiser.client.put(path, { reviewStatus, reply }));
}

/** Returns the ids of the items of every page of a list. */
export async function readAllIds(account, path, query = {}) {
  return (await readAllPages(account.client, path, query)).map(item => item.id);
}
