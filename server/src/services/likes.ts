import type { LikeState } from '@nabura/domain/contributions';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { assertCanReactToContribution } from './contentAssertions';

export async function setLike(
  { clock, realtime, repositories }: Dependencies,
  userId: string,
  contributionId: string,
  isLiked: boolean,
): Promise<LikeState> {
  const result = isLiked
    ? await repositories.likes.insertIfAllowed(contributionId, userId, getTimestamp(clock))
    : await repositories.likes.deleteIfAllowed(contributionId, userId);
  assertCanReactToContribution(result, userId);

  const { projectId, likeCount, isChanged } = result;
  if (isChanged) {
    realtime.publish({ type: 'like.count', projectId, contributionId, likeCount });
  }
  return { likeCount, isLiked };
}
