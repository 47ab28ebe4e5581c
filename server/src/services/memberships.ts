import { isOrganiser } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { assertCanReactInProject, assertCanReadProject } from './assertions';
import { getProject } from './projects';

export async function joinProject(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
): Promise<Project> {
  const { clock, repositories } = dependencies;
  assertCanReactInProject(await repositories.projects.findAccess(projectId, userId));

  const joinedAt = getTimestamp(clock);
  await repositories.memberships.insert({ projectId, userId, role: 'member', joinedAt });

  return getProject(dependencies, userId, projectId);
}

export async function leaveProject(
  { runTransaction }: Dependencies,
  userId: string,
  projectId: string,
): Promise<void> {
  await runTransaction(async transaction => {
    await transaction.projects.lock(projectId);
    const access = await transaction.projects.findAccess(projectId, userId);
    assertCanReadProject(access);

    if (isOrganiser(access) && (await transaction.memberships.countOrganisers(projectId)) === 1) {
      throw new ApiError('last_organiser', 'The project must keep at least 1 organiser');
    }
    await transaction.memberships.delete(projectId, userId);
  });
}
