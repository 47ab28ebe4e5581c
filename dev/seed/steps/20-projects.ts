import { PEOPLE } from '../people';
import { PROJECTS } from '../projects';
import type { SeededProject } from '../projects';
import type { SeedContext } from '../seedContext';

async function seedProject(context: SeedContext, project: SeededProject, ageDays: number) {
  const { organiser, members, surveyors, ...input } = project;
  const { users, memberships } = context.dependencies.repositories;

  context.setDaysAgo(ageDays);
  await users.insertOrganiserGrant(PEOPLE[organiser].email);
  // A closed project stays active until the last step, so that other steps can add to it.
  const status = input.status === 'draft' ? 'draft' : 'active';
  await context.sendRequest(organiser, 'POST', '/projects', { ...input, status });

  for (const [index, member] of members.entries()) {
    context.setDaysAgo(ageDays - (index + 1) / 10);
    await context.sendRequest(member, 'PUT', `/projects/${project.id}/membership`);
  }
  for (const surveyor of surveyors) {
    await memberships.updateRole(project.id, await context.getUserId(surveyor), 'surveyor');
  }
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  // Lists show the newest project first.
  for (const [index, project] of Object.values(PROJECTS).entries()) {
    await seedProject(context, project, 42 + index / 2);
  }
}
