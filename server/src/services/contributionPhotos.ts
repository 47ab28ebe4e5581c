import type { Dependencies } from '../dependencies';

export async function canReadContributionPhotos(
  _dependencies: Dependencies,
  _userId: string,
  _contributionId: string,
): Promise<boolean> {
  return false;
}
