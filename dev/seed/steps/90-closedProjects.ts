import { PROJECTS } from '../projects';
import type { SeedContext } from '../seedContext';

export async function runSeedStep(context: SeedContext): Promise<void> {
  context.setDaysAgo(28);

  for (const { id, organiser, status } of Object.values(PROJECTS)) {
    if (status === 'closed') {
      await context.sendRequest(organiser, 'PATCH', `/projects/${id}`, { status });
    }
  }
}
