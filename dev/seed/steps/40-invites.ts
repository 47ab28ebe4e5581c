import { SEEDED_INVITE_CODES } from '../invites';
import type { PersonKey } from '../people';
import { PROJECTS } from '../projects';
import type { SeedContext } from '../seedContext';

const INVITE_CREATORS: PersonKey[] = ['organiser', 'resident', 'sanne', 'youssef', 'annemarie'];

export async function runSeedStep(context: SeedContext): Promise<void> {
  for (const [index, person] of INVITE_CREATORS.entries()) {
    context.setDaysAgo(2 + 5 * index);
    await context.sendRequest(person, 'POST', `/projects/${PROJECTS.molenbuurt.id}/invites`);
  }

  const { invites } = context.dependencies.repositories;
  const { id: projectId, organiser } = PROJECTS.stationSquare;
  const createdBy = await context.getUserId(organiser);
  const { valid, expired } = SEEDED_INVITE_CODES;
  await invites.insert({ projectId, createdBy, code: valid, expiresAt: context.getTimestamp(30) });
  await invites.insert({
    projectId,
    createdBy,
    code: expired,
    expiresAt: context.getTimestamp(-1),
  });
}
