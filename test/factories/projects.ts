import { randomUUID } from 'node:crypto';

import { readBody } from './clients';
import { createOrganiser, createResident } from './users';

export const PROJECT_CENTER = { lat: 52.09, lng: 5.12 };

/** Returns a rectangle that extends `marginDegrees` from `center` in each direction. */
export function buildZone({ lat, lng } = PROJECT_CENTER, marginDegrees = 0.01) {
  const [west, east] = [lng - marginDegrees, lng + marginDegrees];
  const [south, north] = [lat - marginDegrees, lat + marginDegrees];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export function buildProjectInput(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Greener Canal Street',
    description: 'More room for trees and people.',
    zone: buildZone(),
    isProfessional: false,
    status: 'active',
    ...overrides,
  };
}

/** Returns `{ project, organiser }`, with a new organiser unless one is given. */
export async function createProject(server, { organiser = null, ...overrides } = {}) {
  const creator = organiser ?? (await createOrganiser(server));
  const project = await readBody(creator.client.post('/projects', buildProjectInput(overrides)));
  return { project, organiser: creator };
}

/** Creates a resident who has joined the active `project`. */
export async function createMember(server, project, { role = 'member', ...profile } = {}) {
  const member = await createResident(server, profile);
  await readBody(member.client.put(`/projects/${project.id}/membership`));
  await server.dependencies.repositories.memberships.updateRole(project.id, member.user.id, role);
  return member;
}

/** Returns `{ project, organiser, member }`. The member joins before `status` is applied. */
export async function createProjectWithMember(server, { status = 'active', ...overrides } = {}) {
  const { project: activeProject, organiser } = await createProject(server, overrides);
  const member = await createMember(server, activeProject);
  const project = await readBody(
    organiser.client.patch(`/projects/${activeProject.id}`, { status }),
  );
  return { project, organiser, member };
}

export function banPerson(organiser, project, account) {
  return readBody(organiser.client.put(`/projects/${project.id}/bans/${account.user.id}`));
}

/** Returns a nearly circular zone whose closed ring has `vertexCount` vertices. */
export function buildRoundZone(vertexCount, { lat, lng } = PROJECT_CENTER) {
  const corners = Array.from({ length: vertexCount - 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / (vertexCount - 1);
    return [lng + 0.016 * Math.cos(angle), lat + 0.01 * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [[...corners, corners[0]]] };
}
