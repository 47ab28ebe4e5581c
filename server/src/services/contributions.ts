import { contributionInputSchema } from '@nabura/domain/contributions';
import type {
  Contribution,
  ContributionInput,
  ContributionUpdate,
} from '@nabura/domain/contributions';
import { canDeleteContent, canEditContent } from '@nabura/domain/permissions';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { parseInput } from '../input';
import type { Repositories } from '../repositories/createRepositories';
import {
  assertAllowed,
  assertCanParticipateInProject,
  assertCanReactInProject,
} from './assertions';
import { assertCanReadContribution } from './contentAssertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';
import { attachPhotos, replacePhotos } from './photoAttachments';

export async function getContribution(
  { repositories }: { repositories: Repositories },
  userId: string,
  id: string,
): Promise<Contribution> {
  const contribution = await repositories.contributions.findById(id, userId);
  assertCanReadContribution(contribution, userId);
  return contribution;
}

function insertContribution(
  { clock, repositories, runTransaction }: Dependencies,
  userId: string,
  input: ContributionInput,
): Promise<Contribution | null> {
  const { id, photoKeys } = input;
  const createdAt = getTimestamp(clock);
  if (photoKeys.length === 0) {
    return repositories.contributions.insertIfAllowed(input, userId, createdAt);
  }

  return runTransaction(async transaction => {
    const contribution = await transaction.contributions.insertIfAllowed(input, userId, createdAt);
    if (contribution) {
      await attachPhotos(transaction, userId, { type: 'contribution', id }, photoKeys);
    }
    return contribution;
  });
}

export async function createContribution(
  dependencies: Dependencies,
  userId: string,
  input: ContributionInput,
): Promise<Creation<Contribution>> {
  const { realtime, repositories } = dependencies;
  const { id, projectId, type } = input;

  const inserted = await insertContribution(dependencies, userId, input);
  if (inserted) {
    realtime.publish({
      type: 'feed.item',
      projectId,
      itemId: id,
      itemType: type,
      authorId: userId,
    });
    return { resource: inserted, isNew: true };
  }

  const stored = await repositories.contributions.findById(id, userId);
  if (stored) {
    assertSameCreator(stored.authorId, userId);
    assertCanReadContribution(stored, userId);
    return { resource: stored, isNew: false };
  }

  assertCanParticipateInProject(await repositories.projects.findAccess(projectId, userId));
  throw new ApiError('service_unavailable', 'Project access changed during the request; repeat it');
}

export function updateContribution(
  { clock, runTransaction }: Dependencies,
  userId: string,
  id: string,
  update: ContributionUpdate,
): Promise<Contribution> {
  return runTransaction(async transaction => {
    await transaction.contributions.lock(id);
    const stored = await getContribution({ repositories: transaction }, userId, id);
    assertCanReactInProject(stored.projectAccess);
    assertAllowed(
      canEditContent(stored, stored.projectAccess, userId),
      'Only the author can edit a contribution',
    );

    const input = parseInput(contributionInputSchema, { ...stored, ...update });
    await replacePhotos(transaction, userId, { type: 'contribution', id }, input.photoKeys);
    await transaction.contributions.update(input, userId, getTimestamp(clock));

    return getContribution({ repositories: transaction }, userId, id);
  });
}

/** The author can repeat the request, and can delete from a project that is closed or a draft. */
export async function deleteContribution(
  { clock, repositories }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  const contribution = await repositories.contributions.findAccess(id, userId);
  if (!contribution || !canDeleteContent(contribution, userId)) {
    assertCanReadContribution(contribution, userId);
    throw new ApiError('forbidden', 'Only the author can delete a contribution');
  }

  await repositories.contributions.delete(id, getTimestamp(clock));
}
