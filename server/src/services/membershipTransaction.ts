import { isOrganiser } from '@nabura/domain/permissions';
import type { ProjectAccess } from '@nabura/domain/projects';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { Repositories } from '../repositories/createRepositories';
import { assertCanReadProject } from './assertions';

/**
 * Runs `change` under the project's lock, so that the caller's access and the number of organisers
 * cannot change between a check and the write.
 */
export async function runMembershipTransaction<Result>(
  { realtime, runTransaction }: Dependencies,
  userId: string,
  projectId: string,
  change: (transaction: Repositories, access: ProjectAccess) => Promise<Result>,
): Promise<Result> {
  const { result, status } = await runTransaction(async transaction => {
    await transaction.projects.lock(projectId);
    const access = await transaction.projects.findAccess(projectId, userId);
    assertCanReadProject(access);
    return { result: await change(transaction, access), status: access.status };
  });

  // A former organiser loses sight of a draft.
  if (status === 'draft') {
    realtime.publish({ type: 'access.changed', projectId });
  }
  return result;
}

export async function assertNotLastOrganiser(
  { memberships, projects }: Repositories,
  projectId: string,
  memberId: string,
): Promise<void> {
  const access = await projects.findAccess(projectId, memberId);
  if (access && isOrganiser(access) && (await memberships.countOrganisers(projectId)) === 1) {
    throw new ApiError('last_organiser', 'The project must keep at least 1 organiser');
  }
}
