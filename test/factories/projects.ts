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
