import { canReadContent } from '@nabura/domain/permissions';

import type { Dependencies } from '../dependencies';

export async function canReadContributionPhotos(
  { repositories }: Dependencies,
  userId: string,
  contributionId: string,
): Promise<boolean> {
  const contribution = await repositories.contributions.findAccess(contributionId, userId);
  return contribution !== null && canReadContent(contribution, contribution.projectAccess, userId);
}
